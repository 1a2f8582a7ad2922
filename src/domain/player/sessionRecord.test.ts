import { defaultNowMs } from '@test/support/fakeClock';
import { buildRun, buildStrength, buildTabata, playSteps } from '@test/support/playerSteps';

import { createSessionRecord } from './sessionRecord';

const tabata = buildTabata();
const curls = buildStrength({ exerciseId: 'bicepsCurl', weightKg: 5 });
const twoMoreSets = [60, 'done', 60, 'done'] as const;

function recordSession(...parameters: Parameters<typeof playSteps>) {
  return createSessionRecord(playSteps(...parameters))!;
}

describe('status', () => {
  test('is completed for a workout that runs to its end, whatever its length', () => {
    expect(recordSession(buildTabata({ roundCount: 1 }), [20]).status).toBe('completed');
  });

  test('is partial after End at 60 s', () => {
    expect(recordSession(tabata, [60, 'end']).status).toBe('partial');
  });

  test('allows no session after End below 60 s', () => {
    expect(recordSession(tabata, [59.9, 'end'])).toBeNull();
  });

  test('is completed with exactly half of the work skipped', () => {
    expect(recordSession(buildRun([{}], 4), [120, 'skip', 'skip']).status).toBe('completed');
  });

  test('is partial with more than half of the work skipped', () => {
    expect(recordSession(buildRun([{}], 3), [60, 'skip', 'skip']).status).toBe('partial');
  });

  test('allows no session when everything is skipped', () => {
    expect(recordSession(buildRun([{}], 2), ['skip', 'skip'])).toBeNull();
  });
});

describe('times', () => {
  test('a default Tabata left for 10 minutes ends at its scheduled time', () => {
    expect(recordSession(tabata, [600])).toMatchObject({
      activeSec: 230,
      endedAt: defaultNowMs + 230_000,
    });
  });

  test('the segments of a run ended at 7:20.6 sum to 7:20', () => {
    const { segments } = recordSession(buildRun([{ durationSec: 300 }], 2), [440.6, 'end']);

    expect(segments.map((segment) => segment.actualSec)).toEqual([300, 140]);
  });

  test('a segment that runs in full keeps its duration between skipped ones', () => {
    const { segments } = recordSession(buildRun([{}], 3), [10.6, 'skip', 70.6, 'skip']);

    expect(segments.map((segment) => segment.actualSec)).toEqual([10, 60, 11]);
  });

  test('a pause before End is not part of the session', () => {
    expect(recordSession(tabata, [70, 'pause', 500, 'end']).endedAt).toBe(defaultNowMs + 70_000);
  });

  test('a forgotten set ends after its estimate', () => {
    const session = recordSession(curls, [40, 'done', 8 * 3600, 'end']);

    expect(session).toMatchObject({ activeSec: 106, endedAt: defaultNowMs + 106_000 });
  });

  test('the end follows the start after a backward clock change', () => {
    expect(recordSession(tabata, [30, -3600, 40, 'end']).endedAt).toBe(defaultNowMs + 70_000);
  });

  test('a session that passes midnight belongs to its first day', () => {
    const session = recordSession(tabata, ['pause', 24 * 3600, 'resume', 230]);

    expect(session.localDate).toBe('2027-01-14');
  });
});

describe('segments', () => {
  test.each([
    [9.9, false],
    [10, true],
  ])('a 20 s segment skipped after %d s has isCompleted %s', (elapsedSec, expected) => {
    expect(recordSession(tabata, [elapsedSec, 'skip', 600]).segments[0].isCompleted).toBe(expected);
  });

  test('a skipped repetition set records no repetitions', () => {
    const [set] = recordSession(curls, [90, 'skip', 'end']).segments;

    expect(set).toMatchObject({ isCompleted: false, actualRepCount: null, actualWeightKg: null });
  });

  test('a replayed segment counts once', () => {
    expect(recordSession(tabata, [21, 'previous', 600]).items[0].completedSetCount).toBe(8);
  });

  test('a completed segment stays completed when its replay is skipped', () => {
    expect(recordSession(tabata, [21, 'previous', 'skip', 600]).segments[0].isCompleted).toBe(true);
  });

  test('all attempts count in actualSec, and the longest is the length of a hold', () => {
    const plank = buildStrength({ exerciseId: 'plank', durationSec: 45, setCount: 1 });
    const [hold] = recordSession(plank, [30, 'previous', 45]).segments;

    expect(hold).toMatchObject({ actualSec: 75, longestAttemptSec: 45 });
  });

  test('an item that was never reached is skipped', () => {
    const definition = buildStrength({ setCount: 1 }, { exerciseId: 'pushUp' });
    const { items } = recordSession(definition, [60, 'done', 'end']);

    expect(items.map((item) => item.isSkipped)).toEqual([false, true]);
  });
});

describe('repetitions and weight', () => {
  test('a correction during a set applies to that set only', () => {
    const steps = [{ type: 'adjust', target: 'repCount', value: 10 }, 'done'] as const;
    const { segments } = recordSession(curls, [...steps, ...twoMoreSets]);

    expect(segments.map((segment) => segment.actualRepCount)).toEqual([10, null, 12, null, 12]);
  });

  test('a correction during a rest applies to the set before it', () => {
    const steps = ['done', { type: 'adjust', target: 'repCount', value: 9 }] as const;
    const [set] = recordSession(curls, [...steps, ...twoMoreSets]).segments;

    expect(set).toMatchObject({ plannedRepCount: 12, actualRepCount: 9 });
  });

  test('a changed weight also applies to the remaining sets', () => {
    const steps = ['done', 40, { type: 'adjust', target: 'weightKg', value: 7.5 }] as const;
    const { segments } = recordSession(curls, [...steps, ...twoMoreSets]);

    expect(segments.map((segment) => segment.actualWeightKg)).toEqual([5, null, 7.5, null, 7.5]);
  });

  test('Done in a counted set records the count reached', () => {
    const { segments } = recordSession(curls, [25, 'done', 600], { repTempo: 'normal' });

    expect(segments.map((segment) => segment.actualRepCount)).toEqual([8, null, 12, null, 12]);
  });

  test('a correction replaces the count reached', () => {
    const steps = [25, 'done', { type: 'adjust', target: 'repCount', value: 9 }, 600] as const;

    expect(recordSession(curls, steps, { repTempo: 'normal' }).segments[0].actualRepCount).toBe(9);
  });
});

describe('treadmill', () => {
  const slowDown = { type: 'adjust', target: 'speedKmh', value: 10 } as const;

  test('30 s at 12 km/h and 30 s at 10 km/h are 0.183 km', () => {
    expect(recordSession(buildRun([{}]), [30, slowDown, 30]).distanceKm).toBeCloseTo(0.183, 3);
  });

  test('distance uses the time actually spent', () => {
    expect(recordSession(buildRun([{}], 2), [30, 'skip', 60]).distanceKm).toBeCloseTo(0.3, 9);
  });

  test('a new speed applies to the remaining repeats of its interval only', () => {
    const definition = buildRun([{}, { role: 'recovery', speedKmh: 6 }], 3);
    const { segments } = recordSession(definition, [150, slowDown, 600]);

    expect(segments.map((segment) => segment.actualSpeedKmh)).toEqual([12, 6, 11, 6, 10, 6]);
  });

  test('a new incline is recorded as a time-weighted mean', () => {
    const steps = [45, { type: 'adjust', target: 'inclinePct', value: 4 }, 15] as const;

    expect(recordSession(buildRun([{}]), steps).segments[0].actualInclinePct).toBe(1);
  });
});
