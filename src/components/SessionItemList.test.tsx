import { screen } from '@testing-library/react-native';

import type { Template } from '@/domain/template/template';
import { speedIntervalsTemplate, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { renderApp } from '@test/support/renderApp';
import { pressButton } from '@test/support/userActions';

async function playWorkout(template: Template, activeSec: number) {
  const { advanceClock } = await renderApp({ templates: [template] });
  await pressButton(`Quick start ${template.definition.name}`);
  await pressButton('Skip');
  await advanceClock(activeSec);
}

test('a completed item shows its sets', async () => {
  await playWorkout(tabataTemplate, 230);

  expect(screen.getByText('8 × 0:20')).toBeOnTheScreen();
});

test.each([
  { template: tabataTemplate, expectedText: '3 of 8 rounds' },
  { template: speedIntervalsTemplate, expectedText: '1:30 of 5:00' },
])('an unfinished item shows "$expectedText"', async ({ template, expectedText }) => {
  await playWorkout(template, 90);

  await pressButton('End');
  await pressButton('End workout');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
