import type { pace as english } from '../en/pace';

export const pace: typeof english = {
  paceUnit: '분/{{unit}}',
  hint: '둘 중 하나만 입력하세요. 페이스 5:30은 530이에요.',
  invalidPace: '{{min}}~{{max}} 사이로 입력해 주세요. 5:30은 530이에요.',
  finishTime: '{{distanceKm}} km 기록 {{time}}',
  table: '자주 쓰는 속도',
};
