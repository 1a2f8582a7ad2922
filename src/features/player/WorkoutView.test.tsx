import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  hillRideTemplate,
  legsTemplate,
  speedIntervalsTemplate,
  tabataTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildSession, buildTemplate } from '@dev/scenarios/scenarioData';
import {
  endWorkout,
  getTimer,
  startFirstSegment,
  startTemplate,
  swipeBack,
} from '@test/support/playerActions';
import { buildStrength } from '@test/support/playerSteps';
import { renderApp } from '@test/support/renderApp';
import { pressButton, pressControl, waitUntilIdle } from '@test/support/userActions';

const curlsTemplate = buildTemplate(
  'curls',
  buildStrength({ exerciseId: 'bicepsCurl', weightKg: 5 }),
);

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function rotatePhone() {
  const window = Dimensions.get('window');
  return act(async () =>
    Dimensions.set({ window: { ...window, width: window.height, height: window.width } }),
  );
}

test('a tick re-renders only the time displays', async () => {
  const { advanceClock } = await startFirstSegment(tabataTemplate);
  await advanceClock(14);
  const listElements = () => screen.root.findAll((element) => typeof element.type === 'string');
  // React creates a new props object for every element that it renders again.
  const previousProps = new Set(listElements().map((element) => element.props));
  await advanceClock(4);

  const renderedElements = listElements().filter((element) => !previousProps.has(element.props));
  expect(renderedElements.map((element) => String(element.props.children))).toEqual([
    '0:18 elapsed',
    '3:32 left',
    '0:02',
  ]);
});

test('a Tabata rest keeps the round counter', async () => {
  const { advanceClock } = await startFirstSegment(tabataTemplate);

  await advanceClock(20);

  expect(screen.getByText('of 8')).toBeOnTheScreen();
});

test('a Tabata rest can be extended', async () => {
  const { advanceClock } = await startFirstSegment(tabataTemplate);
  await advanceClock(20);

  await pressButton('Add 15 seconds');

  expect(getTimer()).toHaveTextContent('0:25');
});

test('a double tap on Start starts one workout', async () => {
  const { services } = await renderApp();
  const startButton = getButton('Start Classic Tabata');
  await act(async () => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });
  await endWorkout();
  await pressButton('Discard');

  expect(services.speech.listTexts()).toEqual(['Starting workout. Get ready.']);
  expect(getButton('History')).toBeOnTheScreen();
});

test('get-ready says that coaching needs the app on screen', async () => {
  await startTemplate(tabataTemplate);

  expect(screen.getByText('Coaching needs this app on screen.')).toBeOnTheScreen();
});

test('the screen stays awake until the workout has finished', async () => {
  const { services } = await startTemplate(tabataTemplate);
  expect(services.keepAwake.isActive).toBe(true);

  await endWorkout();
  expect(services.keepAwake.isActive).toBe(false);
});

test('a terminated workout reopens at launch', async () => {
  const { restartApp } = await startFirstSegment(speedIntervalsTemplate);
  await restartApp(45);

  expect(getTimer()).toHaveTextContent('4:15');
});

test('an unreadable active workout does not prevent launch', async () => {
  const { database, restartApp } = await renderApp();
  await database.execute("INSERT INTO active_workout VALUES (1, 'not JSON')");
  await restartApp();

  expect(getButton('Start Classic Tabata')).toBeOnTheScreen();
});

test('the back gesture asks before ending', async () => {
  await startFirstSegment(tabataTemplate);
  await swipeBack();
  await pressButton('Keep going');

  expect(getTimer()).toHaveTextContent('0:20');
});

test('a ride shows its effort and cadence', async () => {
  await startFirstSegment(hillRideTemplate);

  expect(screen.getByText('Easy')).toBeOnTheScreen();
  expect(screen.getByText('80')).toBeOnTheScreen();
});

test('tapping the demo pauses and shows the steps', async () => {
  const { advanceClock } = await startFirstSegment(legsTemplate);
  await pressButton('How to do Squats');
  expect(screen.getAllByRole('listitem').length).toBeGreaterThanOrEqual(3);
  await advanceClock(30);
  await pressButton('Resume');

  expect(getTimer()).toHaveTextContent('0:00');
});

test('the demo of a per-side exercise is mirrored from its midpoint', async () => {
  const definition = buildStrength({ exerciseId: 'sidePlank', durationSec: 40 });
  const { advanceClock } = await startFirstSegment(buildTemplate('side-plank', definition));
  await advanceClock(20);

  expect(screen.getByLabelText('Side plank demonstration')).toHaveStyle({
    transform: [{ scaleX: -1 }],
  });
});

test('a set shows the result of last time', async () => {
  await startFirstSegment(curlsTemplate, { sessions: [buildSession(curlsTemplate, '2027-01-10')] });

  expect(screen.getByText('Last time: 12 reps · 5 kg')).toBeOnTheScreen();
});

