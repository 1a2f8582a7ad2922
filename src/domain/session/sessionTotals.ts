import type { Session } from './session';
import { sumBy } from '../units/numbers';

/** A set is any segment other than a rest: a strength set, a Tabata round or an interval. */
export interface SessionTotals {
  plannedSetCount: number;
  completedSetCount: number;
  /** Of the completed sets; null if no repetition set was planned. */
  repCount: number | null;
  /** The time in sets, completed or not. */
  workSec: number;
  /** Null without a distance. */
  averageSpeedKmh: number | null;
}

export function getSessionTotals({ segments, distanceKm, activeSec }: Session): SessionTotals {
  const sets = segments.filter((segment) => segment.kind !== 'rest');
  const completedSets = sets.filter((set) => set.isCompleted);
  const hasRepSets = sets.some((set) => set.plannedRepCount !== null);
  const hasSpeed = distanceKm !== null && distanceKm > 0 && activeSec > 0;
  return {
    plannedSetCount: sets.length,
    completedSetCount: completedSets.length,
    repCount: hasRepSets ? sumBy(completedSets, (set) => set.actualRepCount ?? 0) : null,
    workSec: sumBy(sets, (set) => set.actualSec),
    averageSpeedKmh: hasSpeed ? (distanceKm * 3600) / activeSec : null,
  };
}
