import { useWindowDimensions } from 'react-native';

interface PlayerMetrics {
  isLandscape: boolean;
  /** The player never scrolls, so a small window gets smaller figures and gaps. */
  isCompact: boolean;
}

const minRegularPortraitSize = { width: 360, height: 740 };
const minRegularLandscapeHeight = 390;

export function usePlayerMetrics(): PlayerMetrics {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isCompact = isLandscape
    ? height < minRegularLandscapeHeight
    : width < minRegularPortraitSize.width || height < minRegularPortraitSize.height;
  return { isLandscape, isCompact };
}
