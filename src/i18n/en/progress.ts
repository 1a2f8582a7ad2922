export const progress = {
  weekPlan: 'This week’s plan',
  plannedUnit: 'planned',
  streak: 'Streak',
  weeksUnit_one: 'week',
  weeksUnit_other: 'weeks',
  repsUnit_one: 'rep',
  repsUnit_other: 'reps',
  records: {
    title_one: 'Personal record',
    title_other: 'Personal records',
    measures: {
      repCount: 'Most reps',
      weightKg: 'Heaviest weight',
      durationSec: 'Longest hold',
      distanceKm: 'Longest run',
    },
    previousValue: 'was {{value}}',
  },
  exercise: {
    title: 'Your progress',
    emptyTitle: 'No sets recorded yet',
    emptyMessage: 'Do this exercise in a workout to see your best set and trend.',
    bestSet: 'Best set',
    trend: 'Best per session',
    measures: { weightKg: 'Weight', repCount: 'Reps', durationSec: 'Time' },
  },
};
