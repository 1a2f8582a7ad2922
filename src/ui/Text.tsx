import type { ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useColors } from './theme';
import { maxFontScale, typography, type ColorName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/**
 * Android can break a line before any Hangul syllable of a word and has no equivalent of
 * `lineBreakStrategyIOS`. U+2060 WORD JOINER forbids the break; screen readers get the original.
 */
function getKoreanWordWrapProps({ children }: NativeTextProps): NativeTextProps {
  if (Platform.OS !== 'android' || typeof children !== 'string') return { children };
  const joinedText = children.replace(/[가-힣\d](?=[가-힣])/g, '$&\u2060');
  return joinedText === children ? { children } : { children: joinedText, 'aria-label': children };
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...getKoreanWordWrapProps({ children })}
      {...textProps}
    />
  );
}
