import type { PlayerState } from './playerState';
import { compileTimeline } from '../template/compileTimeline';
import type { Segment } from '../template/segment';
import type { TemplateDefinition } from '../template/template';

/** The workout as planned, without the user's adjustments. */
interface Timeline {
  segments: Segment[];
  startOffsetsMs: number[];
  durationMs: number;
  /** -1 without a repetition set. */
  lastRepSetIndex: number;
}

// The timeline is derived on demand, which keeps up to 2,880 segments out of the stored state.
const timelinesByDefinition = new WeakMap<TemplateDefinition, Timeline>();

function createTimeline(definition: TemplateDefinition): Timeline {
  const segments = compileTimeline(definition);
  const startOffsetsMs: number[] = [];
  let durationMs = 0;
  for (const segment of segments) {
    startOffsetsMs.push(durationMs);
    durationMs += segment.durationSec * 1000;
  }
  const lastRepSetIndex = segments.findLastIndex((segment) => segment.repCount !== null);
  return { segments, startOffsetsMs, durationMs, lastRepSetIndex };
}

export function getTimeline({ definition }: PlayerState): Timeline {
  const timeline = timelinesByDefinition.get(definition) ?? createTimeline(definition);
  timelinesByDefinition.set(definition, timeline);
  return timeline;
}

/** The segment with the user's adjustments. Null for get-ready and beyond the last segment. */
export function findSegment(state: PlayerState, segmentIndex: number): Segment | null {
  const { segments } = getTimeline(state);
  const plannedSegment = segments[segmentIndex];
  if (plannedSegment === undefined) return null;

  const segment = { ...plannedSegment };
  for (const { segmentIndex: adjustedIndex, target, value } of state.adjustments) {
    const isLaterRepeat =
      segmentIndex > adjustedIndex &&
      segment.kind !== 'rest' &&
      segment.itemIndex === segments[adjustedIndex]?.itemIndex;
    if (segmentIndex === adjustedIndex || (isLaterRepeat && target !== 'repCount')) {
      segment[target] = value;
    }
  }
  return segment;
}

export function findCurrentSegment(state: PlayerState): Segment | null {
  return findSegment(state, state.segmentIndex);
}

export function findNextSegment(state: PlayerState): Segment | null {
  return findSegment(state, state.segmentIndex + 1);
}

/** Only a cycling interval has neither a speed nor a set. */
export function isCyclingInterval({ speedKmh, set }: Segment): boolean {
  return speedKmh === null && set === null;
}

export function isInRepSet(state: PlayerState): boolean {
  return (findCurrentSegment(state)?.repCount ?? null) !== null;
}
