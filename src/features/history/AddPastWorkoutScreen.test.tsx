import { fireEvent, screen } from '@testing-library/react-native';

import { findPlannedWorkout } from '@/database/planQueries';
import { selectSessions } from '@/database/sessionRows';
import { speedIntervalsTemplate as template } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry } from '@dev/scenarios/scenarioData';
import { openHistory } from '@test/support/historyActions';
import { renderApp } from '@test/support/renderApp';
import type { TestDatabaseOptions } from '@test/support/testDatabase';
import { enterText, pressButton, selectOption, waitUntilIdle } from '@test/support/userActions';

async function openForm(options: TestDatabaseOptions = {}) {
  const { database } = await openHistory(options);
  await pressButton('Add past workout');
  return { database, listSessions: () => selectSessions(database, '') };
}

async function chooseTemplate() {
  await pressButton('Choose a template');
  await pressButton('Speed intervals');
}

test('records a workout without a template on an earlier day', async () => {
  await openForm();

  await pressButton('Date');
  await pressButton('Tuesday, January 5');
  await selectOption('Running');
  await enterText('Name', ' Hotel treadmill ');
  await enterText('Duration, minutes', '25');
  await enterText('Distance', '4,2');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Hotel treadmill, 25:00' })).toHaveTextContent(
    /Tue, Jan 5 · 4.2 km/,
  );
});

test('a workout without a name is named after its type', async () => {
  const { listSessions } = await openForm();

  await selectOption('Cycling');
  await pressButton('Save');

  expect(await listSessions()).toMatchObject([{ templateName: 'Cycling', type: 'cycling' }]);
});

test('a name of 41 characters states the limit and disables Save', async () => {
  await openForm();

  await enterText('Name', 'x'.repeat(41));

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 40 characters.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a future day cannot be chosen', async () => {
  await openForm();

  await pressButton('Date');

  expect(screen.getByRole('button', { name: 'Friday, January 15' })).toBeDisabled();
});

test('a distance is dropped when the type changes to one without distance', async () => {
  const { listSessions } = await openForm();

  await selectOption('Running');
  await enterText('Distance', '5');
  await selectOption('Strength');
  await pressButton('Save');

  expect(await listSessions()).toMatchObject([{ distanceKm: null }]);
});

test('a template prefills the duration and distance', async () => {
  const { listSessions } = await openForm();

  await chooseTemplate();
  await pressButton('Save');

  expect(await listSessions()).toMatchObject([
    { templateId: template.id, activeSec: 1080, distanceKm: expect.closeTo(2.2) },
  ]);
});

test('a chosen template can be removed again', async () => {
  const { listSessions } = await openForm();
  await chooseTemplate();

  await pressButton('Speed intervals, change template');
  await pressButton('Add without a template');
  await pressButton('Save');

  expect(await listSessions()).toMatchObject([{ templateId: null, segments: [] }]);
});

test('a workout from a template ticks that day’s open entry', async () => {
  const entry = buildPlanEntry(template, '2027-01-14');
  const { database } = await openForm({ planEntries: [entry] });

  await chooseTemplate();
  await pressButton('Save');

  expect(await findPlannedWorkout(database, entry.id)).toMatchObject({
    session: { status: 'completed' },
  });
});

test('a double tap on Save records one session', async () => {
  const { listSessions } = await openForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilIdle();

  expect(await listSessions()).toHaveLength(1);
});

test('one tap on Save marks a missed entry as done on its own date', async () => {
  const entry = buildPlanEntry(template, '2027-01-12');
  const { database } = await renderApp({ templates: [template], planEntries: [entry] });

  await pressButton('I did it');
  await pressButton('Save');

  expect(await findPlannedWorkout(database, entry.id)).toMatchObject({
    session: { localDate: '2027-01-12', activeSec: 1080, isManualEntry: true },
  });
});