test('a set can be corrected during the rest after it', async () => {
  await startFirstSegment(curlsTemplate);
  await pressButton('Done');
  await pressButton('Correct last set');
  await pressButton('Decrease Reps');
  await pressButton('Weight +2.5');
  await pressButton('OK');

  expect(getButton('Correct last set')).toHaveTextContent('11 reps · 7.5 kg');
});

test('a dumbbell set without a weight cannot be made lighter', async () => {
  await startFirstSegment(buildTemplate('curls', buildStrength({ exerciseId: 'bicepsCurl' })));
  await pressButton('Change weight');

  expect(getButton('Weight −5')).toBeDisabled();
});

test('a rest can be extended by 15 s', async () => {
  await startFirstSegment(legsTemplate);
  await pressButton('Done');
  await pressButton('Add 15 seconds');

  expect(getTimer()).toHaveTextContent('1:15');
});

test('counted repetitions can be switched on in the player', async () => {
  const { advanceClock } = await startFirstSegment(legsTemplate);
  await pressButton('Workout options');
  await pressControl('switch', 'Count my reps');
  await pressButton('Dismiss');
  await advanceClock(48);

  expect(getTimer()).toHaveTextContent('1:00');
});

test('the speed is changed in the displayed unit', async () => {
  await startFirstSegment(speedIntervalsTemplate, { settings: { distanceUnit: 'mi' } });
  await pressButton('Change speed');
  await pressButton('Speed +0.5');
  await pressButton('OK');

  expect(getButton('Change speed')).toHaveTextContent('Speed4.2mph · 14:17 /mi');
});

test('the speed sheet closes when its interval ends', async () => {
  const { advanceClock } = await startFirstSegment(speedIntervalsTemplate);
  await pressButton('Change speed');
  await advanceClock(300);

  expect(screen.queryByText('Speed and incline')).not.toBeOnTheScreen();
});

test('the upcoming speed and incline become prominent for the last 10 s', async () => {
  const { advanceClock } = await startFirstSegment(speedIntervalsTemplate);
  await advanceClock(289);
  expect(screen.queryByText('12.0 km/h · 1.5%')).not.toBeOnTheScreen();

  await advanceClock(1);
  expect(screen.getByText('12.0 km/h · 1.5%')).toBeOnTheScreen();
});

test('the Next card lists the remaining segments to skip to', async () => {
  await startFirstSegment(speedIntervalsTemplate);
  await pressButton(/^Next: Work/);
  await pressButton('Skip to Work · Interval 3 of 4');

  expect(screen.getByText('9:00 left')).toBeOnTheScreen();
});

test('an overview that the last segment closed stays closed after Previous', async () => {
  const { advanceClock } = await startFirstSegment(tabataTemplate);
  await advanceClock(205);
  await pressButton(/^Next: Work/);
  await advanceClock(6);
  await pressButton('Previous');

  expect(screen.queryByText('What’s left')).not.toBeOnTheScreen();
});

test('a double tap on Done does not open the card that replaces it', async () => {
  await startFirstSegment(legsTemplate);
  await pressButton('Done');
  await pressButton(/^Next: Squats/);

  expect(screen.queryByText('What’s left')).not.toBeOnTheScreen();
});

test('muting silences the voice', async () => {
  const { services, advanceClock } = await startTemplate(tabataTemplate);
  await pressButton('Mute voice');
  await advanceClock(30);

  expect(services.speech.utterances).toHaveLength(1);
});

describe('the touch lock', () => {
  beforeEach(async () => {
    await startFirstSegment(tabataTemplate);
    await pressButton('Workout options');
    await pressButton('Touch lock');
  });

  test('is not released by a tap', async () => {
    await pressButton('Hold to unlock');

    expect(getButton('End')).toBeDisabled();
  });

  test('ignores the back gesture', async () => {
    await swipeBack();

    expect(screen.queryByText('End this workout?')).not.toBeOnTheScreen();
  });

  test('is released by a long press', async () => {
    fireEvent(getButton('Hold to unlock'), 'longPress');
    await waitUntilIdle();

    expect(getButton('End')).toBeEnabled();
  });
});

describe('rotation', () => {
  afterEach(rotatePhone);

  test('keeps the time and repeats no cue', async () => {
    const { services, advanceClock } = await startTemplate(tabataTemplate);
    await advanceClock(15);
    const expectedTexts = services.speech.listTexts();
    await rotatePhone();

    expect(getTimer()).toHaveTextContent('0:15');
    expect(services.speech.listTexts()).toEqual(expectedTexts);
  });

  test('keeps a sheet open', async () => {
    await startFirstSegment(speedIntervalsTemplate);
    await pressButton('Change speed');
    await rotatePhone();

    expect(screen.getByText('Speed and incline')).toBeOnTheScreen();
  });
});
