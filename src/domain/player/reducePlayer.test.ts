import {
  applySteps,
  buildStrength,
  buildTabata,
  createGetReadyState,
  playSteps,
} from '@test/support/playerSteps';

import { getPlayerSnapshot } from './playerSnapshot';
import { readyCountdownIndex, type PlayerState } from './playerState';
import { reducePlayer } from './reducePlayer';

const tabata = buildTabata();
const squats = buildStrength({});

function getSnapshot(state: PlayerState) {
  return getPlayerSnapshot(state, state.updatedAtMs);
}

function catchUpBy(state: PlayerState, durationSec: number) {
  return reducePlayer(state, { type: 'catchUp', nowMs: state.updatedAtMs + durationSec * 1000 });
}

describe('get-ready', () => {
  test('lasts 10 s', () => {
    const state = applySteps(createGetReadyState(tabata), [9.999]);

    expect(state.segmentIndex).toBe(readyCountdownIndex);
    expect(applySteps(state, [0.001]).segmentIndex).toBe(0);
  });

  test('is not active time', () => {
    expect(applySteps(createGetReadyState(tabata), [14]).activeMs).toBe(4000);
  });

  test('ends at once on Skip', () => {
    expect(applySteps(createGetReadyState(tabata), [2, 'skip']).segmentIndex).toBe(0);
  });
});

describe('time', () => {
  test('counts rests but not pauses as active', () => {
    expect(playSteps(tabata, [25, 'pause', 100, 'resume', 2]).activeMs).toBe(27_000);
  });

  test('counts a timed segment down', () => {
    expect(getSnapshot(playSteps(tabata, [7.5]))).toMatchObject({
      timerSec: 13,
      activeSec: 7,
      workoutRemainingSec: 223,
    });
  });

  test('counts a repetition set up', () => {
    expect(getSnapshot(playSteps(squats, [7.5])).timerSec).toBe(7);
  });

  test('marks the remaining time as approximate until the last repetition set is done', () => {
    const definition = buildStrength({ setCount: 1 }, { durationSec: 30 });

    expect(getSnapshot(playSteps(definition, [])).isRemainingApproximate).toBe(true);
    expect(getSnapshot(playSteps(definition, ['done'])).isRemainingApproximate).toBe(false);
  });

  test('stops catching up at a repetition set', () => {
    const state = catchUpBy(playSteps(squats, [20, 'done']), 300);

    expect(state).toMatchObject({ segmentIndex: 2, segmentElapsedMs: 270_000, status: 'running' });
  });

  test('pauses after 20 minutes in one set and counts only its estimate', () => {
    expect(playSteps(squats, [1199]).status).toBe('running');
    expect(playSteps(squats, [8 * 3600])).toMatchObject({ status: 'paused', activeMs: 36_000 });
  });

  test('continues from the elapsed time after a backward clock change', () => {
    expect(playSteps(tabata, [12, -3600, 3]).activeMs).toBe(15_000);
  });
});

describe('Previous', () => {
  test('restarts the segment from 3 s', () => {
    expect(playSteps(tabata, [23, 'previous'])).toMatchObject({
      segmentIndex: 1,
      segmentElapsedMs: 0,
    });
  });

  test('returns to the preceding segment within 3 s', () => {
    expect(playSteps(tabata, [22.9, 'previous']).segmentIndex).toBe(0);
  });

  test('never returns to get-ready', () => {
    expect(playSteps(tabata, [1, 'previous']).segmentIndex).toBe(0);
  });
});

test.each(['skip', 'previous'] as const)('%s keeps a paused player paused', (type) => {
  expect(playSteps(tabata, [25, 'pause', type]).status).toBe('paused');
});

