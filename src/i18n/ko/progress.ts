import type { progress as english } from '../en/progress';

export const progress: typeof english = {
  weekPlan: '이번 주 계획',
  plannedUnit: '개',
  streak: '연속 운동',
  weeksUnit_one: '주',
  weeksUnit_other: '주',
  repsUnit_one: '회',
  repsUnit_other: '회',
  records: {
    title_one: '개인 최고 기록',
    title_other: '개인 최고 기록',
    measures: {
      repCount: '최다 횟수',
      weightKg: '최고 무게',
      durationSec: '최장 시간',
      distanceKm: '최장 거리',
    },
    previousValue: '이전 {{value}}',
  },
  exercise: {
    title: '내 기록',
    emptyTitle: '아직 기록한 세트가 없어요',
    emptyMessage: '이 동작으로 운동하면 최고 세트와 변화를 볼 수 있어요.',
    bestSet: '최고 세트',
    trend: '회차별 최고 기록',
    measures: { weightKg: '무게', repCount: '횟수', durationSec: '시간' },
  },
};
