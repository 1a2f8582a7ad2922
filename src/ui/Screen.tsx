import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeferredMount } from './DeferredMount';
import { Column } from './Flex';
import { createThemedStyles } from './theme';
import { maxContentWidth, screenMargin, spacing } from './tokens';

/** The background, the top and side insets, and the centred column on tablets. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** Content padding for a scroll view or list that fills a screen. */
export function useScreenPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: bottom + spacing.lg,
  };
}

function useScreenScrollProps(): ScrollViewProps {
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [useScreenPadding(), useStyles().scrollContent],
    // Lets a hardware keyboard scroll a screen that has no control of its own.
    tabIndex: 0,
  };
}

interface ScreenScrollViewProps extends ScrollViewProps {
  /** False mounts the content in the first render, for a screen that has no transition. */
  defersMount?: boolean;
}

export function ScreenScrollView({
  children,
  defersMount = true,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  return (
    <ScrollView {...useScreenScrollProps()} {...scrollViewProps}>
      {defersMount ? <DeferredMount>{children}</DeferredMount> : children}
    </ScrollView>
  );
}

/** Leaves room for the error message below the focused field. */
const keyboardClearance = 64;

/** A `ScreenScrollView` that keeps the focused field above the keyboard. */
export function FormScrollView({
  children,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const screenScrollProps = useScreenScrollProps();
  return (
    <Column flex={1}>
      <DeferredMount>
        <KeyboardAwareScrollView
          bottomOffset={keyboardClearance}
          {...screenScrollProps}
          {...scrollViewProps}
        >
          {children}
        </KeyboardAwareScrollView>
      </DeferredMount>
    </Column>
  );
}

/** Stays below the scrolling content and above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.md);
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: screenMargin, paddingTop: spacing.md },
}));
