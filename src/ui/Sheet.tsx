import { use, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslation } from '@/i18n/TranslationProvider';

import { SheetPortal } from './SheetHost';
import { Text } from './Text';
import { ColorSchemeContext, createThemedStyles } from './theme';
import { maxContentWidth, motionDurationMs, radii, screenMargin, spacing } from './tokens';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** For content that is its own list: the sheet takes the full height and adds no scroll view. */
  isFullHeight?: boolean;
}

const dismissDragDistance = 80;
/** In points per second. */
const dismissDragVelocity = 800;

function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

function SheetPanel(props: SheetProps): ReactElement {
  const { title, subtitle, onClose, footer, isFullHeight = false, children } = props;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onChange((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY > dismissDragDistance || velocityY > dismissDragVelocity;
      if (shouldClose) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, { duration: motionDurationMs }));
    });

  // The subtitle scrolls, because with enlarged text a fixed one can leave no room for the content.
  const content = (
    <>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      )}
      {children}
    </>
  );

  return (
    <Animated.View
      style={[styles.panel, { paddingBottom: Math.max(bottom, spacing.lg) }, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={[styles.header, subtitle !== undefined && styles.headerAboveSubtitle]}>
          <View style={styles.handle} />
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        <View style={[styles.content, styles.fill]}>{content}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          {content}
        </ScrollView>
      )}
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

function SheetOverlay(props: SheetProps): ReactElement {
  const { title, onClose, isFullHeight } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top + spacing.xl, paddingLeft: left, paddingRight: right };
  useAndroidBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(motionDurationMs)}
      exiting={FadeOut.duration(motionDurationMs)}
      style={StyleSheet.absoluteFill}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.keyboardArea, padding]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
        <Animated.View
          entering={FadeInDown.duration(motionDurationMs)}
          style={[styles.panelContainer, isFullHeight && styles.fill]}
        >
          <SheetPanel {...props} />
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <SheetPortal>
      <ColorSchemeContext value={use(ColorSchemeContext)}>
        <SheetOverlay {...props} />
      </ColorSchemeContext>
    </SheetPortal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  panelContainer: { flexShrink: 1, width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  fill: { flex: 1 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
  headerAboveSubtitle: { paddingBottom: spacing.xs },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.inactive,
  },
  content: { gap: spacing.md, paddingHorizontal: screenMargin },
  footer: { gap: spacing.sm, paddingHorizontal: screenMargin, paddingTop: spacing.lg },
}));
