import { rebuildStages } from './rebuildStages';
import type { Session, SessionSegment } from './session';
import { groupSegmentsByItem } from './sessionResults';
import { templateLimits } from '../template/limits';
import type { TemplateDefinition, TemplateType } from '../template/template';
import { templateDefinitionSchema } from '../template/templateSchema';

/** The type-specific fields of a definition, before the template schema has validated them. */
type DefinitionFields = Record<string, unknown>;

function rebuildStrength(segments: readonly SessionSegment[]): DefinitionFields {
  const rests = segments.filter((segment) => segment.kind === 'rest');
  const items = groupSegmentsByItem(segments).map((sets) => {
    const [{ itemIndex, exerciseId, plannedRepCount, plannedSec, plannedWeightKg }] = sets;
    return {
      exerciseId,
      setCount: sets.length,
      restSec: rests.find((rest) => rest.itemIndex === itemIndex)?.plannedSec ?? 0,
      weightKg: plannedWeightKg,
      ...(plannedRepCount === null
        ? { mode: 'time', durationSec: plannedSec }
        : { mode: 'reps', repCount: plannedRepCount }),
    };
  });
  const returnsToEarlierItem = segments.some(
    (segment, index) => segment.itemIndex < (segments[index - 1]?.itemIndex ?? 0),
  );
  return { items, isCircuit: returnsToEarlierItem };
}

/** Sets without a set rest leave no boundary, and every valid split gives the same sequence. */
function findLargestRoundCount(totalRoundCount: number): number {
  let roundCount = templateLimits.roundCount.max;
  while (totalRoundCount % roundCount !== 0) roundCount -= 1;
  return roundCount;
}

function rebuildTabata(segments: readonly SessionSegment[]): DefinitionFields {
  const rounds = segments.filter((segment) => segment.kind === 'work');
  const restsSec = segments.slice(0, -1).flatMap((segment, index) => {
    const nextSegment = segments[index + 1];
    if (segment.kind === 'rest') return [];
    return nextSegment?.kind === 'rest' ? nextSegment.plannedSec : 0;
  });
  const restSec = Math.min(templateLimits.restSec.max, ...restsSec);
  const lastRoundIndex = restsSec.findIndex((durationSec) => durationSec > restSec);
  const roundCount =
    lastRoundIndex === -1 ? findLargestRoundCount(rounds.length) : lastRoundIndex + 1;
  return {
    workSec: rounds[0]?.plannedSec,
    restSec,
    roundCount,
    setCount: rounds.length / roundCount,
    setRestSec: Math.max(restSec, ...restsSec) - restSec,
    exerciseIds: groupSegmentsByItem(segments).flatMap(([round]) => round.exerciseId ?? []),
  };
}

function rebuildRunning(segments: readonly SessionSegment[]): DefinitionFields {
  const stages = rebuildStages(segments, (segment) => ({
    speedKmh: segment.plannedSpeedKmh,
    inclinePct: segment.plannedInclinePct,
  }));
  return { stages };
}

function rebuildCycling(segments: readonly SessionSegment[]): DefinitionFields {
  const stages = rebuildStages(segments, (segment) => ({
    effort: segment.intensity,
    cadenceRpm: segment.cadenceRpm,
  }));
  return { stages };
}

const rebuildersByType: Record<TemplateType, (segments: SessionSegment[]) => DefinitionFields> = {
  strength: rebuildStrength,
  tabata: rebuildTabata,
  running: rebuildRunning,
  cycling: rebuildCycling,
};

/**
 * A definition that plays the planned segments of `session` again, for a workout that has no stored
 * template. Returns null if they form no valid template, as for a manual entry without segments.
 */
export function rebuildDefinition(session: Session): TemplateDefinition | null {
  const { type, templateName: name, segments } = session;
  const fields = rebuildersByType[type](segments);
  return templateDefinitionSchema.safeParse({ type, name, ...fields }).data ?? null;
}
