import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from './deviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csvFile = { name: 'history.csv', mimeType: 'text/csv', content: '하체' };

function pickDocument(content: string) {
  const cachedCopy = new File(Paths.cache, 'generated-name');
  cachedCopy.write(content);
  const assets = [{ name: 'ride.zwo', uri: cachedCopy.uri }];
  (getDocumentAsync as jest.Mock).mockResolvedValue({ canceled: false, assets });
  return cachedCopy;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

beforeEach(() => jest.mocked(shareAsync).mockClear());

test('returns the name and bytes of a picked file', async () => {
  pickDocument('abc');
  const result = await createDeviceFiles().pickFile({ maxByteCount: 3 });

  expect(result).toMatchObject({ status: 'picked', name: 'ride.zwo', bytes: { length: 3 } });
});

test('rejects a file over the size limit', async () => {
  pickDocument('abcd');

  expect(await createDeviceFiles().pickFile({ maxByteCount: 3 })).toEqual({ status: 'tooLarge' });
});

test('deletes the cached copy of a picked file', async () => {
  const cachedCopy = pickDocument('abc');
  await createDeviceFiles().pickFile({ maxByteCount: 3 });

  expect(cachedCopy.exists).toBe(false);
});

test('reports cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFiles().pickFile({ maxByteCount: 3 })).toEqual({ status: 'canceled' });
});

test('shares a file with its name and MIME type', async () => {
  await createDeviceFiles().shareFile(csvFile);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/history\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('keeps the shared file readable for the receiving app', async () => {
  await createDeviceFiles().shareFile(csvFile);

  expect(await getSharedFile().text()).toBe('하체');
});

test('opens one share sheet at a time', async () => {
  const files = createDeviceFiles();
  await Promise.all([files.shareFile(csvFile), files.shareFile(csvFile)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('deletes the shared file on request', async () => {
  const files = createDeviceFiles();
  await files.shareFile(csvFile);
  await files.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
