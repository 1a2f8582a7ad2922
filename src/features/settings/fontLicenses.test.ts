import { readFileSync } from 'node:fs';

import fontLicenses from '../../../assets/licenses/fonts.json';

function listWords(text: string) {
  return text.split(/\s+/).filter((word) => /[^-]/.test(word));
}

test.each([
  ['Pretendard', 'pretendard/dist/LICENSE.txt'],
  ['Barlow Condensed', '@expo-google-fonts/barlow-condensed/LICENSE_FONT'],
])('the licence that ships for %s has the wording of the installed font', (fontName, filePath) => {
  const { notices, license } = fontLicenses;
  const notice = notices.find(({ title }) => title === fontName)!;
  const shippedText = [...notice.paragraphs, license.title, ...license.paragraphs].join(' ');

  const installedText = readFileSync(`node_modules/${filePath}`, 'utf8');

  expect(listWords(shippedText)).toEqual(listWords(installedText));
});
