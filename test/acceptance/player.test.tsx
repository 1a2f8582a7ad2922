import { fireEvent, screen, within } from '@testing-library/react-native';

import { speedIntervalsTemplate, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildTemplate } from '@dev/scenarios/scenarioData';
import { defaultNowMs } from '@test/support/fakeClock';
import {
  endWorkout,
  getTimer,
  startFirstSegment,
  startTemplate,
} from '@test/support/playerActions';
import { buildStrength } from '@test/support/playerSteps';
import { openTemplateList, selectMenuAction } from '@test/support/templateActions';
import { openTab, pressButton, waitUntilIdle } from '@test/support/userActions';

async function openHistory() {
  await openTab('Coach');
  fireEvent.press(screen.getByLabelText('History'));
  await waitUntilIdle();
}

test('a run announces the next interval 5 s before each transition', async () => {
  const { services, advanceClock } = await startFirstSegment(speedIntervalsTemplate);
  await advanceClock(18 * 60);

  const announcements = services.speech.utterances
    .filter(({ text }) => text.startsWith('Next'))
    .map(({ atMs, text }) => [(atMs - defaultNowMs) / 1000, text]);
  expect(announcements).toEqual([
    ...[295, 415, 535, 655].flatMap((offsetSec) => [
      [offsetSec, 'Next: work, speed twelve'],
      [offsetSec + 60, 'Next: recovery, speed six'],
    ]),
    [775, 'Next: cooldown, speed six'],
  ]);
});

test('a run shows its speed and incline targets', async () => {
  const { advanceClock } = await startFirstSegment(speedIntervalsTemplate);
  await advanceClock(300);

  expect(screen.getByRole('button', { name: 'Change speed' })).toHaveTextContent(
    'Speed12.0km/h · 5:00 /km',
  );
  expect(screen.getByRole('button', { name: 'Change incline' })).toHaveTextContent('Incline1.5%');
});

test('a default Tabata takes 3:50 and is saved to History as completed', async () => {
  const { advanceClock } = await startTemplate(tabataTemplate);
  await advanceClock(240);
  expect(screen.getByLabelText('Duration: 3:50')).toBeOnTheScreen();

  await pressButton('Save');
  await openHistory();
  await pressButton('Classic Tabata, 3:50');

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

test('a saved session is in History after a restart', async () => {
  const { advanceClock, restartApp } = await startFirstSegment(tabataTemplate);
  await advanceClock(75);
  await endWorkout();
  await pressButton('Save');
  await restartApp();
  await openHistory();

  expect(screen.getByRole('button', { name: 'Classic Tabata, 1:15' })).toHaveTextContent(/Partial/);
});

test('the timer advances by 2 minutes behind a locked screen', async () => {
  const { lockPhone } = await startFirstSegment(speedIntervalsTemplate);
  await lockPhone(120);

  expect(getTimer()).toHaveTextContent('3:00');
  expect(screen.getByText('2:00 elapsed')).toBeOnTheScreen();
});

test('a workout ended after 30 s offers only Discard and leaves History unchanged', async () => {
  const { advanceClock } = await startFirstSegment(tabataTemplate);
  await advanceClock(30);
  await endWorkout();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();

  await pressButton('Discard');
  await openHistory();

  expect(screen.getByText('No sessions recorded yet.')).toBeOnTheScreen();
});

test('the Korean voice speaks the 12 repetitions of a set in Korean', async () => {
  const { services, advanceClock } = await openTemplateList({
    templates: [buildTemplate('squats', buildStrength({}))],
  });
  await openTab('Coach');
  await pressButton('Settings');
  fireEvent.press(
    within(screen.getByLabelText('Voice language')).getByRole('radio', { name: '한국어' }),
  );
  await pressButton('Back');
  await pressButton('Quick start Strength');
  await advanceClock(10);

  expect(services.speech.utterances.at(-1)).toMatchObject({
    text: '시작. 십이 회 반복.',
    language: 'ko',
  });
});

test('without a voice, a toast appears and the workout continues with haptics', async () => {
  const { services, advanceClock } = await openTemplateList({ templates: [tabataTemplate] });
  services.speech.availability.en = 'unavailable';
  await selectMenuAction('Classic Tabata', 'Start');
  await advanceClock(10);

  expect(screen.getByText(/No voice for this language/)).toBeOnTheScreen();
  expect(services.speech.utterances).toEqual([]);
  expect(services.haptics.playPattern).toHaveBeenLastCalledWith('work');
});
