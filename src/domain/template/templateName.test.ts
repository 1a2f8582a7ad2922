import { fitTemplateName, isValidTemplateName } from './templateName';

test('counts code points instead of UTF-16 units', () => {
  expect(isValidTemplateName('💪'.repeat(40))).toBe(true);
});

test.each(['', '   ', 'a'.repeat(41)])('rejects %j', (name) => {
  expect(isValidTemplateName(name)).toBe(false);
});

test('shortens a 40-character name to fit a suffix', () => {
  expect(fitTemplateName('💪'.repeat(40), ' copy')).toBe(`${'💪'.repeat(35)} copy`);
});
