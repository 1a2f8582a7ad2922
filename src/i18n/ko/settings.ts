import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '설정',
  voice: {
    group: '음성 코치',
    enabled: '음성 안내',
    disabledNote: '음성이 나오지 않아요. 신호음과 진동은 따로 설정할 수 있어요.',
    language: '음성 언어',
    rate: '말하기 속도',
    countdown: '3-2-1 카운트다운',
    playSample: '미리 듣기',
    sampleFailed: '음성을 재생하지 못했어요.',
    languageNames: { en: '영어', ko: '한국어' },
    missing: '{{language}} 음성을 쓸 수 없어요',
    missingNote: '음성을 설치할 때까지 진동으로 안내해요.',
    install: '음성 설치 방법',
    installNote: '휴대폰에 설치된 음성을 사용해요. 한 번 내려받으면 인터넷 없이도 쓸 수 있어요.',
    installSteps: {
      ios: {
        open: '설정 앱에서 ‘손쉬운 사용’\u2060을 열어요.',
        find: '‘읽기 및 말하기’(이전 버전은 ‘콘텐츠 말하기’)에서 ‘음성’\u2060을 눌러요.',
        download: '{{language}}를 고르고 음성을 내려받아요.',
        check: '이 화면으로 돌아와 미리 듣기를 눌러요.',
      },
      android: {
        open: '설정 앱에서 ‘텍스트 음성 변환’ 또는 ‘글자 읽어주기’\u2060를 검색해요.',
        find: '기본 엔진 옆의 톱니바퀴를 누르고 ‘음성 데이터 설치’\u2060를 열어요.',
        download: '{{language}}를 고르고 내려받아요.',
        check: '이 화면으로 돌아와 미리 듣기를 눌러요. 소리가 나지 않으면 앱을 다시 실행해요.',
      },
    },
  },
  workout: {
    group: '운동 중',
    beeps: '신호음',
    beepsNote: '카운트다운과 구간 전환 때 울려요',
    ducking: '음악 소리 줄이기',
    duckingNote: '음성 안내가 나오는 동안',
    haptics: '진동',
    hapticsNote: '운동과 휴식을 다르게 알려요',
  },
  units: {
    group: '단위와 속도',
    weightUnit: '무게 단위',
  },
  display: {
    group: '화면',
    language: '앱 언어',
    theme: '테마',
    themes: { system: '자동', light: '밝게', dark: '어둡게' },
  },
  about: { group: '앱 정보', privacy: '개인정보 보호', fontLicenses: '글꼴 라이선스' },
  privacy: {
    offline: {
      title: '내 휴대폰에 저장돼요',
      text: '계정도, 추적도, 광고도 없어요. 인터넷 없이 작동하고 개발자에게 아무것도 보내지 않아요.',
    },
    permissions: {
      title: '권한이 필요 없어요',
      text: '권한을 요청하지 않고, 위치 정보도 사용하지 않아요.',
    },
    systemBackup: {
      title: '휴대폰 백업',
      text: '휴대폰을 iCloud, Google 또는 컴퓨터에 백업하면 운동 데이터도 포함될 수 있어요. 앱에서 데이터를 지워도 그 백업에는 남아 있어요.',
    },
    exports: {
      title: '내보낸 파일',
      text: '직접 고른 곳으로만 전달돼요. 암호화되지 않으니 공유할 때 주의해 주세요.',
    },
  },
};
