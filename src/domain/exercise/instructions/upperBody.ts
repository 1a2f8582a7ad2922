import type { ExerciseInstructions } from '../exercise';

export const upperBodyInstructions = {
  pushUp: {
    steps: [
      {
        en: 'Place your hands just wider than your shoulders and step your feet back.',
        ko: '손을 어깨보다 조금 넓게 짚고 다리를 뒤로 뻗어요.',
      },
      {
        en: 'Tighten your abs so your body is straight from head to heels.',
        ko: '배에 힘을 주어 머리부터 뒤꿈치까지 일직선을 만들어요.',
      },
      {
        en: 'Lower your chest close to the floor, elbows angled back.',
        ko: '팔꿈치를 비스듬히 뒤로 굽혀 가슴을 바닥 가까이 내려요.',
      },
      {
        en: 'Push the floor away until your arms are straight.',
        ko: '팔이 펴질 때까지 바닥을 밀어요.',
      },
    ],
    commonMistake: {
      en: 'Letting the hips sag. Squeeze your glutes and move your body as one piece.',
      ko: '허리가 아래로 처지기 쉬워요. 엉덩이에 힘을 주고 몸 전체를 함께 움직이세요.',
    },
    easierVariant: {
      en: 'Rest your knees on the floor, or put your hands on a wall.',
      ko: '무릎을 바닥에 대거나 벽을 짚고 해 보세요.',
    },
  },
  pushUpWithRotation: {
    steps: [
      {
        en: 'Start in a push-up position with your feet slightly apart, and do one push-up.',
        ko: '발을 조금 벌리고 엎드려 푸시업을 한 번 해요.',
      },
      {
        en: 'At the top, turn your body to one side and reach your top arm to the ceiling.',
        ko: '올라오면 몸을 옆으로 돌리며 한 팔을 천장으로 뻗어요.',
      },
      {
        en: 'Turn back and return your hand to the floor.',
        ko: '제자리로 돌아와 다시 바닥을 짚어요.',
      },
      {
        en: 'Alternate sides. Each push-up with one turn counts as one rep.',
        ko: '좌우를 번갈아 해요. 푸시업을 하고 한쪽으로 돌면 1회예요.',
      },
    ],
    commonMistake: {
      en: 'Dropping the hips during the turn. Rotate your shoulders and hips together.',
      ko: '몸을 돌릴 때 골반이 처지기 쉬워요. 어깨와 골반을 함께 돌리세요.',
    },
    easierVariant: {
      en: 'Keep your knees on the floor, or leave out the push-up and only turn.',
      ko: '무릎을 바닥에 대고 하거나 푸시업 없이 회전만 해 보세요.',
    },
  },
  chairDip: {
    steps: [
      {
        en: 'Set a sturdy chair against a wall. Sit down and grip its front edge beside your hips.',
        ko: '튼튼한 의자를 벽에 붙이고 끝에 걸터앉아 양손으로 앞 모서리를 잡아요.',
      },
      {
        en: 'Walk your feet forward and slide your hips off the seat.',
        ko: '발을 앞으로 내딛고 엉덩이를 의자에서 떼요.',
      },
      {
        en: 'Bend your elbows straight back, no further than a right angle.',
        ko: '팔꿈치를 뒤로 굽히며 내려가요. 직각보다 더 굽히지는 않아요.',
      },
      {
        en: 'Press through your palms to straighten your arms.',
        ko: '손바닥으로 의자를 밀어 팔을 펴요.',
      },
    ],
    commonMistake: {
      en: 'Drifting away from the chair, which strains the shoulders. Keep your back close to the seat.',
      ko: '몸이 의자에서 멀어지면 어깨에 무리가 가요. 등을 의자 가까이에 두세요.',
    },
    easierVariant: {
      en: 'Bring your feet closer and dip only a little, helping with your legs.',
      ko: '발을 몸 가까이 두고 다리 힘을 보태 조금만 내려가 보세요.',
    },
  },
  bicepsCurl: {
    steps: [
      {
        en: 'Stand tall with a dumbbell in each hand, palms facing forward.',
        ko: '손바닥이 앞을 향하도록 양손에 덤벨을 들고 바르게 서요.',
      },
      {
        en: 'Keeping your elbows at your sides, curl both dumbbells toward your shoulders.',
        ko: '팔꿈치를 옆구리에 붙인 채 양쪽 덤벨을 어깨 쪽으로 들어 올려요.',
      },
      {
        en: 'Lower slowly until your arms are straight.',
        ko: '팔이 펴질 때까지 천천히 내려요.',
      },
    ],
    commonMistake: {
      en: 'Swinging the body to lift the weight. Only your forearms should move.',
      ko: '몸의 반동으로 들어 올리기 쉬워요. 팔꿈치 아래만 움직이세요.',
    },
    easierVariant: {
      en: 'Use lighter dumbbells or two water bottles.',
      ko: '더 가벼운 덤벨이나 물병으로 해 보세요.',
    },
  },
  shoulderPress: {
    steps: [
      {
        en: 'Stand with the dumbbells at shoulder height, palms facing forward.',
        ko: '손바닥이 앞을 향하도록 덤벨을 어깨 높이로 들고 서요.',
      },
      {
        en: 'Tighten your abs and press both dumbbells overhead until your arms are straight.',
        ko: '배에 힘을 주고 팔이 펴질 때까지 덤벨을 머리 위로 밀어 올려요.',
      },
      {
        en: 'Lower them slowly back to your shoulders.',
        ko: '천천히 어깨 높이로 내려요.',
      },
    ],
    commonMistake: {
      en: 'Leaning back as you press. Squeeze your glutes and keep your ribs down.',
      ko: '밀어 올릴 때 허리가 뒤로 젖혀지기 쉬워요. 엉덩이에 힘을 주고 상체를 곧게 세우세요.',
    },
    easierVariant: {
      en: 'Sit on a chair with a backrest and use lighter dumbbells.',
      ko: '등받이가 있는 의자에 앉아 더 가벼운 덤벨로 해 보세요.',
    },
  },
  bentOverRow: {
    steps: [
      {
        en: 'Hold a dumbbell in each hand, palms facing each other, and bend your knees slightly.',
        ko: '손바닥이 마주 보도록 양손에 덤벨을 들고 무릎을 살짝 굽혀요.',
      },
      {
        en: 'Lean forward from your hips with a flat back and let your arms hang.',
        ko: '등을 편 채 엉덩이를 뒤로 빼며 상체를 숙이고 팔을 늘어뜨려요.',
      },
      {
        en: 'Pull both dumbbells to your waist, squeezing your shoulder blades together.',
        ko: '날개뼈를 모으면서 양쪽 덤벨을 옆구리로 당겨요.',
      },
      {
        en: 'Lower them slowly without raising your torso.',
        ko: '상체는 그대로 두고 덤벨만 천천히 내려요.',
      },
    ],
    commonMistake: {
      en: 'Rounding the back. Keep your chest open and look at the floor just ahead of you.',
      ko: '등이 둥글게 말리기 쉬워요. 가슴을 펴고 시선은 조금 앞의 바닥에 두세요.',
    },
    easierVariant: {
      en: 'Row one arm at a time, with the other hand resting on a chair.',
      ko: '한 손으로 의자를 짚고 한 팔씩 당겨 보세요.',
    },
  },
} satisfies Record<string, ExerciseInstructions>;
