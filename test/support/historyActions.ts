import { fireEvent, screen } from '@testing-library/react-native';

import type { Session } from '@/domain/session/session';
import { sampleTemplates } from '@dev/scenarios/sampleTemplates';

import { renderApp } from './renderApp';
import type { TestDatabaseOptions } from './testDatabase';
import { pressButton, waitUntilIdle } from './userActions';

/** Launches the app with the sample templates and opens History. */
export async function openHistory(options: TestDatabaseOptions = {}) {
  const app = await renderApp({ templates: sampleTemplates, ...options });
  // By label, because the link above the last session has the same text.
  fireEvent.press(screen.getByLabelText('History'));
  await waitUntilIdle();
  return app;
}

export async function openSessionDetail(session: Session, options: TestDatabaseOptions = {}) {
  const app = await openHistory({ sessions: [session], ...options });
  await pressButton(new RegExp(`^${session.templateName}, `));
  return app;
}
