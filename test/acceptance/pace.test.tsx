import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
  waitUntilIdle,
} from '@test/support/userActions';

beforeEach(async () => {
  await renderApp();
  await openTab('Workout');
  await selectOption('Pace Calculator');
});

function expectFields(expectedSpeed: string, expectedPace: string) {
  expect(screen.getByLabelText('Speed')).toHaveDisplayValue(expectedSpeed);
  expect(screen.getByLabelText('Pace')).toHaveDisplayValue(expectedPace);
}

test('converts 10.0 km/h to 6:00 and, after clearing the speed, 5:00 to 12.0 km/h', async () => {
  await enterText('Speed', '10.0');
  expectFields('10.0', '6:00');

  await enterText('Speed', '');
  await enterText('Pace', '5:00');
  expectFields('12.0', '5:00');
});

test('an empty field clears the other without an error', async () => {
  await enterText('Speed', '10');
  await enterText('Speed', '');

  expectFields('', '');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('switching to miles converts both fields', async () => {
  await enterText('Speed', '12');
  await selectOption('mi');

  expectFields('7.5', '8:03');
});

test('switching to miles and back keeps the speed', async () => {
  await enterText('Speed', '12.0');
  await selectOption('mi');
  await selectOption('km');

  expectFields('12.0', '5:00');
});

test('a pace typed as digits gains its colon when the field loses focus', async () => {
  await enterText('Pace', '530');
  fireEvent(screen.getByLabelText('Pace'), 'blur');
  await waitUntilIdle();

  expectFields('10.9', '5:30');
});

test('shows the 5 km and 10 km times of the typed pace', async () => {
  await enterText('Pace', '530');

  expect(screen.getByText('5 km in 27:30 · 10 km in 55:00')).toBeOnTheScreen();
});

test('an invalid speed names the valid range and gives no pace', async () => {
  await enterText('Speed', '26');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a speed from 1 to 25 km/h.');
  expectFields('26', '');
});

test('a displayed error follows a change of the app language', async () => {
  await enterText('Speed', '26');

  await openTab('Coach');
  await pressButton('Settings');
  const languageOptions = within(screen.getByLabelText('App language'));
  fireEvent.press(languageOptions.getByRole('radio', { name: '한국어' }));
  await waitUntilIdle();
  await pressButton('뒤로');
  await openTab('운동');

  expect(screen.getByHintText(/^1~25\skm\/h 사이의 속도/)).toHaveDisplayValue('26');
});

test.each([
  ['km', '2:23', /2:24 to 60:00/],
  ['mi', '3:51', /3:52 to 96:34/],
])('in %s the pace %s is rejected with the valid range', async (unit, pace, expectedRange) => {
  await selectOption(unit);
  await enterText('Pace', pace);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedRange);
  expectFields('', pace);
});

test('a row of the reference table fills both fields', async () => {
  await selectOption('mi');
  await selectOption('6.0 mph, 10:00 min/mi');

  expectFields('6.0', '10:00');
});
