/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import { boundaryDays, setTimeZone, timeZones } from '@test/support/timeZones';

import { createManualSession, type PastWorkout } from './createManualSession';
import { getLocalDate } from '../plan/localDate';

const workout: PastWorkout = {
  id: 'manual',
  template: null,
  name: 'Gym class',
  type: 'strength',
  localDate: '2027-01-14',
  slot: null,
  activeSec: 1800,
  distanceKm: null,
  perceivedEffort: null,
  note: null,
};
const nowMs = new Date(2027, 0, 14, 9).getTime();

test('a workout without a template has no items or segments', () => {
  expect(createManualSession(workout, nowMs)).toMatchObject({
    templateId: null,
    templateName: 'Gym class',
    items: [],
    segments: [],
  });
});

test('a workout from a template has all its sets completed', () => {
  const session = createManualSession({ ...workout, template: legsTemplate }, nowMs);

  expect(session.items).toMatchObject([{ label: 'Squats', completedSetCount: 3 }]);
});

test('a workout of today does not end in the future', () => {
  expect(createManualSession(workout, nowMs).endedAt).toBe(nowMs);
});

test('a workout entered just after midnight starts on its own date', () => {
  const session = createManualSession(workout, new Date(2027, 0, 14, 0, 10).getTime());

  expect(session.startedAt).toBe(new Date(2027, 0, 14).getTime());
});

test('a morning workout precedes the afternoon workout of the same day', () => {
  const pastWorkout = { ...workout, localDate: '2027-01-12' };
  const morning = createManualSession({ ...pastWorkout, slot: 'morning' }, nowMs);
  const afternoon = createManualSession({ ...pastWorkout, slot: 'afternoon' }, nowMs);

  expect(morning.startedAt).toBeLessThan(afternoon.startedAt);
});

describe.each(timeZones)('in %s', (timeZone) => {
  test.each(boundaryDays)('a workout on $name starts on that date', ({ date }) => {
    setTimeZone(timeZone);

    const session = createManualSession({ ...workout, localDate: date }, Date.UTC(2030, 0, 1));

    expect(getLocalDate(session.startedAt)).toBe(date);
  });
});
