import { createEasyRideStage, createRepeats } from '../contentBuilders';
import type { LibraryWorkout } from '../workoutContent';

export const cyclingWorkouts: LibraryWorkout[] = [
  {
    id: 'easySpin',
    level: 'beginner',
    name: { en: 'Easy spin', ko: '가벼운 라이딩' },
    description: {
      en: 'Twenty relaxed minutes with three gentle lifts in pace. It suits a first ride or the day after a hard workout.',
      ko: '20분 동안 편하게 타면서 세 번만 살짝 속도를 올려요. 처음 타는 날이나 힘든 운동 다음 날에 좋아요.',
    },
    content: {
      type: 'cycling',
      stages: [
        createEasyRideStage('warmup', 240),
        createRepeats(3, [
          { role: 'work', durationSec: 180, effort: 'moderate', cadenceRpm: 90 },
          { role: 'recovery', durationSec: 120, effort: 'easy', cadenceRpm: 80 },
        ]),
        createEasyRideStage('cooldown', 180),
      ],
    },
  },
  {
    id: 'sprintRide',
    level: 'intermediate',
    name: { en: 'Sprint ride', ko: '스프린트 라이딩' },
    description: {
      en: 'Three all-out sprints of 20 seconds inside a ten-minute ride. Add resistance just before each one and hold nothing back.',
      ko: '10분 동안 타면서 20초 전력 질주를 세 번 해요. 질주 직전에 저항을 높이고 온 힘을 다해 밟으세요.',
    },
    content: {
      type: 'cycling',
      stages: [
        createEasyRideStage('warmup', 120),
        createRepeats(3, [
          { role: 'work', durationSec: 20, effort: 'sprint', cadenceRpm: null },
          { role: 'recovery', durationSec: 120, effort: 'easy', cadenceRpm: 80 },
        ]),
        createEasyRideStage('cooldown', 180),
      ],
    },
  },
  {
    id: 'threeClimbs',
    level: 'advanced',
    name: { en: 'Three climbs', ko: '업힐 라이딩' },
    description: {
      en: 'Three long climbs that get steeper as you go and end in a sprint to the top. Add resistance as the cadence drops.',
      ko: '갈수록 가팔라지는 긴 언덕 세 개를 오르고 정상 앞에서 전력 질주해요. 케이던스가 낮아지는 구간에서는 저항을 높이세요.',
    },
    content: {
      type: 'cycling',
      stages: [
        createEasyRideStage('warmup', 390),
        createRepeats(3, [
          { role: 'steady', durationSec: 240, effort: 'moderate', cadenceRpm: 85 },
          { role: 'work', durationSec: 180, effort: 'hard', cadenceRpm: 70 },
          { role: 'work', durationSec: 30, effort: 'sprint', cadenceRpm: null },
          { role: 'recovery', durationSec: 180, effort: 'easy', cadenceRpm: 80 },
        ]),
        createEasyRideStage('cooldown', 300),
      ],
    },
  },
];
