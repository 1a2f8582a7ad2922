import type { FileService } from '@/services/services';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** A file input replaces the document picker, and a download replaces the share sheet. */
export const browserFiles: FileService = {
  async pickFile({ maxByteCount }) {
    const file = await chooseFile();
    if (file === undefined) return { status: 'canceled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  deleteSharedFiles: async () => undefined,
};
