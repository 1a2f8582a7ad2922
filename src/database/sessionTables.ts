import type { SessionHeader, SessionItem, SessionSegment } from '@/domain/session/session';

import type { Table } from './table';

/** A child row is identified by its session and its position. */
export interface SessionChildKey {
  sessionId: string;
  sortOrder: number;
}

export const sessionsTable: Table<SessionHeader> = {
  name: 'sessions',
  columns: {
    id: 'id',
    templateId: 'template_id',
    templateName: 'template_name',
    type: 'type',
    localDate: 'local_date',
    startedAt: 'started_at',
    endedAt: 'ended_at',
    updatedAt: 'updated_at',
    activeSec: 'active_sec',
    status: 'status',
    perceivedEffort: 'perceived_effort',
    note: 'note',
    distanceKm: 'distance_km',
    isManualEntry: 'is_manual_entry',
  },
  booleanFields: ['isManualEntry'],
};

/** Matches the date and type indexes, so it needs no sort. */
export const newestSessionFirstClause = 'ORDER BY local_date DESC, started_at DESC, id DESC';

export const sessionItemsTable: Table<SessionChildKey & SessionItem> = {
  name: 'session_items',
  columns: {
    sessionId: 'session_id',
    sortOrder: 'sort_order',
    label: 'label',
    plannedSec: 'planned_sec',
    plannedRepCount: 'planned_rep_count',
    actualSec: 'actual_sec',
    completedSetCount: 'completed_set_count',
    isSkipped: 'is_skipped',
  },
  booleanFields: ['isSkipped'],
};

export const sessionSegmentsTable: Table<SessionChildKey & SessionSegment> = {
  name: 'session_segments',
  columns: {
    sessionId: 'session_id',
    sortOrder: 'sort_order',
    itemIndex: 'item_index',
    kind: 'kind',
    intensity: 'intensity',
    exerciseId: 'exercise_id',
    isCompleted: 'is_completed',
    plannedSec: 'planned_sec',
    actualSec: 'actual_sec',
    longestAttemptSec: 'longest_attempt_sec',
    plannedRepCount: 'planned_rep_count',
    actualRepCount: 'actual_rep_count',
    plannedWeightKg: 'planned_weight_kg',
    actualWeightKg: 'actual_weight_kg',
    plannedSpeedKmh: 'planned_speed_kmh',
    actualSpeedKmh: 'actual_speed_kmh',
    plannedInclinePct: 'planned_incline_pct',
    actualInclinePct: 'actual_incline_pct',
    cadenceRpm: 'cadence_rpm',
  },
  booleanFields: ['isCompleted'],
};
