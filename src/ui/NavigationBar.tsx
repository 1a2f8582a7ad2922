import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/TranslationProvider';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { minTouchSize, navigationBarHeight, screenMargin } from './tokens';

interface NavigationBarProps {
  title?: string;
  /** A form closes with a cross; other screens go back with a chevron. */
  dismissal?: 'back' | 'close';
  actions?: ReactNode;
}

export function NavigationBar({
  title,
  dismissal = 'back',
  actions,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Equal minimum widths centre the title, while wider actions can still push it aside.
  const sideStyle = actions === undefined ? styles.side : styles.sideWithActions;
  return (
    <Row gap="sm" style={styles.bar}>
      <Row style={sideStyle}>
        <IconButton
          icon={dismissal === 'back' ? ChevronLeft : X}
          label={t(`common.${dismissal}`)}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <Text
        variant="rowTitle"
        role={title === undefined ? undefined : 'heading'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <Row gap="sm" justify="flex-end" style={sideStyle}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: navigationBarHeight, paddingHorizontal: screenMargin },
  side: { minWidth: minTouchSize },
  sideWithActions: { minWidth: 76 },
  title: { flex: 1 },
});
