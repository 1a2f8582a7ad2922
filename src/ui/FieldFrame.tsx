import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Pressable, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

export interface FieldFocus {
  isFocused: boolean;
  /** Attach to the input that a tap on the frame focuses. */
  inputRef: RefObject<TextInput | null>;
  /** Spread onto every input in the frame. */
  focusHandlers: { onFocus: () => void; onBlur: () => void };
}

export function useFieldFocus(): FieldFocus {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    inputRef,
    focusHandlers: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  };
}

interface FieldFrameProps extends Pick<FieldFocus, 'isFocused' | 'inputRef'> {
  title: string;
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The titled box around an input. The whole box is the touch target. */
export function FieldFrame({
  title,
  isFocused,
  inputRef,
  isInvalid,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => {
        if (!isFocused) inputRef.current?.focus();
      }}
      style={[styles.frame, style, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      <Text variant="label" color="textMuted">
        {title}
      </Text>
      {children}
    </Pressable>
  );
}

export const fieldBorderWidth = 2;

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: spacing.md - fieldBorderWidth,
    paddingVertical: spacing.sm - fieldBorderWidth,
    borderWidth: fieldBorderWidth,
    borderColor: 'transparent',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
