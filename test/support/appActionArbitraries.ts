import fc from 'fast-check';

import { saveFinishedWorkout } from '@/database/activeWorkoutRepository';
import { readBackup } from '@/database/backupRepository';
import { removePlanEntries } from '@/database/planRemoval';
import { addPlanEntry, movePlanEntry, repeatPlanEntry } from '@/database/planRepository';
import { enrollInProgram, leaveProgram, savePersonalSpeeds } from '@/database/programRepository';
import { correctSession, deleteSession, saveSession } from '@/database/sessionRepository';
import { createTemplate, deleteTemplate } from '@/database/templateRepository';
import type { WriteContext } from '@/database/writeContext';
import type { BackupRecords } from '@/domain/backup/backup';
import { languages } from '@/domain/language';
import { addDaysToDate } from '@/domain/plan/localDate';
import { slots } from '@/domain/plan/planEntry';
import { getSessionStatus } from '@/domain/player/sessionRecord';
import { programIds } from '@/domain/program/enrollment';
import { getDefaultSchedule } from '@/domain/program/programSchedule';
import { createManualSession } from '@/domain/session/createManualSession';
import { normalizeNote, sessionDistanceRanges, sessionLimits } from '@/domain/session/limits';
import { perceivedEffortRange } from '@/domain/session/session';
import { getDefaultSettings } from '@/domain/settings/settings';
import { templateLimits } from '@/domain/template/limits';

import { definitionArbitrary, stepsArbitrary } from './playerArbitraries';
import { playSteps } from './playerSteps';

const speedKmh = fc.double({ ...templateLimits.speedKmh, noNaN: true });

const inputArbitrary = fc.record({
  recordIndex: fc.nat(50),
  definition: definitionArbitrary,
  steps: stepsArbitrary,
  /** A wall-clock change, backward or forward, or a long time in the background. */
  clockChangeSec: fc.integer({ min: -86_400, max: 86_400 }),
  date: fc.nat(30).map((dayOffset) => addDaysToDate('2027-01-01', dayOffset)),
  slot: fc.constantFrom(...slots),
  programId: fc.constantFrom(...programIds),
  language: fc.constantFrom(...languages),
  speeds: fc.record({ walkSpeedKmh: speedKmh, easyRunSpeedKmh: speedKmh }),
  result: fc.record({
    activeSec: fc.integer(sessionLimits.activeSec),
    distanceKm: fc.option(fc.double({ ...sessionDistanceRanges.km, noNaN: true })),
    perceivedEffort: fc.option(fc.integer(perceivedEffortRange)),
    note: fc.string({ unit: 'grapheme' }).map(normalizeNote),
  }),
});

/** One record of each kind that a screen would offer, or undefined if there is none. */
function selectRecords(records: BackupRecords, recordIndex: number) {
  const selectItem = <Item>(items: Item[]) => items[recordIndex % items.length];
  const template = selectItem(records.templates.filter(({ isDeleted }) => !isDeleted));
  return {
    template,
    entry: selectItem(records.planEntries.filter(({ templateId }) => templateId === template?.id)),
    session: selectItem(records.sessions),
    enrollment: selectItem(records.enrollments),
  };
}

async function playTemplate(context: WriteContext, { template, entry, steps, clockChangeSec }) {
  const state = playSteps(
    template.definition,
    [
      ...steps,
      clockChangeSec,
      ...steps,
      { type: 'setLocked', isLocked: false },
      'end',
      { type: 'editSummary', changes: { shouldUpdateTemplate: true } },
    ],
    { sessionId: context.createId(), templateId: template.id, planEntryId: entry?.id ?? null },
  );
  if (getSessionStatus(state) !== null) await saveFinishedWorkout(context, state);
}

function addPastWorkout(context: WriteContext, { template = null, definition, date, result }) {
  const { name, type } = template?.definition ?? definition;
  const session = createManualSession(
    { ...result, id: context.createId(), template, name, type, localDate: date, slot: null },
    context.nowMs,
  );
  return saveSession(context, { session, planEntryId: null });
}

const writesByName = {
  createTemplate: (context, { definition }) => createTemplate(context, definition),
  deleteTemplate: (context, { template }) => template && deleteTemplate(context, template.id),
  playTemplate: (context, input) => input.template && playTemplate(context, input),
  addPastWorkout,
  correctSession: (context, { session, result }) =>
    session && correctSession(context, { id: session.id, ...result }),
  deleteSession: (context, { session }) => session && deleteSession(context, session.id),
  addPlanEntry: (context, { template, date, slot }) =>
    template && addPlanEntry(context, { templateId: template.id, date, slot }),
  movePlanEntry: (context, { entry, date, slot }) =>
    entry && movePlanEntry(context, { id: entry.id, date, slot }),
  repeatPlanEntry: (context, { entry }) =>
    entry && repeatPlanEntry(context, { id: entry.id, weekdays: [1, 4], weekCount: 2 }),
  removePlanEntries: (context, { entry }) =>
    entry && removePlanEntries(context, { id: entry.id, scope: 'following' }),
  enrollInProgram: (context, { programId, language }) =>
    enrollInProgram(context, {
      programId,
      schedule: getDefaultSchedule(context.nowMs),
      settings: getDefaultSettings(language),
    }),
  leaveProgram: (context, { enrollment }) => enrollment && leaveProgram(context, enrollment.id),
  savePersonalSpeeds: (context, { speeds }) => savePersonalSpeeds(context, speeds),
};

/** Something that a user does in the app, with the input that it needs. */
export const appActionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(writesByName)),
  input: inputArbitrary,
});

/** Does nothing if the database has no record that the action applies to. */
export async function applyAppAction(context: WriteContext, { name, input }) {
  const records = await readBackup(context.transaction, context.nowMs);
  await writesByName[name](context, { ...input, ...selectRecords(records, input.recordIndex) });
}
