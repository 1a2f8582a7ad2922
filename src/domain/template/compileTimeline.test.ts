import fc from 'fast-check';

import { hillRideTemplate, speedIntervalsTemplate } from '@dev/scenarios/sampleTemplates';

import { compileTimeline } from './compileTimeline';
import { createDefaultTabata } from './defaults';
import { templateLimits } from './limits';
import { getTimelineTotals } from './segment';
import type { StrengthItem, TemplateDefinition } from './template';
import type { ExerciseId } from '../exercise/exercise';
import { formatDuration } from '../units/duration';

function getTotals(definition: TemplateDefinition) {
  return getTimelineTotals(compileTimeline(definition));
}

function formatTotal(definition: TemplateDefinition) {
  return formatDuration(getTotals(definition).durationSec);
}

describe('strength', () => {
  function buildTimedItem(exerciseId: ExerciseId, setCount: number, restSec: number): StrengthItem {
    return { exerciseId, mode: 'time', durationSec: 30, setCount, restSec, weightKg: null };
  }

  function buildStrength(items: StrengthItem[], isCircuit = false): TemplateDefinition {
    return { type: 'strength', name: 'Test', isCircuit, items };
  }

  test('3 × 30 s with 15 s rest is 2:00', () => {
    expect(formatTotal(buildStrength([buildTimedItem('plank', 3, 15)]))).toBe('2:00');
  });

  test('a rest of 0 s creates no segment', () => {
    const segments = compileTimeline(buildStrength([buildTimedItem('plank', 2, 0)]));

    expect(segments.map((segment) => segment.kind)).toEqual(['work', 'work']);
  });

  test('a repetition set is estimated from the tempo', () => {
    const definition = buildStrength([
      { exerciseId: 'squat', mode: 'reps', repCount: 15, setCount: 1, restSec: 60, weightKg: null },
    ]);

    expect(getTotals(definition)).toMatchObject({ durationSec: 45, isApproximate: true });
  });

  test('a circuit alternates items until each has finished its sets', () => {
    const items = [buildTimedItem('plank', 3, 0), buildTimedItem('squat', 1, 0)];
    const exerciseIds = compileTimeline(buildStrength(items, true)).map((set) => set.exerciseId);

    expect(exerciseIds).toEqual(['plank', 'squat', 'plank', 'plank']);
  });
});

describe('running and cycling', () => {
  test('5:00, 4 × (1:00 + 1:00) and 5:00 are 18:00', () => {
    expect(formatTotal(speedIntervalsTemplate.definition)).toBe('18:00');
  });

  test('distance is the sum of speed × duration', () => {
    expect(getTotals(speedIntervalsTemplate.definition).distanceKm).toBeCloseTo(2.2);
  });

  test('skipLastRecovery omits the recovery of the last repeat only', () => {
    const kinds = compileTimeline(hillRideTemplate.definition).map((segment) => segment.kind);

    expect(kinds.join(' ')).toBe('warmup steady work work recovery steady work work cooldown');
  });

  test('the intensity of a cycling segment is its effort', () => {
    const segments = compileTimeline(hillRideTemplate.definition).slice(1, 5);

    expect(segments.map((segment) => segment.intensity).join(' ')).toBe(
      'moderate hard sprint easy',
    );
  });
});

describe('Tabata', () => {
  const tabata = createDefaultTabata('Test');

  test('20/10 × 8 is 3:50', () => {
    expect(formatTotal(tabata)).toBe('3:50');
  });

  test('2 sets with a 60 s set rest are 8:50', () => {
    expect(formatTotal({ ...tabata, setCount: 2 })).toBe('8:50');
  });

  test('the round rest and the set rest are one segment', () => {
    const segments = compileTimeline({ ...tabata, roundCount: 1, setCount: 2 });

    expect(segments.map((segment) => segment.durationSec)).toEqual([20, 70, 20]);
  });

  test('exercises rotate through the rounds', () => {
    const exerciseIds: ExerciseId[] = ['squat', 'burpee'];
    const segments = compileTimeline({ ...tabata, restSec: 0, roundCount: 3, exerciseIds });

    expect(segments.map((segment) => segment.exerciseId)).toEqual(['squat', 'burpee', 'squat']);
  });

  test('the total is sets × rounds × (work + rest) − rest + setRest × (sets − 1)', () => {
    const configArbitrary = fc.record({
      workSec: fc.integer(templateLimits.durationSec),
      restSec: fc.integer(templateLimits.restSec),
      roundCount: fc.integer(templateLimits.roundCount),
      setCount: fc.integer(templateLimits.setCount),
      setRestSec: fc.integer(templateLimits.restSec),
    });

    fc.assert(
      fc.property(configArbitrary, (config) => {
        const { workSec, restSec, roundCount, setCount, setRestSec } = config;

        expect(getTotals({ ...tabata, ...config }).durationSec).toBe(
          setCount * roundCount * (workSec + restSec) - restSec + setRestSec * (setCount - 1),
        );
      }),
      { seed: 1 },
    );
  });
});
