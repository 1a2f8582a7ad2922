import { getEntryStatus, getMissedReminderStart } from '@/domain/plan/entryStatus';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import type { ProgramProgress } from '@/domain/program/programProgress';
import type { SessionHeader } from '@/domain/session/session';
import type { Template } from '@/domain/template/template';

import type { SqlExecutor } from './database';
import { findLatestSession } from './historyRepository';
import { findNextPlannedWorkout, listPlannedWorkouts } from './planQueries';
import { listProgramProgress } from './programRepository';
import { selectTemplates } from './selectTemplates';

const maxQuickStartCount = 10;
/** Bounds the cost of ranking, however many templates and sessions there are. */
const recentSessionCount = 200;

/** The user's own templates: most recently used first, then the others from the newest. */
function listQuickStartTemplates(executor: SqlExecutor): Promise<Template[]> {
  return selectTemplates(
    executor,
    `LEFT JOIN (
        SELECT template_id, max(started_at) AS last_used_at
        FROM (
          SELECT template_id, started_at FROM sessions
          ORDER BY local_date DESC, started_at DESC LIMIT ?
        )
        GROUP BY template_id
      ) ON template_id = id
      WHERE is_deleted = 0 AND enrollment_id IS NULL
      ORDER BY last_used_at DESC, created_at DESC, templates.rowid
      LIMIT ?`,
    [recentSessionCount, maxQuickStartCount],
  );
}

export interface CoachOverview {
  todayWorkouts: PlannedWorkout[];
  /** Oldest first, which is the order in which a program must be caught up. */
  missedWorkouts: PlannedWorkout[];
  /** The first open workout after today. */
  nextWorkout: PlannedWorkout | null;
  programProgress: ProgramProgress[];
  quickStartTemplates: Template[];
  latestSession: SessionHeader | null;
}

export async function getCoachOverview(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<CoachOverview> {
  const recentWorkouts = await listPlannedWorkouts(executor, getMissedReminderStart(today), today);
  return {
    todayWorkouts: recentWorkouts.filter(({ entry }) => entry.date === today),
    missedWorkouts: recentWorkouts.filter(
      (workout) => getEntryStatus(workout, today) === 'missed' && !workout.template.isDeleted,
    ),
    nextWorkout: await findNextPlannedWorkout(executor, today),
    programProgress: await listProgramProgress(executor, today),
    quickStartTemplates: await listQuickStartTemplates(executor),
    latestSession: await findLatestSession(executor),
  };
}
