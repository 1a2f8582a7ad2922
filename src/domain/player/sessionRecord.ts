import { getActualRepCount, isSegmentCompleted, listAttempts } from './attempts';
import type { Attempt, PlayerState, TreadmillSpan } from './playerState';
import { findSegment, getTimeline } from './timeline';
import { groupBy } from '../groupBy';
import { normalizeNote } from '../session/limits';
import type { Session, SessionSegment, SessionStatus } from '../session/session';
import { createSegmentResultAsPlanned, createSessionItems } from '../session/sessionResults';
import type { Segment } from '../template/segment';
import { getDistanceKm } from '../units/distance';
import { sumBy } from '../units/numbers';

export const minPartialSessionSec = 60;

/** The status of a finished workout, or null if it is too short to save. */
export function getSessionStatus(state: PlayerState): SessionStatus | null {
  const workIndexes = getTimeline(state).segments.flatMap(({ kind }, segmentIndex) =>
    kind === 'work' || kind === 'steady' ? [segmentIndex] : [],
  );
  const skippedCount = workIndexes.filter((index) => !isSegmentCompleted(state, index)).length;
  if (state.hasReachedEnd && skippedCount <= workIndexes.length / 2) return 'completed';
  return state.activeMs >= minPartialSessionSec * 1000 ? 'partial' : null;
}

interface SegmentLog {
  segment: Segment;
  segmentIndex: number;
  attempts: readonly Attempt[];
  adjustedSpans: readonly TreadmillSpan[];
  actualMs: number;
  /** The fraction of a second carries over to the next segment, so that these sum to `activeSec`. */
  actualSec: number;
}

function listSegmentLogs(state: PlayerState): SegmentLog[] {
  const attemptsByIndex = groupBy(listAttempts(state), (attempt) => attempt.segmentIndex);
  const spansByIndex = groupBy(state.adjustedSpans, (span) => span.segmentIndex);
  let remainderMs = 0;
  return getTimeline(state).segments.map((segment, segmentIndex) => {
    const attempts = attemptsByIndex.get(segmentIndex) ?? [];
    const adjustedSpans = spansByIndex.get(segmentIndex) ?? [];
    const actualMs = sumBy(attempts, (attempt) => attempt.durationMs);
    const actualSec = Math.floor((remainderMs + actualMs) / 1000);
    remainderMs = (remainderMs + actualMs) % 1000;
    return { segment, segmentIndex, attempts, adjustedSpans, actualMs, actualSec };
  });
}

function getTimeWeightedMean(log: SegmentLog, target: 'speedKmh' | 'inclinePct'): number | null {
  const { segment, adjustedSpans, actualMs } = log;
  const plannedValue = segment[target];
  if (plannedValue === null || actualMs === 0) return null;
  if (adjustedSpans.length === 0) return plannedValue;
  const unadjustedMs = actualMs - sumBy(adjustedSpans, (span) => span.durationMs);
  const adjustedSum = sumBy(adjustedSpans, (span) => span[target] * span.durationMs);
  return (plannedValue * unadjustedMs + adjustedSum) / actualMs;
}

function getLoggedDistanceKm(log: SegmentLog): number {
  return getDistanceKm(getTimeWeightedMean(log, 'speedKmh') ?? 0, log.actualMs / 1000);
}

function createSegmentResult(state: PlayerState, log: SegmentLog): SessionSegment {
  const { segment, segmentIndex, attempts, actualSec } = log;
  const isCompleted = attempts.some((attempt) => attempt.isCompleted);
  const longestAttemptMs = Math.max(0, ...attempts.map((attempt) => attempt.durationMs));
  return {
    ...createSegmentResultAsPlanned(segment),
    isCompleted,
    actualSec,
    longestAttemptSec: Math.min(actualSec, Math.ceil(longestAttemptMs / 1000)),
    actualRepCount: isCompleted ? getActualRepCount(state, segmentIndex) : null,
    actualWeightKg: isCompleted ? (findSegment(state, segmentIndex)?.weightKg ?? null) : null,
    actualSpeedKmh: getTimeWeightedMean(log, 'speedKmh'),
    actualInclinePct: getTimeWeightedMean(log, 'inclinePct'),
  };
}

/** The session of a finished workout, or null if it is too short to save. */
export function createSessionRecord(state: PlayerState): Session | null {
  const status = getSessionStatus(state);
  if (status === null) return null;
  const { definition, summaryInput } = state;
  const logs = listSegmentLogs(state);
  const segments = logs.map((log) => createSegmentResult(state, log));
  // After a backward clock change, lastActiveAtMs can precede the start.
  const endedAt = Math.max(state.lastActiveAtMs, state.startedAtMs + state.activeMs);
  return {
    id: state.sessionId,
    templateId: state.templateId,
    templateName: definition.name,
    type: definition.type,
    localDate: state.localDate,
    startedAt: state.startedAtMs,
    endedAt,
    updatedAt: endedAt,
    activeSec: Math.floor(state.activeMs / 1000),
    status,
    perceivedEffort: summaryInput.perceivedEffort,
    note: normalizeNote(summaryInput.note),
    isManualEntry: false,
    distanceKm: definition.type === 'running' ? sumBy(logs, getLoggedDistanceKm) : null,
    items: createSessionItems(segments),
    segments,
  };
}
