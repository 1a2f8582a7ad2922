import { StorageError } from '@/domain/storageError';
import type { SqlConnection, SqlRow, SqlValue } from '@/services/services';

export interface SqlExecutor {
  /** Runs one statement. `Row` describes the selected columns and is not checked at run time. */
  execute<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. `operation` must use its
   * `transaction` argument: awaiting the database itself would deadlock the queue.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB, which are the same in every driver. */
const corruptionPattern = /disk image is malformed|malformed database schema|not a database/;

function rethrowDriverError(error: unknown): never {
  throw corruptionPattern.test(String(error)) ? new StorageError('corrupt', String(error)) : error;
}

/**
 * Serializes all access to `connection`. Without the queue, a statement issued during a
 * transaction would join it and be rolled back with it.
 */
export function createDatabase(connection: SqlConnection): Database {
  const executor: SqlExecutor = {
    execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      connection.execute(sql, parameters).catch(rethrowDriverError) as Promise<Row[]>,
  };
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    execute: (sql, parameters) => enqueueTask(() => executor.execute(sql, parameters)),
    runTransaction: (operation) =>
      enqueueTask(async () => {
        await executor.execute('BEGIN');
        try {
          const result = await operation(executor);
          await executor.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself after some errors, such as a full disk. ROLLBACK then
          // fails, and its error must not replace the cause.
          await executor.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
