import type { BackupRecords, RecordKind } from './backup';
import type { PlanEntry } from '../plan/planEntry';
import type { Template } from '../template/template';

export interface RecordVersion {
  id: string;
  updatedAt: number;
}

/** The fields of the local records that decide a merge. */
export interface LocalVersions extends Record<RecordKind, RecordVersion[]> {
  templates: Pick<Template, 'id' | 'updatedAt' | 'isDeleted'>[];
  planEntries: Pick<PlanEntry, 'id' | 'updatedAt' | 'sessionId'>[];
}

function filterMissingOrNewer<Item extends RecordVersion>(
  records: readonly Item[],
  localVersions: readonly RecordVersion[],
): Item[] {
  const localUpdatedAtById = new Map(localVersions.map(({ id, updatedAt }) => [id, updatedAt]));
  return records.filter(
    ({ id, updatedAt }) => updatedAt > (localUpdatedAtById.get(id) ?? -Infinity),
  );
}

/** A deletion in the backup never applies to a template that is still in use locally. */
function mergeTemplates(templates: Template[], local: LocalVersions['templates']): Template[] {
  const activeIds = new Set(local.filter(({ isDeleted }) => !isDeleted).map(({ id }) => id));
  return filterMissingOrNewer(templates, local).map((template) =>
    activeIds.has(template.id) ? { ...template, isDeleted: false } : template,
  );
}

/** A local link survives from both sides: its entry keeps it, and no other entry gets its session. */
function mergePlanEntries(entries: PlanEntry[], local: LocalVersions['planEntries']): PlanEntry[] {
  const localSessionIdByEntryId = new Map(local.map(({ id, sessionId }) => [id, sessionId]));
  const linkedSessionIds = new Set(localSessionIdByEntryId.values());
  return filterMissingOrNewer(entries, local).map((entry) => {
    const localSessionId = localSessionIdByEntryId.get(entry.id) ?? null;
    if (localSessionId !== null) return { ...entry, sessionId: localSessionId, isSkipped: false };
    return linkedSessionIds.has(entry.sessionId) ? { ...entry, sessionId: null } : entry;
  });
}

/** The records that a restore writes. Each replaces the local record with its ID, if any. */
export function mergeBackup(backup: BackupRecords, local: LocalVersions): BackupRecords {
  return {
    templates: mergeTemplates(backup.templates, local.templates),
    planEntries: mergePlanEntries(backup.planEntries, local.planEntries),
    sessions: filterMissingOrNewer(backup.sessions, local.sessions),
    enrollments: filterMissingOrNewer(backup.enrollments, local.enrollments),
    settings: filterMissingOrNewer(backup.settings, local.settings),
  };
}
