import type { summary as english } from '../en/summary';

export const summary: typeof english = {
  titles: { completed: '운동 완료', partial: '운동 일부 완료', tooShort: '저장하기엔 너무 짧아요' },
  tooShortMessage: '{{duration}} 동안 운동했어요. 중간에 끝낸 운동은 1분부터 저장할 수 있어요.',
  startTime: '{{day}} {{time}}',
  updateTemplate: '템플릿에 반영',
  noWeight: '무게 없음',
  saved: '기록에 저장했어요',
  discard: '저장 안 함',
  discardConfirmation: {
    title: '저장하지 않고 나갈까요?',
    message: '이 운동은 기록에 남지 않고 되돌릴 수 없어요.',
    confirm: '저장하지 않고 나가기',
  },
};
