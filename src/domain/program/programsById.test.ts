import { getProgramPosition, listProgramWorkouts, type Program } from './program';
import { programsById } from './programsById';
import { getProgramRequirements, getWorkoutMinutesRange, getWorkSec } from './programSummary';
import { resolveWorkout } from '../library/workoutContent';
import { getDefaultSettings } from '../settings/settings';
import { compileTimeline } from '../template/compileTimeline';
import { sumBy } from '../units/numbers';

const { walkToRun, quietStrength, cyclingBase } = programsById;

function listWeeklyLoadRatios({ weeks }: Program) {
  const loadsSec = weeks.map((week) => sumBy(week.workouts, getWorkSec));
  return loadsSec.slice(1).map((loadSec, index) => loadSec / loadsSec[index]!);
}

function listRunMinutes(workoutIndex: number) {
  const workout = listProgramWorkouts(walkToRun).at(workoutIndex)!;
  return compileTimeline(resolveWorkout(workout, getDefaultSettings('en')))
    .filter((segment) => segment.kind === 'work')
    .map((segment) => segment.durationSec / 60);
}

test.each([
  ['walkToRun', 9],
  ['quietStrength', 4],
  ['cyclingBase', 4],
] as const)('%s has %d weeks', (programId, expectedWeekCount) => {
  expect(programsById[programId].weeks).toHaveLength(expectedWeekCount);
});

test.each(Object.values(programsById))(
  'the load of $id rises every week, by at most 30 %',
  (program) => {
    const ratios = listWeeklyLoadRatios(program);

    expect(Math.min(...ratios)).toBeGreaterThan(1);
    expect(Math.max(...ratios)).toBeLessThanOrEqual(1.3);
  },
);

test('walkToRun starts with 1-minute runs', () => {
  expect(listRunMinutes(0)).toEqual(Array(8).fill(1));
});

test('walkToRun ends with 30 continuous minutes', () => {
  expect(listRunMinutes(-1)).toEqual([30]);
});

test('quietStrength requires neither jumping nor equipment', () => {
  expect(getProgramRequirements(quietStrength)).toMatchObject({
    involvesJumping: false,
    equipment: [],
  });
});

test('the rides of cyclingBase last from 20 to 45 minutes', () => {
  expect(getWorkoutMinutesRange(cyclingBase)).toEqual({ min: 20, max: 45 });
});

test('workout index 7 is the second workout of week 3', () => {
  expect(getProgramPosition(7)).toEqual({ weekNumber: 3, workoutNumber: 2 });
});
