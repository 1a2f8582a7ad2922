import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import type { DurationText } from '@/domain/units/duration';

import { FieldFrame, useFieldFocus } from './FieldFrame';
import { Row } from './Flex';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { maxFontScale, typography } from './tokens';

const digitWidthEm = 0.48;
const separatorWidthEm = 0.22;
const caretWidth = 2;

const regularSizes = { figureFontSize: 26, unitFontSize: 14, padding: 10, minWidth: 72 };
const compactSizes = { figureFontSize: 22, unitFontSize: 12, padding: 5, minWidth: 56 };
/** Below this, three regular fields in a card cannot hold "12.0 km/h". */
const minRegularWindowWidth = 375;

interface FieldMetrics {
  figureFontSize: number;
  unitFontSize: number;
  fontScale: number;
  frameStyle: ViewStyle;
}

function useFieldMetrics(): FieldMetrics {
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, maxFontScale);
  const { figureFontSize, unitFontSize, padding, minWidth } =
    window.width < minRegularWindowWidth ? compactSizes : regularSizes;
  // A common basis gives the fields of a row equal widths. Enlarged text gets a wider one, so
  // that the row wraps before a unit overflows.
  const flexBasis = minWidth * (fontScale > 1 ? fontScale * 1.4 : 1);
  const frameStyle = { flexGrow: 1, flexBasis, paddingHorizontal: padding };
  return { figureFontSize, unitFontSize, fontScale, frameStyle };
}

/** As wide as its text, so that the unit or colon directly follows the number. */
function FigureInput({ value = '', style, ...inputProps }: InputProps): ReactElement {
  const { figureFontSize: fontSize, fontScale } = useFieldMetrics();
  const separatorCount = value.match(/[.,]/g)?.length ?? 0;
  const digitCount = Math.max(1, value.length - separatorCount);
  const widthEm = digitCount * digitWidthEm + separatorCount * separatorWidthEm;
  const width = Math.ceil(widthEm * fontSize * fontScale) + caretWidth;
  return <Input value={value} style={[styles.input, { fontSize, width }, style]} {...inputProps} />;
}

interface FieldProps<Value> {
  title: string;
  /** The accessible name, where several fields have the same title. */
  label?: string;
  value: Value;
  onChange: (value: Value) => void;
  /** Marks the field as invalid. Show the text with `FieldError` below the row of fields. */
  errorMessage?: string;
}

interface NumberFieldProps extends FieldProps<string> {
  unit?: string;
  allowsDecimal?: boolean;
}

export function NumberField({
  title,
  label = title,
  value,
  onChange,
  errorMessage,
  unit,
  allowsDecimal = false,
}: NumberFieldProps): ReactElement {
  const { frameStyle, unitFontSize } = useFieldMetrics();
  const { focusHandlers, inputRef, isFocused } = useFieldFocus();
  return (
    <FieldFrame
      title={title}
      inputRef={inputRef}
      isFocused={isFocused}
      isInvalid={errorMessage !== undefined}
      style={frameStyle}
    >
      <Row align="baseline" style={styles.valueWithUnit}>
        <FigureInput
          ref={inputRef}
          label={label}
          value={value}
          onChangeText={onChange}
          errorMessage={errorMessage}
          inputMode={allowsDecimal ? 'decimal' : 'numeric'}
          placeholder="–"
          {...focusHandlers}
        />
        {unit !== undefined && (
          <Text variant="secondary" color="textMuted" style={{ fontSize: unitFontSize }}>
            {unit}
          </Text>
        )}
      </Row>
    </FieldFrame>
  );
}

/** Minutes and seconds are separate inputs, because number pads have no colon. */
export function DurationField({
  title,
  label = title,
  value,
  onChange,
  errorMessage,
}: FieldProps<DurationText>): ReactElement {
  const { frameStyle, figureFontSize } = useFieldMetrics();
  const { t } = useTranslation();
  const { focusHandlers, inputRef, isFocused } = useFieldFocus();
  const inputProps = { errorMessage, inputMode: 'numeric', placeholder: '0' } as const;
  return (
    <FieldFrame
      title={title}
      inputRef={inputRef}
      isFocused={isFocused}
      isInvalid={errorMessage !== undefined}
      style={frameStyle}
    >
      <Row>
        <FigureInput
          ref={inputRef}
          label={t('common.minutesInput', { label })}
          value={value.minutes}
          onChangeText={(minutes) => onChange({ ...value, minutes })}
          {...inputProps}
          {...focusHandlers}
        />
        <Text
          variant="figure"
          color={errorMessage === undefined ? 'text' : 'danger'}
          style={{ fontSize: figureFontSize }}
          aria-hidden
        >
          :
        </Text>
        <FigureInput
          label={t('common.secondsInput', { label })}
          value={value.seconds}
          onChangeText={(seconds) => onChange({ ...value, seconds })}
          style={styles.secondsInput}
          {...inputProps}
          {...focusHandlers}
        />
      </Row>
    </FieldFrame>
  );
}

/** The required parent of number and duration fields. It wraps when large text needs the width. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="sm" align="stretch" wraps>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.figure, lineHeight: undefined, minHeight: 32, flexShrink: 1 },
  valueWithUnit: { gap: 2 },
  secondsInput: { flexGrow: 1, marginLeft: 1 },
});
