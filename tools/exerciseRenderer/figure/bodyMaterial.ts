/** Colours the body: skin, highlighted muscles, shorts, hair and shoes. */
import type { Muscle } from '@/domain/exercise/exercise';

import type { BodyParts } from './bodyField';
import {
  getCoverage,
  MATERIALS,
  mixMaterials,
  type Material,
  type MuscleCoverage,
} from './material';
import { getGluteCoverage, getShortsCoverage } from './shorts';
import { getRegionWeights } from './skinWeights';
import { getHairCoverage } from '../anatomy/head';
import { FAR_DISTANCE_MM, getTissueDistance, type Tissue } from '../anatomy/tissue';
import { lerp, smoothstep } from '../math/scalar';
import { toLocalPoint } from '../math/transform';
import { scale, type Vector } from '../math/vector';
import type { Skeleton } from '../skeleton/skeleton';

export interface BodySample {
  point: Vector;
  partDistances: BodyParts<number>;
  nearbyTissues: Tissue[];
}

const TISSUES_BY_MUSCLE: Record<Muscle, Tissue['name'][]> = {
  quads: ['quadriceps'],
  // The glutes lie under the shorts, which draw them.
  glutes: [],
  hamstrings: ['hamstrings'],
  calves: ['calves'],
  chest: ['pectorals'],
  shoulders: ['deltoids'],
  triceps: ['triceps'],
  biceps: ['biceps'],
  upperBack: ['lats', 'trapezius', 'infraspinatus', 'rhomboids'],
  abs: ['abdominals'],
  obliques: ['obliques', 'serratus'],
};

/** A muscle still colours the skin when it lies this far below the base tissue. */
const BASE_TRANSPARENCY_MM = 6;
/** Widens a target muscle into its neighbours, so that it also shows from the side. */
const TARGET_SPREAD_MM = 4;
/** The dark line between two muscles. */
const GROOVE = { width: 5, skinDarkening: 0.2, targetDarkening: 0.35 };
const SOLE = { topHeight: -58, forwardTilt: 0.05 };
const SHOE_MARGIN_MM = 2.5;
const MAXIMUM_HAIR_DISTANCE_MM = 20;

export function getBodyMaterial(
  sample: BodySample,
  skeleton: Skeleton,
  targetMuscles: readonly Muscle[],
): Material {
  const { point, partDistances } = sample;
  const regionWeights = getRegionWeights(point, partDistances, skeleton);
  const { thigh, foot } = skeleton[regionWeights.legSide];
  const isOnHead = partDistances.head < MAXIMUM_HAIR_DISTANCE_MM && regionWeights.arm === 0;

  const skin = paintMuscles(MATERIALS.skin, getMuscleCoverage(sample, targetMuscles));
  const shorts = targetMuscles.includes('glutes')
    ? paintMuscles(MATERIALS.shorts, getGluteCoverage(point, thigh))
    : MATERIALS.shorts;
  const shoe = getShoeMaterial(toLocalPoint(foot, point));
  const layers: [material: Material, coverage: number][] = [
    [shorts, getShortsCoverage(point, regionWeights, thigh)],
    [MATERIALS.hair, isOnHead ? getHairCoverage(point) : 0],
    [shoe, getCoverage(SHOE_MARGIN_MM - partDistances.shoe[regionWeights.legSide])],
  ];
  return layers.reduce(
    (below, [material, coverage]) => mixMaterials(below, material, coverage),
    skin,
  );
}

function paintMuscles(base: Material, { highlight, groove }: MuscleCoverage): Material {
  const { albedo, gloss } = mixMaterials(base, MATERIALS.targetMuscle, highlight);
  const darkening = groove * lerp(GROOVE.skinDarkening, GROOVE.targetDarkening, highlight);
  return { albedo: scale(albedo, 1 - darkening), gloss };
}

function getShoeMaterial([, height, forward]: Vector): Material {
  const sole = getCoverage(SOLE.topHeight - height - SOLE.forwardTilt * forward);
  return mixMaterials(MATERIALS.shoe, MATERIALS.sole, sole);
}

function getMuscleCoverage(
  { point, nearbyTissues }: BodySample,
  targetMuscles: readonly Muscle[],
): MuscleCoverage {
  const nearest = { base: FAR_DISTANCE_MM, target: FAR_DISTANCE_MM, other: FAR_DISTANCE_MM };
  let [nearestMuscleDistance, secondMuscleDistance] = [FAR_DISTANCE_MM, FAR_DISTANCE_MM];
  for (const tissue of nearbyTissues) {
    if (tissue.name === 'cavity') continue;
    const isTarget = targetMuscles.some((muscle) =>
      TISSUES_BY_MUSCLE[muscle].includes(tissue.name),
    );
    const distance = getTissueDistance(tissue, point) - (isTarget ? TARGET_SPREAD_MM : 0);
    if (tissue.name === 'base') {
      nearest.base = Math.min(nearest.base, distance + BASE_TRANSPARENCY_MM);
      continue;
    }
    const role = isTarget ? 'target' : 'other';
    nearest[role] = Math.min(nearest[role], distance);
    secondMuscleDistance = Math.min(
      secondMuscleDistance,
      Math.max(nearestMuscleDistance, distance),
    );
    nearestMuscleDistance = Math.min(nearestMuscleDistance, distance);
  }
  return {
    highlight: getCoverage(Math.min(nearest.base, nearest.other) - nearest.target),
    groove:
      smoothstep(GROOVE.width, 0, secondMuscleDistance - nearestMuscleDistance) *
      getCoverage(nearest.base - nearestMuscleDistance),
  };
}
