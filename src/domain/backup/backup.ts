import type { PlanEntry } from '../plan/planEntry';
import type { Enrollment } from '../program/enrollment';
import type { Session } from '../session/session';
import type { Settings } from '../settings/settings';
import type { Template } from '../template/template';

/** A setting that the user has changed. */
export interface StoredSetting {
  id: keyof Settings;
  value: unknown;
  updatedAt: number;
}

/** Everything in the database except the active workout. */
export interface BackupRecords {
  templates: Template[];
  planEntries: PlanEntry[];
  sessions: Session[];
  enrollments: Enrollment[];
  settings: StoredSetting[];
}

export type RecordKind = keyof BackupRecords;
export type RecordCounts = Record<RecordKind, number>;

export const recordKinds: readonly RecordKind[] = [
  'templates',
  'planEntries',
  'sessions',
  'enrollments',
  'settings',
];

export interface Backup extends BackupRecords {
  createdAt: number;
}

export function hasRecords(records: BackupRecords): boolean {
  return recordKinds.some((kind) => records[kind].length > 0);
}

/** Omits the records that no screen lists, so that the counts match what the user remembers. */
export function countVisibleRecords(records: BackupRecords): RecordCounts {
  return {
    templates: records.templates.filter((template) => !template.isDeleted).length,
    planEntries: records.planEntries.length,
    sessions: records.sessions.length,
    enrollments: records.enrollments.filter((enrollment) => !enrollment.hasLeft).length,
    settings: records.settings.filter((setting) => setting.id !== 'lastBackupAt').length,
  };
}
