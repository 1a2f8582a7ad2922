import { useWindowDimensions } from 'react-native';

interface PlayerMetrics {
  /** The window is wide enough for two columns. */
  isLandscape: boolean;
  /** The player never scrolls, so a small window gets smaller figures and gaps. */
  isCompact: boolean;
  /** Half of a phone's screen, which has room for neither two columns nor the ring. */
  isSplitScreen: boolean;
}

const minLandscapeWidth = 540;
const minPortraitHeight = 520;
const minRegularPortraitSize = { width: 360, height: 740 };
const minRegularLandscapeSize = { width: 800, height: 390 };

export function usePlayerMetrics(): PlayerMetrics {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height && width >= minLandscapeWidth;
  const minRegularSize = isLandscape ? minRegularLandscapeSize : minRegularPortraitSize;
  return {
    isLandscape,
    isCompact: width < minRegularSize.width || height < minRegularSize.height,
    isSplitScreen: !isLandscape && height < minPortraitHeight,
  };
}
