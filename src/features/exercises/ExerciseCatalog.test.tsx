import { screen } from '@testing-library/react-native';

import { ExerciseDemo } from '@/components/ExerciseDemo';
import { renderApp } from '@test/support/renderApp';
import { openTab, pressButton, pressControl, selectOption } from '@test/support/userActions';

function countCards() {
  return screen.queryAllByLabelText(/ demonstration$/).length;
}

beforeEach(async () => {
  await renderApp();
  await openTab('Workout');
  await selectOption('Exercises');
});

test('a body area and a toggle filter the cards together', async () => {
  await selectOption('Upper body');
  await pressControl('checkbox', 'No equipment');

  expect(countCards()).toBe(2);
});

test('filters without a match can be cleared', async () => {
  await selectOption('Cardio');
  await pressControl('checkbox', 'No jumping');
  expect(screen.getByRole('heading', { name: 'No exercises match' })).toBeOnTheScreen();

  await pressButton('Clear filters');

  expect(countCards()).toBe(18);
});

test('no GIF plays while another tab is open', async () => {
  await openTab('Plan');

  const variants = screen.UNSAFE_getAllByType(ExerciseDemo).map((demo) => demo.props.variant);
  expect(new Set(variants)).toEqual(new Set(['still']));
});
