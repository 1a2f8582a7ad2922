import fc from 'fast-check';

import {
  definitionArbitrary,
  stepsArbitrary,
  waitSecArbitrary,
} from '@test/support/playerArbitraries';
import { applySteps, createGetReadyState, longestRun, playSteps } from '@test/support/playerSteps';

import { listAttempts } from './attempts';
import { playerStateSchema } from './playerStateSchema';
import { reducePlayer } from './reducePlayer';
import { createSessionRecord } from './sessionRecord';
import { sumBy } from '../units/numbers';

const parameters = { seed: 20270114, numRuns: 300 };
const stateArbitrary = fc
  .tuple(definitionArbitrary, stepsArbitrary)
  .map(([definition, steps]) => applySteps(createGetReadyState(definition), steps));
const endSteps = [{ type: 'setLocked', isLocked: false }, 'end'] as const;

test.each(['tick', 'catchUp'] as const)('one %s gives the same state as many', (type) => {
  const waitsArbitrary = fc.array(fc.oneof(waitSecArbitrary, fc.nat(700)), { minLength: 1 });
  fc.assert(
    fc.property(stateArbitrary, waitsArbitrary, (initialState, waitsSec) => {
      const stateAfterMany = waitsSec.reduce(
        (state, waitSec) =>
          reducePlayer(state, { type, nowMs: state.updatedAtMs + Math.round(waitSec * 1000) }),
        initialState,
      );

      expect(reducePlayer(initialState, { type, nowMs: stateAfterMany.updatedAtMs })).toEqual(
        stateAfterMany,
      );
    }),
    parameters,
  );
});

test('activeSec equals the time spent in segments', () => {
  fc.assert(
    fc.property(stateArbitrary, (state) => {
      const finishedState = applySteps(state, endSteps);
      const session = createSessionRecord(finishedState);
      fc.pre(session !== null);
      const attemptsMs = sumBy(listAttempts(finishedState), (attempt) => attempt.durationMs);

      expect(session.activeSec).toBe(Math.floor(attemptsMs / 1000));
    }),
    parameters,
  );
});

test('the actualSec of the segments sums to activeSec', () => {
  fc.assert(
    fc.property(stateArbitrary, (state) => {
      const session = createSessionRecord(applySteps(state, endSteps));
      fc.pre(session !== null);

      expect(sumBy(session.segments, (segment) => segment.actualSec)).toBe(session.activeSec);
    }),
    parameters,
  );
});

test('a serialized and restored state behaves identically', () => {
  fc.assert(
    fc.property(stateArbitrary, stepsArbitrary, (state, steps) => {
      const restoredState = playerStateSchema.parse(JSON.parse(JSON.stringify(state)));

      expect(applySteps(restoredState, steps)).toEqual(applySteps(state, steps));
    }),
    parameters,
  );
});

test('the state does not grow over 2,880 segments', () => {
  const initialLength = JSON.stringify(playSteps(longestRun, [])).length;
  const finishedState = playSteps(longestRun, [4 * 3600]);

  expect(finishedState.segmentIndex).toBe(2879);
  expect(JSON.stringify(finishedState).length - initialLength).toBeLessThan(100);
});
