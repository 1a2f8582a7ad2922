import type { Phrase, SegmentTitle, SpokenTarget } from './cue';
import type { PlayerState } from '../player/playerState';
import { findSegment, isCyclingInterval } from '../player/timeline';
import type { Segment } from '../template/segment';

const minRestSecToNameExercise = 20;

/** A segment with its neighbours, which determine what is worth saying about it. */
interface SegmentContext {
  segment: Segment;
  previous: Segment | null;
  beforePrevious: Segment | null;
  next: Segment | null;
}

/** Null during get-ready. */
export function getSegmentContext(state: PlayerState): SegmentContext | null {
  const { segmentIndex } = state;
  const segment = findSegment(state, segmentIndex);
  if (segment === null) return null;
  return {
    segment,
    previous: findSegment(state, segmentIndex - 1),
    beforePrevious: findSegment(state, segmentIndex - 2),
    next: findSegment(state, segmentIndex + 1),
  };
}

function getMainTarget(segment: Segment): SpokenTarget | null {
  const { speedKmh, intensity } = segment;
  if (speedKmh !== null) return { type: 'speed', speedKmh };
  return isCyclingInterval(segment) ? { type: 'effort', intensity } : null;
}

function createTitle({ kind, exerciseId }: Segment, target: SpokenTarget | null): SegmentTitle {
  return { kind, exerciseId, target };
}

/** The incline, cadence or weight. A segment has at most one of them. */
function getSecondaryTarget({ inclinePct, cadenceRpm, weightKg }: Segment): SpokenTarget | null {
  if (inclinePct !== null) return { type: 'incline', inclinePct };
  if (cadenceRpm !== null) return { type: 'cadence', cadenceRpm };
  return weightKg === null ? null : { type: 'weight', weightKg };
}

function changesOnlyIncline(segment: Segment, previous: Segment | null): boolean {
  return segment.speedKmh === previous?.speedKmh && segment.inclinePct !== previous.inclinePct;
}

/** `current` is null during get-ready. */
export function createNextPhrase(next: Segment, current: Segment | null): Phrase {
  const target = changesOnlyIncline(next, current) ? getSecondaryTarget(next) : getMainTarget(next);
  return { type: 'next', title: createTitle(next, target) };
}

/** False if the target is unchanged, or if "Next" or the preceding rest has stated it. */
function isSecondaryTargetNew({ segment, previous, beforePrevious }: SegmentContext): boolean {
  if (segment.inclinePct !== null) {
    const isChanged = segment.inclinePct !== (previous?.inclinePct ?? 0);
    return isChanged && !changesOnlyIncline(segment, previous);
  }
  if (segment.cadenceRpm !== null) return segment.cadenceRpm !== previous?.cadenceRpm;

  const followsRest = previous?.kind === 'rest';
  const previousSet = followsRest ? beforePrevious : previous;
  if (segment.exerciseId === previousSet?.exerciseId) {
    return segment.weightKg !== previousSet.weightKg;
  }
  return !followsRest || previous.durationSec < minRestSecToNameExercise;
}

/** Null for the first set or round. */
function getRepeatPhrase({ set, round }: Segment): Phrase | null {
  if (round !== null && round.index > 0) return { type: 'round', position: round };
  return set !== null && set.index > 0 ? { type: 'set', position: set } : null;
}

function getRepsPhrase({ repCount }: Segment): Phrase | null {
  return repCount === null ? null : { type: 'reps', repCount };
}

function getTitlePhrase(segment: Segment): Phrase {
  return { type: 'title', title: createTitle(segment, getMainTarget(segment)) };
}

interface OpeningOptions {
  /** "Next" was spoken in full for this segment. */
  wasAnnounced: boolean;
  /** The segment leaves no time for its duration or position. */
  isShort: boolean;
}

function listRestPhrases(context: SegmentContext, isShort: boolean): Phrase[] {
  const { segment, previous, beforePrevious, next } = context;
  const { durationSec, set, round } = segment;
  const followsLaterStrengthSet = round === null && set !== null && set.index > 0;
  const equalsPreviousRest =
    beforePrevious?.kind === 'rest' && beforePrevious.durationSec === durationSec;
  const omitsDuration = isShort || followsLaterStrengthSet || equalsPreviousRest;
  const phrases: Phrase[] = [{ type: 'rest', durationSec: omitsDuration ? null : durationSec }];

  if (durationSec >= minRestSecToNameExercise && next && next.exerciseId !== previous?.exerciseId) {
    phrases.push({ type: 'upcomingExercise', title: createTitle(next, getSecondaryTarget(next)) });
  }
  return phrases;
}

export function listOpeningPhrases(
  context: SegmentContext,
  { wasAnnounced, isShort }: OpeningOptions,
): Phrase[] {
  const { segment, previous } = context;
  if (segment.kind === 'rest') return listRestPhrases(context, isShort);

  const repeatPhrase = getRepeatPhrase(segment);
  const isFirstRepeat = repeatPhrase === null;
  const continuesRound = segment.set === null && segment.round?.index === previous?.round?.index;
  const statesDuration = segment.repCount === null && isFirstRepeat && !isShort;
  const phrases: (Phrase | null)[] = [
    wasAnnounced ? null : getTitlePhrase(segment),
    { type: 'go' },
    isShort || continuesRound ? null : repeatPhrase,
    statesDuration ? { type: 'duration', durationSec: segment.durationSec } : null,
    isFirstRepeat || !wasAnnounced ? getRepsPhrase(segment) : null,
    isSecondaryTargetNew(context) || !wasAnnounced ? getSecondaryTarget(segment) : null,
  ];
  return phrases.filter((phrase) => phrase !== null);
}

/** States a segment that is already under way, and its targets. */
export function listStatusPhrases(segment: Segment): Phrase[] {
  if (segment.kind === 'rest') return [{ type: 'rest', durationSec: null }];
  return [
    getTitlePhrase(segment),
    getRepeatPhrase(segment),
    getRepsPhrase(segment),
    getSecondaryTarget(segment),
  ].filter((phrase) => phrase !== null);
}
