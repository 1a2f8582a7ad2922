import {
  enrollInProgram,
  listProgramProgress,
  type EnrollmentRequest,
} from '@/database/programRepository';
import { saveSession } from '@/database/sessionRepository';
import { findTemplate } from '@/database/templateRepository';
import { getLocalDate, parseLocalDate, type LocalDate } from '@/domain/plan/localDate';
import { getDefaultSettings } from '@/domain/settings/settings';
import { buildSession } from '@dev/scenarios/scenarioData';

import { createTestDatabase } from './testDatabase';
import { listStoredEntries } from './testPlan';

/** Its first workouts are on 15, 18, 20, 22, 25 and 27 January 2027. */
export const walkToRunRequest: EnrollmentRequest = {
  programId: 'walkToRun',
  schedule: { startDate: '2027-01-14', weekdays: [1, 3, 5], slot: 'morning' },
  settings: getDefaultSettings('en'),
};

/** A test database that is enrolled with `walkToRunRequest`. */
export async function createTestProgram() {
  const { services, database, executeWrite } = await createTestDatabase();
  await executeWrite(enrollInProgram, walkToRunRequest);
  const initialEntries = await listStoredEntries(database);
  const { clock, sqlite } = services;

  return {
    services,
    database,
    executeWrite,
    initialEntries,
    listEntries: () => listStoredEntries(database),
    listProgress: () => listProgramProgress(database, getLocalDate(clock.getNowMs())),
    /** The `renderApp` options that open this database at the current time. */
    getLaunchOptions: () => ({ sqlite, nowMs: clock.getNowMs() }),

    setToday(date: LocalDate) {
      clock.shiftWallClockBy(parseLocalDate(date).setHours(9) - clock.getNowMs());
    },

    async completeWorkouts(...workoutIndexes: number[]) {
      for (const { id, templateId, date } of workoutIndexes.map(
        (index) => initialEntries[index]!,
      )) {
        const template = await findTemplate(database, templateId);
        await executeWrite(saveSession, {
          session: buildSession(template!, date),
          planEntryId: id,
        });
      }
    },
  };
}
