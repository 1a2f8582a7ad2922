import { useState, type ReactElement } from 'react';

import { FieldError } from './FieldError';
import { FieldFrame, useFieldFocus } from './FieldFrame';
import { Input } from './Input';
import { createThemedStyles } from './theme';
import { radii, spacing, typography } from './tokens';

interface TextFieldProps {
  title: string;
  /** Read on mount only. Change the `key` to replace the text. */
  initialValue: string;
  onChange: (value: string) => void;
  placeholder?: string;
  isMultiline?: boolean;
  errorMessage?: string;
}

/** Uncontrolled and without `maxLength`, because either would break Hangul composition. */
export function TextField({
  title,
  initialValue,
  onChange,
  placeholder,
  isMultiline = false,
  errorMessage,
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [defaultValue] = useState(initialValue);
  const { focusHandlers, inputRef, isFocused } = useFieldFocus();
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
        defaultValue={defaultValue}
        onChangeText={onChange}
        placeholder={placeholder}
        errorMessage={errorMessage}
        multiline={isMultiline}
        submitBehavior="blurAndSubmit"
        // Selecting a whole note on focus would let one keystroke erase it.
        selectTextOnFocus={!isMultiline}
        style={isMultiline ? styles.multilineInput : styles.singleLineInput}
        {...focusHandlers}
      />
      <FieldError message={errorMessage} />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  singleLineInput: { ...typography.heading, lineHeight: undefined, minHeight: 28 },
  multilineInput: {
    ...typography.body,
    minHeight: 44,
    marginTop: spacing.xs,
    verticalAlign: 'top',
  },
}));
