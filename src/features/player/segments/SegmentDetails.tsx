import type { ReactElement } from 'react';

import { usePlayerState } from '@/activeWorkout/useActiveWorkout';
import type { Segment } from '@/domain/template/segment';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Row } from '@/ui/Flex';

import { RestActions } from './RestActions';
import { CyclingTiles, RestExtensionTile, RunningTiles, TabataTiles } from './SegmentTargets';
import { SetDetails } from './SetDetails';
import { usePlayerMetrics } from '../layout/usePlayerMetrics';
import { PlayerText } from '../PlayerText';

function renderTiles(segment: Segment): ReactElement {
  const { speedKmh, inclinePct, round, set } = segment;
  if (speedKmh !== null && inclinePct !== null) {
    return <RunningTiles speedKmh={speedKmh} inclinePct={inclinePct} />;
  }
  if (round !== null && set !== null) return <TabataTiles round={round} set={set} />;
  return <CyclingTiles segment={segment} />;
}

/** The targets and controls of the current segment, which is null during get-ready. */
export function SegmentDetails({ segment }: { segment: Segment | null }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = usePlayerMetrics();
  const { definition } = usePlayerState();
  // Without exercises, work and rest both show the ring. Tiles in both keep it from resizing.
  const hasTilesInRest = definition.type === 'tabata' && definition.exerciseIds.length === 0;
  if (segment === null) {
    return (
      <PlayerText variant="secondary" color="textMuted" align="center">
        {t('player.foregroundHint')}
      </PlayerText>
    );
  }
  if (segment.kind === 'rest' && !hasTilesInRest) return <RestActions />;
  if (segment.exerciseId !== null)
    return <SetDetails segment={segment} exerciseId={segment.exerciseId} />;
  return (
    <Row gap={isCompact ? 'sm' : 'md'} align="stretch">
      {renderTiles(segment)}
      {segment.kind === 'rest' && <RestExtensionTile />}
    </Row>
  );
}
