import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DistanceUnitToggle } from '@/components/DistanceUnitToggle';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

export function DistanceUnitRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.row}>
      <Column flex={1}>
        <Text variant="secondaryStrong" color="textMuted">
          {t('templates.stages.units')}
        </Text>
      </Column>
      <DistanceUnitToggle />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: spacing.lg } });
