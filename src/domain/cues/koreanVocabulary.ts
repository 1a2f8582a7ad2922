import { numberToHangul, susa } from 'es-hangul';

import { listDurationParts, type Vocabulary } from './vocabulary';

const unitNames = {
  minute: '분',
  second: '초',
  set: '세트',
  round: '라운드',
  km: '킬로',
  mi: '마일',
  kg: '킬로그램',
  lb: '파운드',
};

/** Native numerals end at 99, so hundreds are Sino-Korean: 101 is 백하나. */
function formatNativeCount(count: number): string {
  const remainder = count % 100;
  const hundreds = count - remainder;
  return (hundreds > 0 ? numberToHangul(hundreds) : '') + (remainder > 0 ? susa(remainder) : '');
}

function formatOrdinal(ordinal: number): string {
  return `${ordinal === 1 ? '첫' : susa(ordinal, true)} 번째`;
}

function formatMinutesAndSeconds(durationSec: number): string {
  return listDurationParts(durationSec)
    .map(({ count, unit }) => `${numberToHangul(count)} ${unitNames[unit]}`)
    .join(' ');
}

export const koreanVocabulary: Vocabulary = {
  fixedPhrases: {
    start: '운동을 시작합니다. 준비하세요.',
    go: '시작',
    switchSides: '반대쪽으로 바꾸세요',
    halfway: '절반 지났습니다',
    finish: '운동 끝. 수고하셨습니다.',
  },
  segmentKinds: {
    work: '운동',
    rest: '휴식',
    warmup: '준비 운동',
    steady: '유지',
    recovery: '회복',
    cooldown: '마무리 운동',
  },
  intensities: { rest: '휴식', easy: '가볍게', moderate: '보통', hard: '강하게', sprint: '전력' },
  namesTreadmillInterval: false,
  formatNext: (title) => `다음은 ${title}`,
  formatUpcomingExercise: (title) => `다음 동작은 ${title}`,
  formatCount: formatNativeCount,
  formatReps: (repCount) => `${numberToHangul(repCount)} 회 반복`,
  formatDuration: (durationSec) => `${formatMinutesAndSeconds(durationSec)}입니다`,
  formatRest: (durationSec) => `${formatMinutesAndSeconds(durationSec)} 휴식`,
  formatRepeat: (unit, ordinal) =>
    `${ordinal === 'last' ? '마지막' : formatOrdinal(ordinal)} ${unitNames[unit]}`,
  formatSpeed: (speed, unit) => `시속 ${numberToHangul(speed)} ${unitNames[unit]}`,
  formatIncline: (inclinePct) => `경사 ${numberToHangul(inclinePct)}`,
  formatCadence: (cadenceRpm) => `알피엠 ${numberToHangul(cadenceRpm)}`,
  formatWeight: (weight, unit) => `${numberToHangul(weight)} ${unitNames[unit]}`,
};
