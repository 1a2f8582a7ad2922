import type { ExerciseId } from '../exercise/exercise';
import type { LocalDate } from '../plan/localDate';
import type { Intensity, SegmentKind } from '../template/segment';
import type { TemplateType } from '../template/template';
import type { NumberRange } from '../units/numbers';

export const sessionStatuses = ['completed', 'partial'] as const;
export type SessionStatus = (typeof sessionStatuses)[number];

export const perceivedEffortRange: NumberRange = { min: 1, max: 10 };

/** A session without its child rows, as lists show it. Timestamps are epoch milliseconds. */
export interface SessionHeader {
  id: string;
  /** Null for a library workout or a past workout recorded without a template. */
  templateId: string | null;
  templateName: string;
  type: TemplateType;
  /** The calendar date at the start, which stays the same after a time zone change. */
  localDate: LocalDate;
  startedAt: number;
  endedAt: number;
  updatedAt: number;
  activeSec: number;
  status: SessionStatus;
  perceivedEffort: number | null;
  note: string | null;
  distanceKm: number | null;
  /** Entered afterwards instead of played, so the time of day in `startedAt` is an assumption. */
  isManualEntry: boolean;
}

/** The fields that the user can enter for a past workout and correct later. */
export type EditableSessionFields = Pick<
  SessionHeader,
  'activeSec' | 'distanceKm' | 'perceivedEffort' | 'note'
>;

/** The result of one template item, summarized from its segments. */
export interface SessionItem {
  /** English snapshot. Screens derive a label in the current language from the segments. */
  label: string;
  /** Per set or repeat; null for a repetition item. */
  plannedSec: number | null;
  /** Per set; null for a timed item. */
  plannedRepCount: number | null;
  /** Total of all sets and attempts, without rests. */
  actualSec: number;
  completedSetCount: number;
  /** True if no set was completed. */
  isSkipped: boolean;
}

/** The result of one timeline segment, including segments that were never reached. */
export interface SessionSegment {
  itemIndex: number;
  kind: SegmentKind;
  intensity: Intensity;
  exerciseId: ExerciseId | null;
  isCompleted: boolean;
  /** The estimate for a repetition set. */
  plannedSec: number;
  /** Total of all attempts. */
  actualSec: number;
  /** The length of a hold. */
  longestAttemptSec: number;
  plannedRepCount: number | null;
  actualRepCount: number | null;
  plannedWeightKg: number | null;
  actualWeightKg: number | null;
  plannedSpeedKmh: number | null;
  /** Time-weighted mean. */
  actualSpeedKmh: number | null;
  plannedInclinePct: number | null;
  /** Time-weighted mean. */
  actualInclinePct: number | null;
  cadenceRpm: number | null;
}

/** All durations are whole seconds. */
export interface Session extends SessionHeader {
  items: SessionItem[];
  segments: SessionSegment[];
}
