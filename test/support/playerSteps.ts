import {
  createPlayerState,
  type PlayerOptions,
  type PlayerState,
} from '@/domain/player/playerState';
import { reducePlayer, type PlayerAction } from '@/domain/player/reducePlayer';
import { createDefaultTabata, createStage } from '@/domain/template/defaults';
import type {
  RunInterval,
  StrengthItem,
  TabataDefinition,
  TemplateDefinition,
} from '@/domain/template/template';

import { defaultNowMs } from './fakeClock';

/** A number waits that many seconds, and a string is an action without a payload. */
export type PlayerStep = number | PlayerAction['type'] | PlayerAction;

export function convertToAction(step: Exclude<PlayerStep, number>) {
  return (typeof step === 'string' ? { type: step } : step) as PlayerAction;
}

export function applySteps(initialState: PlayerState, steps: readonly PlayerStep[]) {
  return steps.reduce<PlayerState>((state, step) => {
    const nowMs = state.updatedAtMs;
    return typeof step === 'number'
      ? reducePlayer(state, { type: 'tick', nowMs: nowMs + Math.round(step * 1000) })
      : reducePlayer(state, { ...convertToAction(step), nowMs });
  }, initialState);
}

export function createGetReadyState(
  definition: TemplateDefinition,
  options: Partial<PlayerOptions> = {},
) {
  const defaults = {
    sessionId: 'session',
    templateId: null,
    planEntryId: null,
    repTempo: null,
    isMuted: false,
  };
  return createPlayerState({ ...defaults, definition, ...options }, defaultNowMs);
}

/** Skips get-ready and then applies `steps`. */
export function playSteps(
  definition: TemplateDefinition,
  steps: readonly PlayerStep[],
  options?: Partial<PlayerOptions>,
) {
  return applySteps(createGetReadyState(definition, options), ['skip', ...steps]);
}

/** Each item defaults to 3 × 12 squats with 30 s of rest. `durationSec` makes it timed. */
export function buildStrength(...items: Partial<StrengthItem>[]) {
  return {
    type: 'strength',
    name: 'Strength',
    isCircuit: false,
    items: items.map((item) => ({
      exerciseId: 'squat',
      setCount: 3,
      restSec: 30,
      weightKg: null,
      ...('durationSec' in item ? { mode: 'time' } : { mode: 'reps', repCount: 12 }),
      ...item,
    })),
  } as TemplateDefinition;
}

/** One group. Each interval defaults to 60 s of work at 12 km/h without incline. */
export function buildRun(intervals: Partial<RunInterval>[], repeatCount = 1): TemplateDefinition {
  const defaults: RunInterval = { role: 'work', durationSec: 60, speedKmh: 12, inclinePct: 0 };
  const group = createStage(
    'group',
    intervals.map((interval) => ({ ...defaults, ...interval })),
    repeatCount,
  );
  return { type: 'running', name: 'Run', stages: [group] };
}

export function buildTabata(config: Partial<TabataDefinition> = {}): TabataDefinition {
  return { ...createDefaultTabata('Tabata'), ...config };
}

/** 4 h in 2,880 segments. */
export const longestRun: TemplateDefinition = {
  type: 'running',
  name: 'Longest run',
  stages: Array(16).fill(buildRun(Array(6).fill({ durationSec: 5 }), 30).stages[0]),
};
