import type { PlanEntry } from '@/domain/plan/planEntry';

import type { Table } from './table';

export const planEntriesTable: Table<PlanEntry> = {
  name: 'plan_entries',
  columns: {
    id: 'id',
    date: 'date',
    slot: 'slot',
    templateId: 'template_id',
    sortOrder: 'sort_order',
    sessionId: 'session_id',
    seriesId: 'series_id',
    enrollmentId: 'enrollment_id',
    programWorkoutIndex: 'program_workout_index',
    isSkipped: 'is_skipped',
    updatedAt: 'updated_at',
  },
  booleanFields: ['isSkipped'],
};

/** Chronological order. The slot is descending because 'morning' sorts after 'afternoon'. */
export const planOrderClause = 'ORDER BY date, slot DESC, sort_order';
