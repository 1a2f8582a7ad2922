import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, type ColorName, type TextVariant } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is given; pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** The accessible name of a pressable row. The subtitle is its hint. */
  label?: string;
}

export function ListRow({
  title,
  subtitle,
  titleVariant = 'rowTitle',
  titleColor,
  leading,
  onPress,
  trailing,
  label = title,
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon icon={ChevronRight} color="textMuted" />;
  const content = (
    <Row gap="md" style={[styles.row, subtitle !== undefined && styles.rowWithSubtitle]}>
      {leading}
      <Column flex={1}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </Row>
  );
  if (onPress === undefined) return content;
  return (
    <Touchable label={label} accessibilityHint={subtitle} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.xs },
  rowWithSubtitle: { paddingVertical: spacing.md },
});
