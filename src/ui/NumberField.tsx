import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DurationText } from '@/domain/units/duration';
import { useTranslation } from '@/i18n/TranslationProvider';

import { FieldFrame, useFieldFocus } from './FieldFrame';
import {
  caretWidth,
  getFigureWidth,
  getMinFieldWidth,
  unitGap,
  useFieldMetrics,
} from './fieldMetrics';
import { Row } from './Flex';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { typography } from './tokens';

/**
 * Holds typed text until `value` follows. In a sheet, `value` arrives one commit late, and
 * TextInput would restore the previous text in between, which moves the caret on Android.
 */
function useDisplayedText(value: string): [string, (text: string) => void] {
  const [state, setState] = useState({ value, text: value });
  if (state.value !== value) setState({ value, text: value });
  return [state.text, (text) => setState({ value, text })];
}

/** As wide as its text, so that the unit or colon directly follows the number. */
export function FigureInput({
  value = '',
  onChangeText,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const metrics = useFieldMetrics();
  const [text, setText] = useDisplayedText(value);
  const sizeStyle = { fontSize: metrics.figureFontSize, width: getFigureWidth(text, metrics) };
  return (
    <Input
      value={text}
      onChangeText={(typedText) => {
        setText(typedText);
        onChangeText?.(typedText);
      }}
      style={[styles.input, sizeStyle, style]}
      {...inputProps}
    />
  );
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
  const metrics = useFieldMetrics();
  const { focusHandlers, inputRef, isFocused } = useFieldFocus();
  return (
    <FieldFrame
      title={title}
      inputRef={inputRef}
      isFocused={isFocused}
      isInvalid={errorMessage !== undefined}
      style={[metrics.frameStyle, { minWidth: getMinFieldWidth(value, unit ?? '', metrics) }]}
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
          <Text variant="secondary" color="textMuted" style={{ fontSize: metrics.unitFontSize }}>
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
  const metrics = useFieldMetrics();
  const minWidth = getMinFieldWidth(`${value.minutes}:${value.seconds}`, '', metrics);
  const { t } = useTranslation();
  const { focusHandlers, inputRef, isFocused } = useFieldFocus();
  const inputProps = { errorMessage, inputMode: 'numeric', placeholder: '0' } as const;

  // "1:5" could be read as 1:50, so a single digit is padded once the user has finished typing.
  function handleSecondsBlur(): void {
    focusHandlers.onBlur();
    if (/^\d$/.test(value.seconds)) onChange({ ...value, seconds: `0${value.seconds}` });
  }

  return (
    <FieldFrame
      title={title}
      inputRef={inputRef}
      isFocused={isFocused}
      isInvalid={errorMessage !== undefined}
      style={[metrics.frameStyle, { minWidth }]}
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
          style={[styles.colon, { fontSize: metrics.figureFontSize }]}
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
          onBlur={handleSecondsBlur}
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
  valueWithUnit: { gap: unitGap },
  colon: { marginLeft: -caretWidth, marginRight: 1 },
  secondsInput: { flexGrow: 1 },
});
