import { addDaysToDate, type LocalDate } from '@/domain/plan/localDate';
import type { Slot } from '@/domain/plan/planEntry';
import type { Session, SessionSegment } from '@/domain/session/session';
import type { Template } from '@/domain/template/template';

import {
  fullBodyTemplate,
  hillRideTemplate,
  legsTemplate,
  longRunTemplate,
  sampleTemplates,
  speedIntervalsTemplate,
  tabataTemplate,
} from './sampleTemplates';
import { buildPlanEntry, buildSession, type ScenarioData } from './scenarioData';

/** Relative to today, so that the scenario shows the same states on any date. */
const weeklyRoutine: { dayOffset: number; slot: Slot; template: Template }[] = [
  { dayOffset: -3, slot: 'morning', template: fullBodyTemplate },
  { dayOffset: 0, slot: 'morning', template: legsTemplate },
  { dayOffset: 0, slot: 'afternoon', template: speedIntervalsTemplate },
  { dayOffset: 1, slot: 'afternoon', template: hillRideTemplate },
  { dayOffset: 2, slot: 'morning', template: tabataTemplate },
  { dayOffset: 3, slot: 'morning', template: longRunTemplate },
];

/** From eight weeks ago to two weeks ahead. The counts vary so that the weekly chart does. */
const workoutCountsByWeek = [4, 5, 6, 3, 0, 5, 4, 6, 6, 6, 5];
const currentWeekIndex = 8;

/** The user gains a repetition and half a kilogram every second week, up to the planned values. */
function reduceSetResult(segment: SessionSegment, elapsedWeekCount: number): SessionSegment {
  const { actualRepCount, actualWeightKg } = segment;
  const repDeficit = Math.ceil(elapsedWeekCount / 2);
  const weightDeficitKg = Math.floor(elapsedWeekCount / 2) * 0.5;
  return {
    ...segment,
    actualRepCount: actualRepCount === null ? null : actualRepCount - repDeficit,
    actualWeightKg: actualWeightKg === null ? null : actualWeightKg - weightDeficitKg,
  };
}

function varyResults(session: Session, sessionIndex: number, elapsedWeekCount: number): Session {
  return {
    ...session,
    perceivedEffort: 5 + (sessionIndex % 4),
    segments: session.segments.map((segment) => reduceSetResult(segment, elapsedWeekCount)),
  };
}

/** Every workout up to this morning's is done; this afternoon's and later ones are open. */
export function createSampleData(today: LocalDate): ScenarioData {
  const data: ScenarioData = { templates: sampleTemplates, sessions: [], planEntries: [] };
  for (const [weekIndex, workoutCount] of workoutCountsByWeek.entries()) {
    const elapsedWeekCount = currentWeekIndex - weekIndex;
    for (const { dayOffset, slot, template } of weeklyRoutine.slice(0, workoutCount)) {
      const date = addDaysToDate(today, dayOffset - elapsedWeekCount * 7);
      const isDone = date < today || (date === today && slot === 'morning');
      const session = isDone
        ? varyResults(buildSession(template, date, slot), data.sessions.length, elapsedWeekCount)
        : null;
      if (session !== null) data.sessions.push(session);
      const seriesId = `series-${template.id}`;
      data.planEntries.push({ ...buildPlanEntry(template, date, slot, session), seriesId });
    }
  }
  return data;
}
