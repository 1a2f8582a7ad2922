import { libraryWorkouts } from './libraryWorkouts';
import { resolveWorkout } from './workoutContent';
import { createPlayerState } from '../player/playerState';
import { reducePlayer } from '../player/reducePlayer';
import { createSessionRecord } from '../player/sessionRecord';
import { appendWeekNumber } from '../program/program';
import { programsById } from '../program/programsById';
import { getDefaultSettings, type Settings } from '../settings/settings';
import { compileTimeline } from '../template/compileTimeline';
import { getTimelineTotals } from '../template/segment';
import type { TemplateDefinition } from '../template/template';
import { templateDefinitionSchema } from '../template/templateSchema';

const programWorkouts = Object.values(programsById).flatMap(({ weeks }) =>
  weeks.flatMap((week, weekIndex) =>
    [...new Set(week.workouts)].map((workout) => ({
      ...workout,
      name: appendWeekNumber(workout.name, weekIndex + 1),
    })),
  ),
);

const defaultSettings = getDefaultSettings('en');
const settingsVariants: Settings[] = [
  defaultSettings,
  getDefaultSettings('ko'),
  { ...defaultSettings, walkSpeedKmh: 1, easyRunSpeedKmh: 25 },
  { ...defaultSettings, walkSpeedKmh: 1, easyRunSpeedKmh: 25, distanceUnit: 'mi' },
];

/** Lets each timed segment elapse, and presses Done after the estimate of each repetition set. */
function playToEnd(definition: TemplateDefinition) {
  const source = { definition, templateId: null, planEntryId: null };
  let nowMs = 0;
  let state = createPlayerState(
    { ...source, sessionId: 'id', repTempo: null, isMuted: false },
    nowMs,
  );
  state = reducePlayer(state, { type: 'skip', nowMs });
  for (const { durationSec, repCount } of compileTimeline(definition)) {
    nowMs += durationSec * 1000;
    state = reducePlayer(state, { type: repCount === null ? 'tick' : 'done', nowMs });
  }
  return state;
}

describe.each([...libraryWorkouts, ...programWorkouts])('$name.en', (workout) => {
  test('satisfies the template schema in both languages and at extreme speeds', () => {
    for (const settings of settingsVariants) {
      const definition = resolveWorkout(workout, settings);

      expect(templateDefinitionSchema.parse(definition)).toStrictEqual(definition);
    }
  });

  test('plays to its end in the player engine', () => {
    const definition = resolveWorkout(workout, defaultSettings);
    const segments = compileTimeline(definition);

    expect(createSessionRecord(playToEnd(definition))).toMatchObject({
      status: 'completed',
      activeSec: getTimelineTotals(segments).durationSec,
      segments: segments.map(() => ({ isCompleted: true })),
    });
  });
});
