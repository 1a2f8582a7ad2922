import fc from 'fast-check';

import { readBackup, recordBackupTime } from '@/database/backupRepository';
import { eraseAllData } from '@/database/eraseAllData';
import { getRestoreChanges, restoreBackup } from '@/database/restoreRepository';
import type { BackupRecords } from '@/domain/backup/backup';
import { parseBackup } from '@/serialization/backup/parseBackup';
import { serializeBackup } from '@/serialization/backup/serializeBackup';
import { appActionArbitrary, applyAppAction } from '@test/support/appActionArbitraries';
import { recordsArbitrary } from '@test/support/backupArbitraries';
import {
  buildRecords,
  createBackupText,
  createRecordsDatabase,
  parseBackupText,
} from '@test/support/backupRecords';
import { dumpDatabase } from '@test/support/dumpDatabase';
import { defaultNowMs } from '@test/support/fakeClock';
import { createTestDatabase } from '@test/support/testDatabase';

const seed = 20270114;

describe('backup, erase and restore reproduce every row', () => {
  async function expectRoundTrip({ database, executeWrite }) {
    const backupText = serializeBackup(await readBackup(database, defaultNowMs));
    await executeWrite(recordBackupTime, defaultNowMs);
    const expectedRows = await dumpDatabase(database);

    await eraseAllData(database);
    await executeWrite(restoreBackup, parseBackupText(backupText));

    expect(await dumpDatabase(database)).toEqual(expectedRows);
  }

  test('of records with arbitrary text and numbers', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async (records) =>
      expectRoundTrip(await createRecordsDatabase(records)),
    );

    await fc.assert(property, { seed, numRuns: 60 });
  });

  test('that playing, planning and correcting produce across clock changes', async () => {
    const actionsArbitrary = fc.array(appActionArbitrary, { minLength: 30, maxLength: 40 });
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const { database, executeWrite, services } = await createTestDatabase();
      for (const action of actions) {
        services.clock.shiftWallClockBy(action.input.clockChangeSec * 1000);
        await executeWrite(applyAppAction, action);
      }

      await expectRoundTrip({ database, executeWrite });
    });

    await fc.assert(property, { seed, numRuns: 25 });
  });
});

describe('a restore into conflicting records', () => {
  function assertAfterRestore(check: (context) => Promise<void>) {
    async function restoreAndCheck(local: BackupRecords, backup: BackupRecords) {
      const testDatabase = await createRecordsDatabase(local);
      await testDatabase.executeWrite(restoreBackup, { backup });
      await check({ ...testDatabase, local, backup });
    }
    const property = fc.asyncProperty(recordsArbitrary, recordsArbitrary, restoreAndCheck);
    return fc.assert(property, { seed, numRuns: 60 });
  }

  function listVisibleIds({ templates, planEntries, sessions }: BackupRecords) {
    return [
      ...templates.filter(({ isDeleted }) => !isDeleted).map(({ id }) => `template ${id}`),
      ...planEntries.map(({ id }) => `entry ${id}`),
      ...sessions.map(({ id }) => `session ${id}`),
    ];
  }

  function listLinks({ planEntries }: BackupRecords) {
    return planEntries.flatMap(({ id, sessionId }) =>
      sessionId === null ? [] : { id, sessionId },
    );
  }

  test.each([
    ['record', listVisibleIds],
    ['plan link', listLinks],
  ])('keeps every local %s', (_description, listItems) =>
    assertAfterRestore(async ({ database, local }) => {
      const merged = await readBackup(database, defaultNowMs);

      expect(listItems(merged)).toEqual(expect.arrayContaining(listItems(local)));
    }),
  );

  test('changes nothing the second time', () =>
    assertAfterRestore(async ({ database, executeWrite, backup }) => {
      const expectedRows = await dumpDatabase(database);

      await executeWrite(restoreBackup, { backup });

      expect(await dumpDatabase(database)).toEqual(expectedRows);
    }));
});

describe('a mutated backup gives a typed error or restores completely', () => {
  const backupText = createBackupText();
  const backupBytes = new TextEncoder().encode(backupText);

  async function expectTypedErrorOrCompleteRestore(bytes: Uint8Array) {
    const result = parseBackup(bytes);
    if ('error' in result) {
      expect(result.error.reason).toMatch(/^(empty|foreign|truncated|newerVersion|invalidValue)$/);
      return;
    }
    const { database, executeWrite } = await createTestDatabase();
    await executeWrite(restoreBackup, result);
    expect(await getRestoreChanges(database, result.backup)).toEqual(buildRecords());
  }

  test('with replaced bytes', async () => {
    const property = fc.asyncProperty(
      fc.noBias(fc.nat(backupBytes.length)),
      fc.nat(3),
      fc.uint8Array({ maxLength: 3 }),
      (offset, deleteCount, insertedBytes) =>
        expectTypedErrorOrCompleteRestore(
          Uint8Array.from([...backupBytes].toSpliced(offset, deleteCount, ...insertedBytes)),
        ),
    );

    await fc.assert(property, { seed, numRuns: 1000 });
  });

  test('with a replaced or removed JSON value', async () => {
    const keys = [...new Set(backupText.match(/\w+(?=":)/g))];
    const replacement = fc.oneof(
      fc.constantFrom(undefined, null, true, -1, 0, 0.5, 1e15, 1e300, '', ' ', 'korean', [], {}),
      fc.jsonValue({ maxDepth: 1 }),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...keys),
      fc.nat(3),
      replacement,
      (targetKey, targetIndex, newValue) => {
        let occurrenceIndex = 0;
        const text = JSON.stringify(JSON.parse(backupText), (key, value) =>
          key === targetKey && occurrenceIndex++ === targetIndex ? newValue : value,
        );
        return expectTypedErrorOrCompleteRestore(new TextEncoder().encode(text));
      },
    );

    await fc.assert(property, { seed, numRuns: 1000 });
  });
});
