import type { pace as english } from '../en/pace';

export const pace: typeof english = {
  paceUnit: '분/{{unit}}',
  hint: '페이스 5:30은 530으로 입력하면 돼요.',
  invalidPace: '{{min}}~{{max}} 사이의 페이스를 5:30처럼 입력해 주세요.',
  finishTime: '{{distanceKm}} km 기록 {{time}}',
  table: '자주 쓰는 속도',
};
