import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { clampToRange } from '@/domain/units/numbers';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { minTouchSize, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  getTitle: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

const fontScaleRange = { min: 1, max: 1.5 };
/** The window width that three or four titles fill at a font scale of 1. */
const filledWindowWidth = 320;

/** Limits enlarged text so that no title breaks inside a word. */
function useMaxFontScale(optionCount: number): number {
  const { width } = useWindowDimensions();
  if (optionCount <= 2) return fontScaleRange.max;
  return clampToRange(width / filledWindowWidth, fontScaleRange);
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  getTitle,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale(options.length);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getTitle(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        >
          <View style={[styles.indicator, option === value && styles.selectedIndicator]}>
            <Text
              variant="secondaryStrong"
              color={option === value ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={maxFontScale}
            >
              {getTitle(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const indicatorInset = 3;

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.control },
  // The inset is inside the option, so that its touch target has the full height of the track.
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: minTouchSize,
    padding: indicatorInset,
  },
  indicator: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - indicatorInset,
  },
  selectedIndicator: { backgroundColor: colors.surfaceSelected },
}));
