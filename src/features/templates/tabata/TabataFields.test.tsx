import { screen } from '@testing-library/react-native';

import { openNewTemplate, saveTemplate, selectMenuAction } from '@test/support/templateActions';
import { enterText, pressButton, pressControl } from '@test/support/userActions';

test('the default of 20/10 × 8 totals 3:50', async () => {
  await openNewTemplate('Tabata');

  expect(screen.getByLabelText('Total: 3:50')).toBeOnTheScreen();
});

test('2 sets with a set rest of 60 s total 8:50', async () => {
  await openNewTemplate('Tabata');

  await enterText('Sets', '2');
  await enterText('Set rest', '60');

  expect(screen.getByLabelText('Total: 8:50')).toBeOnTheScreen();
});

test('saves the exercises in their rotation order', async () => {
  const { database } = await openNewTemplate('Tabata');
  await pressButton('Add exercises');
  await pressControl('checkbox', 'Squats');
  await pressControl('checkbox', 'Lunges');
  await pressButton('Add 2 exercises');

  await selectMenuAction('Lunges', 'Move up');

  expect(await saveTemplate(database)).toMatchObject({ exerciseIds: ['lunge', 'squat'] });
});
