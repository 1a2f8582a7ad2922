import { useWindowDimensions } from 'react-native';

const minRegularWidth = 375;

/** True if a line holds little text, because the phone is small or its text is enlarged. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
