import type { ExerciseInstructions } from '../exercise';

export const coreInstructions = {
  crunch: {
    steps: [
      {
        en: 'Lie on your back with your knees bent and your fingertips behind your ears.',
        ko: '바닥에 누워 무릎을 세우고 손끝을 귀 뒤에 가볍게 대요.',
      },
      {
        en: 'Breathe out and curl up until your shoulder blades leave the floor.',
        ko: '숨을 내쉬며 날개뼈가 바닥에서 떨어질 때까지 상체를 말아 올려요.',
      },
      {
        en: 'Lower slowly, keeping your lower back on the floor.',
        ko: '허리는 바닥에 붙인 채 천천히 내려와요.',
      },
    ],
    commonMistake: {
      en: 'Pulling on the neck. Leave a fist’s width between your chin and your chest.',
      ko: '손으로 목을 당기기 쉬워요. 턱과 가슴 사이를 주먹 하나만큼 띄우세요.',
    },
    easierVariant: {
      en: 'Rest your hands on your thighs and slide them toward your knees.',
      ko: '손을 허벅지에 얹고 무릎 쪽으로 밀면서 조금만 올라와 보세요.',
    },
  },
  plank: {
    steps: [
      {
        en: 'Rest on your forearms with your elbows under your shoulders.',
        ko: '팔꿈치가 어깨 바로 아래에 오도록 팔뚝을 바닥에 대고 엎드려요.',
      },
      {
        en: 'Lift your knees so your body is straight from head to heels.',
        ko: '무릎을 들어 머리부터 뒤꿈치까지 일직선을 만들어요.',
      },
      {
        en: 'Tighten your abs and glutes and hold, breathing steadily.',
        ko: '배와 엉덩이에 힘을 주고 고르게 숨 쉬며 버텨요.',
      },
    ],
    commonMistake: {
      en: 'Letting the hips sag or rise. End the hold when you can’t keep a straight line.',
      ko: '엉덩이가 처지거나 솟기 쉬워요. 자세가 무너지면 멈추고 쉬세요.',
    },
    easierVariant: {
      en: 'Keep your knees on the floor, in a straight line from head to knees.',
      ko: '무릎을 바닥에 대고 머리부터 무릎까지 일직선으로 버텨 보세요.',
    },
  },
  sidePlank: {
    steps: [
      {
        en: 'Lie on your side and rest on your forearm, elbow under your shoulder.',
        ko: '옆으로 누워 팔꿈치가 어깨 바로 아래에 오도록 팔뚝을 바닥에 대요.',
      },
      {
        en: 'Stack your feet and lift your hips until your body is straight.',
        ko: '두 발을 포개고 몸이 일직선이 될 때까지 골반을 들어요.',
      },
      {
        en: 'Reach your top arm to the ceiling and hold, breathing steadily.',
        ko: '위쪽 팔을 천장으로 뻗고 고르게 숨 쉬며 버텨요.',
      },
      {
        en: 'Switch sides halfway through the set.',
        ko: '시간이 절반쯤 지나면 반대쪽으로 바꿔요.',
      },
    ],
    commonMistake: {
      en: 'Sinking into the shoulder. Push the floor away with your forearm and keep your hips high.',
      ko: '어깨가 무너지고 골반이 처지기 쉬워요. 팔뚝으로 바닥을 밀어 골반을 높게 유지하세요.',
    },
    easierVariant: {
      en: 'Bend your knees and keep the lower one on the floor.',
      ko: '무릎을 굽혀 아래쪽 무릎을 바닥에 대고 해 보세요.',
    },
  },
} satisfies Record<string, ExerciseInstructions>;
