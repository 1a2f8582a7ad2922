import { createRecordsDatabase } from './backupRecords';
import { createTestSqlite } from './testSqlite';

/** A database with records whose file `editFile` has changed. */
async function createEditedSqlite(editFile: (bytes: Uint8Array, pageOffset: number) => void) {
  const { services, database } = await createRecordsDatabase();
  const [{ pageOffset }] = await database.execute<{ pageOffset: number }>(
    `SELECT (rootpage - 1) * page_size AS pageOffset FROM sqlite_schema, pragma_page_size
    WHERE name = 'session_items'`,
  );
  const fileBytes = await services.sqlite.readDatabaseFile();
  editFile(fileBytes, pageOffset);

  const sqlite = await createTestSqlite(fileBytes.slice());
  // The phone reads the raw file. sql.js exports through SQLite, which rejects a corrupt one.
  sqlite.readDatabaseFile = async () => fileBytes;
  const statementSpy = jest.spyOn(sqlite, 'shouldFail');
  return { fileBytes, sqlite, listStatements: () => statementSpy.mock.calls.flat() };
}

export function createSqliteWithCorruptHeader() {
  return createEditedSqlite((bytes) => bytes.fill(0xff, 0, 100));
}

/** Opens normally. Only a statement that reads `session_items` fails. */
export function createSqliteWithCorruptTable() {
  return createEditedSqlite((bytes, pageOffset) => bytes.fill(0xff, pageOffset, pageOffset + 100));
}

export function createSqliteWithNewerSchema() {
  const userVersionLowByteOffset = 63;
  return createEditedSqlite((bytes) => bytes.set([99], userVersionLowByteOffset));
}
