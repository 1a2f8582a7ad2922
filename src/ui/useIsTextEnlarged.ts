import { useWindowDimensions } from 'react-native';

/** Above this, a picture or figure beside a title would break the title inside a word. */
const maxRegularFontScale = 1.3;

export function useIsTextEnlarged(): boolean {
  return useWindowDimensions().fontScale > maxRegularFontScale;
}
