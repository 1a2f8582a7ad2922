import type { Weekday } from '@/domain/plan/localDate';
import type { Enrollment } from '@/domain/program/enrollment';
import type { SqlValue } from '@/services/services';

import type { SqlExecutor } from './database';
import { selectRows, upsertRows, type Table } from './table';

const enrollmentsTable: Table<Omit<Enrollment, 'weekdays'> & { weekdays: string }> = {
  name: 'enrollments',
  columns: {
    id: 'id',
    programId: 'program_id',
    weekdays: 'weekdays',
    slot: 'slot',
    hasLeft: 'has_left',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
  booleanFields: ['hasLeft'],
};

/** `clauses` follows `FROM enrollments`. */
export async function selectEnrollments(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Enrollment[]> {
  const rows = await selectRows(executor, enrollmentsTable, clauses, parameters);
  return rows.map((row) => ({ ...row, weekdays: JSON.parse(row.weekdays) as Weekday[] }));
}

export function upsertEnrollments(
  transaction: SqlExecutor,
  enrollments: readonly Enrollment[],
): Promise<void> {
  const rows = enrollments.map((enrollment) => ({
    ...enrollment,
    weekdays: JSON.stringify(enrollment.weekdays),
  }));
  return upsertRows(transaction, enrollmentsTable, rows);
}
