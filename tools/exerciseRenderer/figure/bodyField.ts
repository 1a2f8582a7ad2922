/** Joins the body parts into one distance field. */
import { vec3 } from 'gl-matrix';

import { createArmTissues } from '../anatomy/arm';
import type { HandShape } from '../anatomy/hand';
import { createHeadTissues, getHairThickness } from '../anatomy/head';
import { createLegTissues } from '../anatomy/leg';
import { createShoeTissues } from '../anatomy/shoe';
import { FAR_DISTANCE_MM, getPartDistance, type Tissue } from '../anatomy/tissue';
import { createTorsoTissues } from '../anatomy/torso';
import { smoothMin, smoothstep } from '../math/scalar';
import { scale, type Vector } from '../math/vector';
import type { Shape } from '../sdf/shapes';
import { mapSides, SIDES, type Side } from '../skeleton/side';
import type { Skeleton } from '../skeleton/skeleton';

export interface BodyParts<Value> {
  torso: Value;
  head: Value;
  arm: Record<Side, Value>;
  leg: Record<Side, Value>;
  shoe: Record<Side, Value>;
}

export interface BodyField {
  shape: Shape;
  getPartDistances: (point: Vector) => BodyParts<number>;
  getNearbyTissues: (point: Vector) => Tissue[];
}

const JOIN_RADIUS = { leg: 22, head: 12, arm: 22 };
/** Distances from the shoulder over which an arm stops blending, so it never fuses to the ribs. */
const ARM_JOIN_RANGE = { start: 60, end: 160 };
const CULLING = { cellSize: 28, cellsPerAxis: 256, partMargin: 120, shapeMargin: 60 };

export function createBodyField(skeleton: Skeleton, handShape: HandShape): BodyField {
  const getNearbyParts = createCullingCache({
    torso: createTorsoTissues(skeleton),
    head: createHeadTissues(),
    arm: mapSides((side) => createArmTissues(skeleton[side], side, handShape)),
    leg: mapSides((side) => createLegTissues(skeleton[side], side)),
    shoe: mapSides((side) => createShoeTissues(skeleton[side].foot, side)),
  });
  const getPartDistances = (point: Vector): BodyParts<number> =>
    mapParts(getNearbyParts(point), (tissues) => getPartDistance(tissues, point));
  return {
    shape: (point) => joinParts(getPartDistances(point), point, skeleton),
    getPartDistances,
    getNearbyTissues: (point) => listParts(getNearbyParts(point)).flat(),
  };
}

function joinParts(distances: BodyParts<number>, point: Vector, skeleton: Skeleton): number {
  const { torso, head, arm, leg, shoe } = distances;
  let distance = smoothMin(torso, Math.min(leg.left, leg.right), JOIN_RADIUS.leg);
  if (head < FAR_DISTANCE_MM) {
    distance = smoothMin(distance, head - getHairThickness(point), JOIN_RADIUS.head);
  }
  for (const side of SIDES) {
    const shoulderDistance = vec3.distance(point, skeleton[side].upperArm.position);
    const joinWeight = smoothstep(ARM_JOIN_RANGE.end, ARM_JOIN_RANGE.start, shoulderDistance);
    distance = smoothMin(distance, arm[side], JOIN_RADIUS.arm * joinWeight);
  }
  return Math.min(distance, shoe.left, shoe.right);
}

/** Caches the shapes that can affect each grid cell, which are about a tenth of all shapes. */
function createCullingCache(parts: BodyParts<Tissue[]>): (point: Vector) => BodyParts<Tissue[]> {
  const { cellSize, cellsPerAxis } = CULLING;
  const partsByCell = new Map<number, BodyParts<Tissue[]>>();
  return (point) => {
    const cell = scale(point, 1 / cellSize);
    vec3.round(cell, cell);
    const cellKey = cell[0] + cellsPerAxis * (cell[1] + cellsPerAxis * cell[2]);
    let nearbyParts = partsByCell.get(cellKey);
    if (!nearbyParts) {
      nearbyParts = cullParts(parts, scale(cell, cellSize));
      partsByCell.set(cellKey, nearbyParts);
    }
    return nearbyParts;
  };
}

function cullParts(parts: BodyParts<Tissue[]>, center: Vector): BodyParts<Tissue[]> {
  const bodyDistance = Math.min(...listParts(parts).map((part) => getPartDistance(part, center)));
  return mapParts(parts, (tissues) => {
    const partDistance = getPartDistance(tissues, center);
    if (partDistance > bodyDistance + CULLING.partMargin) return [];
    const isNearby = (shape: Shape): boolean => shape(center) < partDistance + CULLING.shapeMargin;
    return tissues
      .map((tissue) => ({ ...tissue, shapes: tissue.shapes.filter(isNearby) }))
      .filter((tissue) => tissue.shapes.length > 0);
  });
}

function mapParts<Input, Output>(
  { torso, head, arm, leg, shoe }: BodyParts<Input>,
  convertPart: (part: Input) => Output,
): BodyParts<Output> {
  return {
    torso: convertPart(torso),
    head: convertPart(head),
    arm: { left: convertPart(arm.left), right: convertPart(arm.right) },
    leg: { left: convertPart(leg.left), right: convertPart(leg.right) },
    shoe: { left: convertPart(shoe.left), right: convertPart(shoe.right) },
  };
}

function listParts<Value>({ torso, head, arm, leg, shoe }: BodyParts<Value>): Value[] {
  return [torso, head, arm.left, arm.right, leg.left, leg.right, shoe.left, shoe.right];
}
