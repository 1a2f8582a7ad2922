import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DistanceUnitToggle } from '@/components/DistanceUnitToggle';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

/** Changes the app's setting, so that the player shows speeds as they were entered. */
export const DistanceUnitRow = memo(function DistanceUnitRow(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Row gap="md" style={styles.row}>
      <Column flex={1}>
        <Text variant="secondaryStrong" color="textMuted">
          {t('templates.stages.units')}
        </Text>
      </Column>
      <DistanceUnitToggle
        value={settings.distanceUnit}
        onChange={(distanceUnit) => updateSettings({ distanceUnit })}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ row: { paddingLeft: spacing.lg } });
