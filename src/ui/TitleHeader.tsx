import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Text } from './Text';
import { screenMargin, spacing } from './tokens';

interface TitleHeaderProps {
  title: string;
  /** The small line above the title. */
  overline?: string;
  actions?: ReactNode;
}

export function TitleHeader({ title, overline, actions }: TitleHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <Column flex={1}>
        {overline !== undefined && (
          <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.5}>
            {overline}
          </Text>
        )}
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: screenMargin, paddingVertical: spacing.sm },
});
