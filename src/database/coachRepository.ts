import { getEntryStatus, getMissedReminderStart } from '@/domain/plan/entryStatus';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import type { Template } from '@/domain/template/template';

import type { SqlExecutor } from './database';
import { findNextPlannedWorkout, listPlannedWorkouts } from './planQueries';
import { selectTemplates } from './selectTemplates';

const maxQuickStartCount = 10;

/** The user's own templates: most recently used first, then unused ones from the newest. */
function listQuickStartTemplates(executor: SqlExecutor): Promise<Template[]> {
  return selectTemplates(
    executor,
    `WHERE is_deleted = 0 AND enrollment_id IS NULL
      ORDER BY (SELECT max(started_at) FROM sessions WHERE template_id = templates.id) DESC,
        created_at DESC, rowid
      LIMIT ?`,
    [maxQuickStartCount],
  );
}

export interface CoachOverview {
  todayWorkouts: PlannedWorkout[];
  /** Oldest first, which is the order in which a program must be caught up. */
  missedWorkouts: PlannedWorkout[];
  /** The first open workout after today. */
  nextWorkout: PlannedWorkout | null;
  quickStartTemplates: Template[];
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
    quickStartTemplates: await listQuickStartTemplates(executor),
  };
}
