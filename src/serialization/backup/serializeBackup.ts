import type { Backup } from '@/domain/backup/backup';
import type { SessionSegment } from '@/domain/session/session';

import { backupHeader } from './backupFormat';

/**
 * Null segment fields would be nearly half of the file. `JSON.stringify` omits undefined values;
 * a replacer function would do the same at several times the cost.
 */
function omitNullFields(segment: SessionSegment): Partial<SessionSegment> {
  return {
    ...segment,
    exerciseId: segment.exerciseId ?? undefined,
    plannedRepCount: segment.plannedRepCount ?? undefined,
    actualRepCount: segment.actualRepCount ?? undefined,
    plannedWeightKg: segment.plannedWeightKg ?? undefined,
    actualWeightKg: segment.actualWeightKg ?? undefined,
    plannedSpeedKmh: segment.plannedSpeedKmh ?? undefined,
    actualSpeedKmh: segment.actualSpeedKmh ?? undefined,
    plannedInclinePct: segment.plannedInclinePct ?? undefined,
    actualInclinePct: segment.actualInclinePct ?? undefined,
    cadenceRpm: segment.cadenceRpm ?? undefined,
  };
}

export function serializeBackup(backup: Backup): string {
  const sessions = backup.sessions.map((session) => ({
    ...session,
    segments: session.segments.map(omitNullFields),
  }));
  return JSON.stringify({ ...backupHeader, ...backup, sessions });
}
