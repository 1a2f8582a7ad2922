import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { loadAsync } from 'expo-font';
import pretendardBold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import pretendardSemiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';

import { fontFamilies } from '@/ui/tokens';

/** Stands in for the fonts that app.config.ts embeds in a phone build. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamilies.regular]: pretendardRegular,
    [fontFamilies.semiBold]: pretendardSemiBold,
    [fontFamilies.bold]: pretendardBold,
    [fontFamilies.figure]: BarlowCondensed_600SemiBold,
  });
}
