import { fireEvent, screen } from '@testing-library/react-native';

import { colorsByScheme } from '@/ui/tokens';
import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';

import {
  openNewTemplate,
  openTemplateList,
  saveTemplate,
  selectMenuAction,
} from '../support/templateActions';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
  waitUntilIdle,
} from '../support/userActions';

/** Empties every input first, so that no default value can stand in for a typed one. */
async function retypeInputs(textsByLabel: Record<string, string>) {
  for (const label of Object.keys(textsByLabel)) await enterText(label, '');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

test('a saved strength template appears in the list under Strength', async () => {
  const { database } = await openNewTemplate('Strength');
  await retypeInputs({
    Name: 'Legs',
    'Squats, Reps': '15',
    'Squats, Sets': '3',
    'Squats, Rest': '60',
  });

  const definition = await saveTemplate(database);
  await selectOption('Strength');

  expect(screen.getByRole('button', { name: 'Legs' })).toBeOnTheScreen();
  expect(definition).toMatchObject({
    items: [{ exerciseId: 'squat', mode: 'reps', repCount: 15, setCount: 3, restSec: 60 }],
  });
});

test('0 reps disables Save and marks the field as invalid', async () => {
  await openNewTemplate('Strength', { settings: { theme: 'light' } });

  await enterText('Squats, Reps', '0');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByLabelText('Squats, Reps')).toHaveStyle({ color: colorsByScheme.light.danger });
  expect(screen.getByText('Enter 1 to 200 reps.')).toBeOnTheScreen();
});

test('a run of 5:00, 4 × (1:00 + 1:00) and 5:00 totals 18:00 in the editor', async () => {
  await openNewTemplate('Running');

  await retypeInputs({
    'Warm-up, Duration, minutes': '5',
    'Group 1, Work, Duration, minutes': '1',
    'Group 1, Work, Speed': '12',
    'Group 1, Recovery, Duration, minutes': '1',
    'Group 1, Repeats': '4',
    'Cooldown, Duration, minutes': '5',
  });

  expect(screen.getByLabelText('Total · 2.2 km: 18:00')).toBeOnTheScreen();
});

describe('deleting a template that is planned on two future days', () => {
  const session = buildSession(legsTemplate, '2027-01-12');
  const pastEntry = buildPlanEntry(legsTemplate, '2027-01-12', 'morning', session);

  async function requestDeletion() {
    const app = await openTemplateList({
      templates: [legsTemplate],
      sessions: [session],
      planEntries: [
        pastEntry,
        buildPlanEntry(legsTemplate, '2027-01-15'),
        buildPlanEntry(legsTemplate, '2027-01-16'),
      ],
    });
    await selectMenuAction('Legs', 'Delete');
    return app;
  }

  test('mentions 2 entries in the confirmation', async () => {
    await requestDeletion();

    expect(screen.getByText(/removes 2 entries from your upcoming plan/)).toBeOnTheScreen();
  });

  test('removes both entries', async () => {
    const { database } = await requestDeletion();

    await pressButton('Delete template');

    expect(await database.execute('SELECT id FROM plan_entries')).toEqual([{ id: pastEntry.id }]);
  });

  test('keeps the past session in History', async () => {
    await requestDeletion();

    await pressButton('Delete template');
    await openTab('Coach');
    fireEvent.press(screen.getByLabelText('History'));
    await waitUntilIdle();

    expect(screen.getByRole('button', { name: /Legs/ })).toBeOnTheScreen();
  });
});
