import type { EditableSessionFields, Session } from './session';
import { createSegmentResultAsPlanned, createSessionItems } from './sessionResults';
import { parseLocalDate, type LocalDate } from '../plan/localDate';
import type { Slot } from '../plan/planEntry';
import { compileTimeline } from '../template/compileTimeline';
import type { Template, TemplateType } from '../template/template';

/** A workout that was done without the phone. */
export interface PastWorkout extends EditableSessionFields {
  /** The session's ID. */
  id: string;
  template: Template | null;
  name: string;
  type: TemplateType;
  localDate: LocalDate;
  /** Null unless the workout was planned. */
  slot: Slot | null;
}

const assumedStartHours: Record<Slot, number> = { morning: 7, afternoon: 18 };

/** Only orders the session within its day. It is early enough for the session to have ended. */
function getAssumedStartMs({ localDate, slot, activeSec }: PastWorkout, nowMs: number): number {
  const midnightMs = parseLocalDate(localDate).getTime();
  const slotStartMs = parseLocalDate(localDate).setHours(assumedStartHours[slot ?? 'afternoon']);
  return Math.max(midnightMs, Math.min(slotStartMs, nowMs - activeSec * 1000));
}

/** With a template, every segment counts as completed as planned. Without one there are none. */
export function createManualSession(workout: PastWorkout, nowMs: number): Session {
  const { template, name, slot, ...fields } = workout;
  const timeline = template === null ? [] : compileTimeline(template.definition);
  const segments = timeline.map(createSegmentResultAsPlanned);
  const startedAt = getAssumedStartMs(workout, nowMs);
  return {
    ...fields,
    templateId: template?.id ?? null,
    templateName: name,
    startedAt,
    endedAt: startedAt + workout.activeSec * 1000,
    updatedAt: nowMs,
    status: 'completed',
    isManualEntry: true,
    items: createSessionItems(segments),
    segments,
  };
}
