import { createI18n } from './createI18n';
import { en } from './en';
import { ko } from './ko';

function listEntries(strings: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

/** `count` is excluded because an English singular can spell it out. */
function getVariablesByKey(strings: object) {
  return Object.fromEntries(
    listEntries(strings).map(([key, text]) => [key, new Set(text.match(/{{(?!count\b)\w+/g))]),
  );
}

test('both languages have the same keys and variables', () => {
  expect(getVariablesByKey(ko)).toEqual(getVariablesByKey(en));
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => void Object.assign(Intl, { PluralRules: undefined }));
  afterEach(() => void Object.assign(Intl, { PluralRules }));

  test.each([
    ['en', 1, '1 rep'],
    ['en', 2, '2 reps'],
    ['ko', 1, '1회'],
  ] as const)('%s pluralizes %d as %s', (language, count, expectedText) => {
    expect(createI18n(language).t('workout.repCount', { count })).toBe(expectedText);
  });
});
