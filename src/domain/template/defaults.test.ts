import { compileTimeline } from './compileTimeline';
import { createDefaultDefinition, createDefaultStrengthItem } from './defaults';
import { getTimelineTotals } from './segment';
import { templateTypes } from './template';
import { templateDefinitionSchema } from './templateSchema';

test.each(templateTypes)('the default %s template is valid', (type) => {
  const definition = createDefaultDefinition(type, 'Name');

  expect(templateDefinitionSchema.parse(definition)).toEqual(definition);
});

test.each([
  ['running', 1080],
  ['cycling', 1380],
  ['tabata', 230],
] as const)('the default %s template lasts %d s', (type, expectedSec) => {
  const segments = compileTimeline(createDefaultDefinition(type, 'Name'));

  expect(getTimelineTotals(segments).durationSec).toBe(expectedSec);
});

test.each([
  ['squat', 'reps'],
  ['plank', 'time'],
] as const)('a new %s item has the mode %s', (exerciseId, expectedMode) => {
  expect(createDefaultStrengthItem(exerciseId).mode).toBe(expectedMode);
});
