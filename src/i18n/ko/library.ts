import type { library as english } from '../en/library';

export const library: typeof english = {
  title: '추천 운동',
  workouts: '운동',
  workoutCount_one: '{{count}}개',
  workoutCount_other: '{{count}}개',
  levels: { beginner: '초급', intermediate: '중급', advanced: '고급' },
  noMatch: {
    title: '조건에 맞는 운동이 없어요',
    message: '필터를 끄면 더 많은 운동을 볼 수 있어요.',
  },
  estimatedDuration: '예상 시간',
  structure: {
    title: '운동 구성',
    rest: '휴식 {{count}}초',
    roundCount_one: '{{count}}라운드',
    roundCount_other: '{{count}}라운드',
    roundRecovery: '라운드 사이 회복',
    rotation: '라운드마다 한 동작씩 돌아가며 해요',
    setRest: '세트 사이 추가 휴식',
  },
  addToTemplates: '내 템플릿에 추가',
  added: '내 템플릿에 추가했어요',
  alreadyAdded: '내 템플릿에 있어요',
  speeds: {
    title: '내 속도',
    summary: '걷기 {{walkSpeed}} · 달리기 {{easyRunSpeed}}',
    walkSpeedKmh: '걷는 속도',
    easyRunSpeedKmh: '편하게 달리는 속도',
    explanation:
      '달리면서 대화할 수 있으면 편한 속도예요. 설정에서 언제든 바꿀 수 있고, 진행 중인 프로그램에도 함께 반영돼요.',
    orderError: '달리는 속도는 걷는 속도보다 빨라야 해요.',
  },
};
