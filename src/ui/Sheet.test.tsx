import { act, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { speedIntervalsTemplate } from '@dev/scenarios/sampleTemplates';
import { startFirstSegment } from '@test/support/playerActions';
import { pressButton, waitUntilIdle } from '@test/support/userActions';

const title = 'Speed and incline';

beforeEach(async () => {
  await startFirstSegment(speedIntervalsTemplate);
  await pressButton('Change speed');
});

async function dragHeader(endEvent: { translationY: number; velocityY: number }) {
  const { gesture } = screen.getByLabelText(title).findByType(GestureDetector).props;
  await act(async () => fireGestureHandler(gesture, [{ state: State.END, ...endEvent }]));
  await waitUntilIdle();
}

test.each([
  ['a long drag', { translationY: 120, velocityY: 0 }],
  ['a short, fast drag', { translationY: 30, velocityY: 1500 }],
])('%s closes the sheet', async (_description, endEvent) => {
  await dragHeader(endEvent);

  expect(screen.queryByText(title)).not.toBeOnTheScreen();
});

test('a short, slow drag leaves the sheet open', async () => {
  await dragHeader({ translationY: 30, velocityY: 100 });

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('the subtitle scrolls with the content', () => {
  const scrollView = screen.getByLabelText(title).findByType(ScrollView);

  expect(within(scrollView).getByText(/^Applies from now/)).toBeOnTheScreen();
});
