import type { Cue, CueKind } from './cue';
import { listHalfwayCues } from './halfwayCues';
import {
  createNextPhrase,
  getSegmentContext,
  listOpeningPhrases,
  listStatusPhrases,
} from './segmentPhrases';
import type { PlayerState } from '../player/playerState';
import {
  getRepCounting,
  getSegmentDurationMs,
  getSegmentStartMs,
  getSideSwitchOffsetMs,
  type RepCounting,
} from '../player/segmentTiming';
import { getSessionStatus } from '../player/sessionRecord';
import { findCurrentSegment, findNextSegment } from '../player/timeline';
import type { Segment } from '../template/segment';

const nextLeadTimeMs = 5000;
const minDurationForSeparateNextMs = 8000;
const minGapAfterSideSwitchMs = 2000;
const countdownNumbers = [3, 2, 1];

interface CueOptions {
  isCountdownEnabled: boolean;
  /** "Next" was spoken in full for the current segment. */
  wasAnnounced: boolean;
}

function getOpeningKind({ kind }: Segment): CueKind {
  return kind === 'rest' || kind === 'recovery' || kind === 'cooldown'
    ? 'restOpening'
    : 'workOpening';
}

function createOpeningCue(state: PlayerState, wasAnnounced: boolean, isShort: boolean): Cue {
  const dueAtMs = getSegmentStartMs(state);
  const context = getSegmentContext(state);
  if (context === null) return { kind: 'start', dueAtMs, phrases: [{ type: 'start' }] };
  const phrases = listOpeningPhrases(context, { wasAnnounced, isShort });
  return { kind: getOpeningKind(context.segment), dueAtMs, phrases };
}

function listCountedSetCues(state: PlayerState, counting: RepCounting): Cue[] {
  const startMs = getSegmentStartMs(state);
  const countCues = Array.from({ length: counting.targetCount }, (_, index): Cue => {
    const count = index + 1;
    const dueAtMs = startMs + counting.originMs + count * counting.repDurationMs;
    return { kind: 'repCount', dueAtMs, phrases: [{ type: 'count', count }] };
  });
  return [{ kind: 'workOpening', dueAtMs: startMs, phrases: [{ type: 'go' }] }, ...countCues];
}

function createSideSwitchCue(state: PlayerState): Cue | null {
  const offsetMs = getSideSwitchOffsetMs(state);
  if (offsetMs === null) return null;
  const dueAtMs = getSegmentStartMs(state) + offsetMs;
  return { kind: 'switchSides', dueAtMs, phrases: [{ type: 'switchSides' }] };
}

function listTimedSegmentCues(state: PlayerState, durationMs: number, options: CueOptions): Cue[] {
  const endMs = getSegmentStartMs(state) + durationMs;
  const isShort = durationMs < minDurationForSeparateNextMs;
  const openingCue = createOpeningCue(state, options.wasAnnounced, isShort);
  const sideSwitchCue = createSideSwitchCue(state);
  const cues = sideSwitchCue === null ? [openingCue] : [openingCue, sideSwitchCue];

  const nextSegment = findNextSegment(state);
  if (nextSegment !== null) {
    const phrase = createNextPhrase(nextSegment, findCurrentSegment(state));
    const dueAtMs = endMs - nextLeadTimeMs;
    // "Next" joins a nearby cue that it would otherwise interrupt.
    if (isShort) {
      openingCue.phrases.push(phrase);
    } else if (sideSwitchCue && dueAtMs - sideSwitchCue.dueAtMs < minGapAfterSideSwitchMs) {
      sideSwitchCue.phrases.push(phrase);
    } else {
      cues.push({ kind: 'next', dueAtMs, phrases: [phrase] });
    }
  }

  for (const count of options.isCountdownEnabled ? countdownNumbers : []) {
    const dueAtMs = endMs - count * 1000;
    cues.push({ kind: 'countdown', dueAtMs, phrases: [{ type: 'count', count }] });
  }
  return cues;
}

function listSegmentCues(state: PlayerState, options: CueOptions): Cue[] {
  const counting = getRepCounting(state);
  if (counting !== null) return listCountedSetCues(state, counting);
  const durationMs = getSegmentDurationMs(state);
  if (durationMs === null) return [createOpeningCue(state, options.wasAnnounced, false)];
  return listTimedSegmentCues(state, durationMs, options);
}

/** All cues of the current segment in chronological order, including those in the past. */
export function getCueSchedule(state: PlayerState, options: CueOptions): Cue[] {
  const cues = listSegmentCues(state, options);
  return [...cues, ...listHalfwayCues(state, cues)].sort(
    (first, second) => first.dueAtMs - second.dueAtMs,
  );
}

/** States the current segment after its opening cue was missed. Null during get-ready. */
export function createStatusCue(state: PlayerState): Cue | null {
  const segment = findCurrentSegment(state);
  if (segment === null) return null;
  const phrases = listStatusPhrases(segment);
  return { kind: getOpeningKind(segment), dueAtMs: state.updatedAtMs, phrases };
}

/** Null if the finished workout was ended early. */
export function createFinishCue(state: PlayerState): Cue | null {
  if (getSessionStatus(state) !== 'completed') return null;
  return { kind: 'finish', dueAtMs: state.updatedAtMs, phrases: [{ type: 'finish' }] };
}
