import type { coach as english } from '../en/coach';

export const coach: typeof english = {
  history: '기록',
  historyLinkLabel: '전체 기록 보기',
  settings: '설정',
  browse: '둘러보기',
  quickStart: '바로 시작',
  quickStartLabel: '{{name}} 바로 시작',
  lastSession: '최근 운동',
  emptySlot: '계획 없음',
  estimatePrefix: '약',
  upNext: '다음 운동',
  firstWorkout: {
    title: '설정 없이 바로 해 보세요',
    description: '원하는 동작을 20초 하고 10초 쉬면 돼요.',
  },
  setup: {
    title: '나에게 맞게 시작하기',
    library: '추천 운동',
    libraryHint: '하루 운동부터 주 단위 프로그램까지',
    templateHint: '근력, 러닝, 사이클, 타바타',
  },
  nothingPlanned: {
    title: '오늘은 계획이 없어요',
    message: '푹 쉬어도 좋고, 아래에서 바로 시작해도 좋아요.',
  },
  allDone: {
    title: '오늘 운동을 모두 마쳤어요',
    workoutCount_one: '운동 {{count}}개',
    workoutCount_other: '운동 {{count}}개',
    activeTime: '운동 시간 {{duration}}',
  },
  missed: {
    title: '놓친 운동',
    otherCount: '외 {{count}}개',
    markAsDone: '했어요',
    reschedule: '일정 변경',
    skip: '건너뛰기',
    skipped: '건너뛰었어요: {{name}}',
    programRescheduled: '남은 프로그램을 다음 운동 요일로 옮겼어요',
  },
};
