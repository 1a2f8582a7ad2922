import { completeRecords, createBackupText, parseBackupText } from '@test/support/backupRecords';
import { defaultNowMs } from '@test/support/fakeClock';

import { parseBackup } from './parseBackup';

const backupText = createBackupText();
const expectedResult = { backup: { createdAt: defaultNowMs, ...completeRecords } };

/** `path` has the form of the error's path, such as `sessions[0].id`. */
function replaceValue(path: string, value: unknown) {
  const json = JSON.parse(backupText);
  const keys = path.match(/\w+/g)!;
  keys.slice(0, -1).reduce((parent, key) => parent[key], json)[keys.at(-1)!] = value;
  return JSON.stringify(json);
}

test.each([
  ['as the app writes it', backupText],
  ['with a byte order mark', `\uFEFF${backupText}`],
  ['indented with CRLF', JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n')],
  ['between blank lines', `\n\n${backupText}\n\n`],
  ['with an unknown field', replaceValue('sessions[0].heartRate', 150)],
])('reads a backup %s', (_description, text) => {
  expect(parseBackupText(text)).toEqual(expectedResult);
});

test.each([
  ['an empty file', '', 'empty'],
  ['half of a backup', backupText.slice(0, backupText.length / 2), 'truncated'],
  ['a backup without its last character', backupText.slice(0, -1), 'truncated'],
  ['a CSV file', 'Date,Workout\r\n2027-01-14,Legs', 'foreign'],
  ['the JSON of another app', '{"version":1,"sessions":[]}', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['a later format version', replaceValue('version', 2), 'newerVersion'],
])('rejects %s', (_description, text, reason) => {
  expect(parseBackupText(text)).toEqual({ error: { reason } });
});

test('rejects a binary file as foreign', () => {
  const pngSignature = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

  expect(parseBackup(pngSignature)).toEqual({ error: { reason: 'foreign' } });
});

describe.each([
  [
    'an invalid value',
    [
      ['createdAt', 9e15],
      ['sessions', undefined],
      ['templates[0].definition.items[0].repCount', 0],
      ['planEntries[0].date', '2027-02-29'],
      ['planEntries[0].programWorkoutIndex', 3],
      ['sessions[0].endedAt', 0],
      ['sessions[0].templateName', 'x'.repeat(41)],
      ['sessions[3].segments[0].exerciseId', 'handstand'],
      ['enrollments[0].weekdays', []],
      ['settings[0].id', 'constructor'],
      ['settings[0].value', 'furlong'],
    ],
  ],
  [
    'a duplicate',
    [
      ['templates[3].id', 'korean'],
      ['sessions[1].id', completeRecords.sessions[0].id],
      ['planEntries[1].id', 'done'],
      ['planEntries[2].sessionId', completeRecords.planEntries[0].sessionId],
    ],
  ],
  [
    'a dangling reference',
    [
      ['templates[1].enrollmentId', 'missing'],
      ['sessions[0].templateId', 'missing'],
      ['planEntries[0].templateId', 'missing'],
      ['planEntries[0].sessionId', 'missing'],
      ['planEntries[3].enrollmentId', 'missing'],
    ],
  ],
])('names the path of %s', (_description, replacements) => {
  test.each(replacements)('%s = %j', (path, value) => {
    expect(parseBackupText(replaceValue(path, value))).toEqual({
      error: { reason: 'invalidValue', path },
    });
  });
});
