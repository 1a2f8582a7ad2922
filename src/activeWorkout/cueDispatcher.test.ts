import { buildRun, buildStrength, buildTabata } from '@test/support/playerSteps';
import { createTestPlayer, playWorkout } from '@test/support/testPlayer';

const tabata = buildTabata();
const run = buildRun([{ inclinePct: 1.5 }, { role: 'recovery', speedKmh: 6 }], 2);
const withoutCountdown = { settings: { isCountdownEnabled: false } };

describe('"Next"', () => {
  test('holds the incline if only that changes', async () => {
    const player = await playWorkout(buildRun([{}, { inclinePct: 4 }]), [70], withoutCountdown);

    expect(player.getTranscript().slice(-2)).toEqual([
      '1:05 Next: work, incline four',
      '1:10 Go. One minute.',
    ]);
  });

  test('follows an adjusted speed', async () => {
    const player = await playWorkout(run, [
      20,
      { type: 'adjust', target: 'speedKmh', value: 10 },
      105,
    ]);

    expect(player.getTranscript().at(-1)).toBe('2:05 Next: work, speed ten');
  });

  test('joins the opening cue of a segment shorter than 8 s', async () => {
    const player = await playWorkout(
      buildTabata({ restSec: 7, exerciseIds: ['squat'] }),
      [37],
      withoutCountdown,
    );

    expect(player.getTranscript().slice(-2)).toEqual([
      '0:30 Rest. Next: Squats',
      '0:37 Go. Round two.',
    ]);
  });

  test('plays again 5 s before the end of an extended rest', async () => {
    const player = await playWorkout(
      tabata,
      [36, 'extendRest', 'extendRest', 34],
      withoutCountdown,
    );

    expect(player.getTranscript().slice(-3)).toEqual([
      '0:35 Next: work',
      '1:05 Next: work',
      '1:10 Go. Round two.',
    ]);
  });
});

describe('the opening cue names the segment and its targets', () => {
  const expectedText = 'Work, speed twelve. Go. One minute. Incline one point five.';

  test.each([
    ['Skip', [6, 'skip']],
    ['Previous', [20, 'previous']],
    ['a pause', [6, 'pause', 30, 'resume', 4]],
    ['Skip while paused', ['pause', 'skip', 30, 'resume']],
  ] as const)('after %s', async (_description, steps) => {
    const player = await playWorkout(run, steps);

    expect(player.services.speech.listTexts().at(-1)).toBe(expectedText);
  });

  test('after "Next" was missed in the background', async () => {
    const player = await playWorkout(run, [4]);
    await player.lockPhone(4);
    await player.applySteps([2]);

    expect(player.services.speech.listTexts().slice(1)).toEqual(['one', expectedText]);
  });
});

test.each([
  [19, 'Rest, nineteen seconds'],
  [20, 'Rest, twenty seconds. Coming up: Biceps curls, five kilos.'],
])('a rest of %i s before another exercise opens with "%s"', async (restSec, expectedText) => {
  const definition = buildStrength(
    { setCount: 1, restSec },
    { exerciseId: 'bicepsCurl', weightKg: 5 },
  );
  const player = await playWorkout(definition, [40, 'done']);

  expect(player.services.speech.listTexts().at(-1)).toBe(expectedText);
});

test('Resume repeats no cue', async () => {
  const player = await playWorkout(tabata, [10, 'pause', 30, 'resume', 5]);

  expect(player.getTranscript().at(-1)).toBe('0:10 Go. Twenty seconds.');
});

test('End is not announced as a complete workout', async () => {
  const player = await playWorkout(tabata, [100, 'end', 5]);

  expect(player.services.speech.listTexts()).not.toContain('Workout complete');
});

test('a cue more than 1 s overdue is discarded', async () => {
  const player = await playWorkout(tabata, [4], withoutCountdown);
  player.services.clock.shiftWallClockBy(1001);
  await player.applySteps([2]);

  expect(player.services.speech.listTexts()).toEqual(['Starting workout. Get ready.']);
});

describe('the background', () => {
  test('ends with one statement of a different segment and its targets', async () => {
    const player = await playWorkout(run, [2]);
    await player.lockPhone(140);
    await player.applySteps([10]);

    expect(player.getTranscript().slice(1)).toEqual([
      '2:22 Work, speed twelve. Last round. Incline one point five.',
    ]);
  });

  test.each([
    ['in the same segment', 20],
    ['after the workout has finished', 600],
  ])('ends silently %s', async (_description, durationSec) => {
    const player = await playWorkout(run, [15]);
    const expectedTranscript = player.getTranscript();
    await player.lockPhone(durationSec);

    expect(player.getTranscript()).toEqual(expectedTranscript);
  });

  test('is silent while timers still run', async () => {
    const player = await playWorkout(tabata, [2]);
    player.services.appState.setForeground(false);
    await player.applySteps([20]);

    expect(player.getTranscript()).toHaveLength(1);
  });
});

test('12 counted repetitions at 3 s replace "Next" and the countdown', async () => {
  const player = await playWorkout(buildStrength({}), ['skip', 39], {
    settings: { isRepCountingEnabled: true },
  });

  expect(player.getTranscript().slice(1).join(', ')).toBe(
    '0:00 Go, 0:03 one, 0:06 two, 0:09 three, 0:12 four, 0:15 five, 0:18 six, 0:21 seven, ' +
      '0:24 eight, 0:27 nine, 0:30 ten, 0:33 eleven, 0:36 twelve, 0:39 Rest, thirty seconds',
  );
});

describe('"Switch sides"', () => {
  test('plays with a haptic at the midpoint', async () => {
    const player = await playWorkout(
      buildStrength({ exerciseId: 'sidePlank', durationSec: 45 }),
      [35],
    );

    expect(player.getTranscript().at(-1)).toBe('0:32.5 Switch sides');
    expect(player.listHaptics().at(-1)).toBe('switchSides');
  });

  test('is not interrupted by a "Next" at the same time', async () => {
    const player = await playWorkout(
      buildStrength({ exerciseId: 'sidePlank', durationSec: 10 }),
      [16],
    );

    expect(player.getTranscript().at(-1)).toBe('0:15 Switch sides. Next: rest');
  });
});

describe('"Halfway"', () => {
  function listHalfwayLines(player: { getTranscript: () => string[] }) {
    return player.getTranscript().filter((line) => line.includes('Halfway'));
  }

  test.each([
    [599, []],
    [600, ['5:10 Halfway']],
  ])('in a workout of %i s is %j', async (durationSec, expectedLines) => {
    const player = await playWorkout(buildRun([{ durationSec }]), [700]);

    expect(listHalfwayLines(player)).toEqual(expectedLines);
  });

  test('is not repeated after Previous', async () => {
    const player = await playWorkout(buildRun([{ durationSec: 600 }]), [400, 'previous', 600]);

    expect(listHalfwayLines(player)).toHaveLength(1);
  });

  test('waits until a long opening cue has ended', async () => {
    const player = await createTestPlayer();
    player.services.speech.getDurationMs = () => 4000;
    await player.playWorkout(buildRun([{ durationSec: 300 }], 2), [700]);

    expect(listHalfwayLines(player)).toEqual(['5:16 Halfway']);
  });

  test('is omitted after skipping far beyond the middle', async () => {
    const player = await playWorkout(buildRun([{}], 10), [
      { type: 'skipTo', segmentIndex: 8 },
      120,
    ]);

    expect(listHalfwayLines(player)).toEqual([]);
  });
});
