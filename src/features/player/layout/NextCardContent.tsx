import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlayerState } from '@/activeWorkout/useActiveWorkout';
import { ExerciseDemo } from '@/components/ExerciseDemo';
import { intensityColors } from '@/components/intensityColors';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import type { ExerciseId } from '@/domain/exercise/exercise';
import type { Segment } from '@/domain/template/segment';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column, Row } from '@/ui/Flex';
import { createThemedStyles, useColors } from '@/ui/theme';
import { minTouchSize, radii, spacing } from '@/ui/tokens';

import { usePlayerMetrics } from './usePlayerMetrics';
import { Figure, PlayerText } from '../PlayerText';
import { useSegmentFormatters } from '../useSegmentFormatters';

interface NextContentProps {
  /** Null in the last segment. */
  segment: Segment | null;
  /** Shows the speed and incline in large figures. */
  isProminent: boolean;
}

/** Empty without a segment. A plain Tabata round has no targets, so it adds its position. */
function useDetailsText(segment: Segment | null): string {
  const { formatPosition, formatTargets } = useSegmentFormatters();
  if (segment === null) return '';
  const isPlainRound = segment.set !== null && segment.exerciseId === null;
  return joinDetails(formatTargets(segment), isPlainRound ? formatPosition(segment) : null);
}

function ProminentTargets({ segment, size }: { segment: Segment; size: number }): ReactElement {
  const { formatSpeed, formatIncline } = useUnitFormatters();
  return (
    <Figure size={size} color={intensityColors[segment.intensity]}>
      {joinDetails(formatSpeed(segment.speedKmh ?? 0), formatIncline(segment.inclinePct ?? 0))}
    </Figure>
  );
}

export function NextRow({ segment, isProminent }: NextContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = usePlayerMetrics();
  const { formatName } = useSegmentFormatters();
  const detailsText = useDetailsText(segment);
  const color = useColors()[segment === null ? 'success' : intensityColors[segment.intensity]];
  return (
    <Row
      gap={isCompact ? 'sm' : 'md'}
      style={[styles.row, isCompact && styles.compactRow, isProminent && { borderColor: color }]}
    >
      <View style={[styles.marker, { backgroundColor: color }]} />
      <Column style={styles.name}>
        <PlayerText variant="label" color="textMuted">
          {t('player.next')}
        </PlayerText>
        <PlayerText variant={isCompact ? 'action' : 'rowTitle'} numberOfLines={1}>
          {segment === null ? t('player.finish') : formatName(segment)}
        </PlayerText>
      </Column>
      {segment !== null && isProminent && (
        <ProminentTargets segment={segment} size={isCompact ? 26 : 34} />
      )}
      {segment !== null && !isProminent && (
        <PlayerText variant="secondary" color="textMuted">
          {detailsText}
        </PlayerText>
      )}
    </Row>
  );
}

export function NextLine({ segment, isProminent }: NextContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatName } = useSegmentFormatters();
  const detailsText = useDetailsText(segment);
  return (
    <Row justify="center" wraps style={styles.line}>
      <PlayerText variant="secondaryStrong" color="textMuted">{`${t('player.next')}:`}</PlayerText>
      {segment !== null && isProminent ? (
        <ProminentTargets segment={segment} size={32} />
      ) : (
        <PlayerText variant="secondaryStrong">
          {segment === null ? t('player.finish') : formatName(segment)}
        </PlayerText>
      )}
      {segment !== null && !isProminent && (
        <PlayerText variant="secondaryStrong" color="textMuted">{`· ${detailsText}`}</PlayerText>
      )}
    </Row>
  );
}

export function NextExercise({
  segment,
  exerciseId,
}: {
  segment: Segment;
  exerciseId: ExerciseId;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = usePlayerState();
  const { isCompact } = usePlayerMetrics();
  const { formatName, formatPosition, formatTargets } = useSegmentFormatters();
  const demoSize = isCompact ? 64 : 116;
  return (
    <Row gap={isCompact ? 'md' : 'lg'} style={styles.exerciseCard}>
      <ExerciseDemo
        exerciseId={exerciseId}
        variant={status === 'paused' ? 'still' : 'large'}
        style={{ width: demoSize, height: demoSize, borderRadius: radii.field }}
      />
      <Column flex={1}>
        <PlayerText variant="label" color="textMuted">
          {t('player.next')}
        </PlayerText>
        <PlayerText variant={isCompact ? 'rowTitle' : 'largeHeading'}>
          {formatName(segment)}
        </PlayerText>
        <PlayerText variant={isCompact ? 'secondary' : 'body'} color="textMuted">
          {joinDetails(formatTargets(segment), formatPosition(segment))}
        </PlayerText>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 64,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactRow: { minHeight: 48, paddingHorizontal: 10, borderRadius: radii.tile },
  marker: { width: 5, height: 32, borderRadius: radii.full },
  name: { flex: 1 },
  line: { minHeight: minTouchSize, columnGap: spacing.xs, alignContent: 'center' },
  exerciseCard: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
}));
