/** In file order. */
export const historyCsvColumns = [
  'date',
  'startTime',
  'workout',
  'type',
  'item',
  'setNumber',
  'result',
  'intensity',
  'plannedSec',
  'actualSec',
  'plannedRepCount',
  'actualRepCount',
  'plannedWeight',
  'actualWeight',
  'plannedSpeed',
  'actualSpeed',
  'plannedIncline',
  'actualIncline',
  'cadence',
  'sessionStatus',
  'sessionSec',
  'sessionDistance',
  'perceivedEffort',
  'note',
] as const;

export type HistoryCsvColumn = (typeof historyCsvColumns)[number];
