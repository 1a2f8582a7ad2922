import { open } from '@op-engineering/op-sqlite';
import { File } from 'expo-file-system';

import { createDeviceSqlite } from './deviceSqlite';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ bytes: jest.fn() })) }));

const openMock = open as jest.Mock;

beforeEach(() => {
  openMock.mockReset().mockReturnValue({
    execute: async (_sql: string, [value]: unknown[]) => ({ rows: [{ value }], rowsAffected: 0 }),
    getDbPath: () => '/databases/workouts.sqlite',
  });
});

test('returns the rows of a parameterized statement', async () => {
  const connection = await createDeviceSqlite().openConnection();

  expect(await connection.execute('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
});

test('shares one native handle between connections', async () => {
  const sqlite = createDeviceSqlite();
  await sqlite.openConnection();
  await sqlite.openConnection();

  expect(open).toHaveBeenCalledTimes(1);
});

test('opens again after a failure', async () => {
  const sqlite = createDeviceSqlite();
  openMock.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(sqlite.openConnection()).rejects.toThrow('unable to open');
  await expect(sqlite.openConnection()).resolves.toHaveProperty('execute');
});

test('reads the file at the path that the driver reports', async () => {
  await createDeviceSqlite().readDatabaseFile();

  expect(File).toHaveBeenCalledWith('file:///databases/workouts.sqlite');
});
