import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FieldFrame, useFieldFocus } from '@/ui/FieldFrame';
import { Input } from '@/ui/Input';
import { Text } from '@/ui/Text';
import { spacing, typography } from '@/ui/tokens';

interface CalculatorFieldProps {
  title: string;
  unit: string;
  placeholder: string;
  value: string;
  errorMessage?: string;
  onChange: (text: string) => void;
  onBlur: () => void;
}

const maxFontSize = 64;
/** The share of the window width that the text of one of the two fields can take. */
const textWidthFraction = 0.3;
const characterWidthEm = 0.43;
const typicalCharacterCount = 4;

/** The figure already fills the field, so it shrinks for long text and ignores the font scale. */
export function CalculatorField({
  title,
  unit,
  value,
  errorMessage,
  placeholder,
  onChange,
  onBlur,
}: CalculatorFieldProps): ReactElement {
  const { focusHandlers, inputRef, isFocused } = useFieldFocus();
  const textWidth = useWindowDimensions().width * textWidthFraction;
  const textWidthEm = Math.max(value.length, typicalCharacterCount) * characterWidthEm;
  const fontSize = Math.min(maxFontSize, Math.ceil(textWidth / textWidthEm));
  return (
    <FieldFrame
      title={title}
      inputRef={inputRef}
      isFocused={isFocused}
      isInvalid={errorMessage !== undefined}
      style={styles.frame}
    >
      <Input
        ref={inputRef}
        label={title}
        value={value}
        placeholder={placeholder}
        errorMessage={errorMessage}
        inputMode="decimal"
        allowFontScaling={false}
        onChangeText={onChange}
        onFocus={focusHandlers.onFocus}
        onBlur={() => {
          focusHandlers.onBlur();
          onBlur();
        }}
        style={[styles.input, { fontSize }]}
      />
      <Text variant="secondary" color="textMuted">
        {unit}
      </Text>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  input: {
    ...typography.target,
    lineHeight: undefined,
    width: '100%',
    height: typography.target.lineHeight,
    textAlign: 'center',
  },
});
