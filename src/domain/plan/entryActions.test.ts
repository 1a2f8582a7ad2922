import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';

import { listEntryActions } from './entryActions';

const today = '2027-01-14';
const entry = { ...buildPlanEntry(legsTemplate, today), seriesId: 'series' };
const workout = { entry, template: legsTemplate, session: null };

test('an open entry of a series has every action on its day', () => {
  expect(listEntryActions(workout, today)).toEqual([
    'markAsDone',
    'moveToSlot',
    'moveToDay',
    'repeat',
    'remove',
    'removeFollowing',
  ]);
});

test('a future entry cannot be marked as done', () => {
  expect(listEntryActions(workout, '2027-01-13')).not.toContain('markAsDone');
});

test('an entry outside a series has no following entries to remove', () => {
  const singleWorkout = { ...workout, entry: { ...entry, seriesId: null } };

  expect(listEntryActions(singleWorkout, today)).not.toContain('removeFollowing');
});

test('an entry with a session stays on its day', () => {
  const doneWorkout = { ...workout, session: buildSession(legsTemplate, today) };

  expect(listEntryActions(doneWorkout, today)).toEqual(['moveToSlot', 'repeat', 'remove']);
});

test('a program entry cannot be repeated', () => {
  const programWorkout = { ...workout, entry: { ...entry, enrollmentId: 'enrollment' } };

  expect(listEntryActions(programWorkout, today)).not.toContain('repeat');
});

test('an entry of a deleted template can only be removed', () => {
  const deletedWorkout = { ...workout, template: { ...legsTemplate, isDeleted: true } };

  expect(listEntryActions(deletedWorkout, today)).toEqual(['remove', 'removeFollowing']);
});
