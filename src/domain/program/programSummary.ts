import { listProgramWorkouts, type Program } from './program';
import {
  resolveWorkout,
  type BundledWorkout,
  type WorkoutSettings,
} from '../library/workoutContent';
import { getRequirements, type WorkoutRequirements } from '../library/workoutRequirements';
import { compileTimeline } from '../template/compileTimeline';
import { getTimelineTotals, type Segment } from '../template/segment';
import type { NumberRange } from '../units/numbers';

/** No duration depends on a setting, so any settings give the same figures. */
const referenceSettings: WorkoutSettings = {
  appLanguage: 'en',
  distanceUnit: 'km',
  walkSpeedKmh: null,
  easyRunSpeedKmh: null,
};

function compileWorkout(workout: BundledWorkout): Segment[] {
  return compileTimeline(resolveWorkout(workout, referenceSettings));
}

/** The training load: the time without warm-up, recoveries, rests and cooldown. */
export function getWorkSec(workout: BundledWorkout): number {
  const segments = compileWorkout(workout).filter(
    ({ kind }) => kind === 'work' || kind === 'steady',
  );
  return getTimelineTotals(segments).durationSec;
}

/** The lengths of the shortest and the longest workout, in whole minutes. */
export function getWorkoutMinutesRange(program: Program): NumberRange {
  const minutes = listProgramWorkouts(program).map((workout) =>
    Math.round(getTimelineTotals(compileWorkout(workout)).durationSec / 60),
  );
  return { min: Math.min(...minutes), max: Math.max(...minutes) };
}

export function getProgramRequirements(program: Program): WorkoutRequirements {
  return getRequirements(...listProgramWorkouts(program).map((workout) => workout.content));
}
