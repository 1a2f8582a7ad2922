import { useWindowDimensions, type ViewStyle } from 'react-native';

import { fieldBorderWidth } from './FieldFrame';
import { maxFontScale } from './tokens';

const digitWidthEm = 0.48;
const separatorWidthEm = 0.22;
const unitLetterWidthEm = 0.6;
export const caretWidth = 2;
export const unitGap = 2;
/** Longer text scrolls inside the input instead of widening the field. */
const maxVisibleLength = 6;

const regularSizes = { figureFontSize: 26, unitFontSize: 14, padding: 8, minWidth: 60 };
const compactSizes = { figureFontSize: 22, unitFontSize: 12, padding: 5, minWidth: 48 };
/** Below this, three regular fields in a card cannot hold "12.0 km/h". */
const minRegularWindowWidth = 375;
/** The narrowest window in which three fields hold their titles at a font scale of 1. */
const minSingleRowWindowWidth = 320;

interface FieldMetrics {
  figureFontSize: number;
  unitFontSize: number;
  fontScale: number;
  /** The padding and border of both sides. */
  frameInset: number;
  frameStyle: ViewStyle;
}

export function useFieldMetrics(): FieldMetrics {
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, maxFontScale);
  const { figureFontSize, unitFontSize, padding, minWidth } =
    window.width < minRegularWindowWidth ? compactSizes : regularSizes;
  // A common basis gives the fields of a row equal widths. Enlarged text gets a wider one, so
  // that the row wraps before a title breaks.
  const fitsSingleRow = window.width / fontScale >= minSingleRowWindowWidth;
  const flexBasis = fitsSingleRow ? minWidth : minWidth * fontScale * 1.4;
  const frameStyle = { flexGrow: 1, flexBasis, paddingHorizontal: padding };
  const frameInset = 2 * (padding + fieldBorderWidth);
  return { figureFontSize, unitFontSize, fontScale, frameInset, frameStyle };
}

export function getFigureWidth(text: string, { figureFontSize, fontScale }: FieldMetrics): number {
  const separatorCount = text.match(/[.,]/g)?.length ?? 0;
  const digitCount = Math.max(1, text.length - separatorCount);
  const widthEm = digitCount * digitWidthEm + separatorCount * separatorWidthEm;
  return Math.ceil(widthEm * figureFontSize * fontScale) + caretWidth;
}

/** Lets a field such as "12.5 kg" take width from its neighbours instead of being clipped. */
export function getMinFieldWidth(text: string, unit: string, metrics: FieldMetrics): number {
  const unitWidth = unit.length * unitLetterWidthEm * metrics.unitFontSize * metrics.fontScale;
  const figureWidth = getFigureWidth(text.slice(0, maxVisibleLength), metrics);
  return figureWidth + unitGap + unitWidth + metrics.frameInset;
}
