import type { zwo as english } from '../en/zwo';

export const zwo: typeof english = {
  referenceSpeed: {
    title: '내 속도에 맞추기',
    field: '기준 속도',
    explanation: '기준 속도에 맞춰 구간별 속도를 정해요. {{reference}}를 입력해 주세요.',
    references: {
      unspecified: '힘들어도 1시간쯤 유지할 수 있는 속도',
      mile: '1마일(1.6\u00A0km) 대회에서 달리는 속도',
      fiveKm: '5\u00A0km 대회에서 달리는 속도',
      tenKm: '10\u00A0km 대회에서 달리는 속도',
      halfMarathon: '하프 마라톤에서 달리는 속도',
      marathon: '마라톤에서 달리는 속도',
    },
    lengthUnitQuestion:
      '파일에 구간 길이의 단위가 적혀 있지 않아요. 전체 시간과 거리가 맞는 쪽을 골라 주세요.',
    lengthUnit: '구간 길이의 단위',
    lengthUnits: { seconds: '초', metres: '미터' },
    distanceNote: '거리로 된 단계는 그 속도로 달릴 때 걸리는 시간으로 바꿔요.',
    review: '운동 확인하기',
  },
  failure: {
    title: '가져올 수 없는 파일이에요',
    chooseAnother: '다른 파일 선택',
  },
  problems: {
    fileTooLarge: 'Zwift 운동 파일은 {{max}} MB까지만 가져올 수 있어요.',
    unreadableFile: '파일을 열지 못했어요. 클라우드에 있다면 내려받은 뒤 다시 시도해 주세요.',
    emptyFile: '파일이 비어 있어요. 다시 내려받거나 내보내 주세요.',
    notZwo: 'Zwift 운동 파일이 아니에요. UTF-8로 저장된 .zwo 파일을 선택해 주세요.',
    malformedXml: '파일이 잘렸거나 손상됐어요. 다시 내려받거나 내보내 주세요.',
    noSteps: '파일에 운동 단계가 없어요.',
    distanceBasedRide: '거리 기준 사이클 운동이에요. 사이클은 시간 기준만 가져올 수 있어요.',
    unsupportedSport: '사이클과 러닝만 가져올 수 있어요. 이 파일의 종목: “{{value}}”',
    unsupportedDurationType: '단계의 기준이 시간이나 거리가 아니에요: “{{value}}”',
    unknownStep: '{{stepNumber}}번째 단계에 가져올 수 없는 항목이 있어요: “{{tagName}}”',
    missingAttribute: '{{stepNumber}}번째 단계에 {{attribute}} 값이 없어요.',
    invalidAttribute: '{{stepNumber}}번째 단계의 {{attribute}} 값이 올바르지 않아요: “{{value}}”',
    stepTooShort: '{{stepNumber}}번째 단계가 너무 짧아요. {{min}}초 이상이어야 해요.',
    cadenceOutOfRange:
      '{{stepNumber}}번째 단계의 케이던스({{value}} rpm)가 {{min}}~{{max}} rpm 범위를 벗어나요.',
    inclineOutOfRange:
      '{{stepNumber}}번째 단계의 경사({{value}}%)가 {{min}}~{{max}}% 범위를 벗어나요.',
    speedOutOfRange:
      '{{stepNumber}}번째 단계의 속도({{value}} {{unit}})가 {{min}}~{{max}} {{unit}} 범위를 벗어나요.',
    workoutTooLong: '운동이 너무 길어요. {{max}}시간까지만 가져올 수 있어요.',
    tooManyStages: '반복을 묶어도 구간이 {{stageCount}}개예요. {{max}}개까지만 가져올 수 있어요.',
  },
};
