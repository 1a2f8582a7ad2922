import type { Vector } from '../math/vector';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export function getSideSign(side: Side): number {
  return side === 'left' ? 1 : -1;
}

/** Converts a vector written for the left side to `side`. */
export function mirrorVector(side: Side, [lateral, vertical, forward]: Vector): Vector {
  return [getSideSign(side) * lateral, vertical, forward];
}

export function mapSides<Value>(getValue: (side: Side) => Value): Record<Side, Value> {
  return { left: getValue('left'), right: getValue('right') };
}
