import { createStage } from '../../template/defaults';
import { convertToKm } from '../../units/distance';
import { createRepeats, createWalkStage } from '../contentBuilders';
import type { LibraryWorkout } from '../workoutContent';

export const runningWorkouts: LibraryWorkout[] = [
  {
    id: 'runWalk',
    level: 'beginner',
    name: { en: 'Run and walk', ko: '걷기와 달리기' },
    description: {
      en: 'Five easy one-minute runs with two minutes of walking between them. Run slowly enough that you could hold a conversation.',
      ko: '2분씩 걷는 사이사이에 1분씩 다섯 번 가볍게 달려요. 대화할 수 있을 만큼 천천히 달리세요.',
    },
    content: {
      type: 'running',
      stages: [
        createWalkStage('warmup', 240),
        createRepeats(5, [
          { role: 'work', durationSec: 60, speed: 'easyRun', inclinePct: 0 },
          { role: 'recovery', durationSec: 120, speed: 'walk', inclinePct: 0 },
        ]),
        createWalkStage('cooldown', 180),
      ],
    },
  },
  {
    id: 'inclineWalk',
    level: 'intermediate',
    name: { en: '12-3-30 walk', ko: '12-3-30 걷기' },
    description: {
      en: 'Walk up a 12% incline at 3 mph (4.8 km/h) for 30 minutes. It is harder than it sounds, so lower the incline rather than hang on to the handrails.',
      ko: '경사 12%에서 시속 3마일(4.8km/h)로 30분 동안 걸어요. 생각보다 힘드니 손잡이에 매달리게 되면 경사를 낮추세요.',
    },
    content: {
      type: 'running',
      stages: [
        createStage('group', [
          { role: 'steady', durationSec: 1800, speed: convertToKm(3, 'mi'), inclinePct: 12 },
        ]),
      ],
    },
  },
  {
    id: 'tempoLadder',
    level: 'intermediate',
    name: { en: 'Tempo ladder', ko: '빌드업 러닝' },
    description: {
      en: 'Speed up in three steps, walk to recover, and do it three times in all. Each step is shorter than the one before, so the fastest lasts only a minute.',
      ko: '세 단계로 속도를 올렸다가 걸으며 회복하기를 세 번 반복해요. 빨라질수록 구간이 짧아져 가장 빠른 구간은 1분이에요.',
    },
    content: {
      type: 'running',
      stages: [
        createWalkStage('warmup', 300),
        createRepeats(3, [
          { role: 'steady', durationSec: 180, speed: 'easyRun', inclinePct: 0 },
          { role: 'work', durationSec: 120, speed: { easyRunFactor: 1.15 }, inclinePct: 0 },
          { role: 'work', durationSec: 60, speed: { easyRunFactor: 1.3 }, inclinePct: 0 },
          { role: 'recovery', durationSec: 90, speed: 'walk', inclinePct: 0 },
        ]),
        createWalkStage('cooldown', 240),
      ],
    },
  },
  {
    id: 'fourByFour',
    level: 'advanced',
    name: { en: '4×4 run', ko: '4×4 인터벌 러닝' },
    description: {
      en: 'Four hard four-minute runs with three minutes of recovery between them. By the end of each one you should manage only a few words at a time.',
      ko: '4분씩 네 번 강하게 달리고 사이사이 3분씩 회복해요. 구간이 끝날 때쯤 짧은 말만 겨우 할 수 있는 강도가 알맞아요.',
    },
    content: {
      type: 'running',
      stages: [
        createStage('warmup', [
          { role: 'steady', durationSec: 600, speed: 'easyRun', inclinePct: 0 },
        ]),
        createRepeats(4, [
          { role: 'work', durationSec: 240, speed: { easyRunFactor: 1.25 }, inclinePct: 0 },
          { role: 'recovery', durationSec: 180, speed: 'walk', inclinePct: 0 },
        ]),
        createWalkStage('cooldown', 300),
      ],
    },
  },
];
