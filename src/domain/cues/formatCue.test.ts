import type { Phrase } from './cue';
import { formatCue } from './formatCue';
import { getDefaultSettings, type Settings } from '../settings/settings';

function formatPhrases(phrases: Phrase[], settings: Partial<Settings> = {}) {
  return (['en', 'ko'] as const).map((language) =>
    formatCue(
      { kind: 'next', dueAtMs: 0, phrases },
      { ...getDefaultSettings(language), ...settings },
    ),
  );
}

const go: Phrase = { type: 'go' };
const work = { kind: 'work', exerciseId: null, target: null } as const;
const nextSquats: Phrase = { type: 'next', title: { ...work, exerciseId: 'squat' } };

test.each<[string, string, Phrase[]]>([
  ['Starting workout. Get ready.', '운동을 시작합니다. 준비하세요.', [{ type: 'start' }]],
  ['Next: Squats', '다음은 스쿼트', [nextSquats]],
  [
    'Next: work, speed twelve',
    '다음은 시속 십이 킬로',
    [{ type: 'next', title: { ...work, target: { type: 'speed', speedKmh: 12 } } }],
  ],
  ['Go. Twelve reps.', '시작. 십이 회 반복.', [go, { type: 'reps', repCount: 12 }]],
  ['Go. One rep.', '시작. 일 회 반복.', [go, { type: 'reps', repCount: 1 }]],
  ['Last round', '마지막 라운드', [{ type: 'round', position: { index: 7, count: 8 } }]],
  [
    'Go. One minute thirty seconds.',
    '시작. 일 분 삼십 초입니다.',
    [go, { type: 'duration', durationSec: 90 }],
  ],
  ['Incline one point five', '경사 일점오', [{ type: 'incline', inclinePct: 1.5 }]],
  ['Incline zero', '경사 영', [{ type: 'incline', inclinePct: 0 }]],
  ['Cadence ninety', '알피엠 구십', [{ type: 'cadence', cadenceRpm: 90 }]],
  ['Rest, thirty seconds', '삼십 초 휴식', [{ type: 'rest', durationSec: 30 }]],
  ['Rest. Next: Squats', '휴식. 다음은 스쿼트', [{ type: 'rest', durationSec: null }, nextSquats]],
  ['Workout complete', '운동 끝. 수고하셨습니다.', [{ type: 'finish' }]],
])('says "%s" and "%s"', (expectedEnglish, expectedKorean, phrases) => {
  expect(formatPhrases(phrases)).toEqual([expectedEnglish, expectedKorean]);
});

test.each([
  [1, 'one', '하나'],
  [2, 'two', '둘'],
  [3, 'three', '셋'],
  [20, 'twenty', '스물'],
  [99, 'ninety-nine', '아흔아홉'],
  [100, 'one hundred', '백'],
  [101, 'one hundred one', '백하나'],
  [200, 'two hundred', '이백'],
])('counts %i as "%s" and "%s"', (count, ...expectedTexts) => {
  expect(formatPhrases([{ type: 'count', count }])).toEqual(expectedTexts);
});

test.each([
  [1, 'Set one', '첫 번째 세트'],
  [2, 'Set two', '두 번째 세트'],
  [20, 'Set twenty', '스무 번째 세트'],
  [21, 'Set twenty-one', '스물한 번째 세트'],
])('names set %i as "%s" and "%s"', (ordinal, ...expectedTexts) => {
  const position = { index: ordinal - 1, count: 30 };

  expect(formatPhrases([{ type: 'set', position }])).toEqual(expectedTexts);
});

test('speaks a speed in miles per hour', () => {
  expect(formatPhrases([{ type: 'speed', speedKmh: 12 }], { distanceUnit: 'mi' })).toEqual([
    'Speed seven point five',
    '시속 칠점오 마일',
  ]);
});

test('speaks a weight in pounds', () => {
  expect(formatPhrases([{ type: 'weight', weightKg: 10 }], { weightUnit: 'lb' })).toEqual([
    'Twenty-two pounds',
    '이십이 파운드',
  ]);
});
