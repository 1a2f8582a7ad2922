import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/ui/Text';
import { getFigureStyle } from '@/ui/tokens';

import { usePlayerMetrics } from './layout/usePlayerMetrics';

const maxPortraitFontScale = 1.25;

/** The player cannot scroll. Its text grows only in portrait, where the ring or demo can shrink. */
export function PlayerText(props: TextProps): ReactElement {
  const { isLandscape, isSplitScreen } = usePlayerMetrics();
  const maxFontScale = isLandscape || isSplitScreen ? 1 : maxPortraitFontScale;
  return <Text maxFontSizeMultiplier={maxFontScale} {...props} />;
}

/** A number that is sized to the available space and therefore ignores the font scale. */
export function Figure({ size, ...textProps }: TextProps & { size: number }): ReactElement {
  // Digits have no descenders. A smaller line height would clip them on iOS; a margin does not.
  const style = { ...getFigureStyle(size), marginVertical: -size * 0.1 };
  return <Text allowFontScaling={false} style={style} {...textProps} />;
}
