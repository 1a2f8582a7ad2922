import type { Database, SqlExecutor } from './database';

export async function listTableNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name",
  );
  return rows.map((row) => row.name);
}

/** Takes the database instead of a `WriteContext`, because VACUUM cannot run in a transaction. */
export async function eraseAllData(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await transaction.execute('PRAGMA secure_delete = ON');
    // Checks the references at COMMIT, so that the tables can be emptied in any order.
    await transaction.execute('PRAGMA defer_foreign_keys = ON');
    for (const tableName of await listTableNames(transaction)) {
      await transaction.execute(`DELETE FROM ${tableName}`);
    }
  });
  // secure_delete overwrites only the rows deleted above. Free pages still hold earlier deletions.
  await database.execute('VACUUM');
}
