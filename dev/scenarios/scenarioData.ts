import type { Database } from '@/database/database';
import { planEntriesTable } from '@/database/planTables';
import { upsertSessions } from '@/database/sessionRows';
import { insertRows } from '@/database/table';
import { upsertTemplate } from '@/database/upsertTemplate';
import { parseLocalDate, type LocalDate } from '@/domain/plan/localDate';
import type { PlanEntry, Slot } from '@/domain/plan/planEntry';
import type { Session } from '@/domain/session/session';
import { createSegmentResultAsPlanned, createSessionItems } from '@/domain/session/sessionResults';
import { compileTimeline } from '@/domain/template/compileTimeline';
import { getTimelineTotals } from '@/domain/template/segment';
import type { Template, TemplateDefinition } from '@/domain/template/template';

export interface ScenarioData {
  templates: Template[];
  sessions: Session[];
  planEntries: PlanEntry[];
}

export function insertScenarioData(
  database: Database,
  { templates = [], sessions = [], planEntries = [] }: Partial<ScenarioData>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const template of templates) await upsertTemplate(transaction, template);
    await upsertSessions(transaction, sessions);
    await insertRows(transaction, planEntriesTable, planEntries);
  });
}

const creationTimeMs = Date.UTC(2016, 0, 1);
const startHourBySlot: Record<Slot, number> = { morning: 7, afternoon: 18 };

export function buildTemplate(id: string, definition: TemplateDefinition): Template {
  const timestamps = { createdAt: creationTimeMs, updatedAt: creationTimeMs };
  return { id, definition, isDeleted: false, enrollmentId: null, ...timestamps };
}

/** The session of a user who completed `template` exactly as planned. */
export function buildSession(template: Template, date: LocalDate, slot: Slot = 'morning'): Session {
  const startedAt = parseLocalDate(date).setHours(startHourBySlot[slot]);
  const timeline = compileTimeline(template.definition);
  const { durationSec, distanceKm } = getTimelineTotals(timeline);
  const segments = timeline.map(createSegmentResultAsPlanned);
  const endedAt = startedAt + durationSec * 1000;
  return {
    id: `session-${date}-${slot}-${template.id}`,
    templateId: template.id,
    templateName: template.definition.name,
    type: template.definition.type,
    localDate: date,
    startedAt,
    endedAt,
    updatedAt: endedAt,
    activeSec: durationSec,
    status: 'completed',
    perceivedEffort: null,
    note: null,
    distanceKm,
    isManualEntry: false,
    items: createSessionItems(segments),
    segments,
  };
}

export function buildPlanEntry(
  template: Template,
  date: LocalDate,
  slot: Slot = 'morning',
  session: Session | null = null,
): PlanEntry {
  return {
    id: `entry-${date}-${slot}-${template.id}`,
    date,
    slot,
    templateId: template.id,
    sortOrder: 0,
    sessionId: session?.id ?? null,
    seriesId: null,
    enrollmentId: null,
    programWorkoutIndex: null,
    isSkipped: false,
    updatedAt: creationTimeMs,
  };
}
