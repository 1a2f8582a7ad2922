import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickFileResult, SharedFile } from '@/services/services';

async function pickFile(maxByteCount: number): Promise<PickFileResult> {
  // .zwo has no registered MIME type, so any narrower filter would disable those files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) return { status: 'canceled' };

  const cachedCopy = new File(asset.uri);
  try {
    // Android can omit `asset.size`.
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', name: asset.name, bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function deleteSharedFiles(): Promise<void> {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

// The file stays until the next export or erase, because the receiving app can read it after
// shareAsync has resolved.
async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  await deleteSharedFiles();
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function createDeviceFiles(): FileService {
  let isSystemSheetOpen = false;

  /** A second picker rejects, and a second share sheet can crash on iPad. */
  async function runExclusively<Result>(
    operation: () => Promise<Result>,
    resultIfBusy: Result,
  ): Promise<Result> {
    if (isSystemSheetOpen) return resultIfBusy;
    isSystemSheetOpen = true;
    try {
      return await operation();
    } finally {
      isSystemSheetOpen = false;
    }
  }

  return {
    pickFile: ({ maxByteCount }) =>
      runExclusively(() => pickFile(maxByteCount), { status: 'canceled' }),
    shareFile: (file) => runExclusively(() => shareFile(file), undefined),
    deleteSharedFiles,
  };
}
