import type { programs as english } from '../en/programs';

export const programs: typeof english = {
  title: '프로그램',
  length: '{{weekCount}}주 · 주 {{workoutsPerWeek}}회',
  inProgress: '진행 중',
  weeks: '기간(주)',
  daysPerWeek: '주당 횟수',
  minutesEach: '회당 시간(분)',
  week: '{{weekNumber}}주차',
  weekByWeek: '주별 구성',
  timesPerWeek: '주 {{count}}회',
  position: {
    running: '{{weekNumber}}주차 · 러닝 {{workoutNumber}}/{{workoutsPerWeek}}',
    strength: '{{weekNumber}}주차 · 운동 {{workoutNumber}}/{{workoutsPerWeek}}',
    cycling: '{{weekNumber}}주차 · 라이딩 {{workoutNumber}}/{{workoutsPerWeek}}',
  },
  doneCount: '{{workoutCount}}회 중 {{doneCount}}회 완료',
  startNext: '다음 운동 시작',
  startEarly: '다음 운동 미리 하기',
  finished: { title: '프로그램을 마쳤어요', message: '그동안 한 운동은 기록에 남아 있어요.' },
  setUp: '일정 정하기',
  setUpAgain: '다시 도전하기',
  missed: '{{date}} 운동을 놓쳤어요. 일정을 변경하면 다음 운동 요일에 놓친 운동부터 이어서 해요.',
  reschedule: '일정 변경',
  rescheduled: '남은 운동을 다음 운동 요일로 옮겼어요',
  leave: {
    action: '그만두기',
    confirm: '프로그램 그만두기',
    title: '‘{{name}}’ 프로그램을 그만둘까요?',
    message_one:
      '아직 하지 않은 운동 {{count}}개가 계획에서 빠져요. 운동 기록과 템플릿은 그대로 남아요.',
    message_other:
      '아직 하지 않은 운동 {{count}}개가 계획에서 빠져요. 운동 기록과 템플릿은 그대로 남아요.',
    done: '프로그램을 그만뒀어요',
  },
  setup: {
    weekdays: '운동 요일',
    noWeekdays: '요일을 하나 이상 골라 주세요.',
    restDayAdvice: '하루씩 쉬어 가며 주 3회 하는 것이 가장 좋아요.',
    slot: '시간대',
    startDate: '시작일',
    preview: '내 일정',
    endDate: '{{date}}까지',
    confirm: '계획에 추가',
    done: '운동 {{count}}개를 계획에 추가했어요',
  },
};
