import type { Services } from '@/services/services';

import type { Database, SqlExecutor } from './database';

/** The first argument of every repository write, which therefore always runs in a transaction. */
export interface WriteContext {
  transaction: SqlExecutor;
  nowMs: number;
  createId: () => string;
}

export function runWrite<Result>(
  database: Database,
  services: Pick<Services, 'clock' | 'createId'>,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction((transaction) =>
    write({ transaction, nowMs: services.clock.getNowMs(), createId: () => services.createId() }),
  );
}
