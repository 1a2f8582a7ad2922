import { screen, within } from '@testing-library/react-native';

import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { renderApp } from '@test/support/renderApp';
import { openTab, pressButton } from '@test/support/userActions';

test('a workout added to tomorrow afternoon shows an afternoon dot and leaves the morning empty', async () => {
  await renderApp({ templates: [legsTemplate] });
  await openTab('Plan');
  await pressButton('Friday, January 15');

  await pressButton('Add workout');
  await pressButton('Legs');
  await pressButton('Afternoon');

  const morningSection = within(screen.getByLabelText('Morning'));
  expect(morningSection.getByText('Nothing planned — add a workout.')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Afternoon')).getByText('Legs')).toBeOnTheScreen();

  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Friday, January 15, afternoon workout' }),
  ).toBeOnTheScreen();
});

test('deleting a template announces and removes its 2 future entries, and keeps past sessions', async () => {
  await renderApp({
    templates: [legsTemplate],
    sessions: [buildSession(legsTemplate, '2027-01-12')],
    planEntries: [
      buildPlanEntry(legsTemplate, '2027-01-15'),
      buildPlanEntry(legsTemplate, '2027-01-20'),
    ],
  });
  await openTab('Plan');
  expect(screen.getAllByRole('button', { name: /morning workout/ })).toHaveLength(2);

  await openTab('Workout');
  await pressButton('More actions for Legs');
  await pressButton('Delete');
  expect(screen.getByText(/2 entries/)).toBeOnTheScreen();
  await pressButton('Delete template');

  await openTab('Plan');
  expect(screen.queryByRole('button', { name: /morning workout/ })).not.toBeOnTheScreen();
  await openTab('Coach');
  await pressButton('Open History');
  expect(screen.getByRole('button', { name: /^Legs, / })).toBeOnTheScreen();
});
