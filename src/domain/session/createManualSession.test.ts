import { legsTemplate } from '@dev/scenarios/sampleTemplates';

import { createManualSession, type PastWorkout } from './createManualSession';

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
