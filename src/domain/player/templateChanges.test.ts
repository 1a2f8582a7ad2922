import { buildRun, buildStrength, buildTabata, playSteps } from '@test/support/playerSteps';

import { applyTemplateChanges, listTemplateChanges } from './templateChanges';

const squats = buildStrength({});
const moreReps = { type: 'adjust', target: 'repCount', value: 15 } as const;
const repChanges = listTemplateChanges(playSteps(squats, [moreReps]));

test('changed repetitions update their item', () => {
  expect(applyTemplateChanges(squats, repChanges)).toEqual(buildStrength({ repCount: 15 }));
});

test('a dumbbell item without a weight receives one', () => {
  const curls = buildStrength({ exerciseId: 'bicepsCurl' });
  const state = playSteps(curls, [{ type: 'adjust', target: 'weightKg', value: 6 }]);

  expect(applyTemplateChanges(curls, listTemplateChanges(state))).toEqual(
    buildStrength({ exerciseId: 'bicepsCurl', weightKg: 6 }),
  );
});

test('the latest speed and incline update their interval only', () => {
  const run = buildRun([{}, {}], 2);
  const state = playSteps(run, [
    60,
    { type: 'adjust', target: 'speedKmh', value: 11 },
    { type: 'adjust', target: 'inclinePct', value: 2 },
    120,
    { type: 'adjust', target: 'speedKmh', value: 10 },
  ]);

  expect(applyTemplateChanges(run, listTemplateChanges(state))).toEqual(
    buildRun([{}, { speedKmh: 10, inclinePct: 2 }], 2),
  );
});

test('an adjustment that was taken back is no change', () => {
  const state = playSteps(squats, [moreReps, { ...moreReps, value: 12 }]);

  expect(listTemplateChanges(state)).toEqual([]);
});

test('a counted set that ended early is no change', () => {
  expect(listTemplateChanges(playSteps(squats, [10, 'done'], { repTempo: 'normal' }))).toEqual([]);
});

test('a weight in a Tabata is no change', () => {
  const tabata = buildTabata({ exerciseIds: ['bicepsCurl'] });
  const state = playSteps(tabata, [{ type: 'adjust', target: 'weightKg', value: 6 }]);

  expect(listTemplateChanges(state)).toEqual([]);
});

test('unrelated edits of the template are kept', () => {
  const editedTemplate = { ...buildStrength({ restSec: 90 }), name: 'Renamed' };

  expect(applyTemplateChanges(editedTemplate, repChanges)).toEqual({
    ...buildStrength({ restSec: 90, repCount: 15 }),
    name: 'Renamed',
  });
});

test.each([
  ['another exercise', buildStrength({ exerciseId: 'lunge' })],
  ['other repetitions', buildStrength({ repCount: 20 })],
  ['a duration', buildStrength({ durationSec: 30 })],
])('an item that now has %s is not overwritten', (_description, editedTemplate) => {
  expect(applyTemplateChanges(editedTemplate, repChanges)).toEqual(editedTemplate);
});
