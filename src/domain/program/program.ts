import type { ProgramId } from './enrollment';
import type { LocalizedText } from '../language';
import type { BundledWorkout } from '../library/workoutContent';
import type { TemplateType } from '../template/template';

export const workoutsPerWeek = 3;

export interface ProgramWeek {
  summary: LocalizedText;
  /** An object that is listed several times becomes one template. */
  workouts: readonly [BundledWorkout, BundledWorkout, BundledWorkout];
}

export interface Program {
  id: ProgramId;
  type: Exclude<TemplateType, 'tabata'>;
  name: LocalizedText;
  /** What the user can do at the end, in one line. */
  goal: LocalizedText;
  description: LocalizedText;
  weeks: readonly ProgramWeek[];
}

/** In training order. A plan entry's `programWorkoutIndex` is an index into this list. */
export function listProgramWorkouts(program: Program): BundledWorkout[] {
  return program.weeks.flatMap((week) => week.workouts);
}

/** One-based, as shown to the user. */
interface ProgramPosition {
  weekNumber: number;
  workoutNumber: number;
}

export function getProgramPosition(workoutIndex: number): ProgramPosition {
  return {
    weekNumber: Math.floor(workoutIndex / workoutsPerWeek) + 1,
    workoutNumber: (workoutIndex % workoutsPerWeek) + 1,
  };
}

/** Workout names recur every week, so the name of a program's template includes its week. */
export function appendWeekNumber(name: LocalizedText, weekNumber: number): LocalizedText {
  return { en: `${name.en} · Week ${weekNumber}`, ko: `${name.ko} · ${weekNumber}주차` };
}
