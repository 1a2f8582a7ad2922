import { getLocalDate, type LocalDate } from '../plan/localDate';
import type { RepTempo } from '../settings/settings';
import type { TemplateDefinition } from '../template/template';

/** The `segmentIndex` of the countdown that precedes the timeline. */
export const readyCountdownIndex = -1;

/** `finished` shows the summary, and `closed` follows Save or Discard. */
type PlayerStatus = 'running' | 'paused' | 'finished' | 'closed';

export const adjustableTargets = ['repCount', 'weightKg', 'speedKmh', 'inclinePct'] as const;
export type AdjustableTarget = (typeof adjustableTargets)[number];

/** `repCount` applies to one set. The other targets also apply to the item's later segments. */
interface Adjustment {
  segmentIndex: number;
  target: AdjustableTarget;
  value: number;
}

/** Consecutive segments, with inclusive bounds. */
export interface SegmentRange {
  firstIndex: number;
  lastIndex: number;
}

export interface Attempt {
  segmentIndex: number;
  durationMs: number;
  isCompleted: boolean;
}

export interface TreadmillSpan {
  segmentIndex: number;
  durationMs: number;
  speedKmh: number;
  inclinePct: number;
}

/** What the user enters in the summary. */
export interface SummaryInput {
  perceivedEffort: number | null;
  note: string;
  shouldUpdateTemplate: boolean;
}

export interface WorkoutSource {
  definition: TemplateDefinition;
  /** Null for a workout that has no stored template. */
  templateId: string | null;
  planEntryId: string | null;
}

/** Plain JSON. Its size depends on the number of commands, not on the number of segments. */
export interface PlayerState extends WorkoutSource {
  sessionId: string;
  localDate: LocalDate;
  startedAtMs: number;
  /** The instant that `segmentElapsedMs` and `activeMs` refer to. */
  updatedAtMs: number;
  lastActiveAtMs: number;
  status: PlayerStatus;
  hasReachedEnd: boolean;
  activeMs: number;

  segmentIndex: number;
  segmentElapsedMs: number;
  /** Increases whenever a segment starts or restarts. */
  attemptNumber: number;
  wasStartedByDone: boolean;
  restExtensionMs: number;
  /** The `segmentElapsedMs` of count zero, or null unless the coach is counting this set. */
  countingOriginMs: number | null;

  /** The attempts that lasted exactly their planned duration. */
  fullAttemptRanges: SegmentRange[];
  otherAttempts: Attempt[];
  /** The time spent at a speed or incline other than the planned one. */
  adjustedSpans: TreadmillSpan[];
  /** In chronological order. */
  adjustments: Adjustment[];
  /** By segment index, for counted sets that ended early. */
  reachedRepCounts: Record<string, number>;

  /** Null if repetitions are not counted. */
  repTempo: RepTempo | null;
  isMuted: boolean;
  isLocked: boolean;
  isHalfwayAnnounced: boolean;
  summaryInput: SummaryInput;
}

export type PlayerOptions = WorkoutSource & Pick<PlayerState, 'sessionId' | 'repTempo' | 'isMuted'>;

export function createPlayerState(options: PlayerOptions, nowMs: number): PlayerState {
  return {
    ...options,
    localDate: getLocalDate(nowMs),
    startedAtMs: nowMs,
    updatedAtMs: nowMs,
    lastActiveAtMs: nowMs,
    status: 'running',
    hasReachedEnd: false,
    activeMs: 0,
    segmentIndex: readyCountdownIndex,
    segmentElapsedMs: 0,
    attemptNumber: 0,
    wasStartedByDone: false,
    restExtensionMs: 0,
    countingOriginMs: null,
    fullAttemptRanges: [],
    otherAttempts: [],
    adjustedSpans: [],
    adjustments: [],
    reachedRepCounts: {},
    isLocked: false,
    isHalfwayAnnounced: false,
    summaryInput: { perceivedEffort: null, note: '', shouldUpdateTemplate: false },
  };
}

export function isInProgress({ status }: PlayerState): boolean {
  return status === 'running' || status === 'paused';
}
