import { use, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { ColorSchemeContext, useColors } from './theme';
import { maxFontScale } from './tokens';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** Marks the input as invalid: its text turns red and screen readers read the message. */
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

/** The unframed text input on which all fields are built. */
export function Input({
  label,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const colors = useColors();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={errorMessage}
      // iOS number pads have no return key; these two props add a localized button above them.
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textMuted}
      // Android also selects everything when a focused input with this prop is laid out. An input
      // that resizes with its text would lose its first typed digit to the second.
      selectTextOnFocus={!isFocused && inputProps.value !== ''}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      cursorColor={colors.accent}
      style={[
        styles.input,
        { color: errorMessage === undefined ? colors.text : colors.danger },
        style,
      ]}
      {...inputProps}
    />
  );
}

// The field's border shows focus, so the input draws no outline of its own.
const styles = StyleSheet.create({
  input: { padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
