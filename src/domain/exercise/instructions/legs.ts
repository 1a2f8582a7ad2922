import type { ExerciseInstructions } from '../exercise';

export const legInstructions = {
  squat: {
    steps: [
      {
        en: 'Stand with your feet shoulder-width apart, toes turned slightly out.',
        ko: '발을 어깨너비로 벌리고 서요. 발끝은 살짝 바깥을 향해요.',
      },
      {
        en: 'Push your hips back and bend your knees, reaching your arms forward for balance.',
        ko: '팔을 앞으로 뻗어 균형을 잡으면서 엉덩이를 뒤로 빼고 무릎을 굽혀요.',
      },
      {
        en: 'Lower until your thighs are level with the floor, keeping your chest up.',
        ko: '가슴을 편 채 허벅지가 바닥과 나란해질 때까지 앉아요.',
      },
      {
        en: 'Press through your whole foot to stand.',
        ko: '발바닥 전체로 바닥을 밀며 일어나요.',
      },
    ],
    commonMistake: {
      en: 'Letting the knees cave inward. Keep them pointing the same way as your toes.',
      ko: '무릎이 안쪽으로 모이기 쉬워요. 무릎은 늘 발끝과 같은 방향을 향하게 하세요.',
    },
    easierVariant: {
      en: 'Sit back onto a chair and stand up again, or go only halfway down.',
      ko: '의자에 살짝 앉았다가 일어나거나 절반만 내려가 보세요.',
    },
  },
  lunge: {
    steps: [
      {
        en: 'Stand tall with your feet hip-width apart.',
        ko: '발을 골반 너비로 벌리고 바르게 서요.',
      },
      {
        en: 'Take a long step forward and lower until both knees are at right angles.',
        ko: '한 발을 앞으로 크게 내딛고 두 무릎이 직각이 될 때까지 몸을 낮춰요.',
      },
      {
        en: 'Push off your front foot to return to standing.',
        ko: '앞발로 바닥을 밀어 처음 자세로 돌아와요.',
      },
      {
        en: 'Alternate legs. Each leg counts as one rep.',
        ko: '다리를 번갈아 내디뎌요. 한쪽을 하면 1회예요.',
      },
    ],
    commonMistake: {
      en: 'Taking too short a step, so the front heel lifts. Step far enough to keep it flat on the floor.',
      ko: '보폭이 좁으면 앞발 뒤꿈치가 들려요. 뒤꿈치가 바닥에 붙어 있도록 충분히 멀리 내디디세요.',
    },
    easierVariant: {
      en: 'Rest one hand on a wall and lower only halfway.',
      ko: '한 손으로 벽을 짚고 절반만 내려가 보세요.',
    },
  },
  gluteBridge: {
    steps: [
      {
        en: 'Lie on your back with your knees bent, feet flat and arms at your sides.',
        ko: '바닥에 누워 무릎을 세우고 팔은 몸 옆에 내려놓아요.',
      },
      {
        en: 'Press through your heels and lift your hips until your shoulders, hips and knees line up.',
        ko: '뒤꿈치로 바닥을 밀어 어깨부터 무릎까지 일직선이 되도록 엉덩이를 들어요.',
      },
      {
        en: 'Squeeze your glutes at the top, then lower slowly.',
        ko: '맨 위에서 엉덩이를 꽉 조였다가 천천히 내려요.',
      },
    ],
    commonMistake: {
      en: 'Arching the lower back to get higher. Tighten your abs and stop when your body is straight.',
      ko: '더 높이 들려다 허리가 꺾이기 쉬워요. 배에 힘을 주고 몸이 일직선이 되면 멈추세요.',
    },
    easierVariant: {
      en: 'Lift your hips only halfway and rest on the floor between reps.',
      ko: '엉덩이를 절반만 들고, 한 번 할 때마다 바닥에서 잠깐 쉬어 보세요.',
    },
  },
  wallSit: {
    steps: [
      {
        en: 'Lean your back against a wall, with your feet hip-width apart and a step in front of you.',
        ko: '벽에 등을 기대고 두 발을 골반 너비로 벌려 한 걸음 앞에 놓아요.',
      },
      {
        en: 'Slide down until your thighs are level with the floor and your knees are above your ankles.',
        ko: '허벅지가 바닥과 나란해질 때까지 내려가요. 무릎은 발목 바로 위에 둬요.',
      },
      {
        en: 'Hold with your back flat against the wall, breathing steadily.',
        ko: '등을 벽에 붙이고 고르게 숨 쉬며 버텨요.',
      },
    ],
    commonMistake: {
      en: 'Propping the hands on the thighs. Keep your arms relaxed so your legs do the work.',
      ko: '손으로 허벅지를 짚기 쉬워요. 팔에 힘을 빼고 다리 힘으로만 버티세요.',
    },
    easierVariant: {
      en: 'Stay higher on the wall, with your knees only half bent.',
      ko: '무릎을 절반만 굽히고 조금 높은 자세로 버텨 보세요.',
    },
  },
  stepUp: {
    steps: [
      {
        en: 'Face a sturdy step that is no higher than your knees.',
        ko: '무릎보다 낮고 튼튼한 스텝 박스 앞에 서요.',
      },
      {
        en: 'Place one whole foot on it and press through that heel to stand on top.',
        ko: '한쪽 발바닥 전체를 올리고 그 발 뒤꿈치로 밀며 올라서요.',
      },
      {
        en: 'Step back down with control, one foot at a time.',
        ko: '한 발씩 천천히 뒤로 내려와요.',
      },
      {
        en: 'Alternate the leading leg. Each side counts as one rep.',
        ko: '먼저 올리는 다리를 매번 바꿔요. 한쪽을 하면 1회예요.',
      },
    ],
    commonMistake: {
      en: 'Springing off the back foot. Let the leg on the step lift you.',
      ko: '뒷발로 바닥을 차고 오르기 쉬워요. 박스에 올린 다리의 힘으로 올라가세요.',
    },
    easierVariant: {
      en: 'Use the bottom stair and hold the handrail.',
      ko: '계단 첫 칸에서 난간을 잡고 해 보세요.',
    },
  },
  romanianDeadlift: {
    steps: [
      {
        en: 'Stand with your feet hip-width apart, holding the dumbbells in front of your thighs.',
        ko: '발을 골반 너비로 벌리고 서서 덤벨을 허벅지 앞에 들어요.',
      },
      {
        en: 'With your knees slightly bent and your back flat, push your hips back.',
        ko: '무릎을 살짝 굽히고 등을 편 채 엉덩이를 뒤로 밀어요.',
      },
      {
        en: 'Lower the dumbbells along your legs until you feel a stretch in the back of your thighs.',
        ko: '허벅지 뒤쪽이 당길 때까지 다리를 따라 덤벨을 내려요.',
      },
      {
        en: 'Squeeze your glutes to stand tall again.',
        ko: '엉덩이에 힘을 주며 다시 곧게 서요.',
      },
    ],
    commonMistake: {
      en: 'Rounding the back to reach lower. Stop as soon as your hips can’t move further back.',
      ko: '더 내려가려다 등이 말리기 쉬워요. 엉덩이가 더는 뒤로 가지 않는 곳에서 멈추세요.',
    },
    easierVariant: {
      en: 'Put the dumbbells down and slide your hands only to your knees.',
      ko: '덤벨 없이 손이 무릎에 닿을 때까지만 숙여 보세요.',
    },
  },
} satisfies Record<string, ExerciseInstructions>;
