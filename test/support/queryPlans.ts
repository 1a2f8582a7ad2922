import type { SqlExecutor } from '@/database/database';

/** Runs `read` and returns the EXPLAIN QUERY PLAN details of all its statements, in order. */
export async function listQueryPlanDetails(
  database: SqlExecutor,
  read: (executor: SqlExecutor) => Promise<unknown>,
) {
  const details: string[] = [];
  await read({
    async execute(sql, parameters) {
      const steps = await database.execute<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      details.push(...steps.map((step) => step.detail));
      return database.execute(sql, parameters);
    },
  });
  return details;
}

/** The details that scan a table which grows with every workout. A table alias is not matched. */
export function filterLargeTableScans(details: string[]) {
  return details.filter((detail) =>
    /^SCAN (sessions|session_items|session_segments|plan_entries)\b/.test(detail),
  );
}
