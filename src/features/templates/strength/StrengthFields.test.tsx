import { screen } from '@testing-library/react-native';

import type { ExerciseId } from '@/domain/exercise/exercise';
import { createDefaultStrengthItem } from '@/domain/template/defaults';
import { listExerciseIds } from '@/domain/template/template';
import { fullBodyTemplate } from '@dev/scenarios/sampleTemplates';
import { openStoredTemplate, saveTemplate, selectMenuAction } from '@test/support/templateActions';
import { enterText, pressButton, pressControl, selectOption } from '@test/support/userActions';

function openExercises(exerciseIds: ExerciseId[]) {
  const items = exerciseIds.map(createDefaultStrengthItem);
  return openStoredTemplate({ type: 'strength', name: 'Routine', isCircuit: false, items });
}

test('totals 3 × 30 s with 15 s rest as 2:00', async () => {
  await openExercises(['squat']);

  await selectOption('Time');
  await enterText('Squats, Time', '30');
  await enterText('Squats, Rest', '15');

  expect(screen.getByLabelText('Total · 3 sets: 2:00')).toBeOnTheScreen();
});

test('shows a total with repetition sets as approximate', async () => {
  await openExercises(['squat']);

  expect(screen.getByLabelText('Estimated · 3 sets: ≈4 min')).toBeOnTheScreen();
});

test('adds exercises in the order of selection', async () => {
  const { database } = await openExercises(['squat']);

  await pressButton('Add exercises');
  await pressControl('checkbox', 'Wall sit');
  await pressControl('checkbox', 'Lunges');
  await pressButton('Add 2 exercises');

  expect(listExerciseIds(await saveTemplate(database))).toEqual(['squat', 'wallSit', 'lunge']);
});

test('adds no exercise beyond the thirtieth', async () => {
  await openExercises(Array(29).fill('squat'));

  await pressButton('Add exercises');
  await pressControl('checkbox', 'Wall sit');
  await pressControl('checkbox', 'Lunges');
  await pressButton('Add 1 exercise');

  expect(screen.getByLabelText('Add exercises')).toBeDisabled();
  expect(screen.getByText('A template holds up to 30 exercises.')).toBeOnTheScreen();
});

test.each([
  ['Move up', ['lunge', 'squat', 'plank']],
  ['Move down', ['squat', 'plank', 'lunge']],
  ['Duplicate', ['squat', 'lunge', 'lunge', 'plank']],
  ['Remove', ['squat', 'plank']],
])('%s on the second item gives %j', async (actionTitle, expectedIds) => {
  const { database } = await openExercises(['squat', 'lunge', 'plank']);

  await selectMenuAction('Lunges', actionTitle);

  expect(await saveTemplate(database)).toMatchObject({
    items: expectedIds.map((exerciseId) => ({ exerciseId })),
  });
});

test('Undo restores a removed item and keeps later edits', async () => {
  const { database } = await openExercises(['squat', 'lunge']);
  await selectMenuAction('Squats', 'Remove');
  await enterText('Lunges, Reps', '8');

  await pressButton('Undo');

  expect(await saveTemplate(database)).toMatchObject({
    items: [{ exerciseId: 'squat' }, { exerciseId: 'lunge', repCount: 8 }],
  });
});

test('changing the exercise keeps the sets and rest but not the weight', async () => {
  const { database } = await openExercises(['bicepsCurl']);
  await enterText('Biceps curls, Sets', '5');
  await enterText('Biceps curls, Weight', '10');

  await selectMenuAction('Biceps curls', 'Change exercise');
  await pressButton('Wall sit');

  expect(await saveTemplate(database)).toMatchObject({
    items: [{ exerciseId: 'wallSit', mode: 'time', setCount: 5, weightKg: null }],
  });
});

test('a bodyweight exercise can be given a weight', async () => {
  const { database } = await openExercises(['squat']);

  await selectMenuAction('Squats', 'Add weight');
  await enterText('Squats, Weight', '7,5');

  expect(await saveTemplate(database)).toMatchObject({ items: [{ weightKg: 7.5 }] });
});

test('a weight typed in pounds reopens unchanged', async () => {
  await openStoredTemplate(fullBodyTemplate.definition, { settings: { weightUnit: 'lb' } });

  await enterText('Biceps curls, Weight', '17.5');
  await pressButton('Save');
  await pressButton('Full body');

  expect(await screen.findByLabelText('Biceps curls, Weight')).toHaveDisplayValue('17.5');
});

test('saves a circuit', async () => {
  const { database } = await openExercises(['squat', 'lunge']);

  await pressControl('switch', 'Circuit');

  expect(await saveTemplate(database)).toMatchObject({ isCircuit: true });
});
