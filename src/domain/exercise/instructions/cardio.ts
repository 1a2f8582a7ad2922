import type { ExerciseInstructions } from '../exercise';

export const cardioInstructions = {
  jumpingJack: {
    steps: [
      {
        en: 'Stand with your feet together and your arms at your sides.',
        ko: '두 발을 모으고 서서 팔은 몸 옆에 내려요.',
      },
      {
        en: 'Jump your feet apart and swing your arms overhead.',
        ko: '가볍게 뛰어 발을 벌리면서 두 팔을 머리 위로 올려요.',
      },
      {
        en: 'Jump back to the start. Out and back counts as one rep.',
        ko: '다시 뛰어 처음 자세로 돌아와요. 벌렸다 모으면 1회예요.',
      },
    ],
    commonMistake: {
      en: 'Landing with stiff legs. Land softly on the balls of your feet, knees slightly bent.',
      ko: '다리를 뻣뻣하게 편 채 착지하기 쉬워요. 무릎을 살짝 굽히고 발 앞쪽으로 사뿐히 내려오세요.',
    },
    easierVariant: {
      en: 'Step one foot out to the side at a time instead of jumping.',
      ko: '뛰지 말고 한 발씩 번갈아 옆으로 내디뎌 보세요.',
    },
  },
  highKnees: {
    steps: [
      {
        en: 'Stand tall with your feet hip-width apart.',
        ko: '발을 골반 너비로 벌리고 바르게 서요.',
      },
      {
        en: 'Run on the spot, driving each knee up to hip height.',
        ko: '무릎을 골반 높이까지 번갈아 올리며 제자리에서 뛰어요.',
      },
      {
        en: 'Swing the opposite arm and land lightly on the balls of your feet.',
        ko: '반대쪽 팔을 함께 흔들고 발 앞쪽으로 가볍게 착지해요.',
      },
      {
        en: 'Left plus right counts as one rep.',
        ko: '왼쪽과 오른쪽을 한 번씩 올리면 1회예요.',
      },
    ],
    commonMistake: {
      en: 'Leaning back to get the knees higher. Stay upright and lift with your abs.',
      ko: '무릎을 높이려다 상체가 뒤로 젖혀지기 쉬워요. 상체를 세우고 배 힘으로 올리세요.',
    },
    easierVariant: {
      en: 'March on the spot, always keeping one foot on the floor.',
      ko: '뛰지 말고 무릎을 높이 들며 제자리에서 걸어 보세요.',
    },
  },
  burpee: {
    steps: [
      {
        en: 'From standing, squat down and place your hands on the floor.',
        ko: '선 자세에서 쪼그려 앉아 두 손으로 바닥을 짚어요.',
      },
      {
        en: 'Jump your feet back into a plank, keeping your arms straight.',
        ko: '팔을 편 채 두 발을 한 번에 뒤로 뻗어 몸을 일직선으로 만들어요.',
      },
      {
        en: 'Jump your feet forward to your hands.',
        ko: '다시 뛰어 두 발을 손 가까이 가져와요.',
      },
      {
        en: 'Jump up with your arms overhead and land softly.',
        ko: '팔을 머리 위로 뻗으며 뛰어올랐다가 사뿐히 착지해요.',
      },
    ],
    commonMistake: {
      en: 'Letting the hips drop in the plank. Tighten your abs before you jump your feet back.',
      ko: '다리를 뻗을 때 허리가 처지기 쉬워요. 발을 뒤로 보내기 전에 배에 힘을 주세요.',
    },
    easierVariant: {
      en: 'Step back and forward one foot at a time, and stand up without the jump.',
      ko: '한 발씩 뒤로 뻗었다가 가져오고, 점프 없이 일어서 보세요.',
    },
  },
} satisfies Record<string, ExerciseInstructions>;
