import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/ui/Text';
import { getFigureStyle } from '@/ui/tokens';

/** The player cannot scroll, so its text scales less than the text of other screens. */
const maxPlayerFontScale = 1.25;

export function PlayerText(props: TextProps): ReactElement {
  return <Text maxFontSizeMultiplier={maxPlayerFontScale} {...props} />;
}

/** A number that is sized to the available space and therefore ignores the font scale. */
export function Figure({ size, ...textProps }: TextProps & { size: number }): ReactElement {
  // Digits have no descenders. A smaller line height would clip them on iOS; a margin does not.
  const style = { ...getFigureStyle(size), marginVertical: -size * 0.1 };
  return <Text allowFontScaling={false} style={style} {...textProps} />;
}
