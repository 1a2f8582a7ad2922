import type { launch as english } from '../en/launch';

export const launch: typeof english = {
  errors: {
    unavailable: {
      title: '데이터를 열지 못했어요',
      message: '바뀌거나 지워진 내용은 없어요. 휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
    },
    corrupt: {
      title: '데이터 파일이 손상됐어요',
      message:
        '일부를 읽을 수 없지만, 파일을 지우거나 덮어쓰지는 않았어요. 먼저 내보내서 보관해 주세요. 문제가 계속되면 앱을 다시 설치하고 백업을 복원해 주세요.',
    },
    newerVersion: {
      title: '앱을 업데이트해 주세요',
      message:
        '더 새로운 버전의 앱에서 저장한 데이터예요. 데이터는 그대로 있고, 업데이트하면 열 수 있어요.',
    },
    unexpected: {
      title: '문제가 생겼어요',
      message: '예상하지 못한 오류가 생겼어요. 저장한 내용은 모두 그대로 있어요.',
    },
  },
  exportFile: '데이터 파일 내보내기',
  exportFailed: '파일을 내보내지 못했어요. 휴대폰 저장 공간을 확인하고 다시 시도해 주세요.',
  showDetails: '오류 정보 보기',
};
