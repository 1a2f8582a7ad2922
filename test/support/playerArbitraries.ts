import fc from 'fast-check';

import { exerciseIds } from '@/domain/exercise/exercise';
import { adjustableTargets } from '@/domain/player/playerState';
import { repTempos } from '@/domain/settings/settings';
import { templateLimits } from '@/domain/template/limits';
import { intervalRoles } from '@/domain/template/stage';
import { efforts, type TemplateDefinition } from '@/domain/template/template';
import { templateDefinitionSchema } from '@/domain/template/templateSchema';

import type { PlayerStep } from './playerSteps';

function createListArbitrary<Item>(item: fc.Arbitrary<Item>) {
  return fc.array(item, { minLength: 1, maxLength: 3 });
}

function createTenthsArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

const name = fc.constant('Workout 1');
const exerciseId = fc.constantFrom(...exerciseIds);
const durationSec = fc.integer({ min: 5, max: 90 });
const restSec = fc.integer({ min: 0, max: 40 });
const smallCount = fc.integer({ min: 1, max: 4 });

function createStagesArbitrary(targets: Record<string, fc.Arbitrary<unknown>>) {
  const interval = fc.record({ role: fc.constantFrom(...intervalRoles), durationSec, ...targets });
  return createListArbitrary(
    fc.record({
      kind: fc.constant('group'),
      repeatCount: smallCount,
      skipLastRecovery: fc.boolean(),
      intervals: createListArbitrary(interval).filter(([first]) => first.role !== 'recovery'),
    }),
  );
}

const strengthItem = fc.record({
  exerciseId,
  mode: fc.constantFrom('reps', 'time'),
  repCount: fc.oneof(smallCount, fc.integer(templateLimits.repCount)),
  durationSec,
  setCount: smallCount,
  restSec,
  weightKg: fc.option(createTenthsArbitrary(1, 200)),
});

export const definitionArbitrary: fc.Arbitrary<TemplateDefinition> = fc
  .oneof(
    fc.record({
      type: fc.constant('strength'),
      name,
      isCircuit: fc.boolean(),
      items: createListArbitrary(strengthItem),
    }),
    fc.record({
      type: fc.constant('running'),
      name,
      stages: createStagesArbitrary({
        speedKmh: createTenthsArbitrary(1, 25),
        inclinePct: createTenthsArbitrary(0, 15),
      }),
    }),
    fc.record({
      type: fc.constant('cycling'),
      name,
      stages: createStagesArbitrary({
        effort: fc.constantFrom(...efforts),
        cadenceRpm: fc.option(fc.integer(templateLimits.cadenceRpm)),
      }),
    }),
    fc.record({
      type: fc.constant('tabata'),
      name,
      workSec: durationSec,
      restSec,
      roundCount: smallCount,
      setCount: smallCount,
      setRestSec: restSec,
      exerciseIds: fc.array(exerciseId, { maxLength: 3 }),
    }),
  )
  .map((definition) => templateDefinitionSchema.parse(definition));

export const waitSecArbitrary = fc
  .oneof(fc.nat(4000), fc.nat(90_000))
  .map((durationMs) => durationMs / 1000);

const actionWithPayload = fc.oneof(
  fc.record({ type: fc.constant('skipTo'), segmentIndex: fc.nat(20) }),
  fc.record({ type: fc.constant('setRepTempo'), repTempo: fc.constantFrom(null, ...repTempos) }),
  fc.record({ type: fc.constant('setMuted'), isMuted: fc.constantFrom(false, false, true) }),
  fc.record({ type: fc.constant('setLocked'), isLocked: fc.constantFrom(false, false, true) }),
);

const adjustAction = fc.record({
  type: fc.constant('adjust'),
  target: fc.constantFrom(...adjustableTargets),
  value: fc.integer({ min: 0, max: 30 }),
});

/** Waits and every event other than End, which would leave the later steps without effect. */
export const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: waitSecArbitrary },
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        'pause',
        'resume',
        'resume',
        'skip',
        'previous',
        'done',
        'extendRest',
      ),
    },
    { weight: 1, arbitrary: actionWithPayload },
    { weight: 1, arbitrary: adjustAction },
  ),
  { minLength: 5, maxLength: 40, size: 'max' },
) as fc.Arbitrary<PlayerStep[]>;
