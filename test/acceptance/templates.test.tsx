import { screen } from '@testing-library/react-native';

import { colorsByScheme } from '@/ui/tokens';

import { openNewTemplate, saveTemplate } from '../support/templateActions';
import { enterText, selectOption } from '../support/userActions';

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
