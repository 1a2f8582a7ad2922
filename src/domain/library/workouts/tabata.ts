import type { LibraryWorkout } from '../workoutContent';

const classicTiming = { workSec: 20, restSec: 10, roundCount: 8, setRestSec: 60 };

export const tabataWorkouts: LibraryWorkout[] = [
  {
    id: 'quietTabata',
    level: 'beginner',
    name: { en: 'Quiet Tabata', ko: '조용한 타바타' },
    description: {
      en: 'The Tabata rhythm with four exercises that your neighbours won’t hear. Move at a pace at which your form stays clean.',
      ko: '아랫집에 울리지 않는 네 동작을 타바타 리듬에 맞춰 해요. 자세가 흐트러지지 않는 속도로 움직이세요.',
    },
    content: {
      type: 'tabata',
      ...classicTiming,
      setCount: 2,
      exerciseIds: ['squat', 'crunch', 'gluteBridge', 'plank'],
    },
  },
  {
    id: 'classicTabata',
    level: 'intermediate',
    name: { en: 'Classic Tabata', ko: '기본 타바타' },
    description: {
      en: 'Eight rounds of 20 seconds at full effort and 10 seconds of rest. Warm up first, then use it on a bike or with any exercise you like.',
      ko: '20초 전력 운동과 10초 휴식을 여덟 번 반복해요. 먼저 몸을 푼 다음 자전거나 원하는 동작으로 해 보세요.',
    },
    content: { type: 'tabata', ...classicTiming, setCount: 1, exerciseIds: [] },
  },
  {
    id: 'tripleTabata',
    level: 'advanced',
    name: { en: 'Triple Tabata', ko: '트리플 타바타' },
    description: {
      en: 'Three full Tabatas of jumping jacks, burpees, high knees and push-ups. Try to match your first set’s reps in the last one.',
      ko: '팔 벌려 뛰기와 버피, 무릎 높이 뛰기, 푸시업으로 타바타를 3세트 해요. 마지막 세트까지 첫 세트의 횟수를 유지해 보세요.',
    },
    content: {
      type: 'tabata',
      ...classicTiming,
      setCount: 3,
      exerciseIds: ['jumpingJack', 'burpee', 'highKnees', 'pushUp'],
    },
  },
];
