import { hillRideTemplate, legsTemplate, sampleTemplates } from '@dev/scenarios/sampleTemplates';
import { buildSession, buildTemplate } from '@dev/scenarios/scenarioData';
import { skippedResult, overrideSegmentResults } from '@test/support/sessionBuilders';

import { rebuildDefinition } from './rebuildDefinition';
import { libraryWorkouts } from '../library/libraryWorkouts';
import { resolveWorkout } from '../library/workoutContent';
import { getDefaultSettings } from '../settings/settings';
import { compileTimeline } from '../template/compileTimeline';
import { createDefaultTabata, createStage } from '../template/defaults';
import type { RunInterval, TemplateDefinition } from '../template/template';

const work: RunInterval = { role: 'work', durationSec: 60, speedKmh: 12, inclinePct: 1 };
const recovery: RunInterval = { role: 'recovery', durationSec: 90, speedKmh: 6, inclinePct: 0 };

const edgeCases: TemplateDefinition[] = [
  { ...createDefaultTabata('Two sets'), setCount: 2 },
  { ...createDefaultTabata('Set rest only'), setCount: 3, restSec: 0 },
  { ...createDefaultTabata('One round'), roundCount: 1 },
  { ...createDefaultTabata('No set rest'), roundCount: 30, setCount: 2, setRestSec: 0 },
  { ...createDefaultTabata('Rotation'), setCount: 2, exerciseIds: ['squat', 'burpee', 'squat'] },
  {
    type: 'running',
    name: 'Groups without repeats',
    stages: [
      createStage('group', [work, recovery], 2),
      createStage('group', [recovery, work]),
      ...Array.from({ length: 4 }, () => createStage('group', [work, recovery])),
    ],
  },
];

test.each([
  ...libraryWorkouts.map((workout) => resolveWorkout(workout, getDefaultSettings('en'))),
  ...sampleTemplates.map((template) => template.definition),
  ...edgeCases,
])('the definition rebuilt from "$name" has the same timeline', (definition) => {
  const session = buildSession(buildTemplate('source', definition), '2027-01-14');

  expect(compileTimeline(rebuildDefinition(session)!)).toEqual(compileTimeline(definition));
});

test('restores the stages of a group that skips its last recovery', () => {
  const session = buildSession(hillRideTemplate, '2027-01-14');

  expect(rebuildDefinition(session)).toEqual(hillRideTemplate.definition);
});

test('uses the planned values of sets that were changed or skipped', () => {
  const session = overrideSegmentResults(buildSession(legsTemplate, '2027-01-14'), {
    0: { actualRepCount: 9 },
    4: skippedResult,
  });

  expect(rebuildDefinition(session)).toEqual(legsTemplate.definition);
});

test.each(['strength', 'running', 'cycling', 'tabata'] as const)(
  'a %s session without segments has no definition',
  (type) => {
    const session = { ...buildSession(legsTemplate, '2027-01-14'), type, segments: [] };

    expect(rebuildDefinition(session)).toBeNull();
  },
);
