import { getPersonalSpeeds, resolveSpeedKmh, type SpeedTarget } from './personalSpeeds';
import type { LocalizedText } from '../language';
import type { Settings } from '../settings/settings';
import type { Stage } from '../template/stage';
import type {
  CyclingDefinition,
  RunInterval,
  StrengthDefinition,
  TabataDefinition,
  TemplateDefinition,
} from '../template/template';

export interface RunIntervalContent extends Omit<RunInterval, 'speedKmh'> {
  speed: SpeedTarget;
}

/** A template definition without the parts that depend on the user: its name and speeds. */
export type WorkoutContent =
  | Omit<StrengthDefinition, 'name'>
  | { type: 'running'; stages: Stage<RunIntervalContent>[] }
  | Omit<CyclingDefinition, 'name'>
  | Omit<TabataDefinition, 'name'>;

/** A workout of the library or of a program. */
export interface BundledWorkout {
  name: LocalizedText;
  content: WorkoutContent;
}

export const levels = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof levels)[number];

export interface LibraryWorkout extends BundledWorkout {
  id: string;
  level: Level;
  /** Two sentences. */
  description: LocalizedText;
}

export type WorkoutSettings = Pick<
  Settings,
  'appLanguage' | 'distanceUnit' | 'walkSpeedKmh' | 'easyRunSpeedKmh'
>;

/** The ordinary template definition of `workout`, in the user's language and at their speeds. */
export function resolveWorkout(
  workout: BundledWorkout,
  settings: WorkoutSettings,
): TemplateDefinition {
  const { content } = workout;
  const name = workout.name[settings.appLanguage];
  if (content.type !== 'running') return { ...content, name };
  const speeds = getPersonalSpeeds(settings);
  const stages = content.stages.map((stage) => ({
    ...stage,
    intervals: stage.intervals.map(({ speed, ...interval }) => ({
      ...interval,
      speedKmh: resolveSpeedKmh(speed, speeds, settings.distanceUnit),
    })),
  }));
  return { type: 'running', name, stages };
}
