import { recordKinds, type BackupRecords, type RecordKind } from './backup';

/** The location of an invalid value, such as `['planEntries', 3, 'templateId']`. */
export type RecordPath = [kind: RecordKind, index: number, field: string];

type NullableIds = readonly (string | null)[];

function findDuplicateIndex(ids: NullableIds): number {
  const seenIds = new Set<string>();
  for (const [index, id] of ids.entries()) {
    if (id === null) continue;
    if (seenIds.has(id)) return index;
    seenIds.add(id);
  }
  return -1;
}

function findDanglingIndex(ids: NullableIds, targets: readonly { id: string }[]): number {
  const targetIds = new Set(targets.map((target) => target.id));
  return ids.findIndex((id) => id !== null && !targetIds.has(id));
}

/** Checks the rules that span records: unique IDs, one entry per session, and every reference. */
export function findIntegrityViolation(records: BackupRecords): RecordPath | null {
  const { templates, planEntries, sessions, enrollments } = records;
  const templateEnrollmentIds = templates.map((template) => template.enrollmentId);
  const sessionTemplateIds = sessions.map((session) => session.templateId);
  const entryTemplateIds = planEntries.map((entry) => entry.templateId);
  const entrySessionIds = planEntries.map((entry) => entry.sessionId);
  const entryEnrollmentIds = planEntries.map((entry) => entry.enrollmentId);

  const candidates: RecordPath[] = [
    ...recordKinds.map((kind): RecordPath => {
      const ids = records[kind].map((record) => record.id);
      return [kind, findDuplicateIndex(ids), 'id'];
    }),
    ['planEntries', findDuplicateIndex(entrySessionIds), 'sessionId'],
    ['templates', findDanglingIndex(templateEnrollmentIds, enrollments), 'enrollmentId'],
    ['sessions', findDanglingIndex(sessionTemplateIds, templates), 'templateId'],
    ['planEntries', findDanglingIndex(entryTemplateIds, templates), 'templateId'],
    ['planEntries', findDanglingIndex(entrySessionIds, sessions), 'sessionId'],
    ['planEntries', findDanglingIndex(entryEnrollmentIds, enrollments), 'enrollmentId'],
  ];
  return candidates.find(([, index]) => index >= 0) ?? null;
}
