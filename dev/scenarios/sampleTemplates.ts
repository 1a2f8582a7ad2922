import { createDefaultTabata, createStage } from '@/domain/template/defaults';

import { buildTemplate } from './scenarioData';

const bodyweightSets = { setCount: 3, restSec: 60, weightKg: null };
const walk = { speedKmh: 6, inclinePct: 0 };

export const fullBodyTemplate = buildTemplate('full-body', {
  type: 'strength',
  name: 'Full body',
  isCircuit: false,
  items: [
    { ...bodyweightSets, exerciseId: 'squat', mode: 'reps', repCount: 15 },
    { ...bodyweightSets, exerciseId: 'pushUp', mode: 'reps', repCount: 12 },
    {
      exerciseId: 'bicepsCurl',
      mode: 'reps',
      repCount: 10,
      setCount: 3,
      restSec: 45,
      weightKg: 7.5,
    },
    { ...bodyweightSets, exerciseId: 'sidePlank', mode: 'time', durationSec: 40, setCount: 2 },
  ],
});

export const legsTemplate = buildTemplate('legs', {
  type: 'strength',
  name: 'Legs',
  isCircuit: false,
  items: [{ ...bodyweightSets, exerciseId: 'squat', mode: 'reps', repCount: 15 }],
});

export const speedIntervalsTemplate = buildTemplate('speed-intervals', {
  type: 'running',
  name: 'Speed intervals',
  stages: [
    createStage('warmup', [{ role: 'steady', durationSec: 300, ...walk }]),
    createStage(
      'group',
      [
        { role: 'work', durationSec: 60, speedKmh: 12, inclinePct: 1.5 },
        { role: 'recovery', durationSec: 60, ...walk },
      ],
      4,
    ),
    createStage('cooldown', [{ role: 'steady', durationSec: 300, ...walk }]),
  ],
});

export const hillRideTemplate = buildTemplate('hill-ride', {
  type: 'cycling',
  name: 'Hill ride',
  stages: [
    createStage('warmup', [{ role: 'steady', durationSec: 300, effort: 'easy', cadenceRpm: 80 }]),
    {
      kind: 'group',
      repeatCount: 2,
      skipLastRecovery: true,
      intervals: [
        { role: 'steady', durationSec: 240, effort: 'moderate', cadenceRpm: 90 },
        { role: 'work', durationSec: 180, effort: 'hard', cadenceRpm: 70 },
        { role: 'work', durationSec: 45, effort: 'sprint', cadenceRpm: 110 },
        { role: 'recovery', durationSec: 150, effort: 'easy', cadenceRpm: null },
      ],
    },
    createStage('cooldown', [{ role: 'steady', durationSec: 300, effort: 'easy', cadenceRpm: 80 }]),
  ],
});

export const tabataTemplate = buildTemplate('tabata', createDefaultTabata('Classic Tabata'));

/** Has the longest valid name and a duration over one hour, to expose layout limits. */
export const longRunTemplate = buildTemplate('long-run', {
  type: 'running',
  name: 'Sunday long run with rolling hills again',
  stages: [
    createStage('warmup', [{ role: 'steady', durationSec: 600, ...walk }]),
    createStage('group', [{ role: 'steady', durationSec: 3600, speedKmh: 9.5, inclinePct: 1 }]),
    createStage(
      'group',
      [
        { role: 'work', durationSec: 90, speedKmh: 10.5, inclinePct: 12.5 },
        { role: 'recovery', durationSec: 90, ...walk },
      ],
      12,
    ),
  ],
});

export const sampleTemplates = [
  fullBodyTemplate,
  speedIntervalsTemplate,
  hillRideTemplate,
  tabataTemplate,
  legsTemplate,
  longRunTemplate,
];
