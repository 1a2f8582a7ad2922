import { toCardinal } from 'n2words/en-US';

import { listDurationParts, type Vocabulary } from './vocabulary';

function formatQuantity(count: number, noun: string): string {
  return `${toCardinal(count)} ${noun}${count === 1 ? '' : 's'}`;
}

function formatDuration(durationSec: number): string {
  return listDurationParts(durationSec)
    .map(({ count, unit }) => formatQuantity(count, unit))
    .join(' ');
}

export const englishVocabulary: Vocabulary = {
  fixedPhrases: {
    start: 'Starting workout. Get ready.',
    go: 'Go',
    switchSides: 'Switch sides',
    halfway: 'Halfway',
    finish: 'Workout complete',
  },
  segmentKinds: {
    work: 'work',
    rest: 'rest',
    warmup: 'warm-up',
    steady: 'steady',
    recovery: 'recovery',
    cooldown: 'cooldown',
  },
  intensities: { rest: 'rest', easy: 'easy', moderate: 'moderate', hard: 'hard', sprint: 'sprint' },
  namesTreadmillInterval: true,
  formatNext: (title) => `next: ${title}`,
  formatUpcomingExercise: (title) => `coming up: ${title}`,
  formatCount: (count) => toCardinal(count),
  formatReps: (repCount) => formatQuantity(repCount, 'rep'),
  formatDuration,
  formatRest: (durationSec) => `rest, ${formatDuration(durationSec)}`,
  formatRepeat: (unit, ordinal) =>
    ordinal === 'last' ? `last ${unit}` : `${unit} ${toCardinal(ordinal)}`,
  formatSpeed: (speed) => `speed ${toCardinal(speed)}`,
  formatIncline: (inclinePct) => `incline ${toCardinal(inclinePct)}`,
  formatCadence: (cadenceRpm) => `cadence ${toCardinal(cadenceRpm)}`,
  formatWeight: (weight, unit) => formatQuantity(weight, unit === 'kg' ? 'kilo' : 'pound'),
};
