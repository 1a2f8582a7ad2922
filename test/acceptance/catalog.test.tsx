import { screen, within } from '@testing-library/react-native';

import { ExerciseDemo } from '@/components/ExerciseDemo';
import { exercises } from '@/domain/exercise/catalog';
import { renderApp } from '@test/support/renderApp';
import { openTab, selectOption } from '@test/support/userActions';

beforeEach(async () => {
  await renderApp();
  await openTab('Workout');
});

test('a fresh install shows the empty state of Templates', () => {
  expect(screen.getByRole('heading', { name: 'No templates yet' })).toBeOnTheScreen();
});

test('the catalog shows exactly 18 exercises', async () => {
  await selectOption('Exercises');

  expect(screen.getAllByLabelText(/ demonstration$/)).toHaveLength(18);
});

// Jest maps every asset to the same value, so the variant identifies the GIF. A browser test
// checks that the pixels change.
test('every exercise card plays its GIF', async () => {
  await selectOption('Exercises');

  for (const { id, name } of exercises) {
    const card = within(screen.getByRole('button', { name: name.en }));
    expect(card.UNSAFE_getByType(ExerciseDemo).props).toMatchObject({
      exerciseId: id,
      variant: 'small',
    });
  }
});
