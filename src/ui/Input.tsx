import { use, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTranslation } from '@/i18n/TranslationProvider';

import { ColorSchemeContext, useColors } from './theme';
import { maxFontScale } from './tokens';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** Marks the input as invalid: its text turns red and screen readers read the message. */
  errorMessage?: string;
  ref?: RefObject<TextInput | null>;
}

/** The unframed text input on which all fields are built. */
export function Input({
  label,
  errorMessage,
  ref,
  value,
  selectTextOnFocus = true,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const colors = useColors();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const fallbackRef = useRef<TextInput>(null);
  const inputRef = ref ?? fallbackRef;
  // Android applies selectTextOnFocus again when a focused input is laid out. An input that
  // resizes with its text would lose its first typed digit to the second.
  const wouldReselectText = Platform.OS === 'android' && isFocused;

  // iOS applies selectTextOnFocus only in focus(), which a tap on the text itself can bypass.
  function selectValueOnIos(): void {
    if (Platform.OS !== 'ios' || !selectTextOnFocus || value === undefined) return;
    inputRef.current?.setSelection(0, value.length);
  }

  return (
    <TextInput
      ref={inputRef}
      value={value}
      aria-label={label}
      accessibilityHint={errorMessage}
      // iOS number pads have no return key; these two props add a localized button above them.
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textMuted}
      selectTextOnFocus={selectTextOnFocus && value !== '' && !wouldReselectText}
      onFocus={(event) => {
        setIsFocused(true);
        selectValueOnIos();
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
