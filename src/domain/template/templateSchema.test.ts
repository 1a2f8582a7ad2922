import { sampleTemplates } from '@dev/scenarios/sampleTemplates';

import { createDefaultStrengthItem, createDefaultTabata, createStage } from './defaults';
import type { RunInterval } from './template';
import { templateDefinitionSchema } from './templateSchema';

const squats = createDefaultStrengthItem('squat');
const run: RunInterval = { role: 'work', durationSec: 3600, speedKmh: 10, inclinePct: 0 };
const group = createStage('group', [run]);

function buildStrength(items: object[]) {
  return { type: 'strength', name: 'Test', isCircuit: false, items };
}

function buildRunning(stages: object[]) {
  return { type: 'running', name: 'Test', stages };
}

test.each(sampleTemplates)('accepts $id unchanged', ({ definition }) => {
  expect(templateDefinitionSchema.parse(definition)).toEqual(definition);
});

test('trims the name', () => {
  expect(templateDefinitionSchema.parse(createDefaultTabata(' Legs ')).name).toBe('Legs');
});

test('accepts a total of exactly 4 h', () => {
  const definition = buildRunning([{ ...group, repeatCount: 4 }]);

  expect(templateDefinitionSchema.safeParse(definition).success).toBe(true);
});

test.each([
  ['no items', buildStrength([])],
  ['31 items', buildStrength(Array(31).fill(squats))],
  ['0 repetitions', buildStrength([{ ...squats, repCount: 0 }])],
  ['a fractional set count', buildStrength([{ ...squats, setCount: 1.5 }])],
  ['a weight of 0 kg', buildStrength([{ ...squats, weightKg: 0 }])],
  ['an unknown exercise', buildStrength([{ ...squats, exerciseId: 'pullUp' }])],
  ['31 Tabata rounds', { ...createDefaultTabata('Test'), roundCount: 31 }],
  ['a total over 4 h', buildRunning([{ ...group, repeatCount: 5 }])],
  ['a huge repeat count', buildRunning([{ ...group, repeatCount: 1e15 }])],
  ['a speed over 25 km/h', buildRunning([createStage('group', [{ ...run, speedKmh: 25.1 }])])],
  ['only recovery intervals', buildRunning([createStage('group', [{ ...run, role: 'recovery' }])])],
  ['no group', buildRunning([createStage('warmup', [run])])],
  ['a warm-up after a group', buildRunning([group, createStage('warmup', [run])])],
  ['a cooldown before a group', buildRunning([createStage('cooldown', [run]), group])],
  ['a repeated warm-up', buildRunning([createStage('warmup', [run], 2), group])],
])('rejects %s', (_description, definition) => {
  expect(templateDefinitionSchema.safeParse(definition).success).toBe(false);
});
