import type { renderApp } from './renderApp';
import { pressButton } from './userActions';

type App = Awaited<ReturnType<typeof renderApp>>;

/** Starts on the Settings screen. */
export async function chooseBackupFile({ services }: App, text: string) {
  const bytes = new TextEncoder().encode(text);
  services.files.pickFile.mockResolvedValueOnce({ status: 'picked', name: 'backup.json', bytes });
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');
}

export async function confirmRestore(app: App) {
  await pressButton('Restore');
  // A restore yields through a timeout after each step.
  await app.advanceClock(0);
}

export function getLastSharedFile({ services }: App) {
  return services.files.shareFile.mock.lastCall![0];
}
