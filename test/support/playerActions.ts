import { fireEvent, screen } from '@testing-library/react-native';

import type { Template } from '@/domain/template/template';

import { openTemplateList, selectMenuAction } from './templateActions';
import type { TestDatabaseOptions } from './testDatabase';
import { pressButton, waitUntilIdle } from './userActions';

/** Launches the app with `template` and starts it. The player is then in get-ready. */
export async function startTemplate(template: Template, options: TestDatabaseOptions = {}) {
  const app = await openTemplateList({ templates: [template], ...options });
  await selectMenuAction(template.definition.name, 'Start');
  return app;
}

export async function startFirstSegment(template: Template, options?: TestDatabaseOptions) {
  const app = await startTemplate(template, options);
  await pressButton('Skip');
  return app;
}

export async function endWorkout() {
  await pressButton('End');
  await pressButton('End workout');
}

export function getTimer() {
  return screen.getByRole('timer');
}

/** Sends the event with which the native stack reports a back gesture that a guard has blocked. */
export async function swipeBack() {
  const [heading] = screen.getAllByRole('heading');
  fireEvent(heading, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await waitUntilIdle();
}
