import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { use, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { Button } from './Button';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { ColorSchemeContext, createThemedStyles } from './theme';
import { maxContentWidth, navigationBarHeight, radii, screenMargin, spacing } from './tokens';

const iconPropsByTone = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
  info: { icon: Info, color: 'text' },
} as const;

interface ToastOptions {
  tone?: keyof typeof iconPropsByTone;
  action?: { title: string; onPress: () => void };
}

const confirmationDurationMs = 2500;
const readingDurationMs = 6000;

function ToastContent({
  message,
  tone = 'success',
  action,
}: ToastOptions & { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Row gap="md" style={styles.toast}>
        <Icon {...iconPropsByTone[tone]} />
        <Column flex={1} style={styles.message}>
          <Text variant="action" role="alert" aria-live="polite">
            {message}
          </Text>
        </Column>
        {action && (
          <Button
            title={action.title}
            variant="link"
            size="small"
            onPress={() => {
              toast.dismiss();
              action.onPress();
            }}
          />
        )}
      </Row>
    </View>
  );
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const isConfirmation = (options.tone ?? 'success') === 'success' && options.action === undefined;
  toast.custom(<ToastContent message={message} {...options} />, {
    duration: isConfirmation ? confirmationDurationMs : readingDurationMs,
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts appear below the navigation bar, because primary actions are in it or at the bottom. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      position="top-center"
      offset={top + navigationBarHeight + spacing.sm}
      visibleToasts={1}
      // The iOS overlay is modal for VoiceOver, which could reach nothing else during a toast.
      fullWindowOverlay={false}
      theme={use(ColorSchemeContext)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: screenMargin,
  },
  toast: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.24)',
  },
  message: { paddingVertical: spacing.lg },
}));
