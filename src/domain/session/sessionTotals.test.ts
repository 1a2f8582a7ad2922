import {
  legsTemplate,
  speedIntervalsTemplate,
  tabataTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildSession } from '@dev/scenarios/scenarioData';
import { skippedResult, overrideSegmentResults } from '@test/support/sessionBuilders';

import { getSessionTotals } from './sessionTotals';

const date = '2027-01-14';

test('counts only completed sets and their repetitions', () => {
  const session = overrideSegmentResults(buildSession(legsTemplate, date), { 4: skippedResult });

  expect(getSessionTotals(session)).toMatchObject({
    plannedSetCount: 3,
    completedSetCount: 2,
    repCount: 30,
  });
});

test('work time excludes rests', () => {
  expect(getSessionTotals(buildSession(tabataTemplate, date)).workSec).toBe(160);
});

test('the average speed follows a corrected distance and duration', () => {
  const session = { ...buildSession(speedIntervalsTemplate, date), distanceKm: 5, activeSec: 1800 };

  expect(getSessionTotals(session).averageSpeedKmh).toBe(10);
});

test('a distance of 0 has no average speed', () => {
  const session = { ...buildSession(speedIntervalsTemplate, date), distanceKm: 0 };

  expect(getSessionTotals(session).averageSpeedKmh).toBeNull();
});