describe('Done', () => {
  test('starts the rest', () => {
    expect(getSnapshot(playSteps(squats, [20, 'done'])).timerSec).toBe(30);
  });

  test('resumes a paused player', () => {
    expect(playSteps(squats, [20, 'pause', 'done']).status).toBe('running');
  });

  test('acts once on a double tap between sets without rest', () => {
    const state = playSteps(buildStrength({ restSec: 0 }), [20, 'done', 0.2, 'done']);

    expect(state.segmentIndex).toBe(1);
  });

  test('has no effect on a timed segment', () => {
    expect(playSteps(tabata, [5, 'done']).segmentIndex).toBe(0);
  });
});

describe('extending a rest', () => {
  test('twice with 4 s left gives 34 s', () => {
    expect(getSnapshot(playSteps(tabata, [26, 'extendRest', 'extendRest'])).timerSec).toBe(34);
  });

  test('leaves later rests as planned', () => {
    expect(getSnapshot(playSteps(tabata, [20, 'extendRest', 45])).timerSec).toBe(10);
  });

  test('has no effect during work', () => {
    expect(getSnapshot(playSteps(tabata, ['extendRest'])).timerSec).toBe(20);
  });
});

describe('skipping to a segment', () => {
  test('starts that segment', () => {
    const state = playSteps(tabata, [5, { type: 'skipTo', segmentIndex: 6 }]);

    expect(state).toMatchObject({ segmentIndex: 6, segmentElapsedMs: 0 });
  });

  test.each([1, 15])('ignores index %i, which is not a remaining segment', (segmentIndex) => {
    expect(playSteps(tabata, [25, { type: 'skipTo', segmentIndex }])).toEqual(
      playSteps(tabata, [25]),
    );
  });
});

test('the touch lock ignores commands while time continues', () => {
  const state = playSteps(tabata, [
    { type: 'setLocked', isLocked: true },
    'pause',
    'skip',
    'end',
    5,
  ]);

  expect(state).toMatchObject({ status: 'running', segmentIndex: 0, activeMs: 5000 });
});

test('a timed per-side exercise changes side at its midpoint', () => {
  const sidePlank = buildStrength({ exerciseId: 'sidePlank', durationSec: 45 });

  expect(getSnapshot(playSteps(sidePlank, [22.4])).isSecondSide).toBe(false);
  expect(getSnapshot(playSteps(sidePlank, [22.5])).isSecondSide).toBe(true);
});

describe('counted repetitions', () => {
  const counted = { repTempo: 'normal' } as const;

  test.each([
    ['slow', 48.75],
    ['normal', 39],
    ['fast', 31.2],
  ] as const)('12 squats at %s tempo start the rest at %d s', (repTempo, restStartSec) => {
    const state = playSteps(squats, [restStartSec], { repTempo });

    expect(state).toMatchObject({ segmentIndex: 1, segmentElapsedMs: 0 });
  });

  test('wait for Done after the background', () => {
    const state = applySteps(catchUpBy(playSteps(squats, [10], counted), 5), [120]);

    expect(state.segmentIndex).toBe(0);
    expect(getSnapshot(state).countedRepCount).toBeNull();
  });

  test('resume in the set that follows the background', () => {
    const state = applySteps(catchUpBy(playSteps(squats, [10], counted), 5), ['done', 30, 6]);

    expect(getSnapshot(state).countedRepCount).toBe(2);
  });

  test('start from zero when switched on within a set', () => {
    const state = playSteps(squats, [50, { type: 'setRepTempo', repTempo: 'normal' }, 3]);

    expect(getSnapshot(state).countedRepCount).toBe(1);
  });

  test('continue from the count reached when the tempo changes', () => {
    const state = playSteps(squats, [30, { type: 'setRepTempo', repTempo: 'slow' }, 3.75], counted);

    expect(getSnapshot(state).countedRepCount).toBe(11);
  });

  test('end when the target is lowered below the count reached', () => {
    const state = playSteps(
      squats,
      [30, { type: 'adjust', target: 'repCount', value: 5 }],
      counted,
    );

    expect(state).toMatchObject({ segmentIndex: 1, activeMs: 30_000 });
  });
});
