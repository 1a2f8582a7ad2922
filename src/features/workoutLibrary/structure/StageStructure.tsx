import { Fragment, type ReactElement } from 'react';

import { intensityColors } from '@/components/intensityColors';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import { compileTimeline } from '@/domain/template/compileTimeline';
import type { Segment } from '@/domain/template/segment';
import type { Stage } from '@/domain/template/stage';
import type { CyclingDefinition, RunningDefinition } from '@/domain/template/template';
import { formatDuration } from '@/domain/units/duration';
import { sumBy } from '@/domain/units/numbers';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Dot } from '@/ui/Dot';

import { RepeatGroup, StructureRow } from './StructureRow';

interface IntervalRowProps {
  segment: Segment;
  /** True for a recovery that the last repeat omits. */
  isBetweenRepeats: boolean;
}

function IntervalRow({ segment, isBetweenRepeats }: IntervalRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed, formatIncline, formatCadence } = useUnitFormatters();
  const { kind, intensity, durationSec, speedKmh, inclinePct, cadenceRpm } = segment;
  return (
    <StructureRow
      leading={<Dot color={intensityColors[intensity]} />}
      title={t(
        isBetweenRepeats ? 'library.structure.roundRecovery' : `workout.segmentKinds.${kind}`,
      )}
      subtitle={joinDetails(
        speedKmh === null ? t(`workout.intensities.${intensity}`) : formatSpeed(speedKmh),
        inclinePct ? `${t('workout.measures.incline')} ${formatIncline(inclinePct)}` : null,
        cadenceRpm === null ? null : formatCadence(cadenceRpm),
      )}
      figure={formatDuration(durationSec)}
    />
  );
}

interface StageStructureProps {
  definition: RunningDefinition | CyclingDefinition;
}

export function StageStructure({ definition }: StageStructureProps): ReactElement[] {
  const { t } = useTranslation();
  const stages: readonly Stage[] = definition.stages;
  const firstRepeatSegments = compileTimeline(definition).filter(
    ({ round }) => round === null || round.index === 0,
  );
  return stages.map(({ intervals, repeatCount, skipLastRecovery }, stageIndex) => {
    const startIndex = sumBy(stages.slice(0, stageIndex), (stage) => stage.intervals.length);
    const endIndex = startIndex + intervals.length - 1;
    const rows = firstRepeatSegments
      .filter(({ itemIndex }) => itemIndex >= startIndex && itemIndex <= endIndex)
      .map((segment) => (
        <IntervalRow
          key={segment.itemIndex}
          segment={segment}
          isBetweenRepeats={
            skipLastRecovery && segment.kind === 'recovery' && segment.itemIndex === endIndex
          }
        />
      ));
    return repeatCount === 1 ? (
      <Fragment key={stageIndex}>{rows}</Fragment>
    ) : (
      <RepeatGroup
        key={stageIndex}
        title={t('library.structure.roundCount', { count: repeatCount })}
      >
        {rows}
      </RepeatGroup>
    );
  });
}
