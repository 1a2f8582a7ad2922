import { z } from 'zod';

import { adjustableTargets, readyCountdownIndex, type PlayerState } from './playerState';
import { getTimeline } from './timeline';
import { perceivedEffortRange } from '../session/session';
import { repTempos } from '../settings/settings';
import { templateDefinitionSchema } from '../template/templateSchema';

const nonNegativeInteger = z.number().int().nonnegative();
const durationMs = z.number().nonnegative();

function hasValidSegmentIndexes(state: PlayerState): boolean {
  const segmentCount = getTimeline(state).segments.length;
  const records = [state, ...state.otherAttempts, ...state.adjustedSpans, ...state.adjustments];
  return (
    records.every((record) => record.segmentIndex < segmentCount) &&
    state.fullAttemptRanges.every((range) => range.lastIndex < segmentCount)
  );
}

/** Accepts only a stored state that the player can continue from. */
export const playerStateSchema: z.ZodType<PlayerState> = z
  .object({
    definition: templateDefinitionSchema,
    templateId: z.string().nullable(),
    planEntryId: z.string().nullable(),
    sessionId: z.string(),
    localDate: z.iso.date(),
    startedAtMs: z.number(),
    updatedAtMs: z.number(),
    lastActiveAtMs: z.number(),
    status: z.enum(['running', 'paused', 'finished']),
    hasReachedEnd: z.boolean(),
    activeMs: durationMs,
    segmentIndex: z.number().int().min(readyCountdownIndex),
    segmentElapsedMs: durationMs,
    attemptNumber: nonNegativeInteger,
    wasStartedByDone: z.boolean(),
    restExtensionMs: durationMs,
    countingOriginMs: z.number().nullable(),
    fullAttemptRanges: z.array(
      z.object({ firstIndex: nonNegativeInteger, lastIndex: nonNegativeInteger }),
    ),
    otherAttempts: z.array(
      z.object({ segmentIndex: nonNegativeInteger, durationMs, isCompleted: z.boolean() }),
    ),
    adjustedSpans: z.array(
      z.object({
        segmentIndex: nonNegativeInteger,
        durationMs,
        speedKmh: z.number(),
        inclinePct: z.number(),
      }),
    ),
    adjustments: z.array(
      z.object({
        segmentIndex: nonNegativeInteger,
        target: z.enum(adjustableTargets),
        value: z.number(),
      }),
    ),
    reachedRepCounts: z.record(z.string(), nonNegativeInteger),
    repTempo: z.enum(repTempos).nullable(),
    isMuted: z.boolean(),
    isLocked: z.boolean(),
    isHalfwayAnnounced: z.boolean(),
    summaryInput: z.object({
      perceivedEffort: z
        .int()
        .min(perceivedEffortRange.min)
        .max(perceivedEffortRange.max)
        .nullable(),
      note: z.string(),
      shouldUpdateTemplate: z.boolean(),
    }),
  })
  .refine(hasValidSegmentIndexes, { error: 'a segment index is outside the timeline' });
