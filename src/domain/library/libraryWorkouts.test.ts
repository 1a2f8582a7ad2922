import {
  emptyWorkoutFilter,
  filterLibraryWorkouts,
  getLibraryWorkout,
  libraryWorkouts,
  type WorkoutFilter,
} from './libraryWorkouts';
import { levels, resolveWorkout } from './workoutContent';
import { getDefaultSettings } from '../settings/settings';
import { compileTimeline } from '../template/compileTimeline';
import { getTimelineTotals } from '../template/segment';
import { templateTypes } from '../template/template';
import { convertFromKm } from '../units/distance';
import { formatDuration } from '../units/duration';

function compileWorkout(workoutId: string) {
  return compileTimeline(resolveWorkout(getLibraryWorkout(workoutId), getDefaultSettings('en')));
}

function listDurations(workoutId: string) {
  return compileWorkout(workoutId).map((segment) => segment.durationSec);
}

function listMatchingIds(filter: Partial<WorkoutFilter>) {
  return filterLibraryWorkouts({ ...emptyWorkoutFilter, ...filter }).map((workout) => workout.id);
}

test('the 16 workouts have distinct IDs', () => {
  expect(new Set(listMatchingIds({})).size).toBe(16);
});

test.each(templateTypes)('%s has a workout at every level', (type) => {
  const workouts = filterLibraryWorkouts({ ...emptyWorkoutFilter, type });

  expect(new Set(workouts.map((workout) => workout.level))).toEqual(new Set(levels));
});

test.each(libraryWorkouts)(
  '$id has a two-sentence description in both languages',
  ({ description }) => {
    const sentenceEnd = /\.( |$)/g;

    expect(description.en.match(sentenceEnd)).toHaveLength(2);
    expect(description.ko.match(sentenceEnd)).toHaveLength(2);
  },
);

describe('published protocols', () => {
  test.each([
    ['sevenMinute', '7:50'],
    ['fourByFour', '40:00'],
    ['inclineWalk', '30:00'],
    ['sprintRide', '10:00'],
    ['classicTabata', '3:50'],
  ])('%s lasts exactly %s', (workoutId, expectedTotal) => {
    const { durationSec, isApproximate } = getTimelineTotals(compileWorkout(workoutId));

    expect(formatDuration(durationSec)).toBe(expectedTotal);
    expect(isApproximate).toBe(false);
  });

  test('the 7-minute workout has its twelve exercises in order', () => {
    expect(compileWorkout('sevenMinute').flatMap((segment) => segment.exerciseId ?? [])).toEqual([
      'jumpingJack',
      'wallSit',
      'pushUp',
      'crunch',
      'stepUp',
      'squat',
      'chairDip',
      'plank',
      'highKnees',
      'lunge',
      'pushUpWithRotation',
      'sidePlank',
    ]);
  });

  test('the 4×4 run has recoveries only between its intervals', () => {
    expect(listDurations('fourByFour')).toEqual([600, 240, 180, 240, 180, 240, 180, 240, 300]);
  });

  test('the sprint ride has recoveries only between its sprints', () => {
    expect(listDurations('sprintRide')).toEqual([120, 20, 120, 20, 120, 20, 180]);
  });

  test('the 12-3-30 walk covers 1.50 mi at 12 % incline', () => {
    const segments = compileWorkout('inclineWalk');

    expect(convertFromKm(getTimelineTotals(segments).distanceKm!, 'mi')).toBeCloseTo(1.5, 10);
    expect(segments).toMatchObject([{ inclinePct: 12 }]);
  });
});

describe('filters', () => {
  test('a level matches only its workouts', () => {
    expect(listMatchingIds({ type: 'cycling', level: 'advanced' })).toEqual(['threeClimbs']);
  });

  test('excludesEquipment matches only bodyweight workouts', () => {
    expect(listMatchingIds({ excludesEquipment: true })).toEqual([
      'fullBodyBasics',
      'quietCore',
      'quietTabata',
      'classicTabata',
      'apartmentLegs',
      'tripleTabata',
    ]);
  });

  test('excludesJumping removes a workout with a jumping exercise', () => {
    expect(listMatchingIds({ type: 'tabata', excludesJumping: true })).toEqual([
      'quietTabata',
      'classicTabata',
    ]);
  });

  test('excludesJumping removes running but not walking', () => {
    expect(listMatchingIds({ type: 'running', excludesJumping: true })).toEqual(['inclineWalk']);
  });
});
