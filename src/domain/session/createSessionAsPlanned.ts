import type { Session } from './session';
import { createSegmentResultAsPlanned, createSessionItems } from './sessionResults';
import { getLocalDate } from '../plan/localDate';
import { compileTimeline } from '../template/compileTimeline';
import { getTimelineTotals } from '../template/segment';
import type { Template } from '../template/template';

/** The session of a user who completed `template` exactly as planned. */
export function createSessionAsPlanned(id: string, template: Template, startedAt: number): Session {
  const timeline = compileTimeline(template.definition);
  const { durationSec, distanceKm } = getTimelineTotals(timeline);
  const segments = timeline.map(createSegmentResultAsPlanned);
  const endedAt = startedAt + durationSec * 1000;
  return {
    id,
    templateId: template.id,
    templateName: template.definition.name,
    type: template.definition.type,
    localDate: getLocalDate(startedAt),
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
