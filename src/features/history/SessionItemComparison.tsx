import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SessionItemRow } from '@/components/SessionItemRow';
import { useSetGroupFormatter } from '@/components/useSetGroupFormatter';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import type { ItemSegments } from '@/domain/session/sessionResults';
import { groupActualSets, groupPlannedSets, type SetGroup } from '@/domain/session/setGroups';
import type { TemplateType } from '@/domain/template/template';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { maxFontScale, spacing } from '@/ui/tokens';

/** Aligns the planned and actual values with each other, and at regular size with the name. */
const labelWidth = 52;

interface ComparisonLineProps {
  side: 'planned' | 'actual';
  groups: SetGroup[];
}

function ComparisonLine({ side, groups }: ComparisonLineProps): ReactElement {
  const { t } = useTranslation();
  const formatSetGroups = useSetGroupFormatter();
  const minWidth = labelWidth * Math.min(useWindowDimensions().fontScale, maxFontScale);
  const label = t(`history.items.${side}`);
  const value = groups.length === 0 ? t('history.items.notDone') : formatSetGroups(groups);
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} align="baseline" gap="xs">
      <Text variant="caption" color="textMuted" style={{ minWidth }}>
        {label}
      </Text>
      <Text
        variant={side === 'actual' ? 'secondaryStrong' : 'secondary'}
        color={side === 'actual' ? 'text' : 'textMuted'}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

interface SessionItemComparisonProps {
  type: TemplateType;
  segments: ItemSegments;
}

/** One template item with its planned sets above its actual ones. */
export function SessionItemComparison({
  type,
  segments,
}: SessionItemComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatCadence } = useUnitFormatters();
  const [{ intensity, cadenceRpm }] = segments;
  const completed = segments.filter((segment) => segment.isCompleted).length;
  const total = segments.length;
  const subtitle = joinDetails(
    type === 'cycling' ? t(`workout.intensities.${intensity}`) : null,
    cadenceRpm === null ? null : formatCadence(cadenceRpm),
    total > 1 ? t(`history.items.completedCount.${type}`, { completed, total }) : null,
  );
  return (
    <Column gap="sm" style={styles.item}>
      <SessionItemRow segments={segments} subtitle={subtitle} />
      <Column gap="xs">
        <ComparisonLine side="planned" groups={groupPlannedSets(segments)} />
        <ComparisonLine side="actual" groups={groupActualSets(segments)} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md },
  value: { flex: 1 },
});
