import { vec3 } from 'gl-matrix';

import { getExercise } from '@/domain/exercise/catalog';
import { exerciseIds, type ExerciseId } from '@/domain/exercise/exercise';

import { demonstrations } from '.';
import { DUMBBELL_HEAD } from '../figure/dumbbell';
import { createRange, getElement } from '../math/array';
import { lerp } from '../math/scalar';
import { toWorldPoint } from '../math/transform';
import { add, lerpVector, type Vector } from '../math/vector';
import { createPropShape } from '../render/propMesh';
import type { Shape } from '../sdf/shapes';
import { ANKLE_TO_BALL, CONTACT_HEIGHT, WRIST_TO_GRIP } from '../skeleton/proportions';
import { mirrorVector, SIDES, type Side } from '../skeleton/side';
import type { Limbs, Skeleton } from '../skeleton/skeleton';
import { createTimeline } from '../timeline';

/** The body is approximated by spheres, which avoids meshing it. */
interface Sphere {
  center: Vector;
  radius: number;
}

/** Soft tissue flattens by about this much under load. */
const COMPRESSION_TOLERANCE_MM = 6;
const CONTACT_TOLERANCE_MM = 1;
const SPHERES_PER_SEGMENT = 9;
const BALL_RADIUS = CONTACT_HEIGHT.ankle + ANKLE_TO_BALL[1];

function createSegment(
  start: Vector,
  end: Vector,
  startRadius: number,
  endRadius: number,
): Sphere[] {
  return createRange(SPHERES_PER_SEGMENT).map((sphereIndex) => {
    const fraction = sphereIndex / (SPHERES_PER_SEGMENT - 1);
    return {
      center: lerpVector(start, end, fraction),
      radius: lerp(startRadius, endRadius, fraction),
    };
  });
}

function getTrunkSpheres({ spine }: Skeleton): Sphere[] {
  const torso = SIDES.flatMap((side) => [
    { center: toWorldPoint(spine.pelvis, mirrorVector(side, [55, 0, -15])), radius: 95 },
    { center: toWorldPoint(spine.lumbar, mirrorVector(side, [48, 60, 20])), radius: 86 },
    { center: toWorldPoint(spine.chest, mirrorVector(side, [52, 120, 10])), radius: 110 },
  ]);
  return [...torso, { center: toWorldPoint(spine.head, [0, 86, 8]), radius: 75 }];
}

function getLegSpheres({ thigh, shin, foot, toes }: Limbs): Sphere[] {
  return [
    ...createSegment(thigh.position, shin.position, 82, 48),
    ...createSegment(shin.position, foot.position, 48, 32),
    ...createSegment(toWorldPoint(foot, [0, -68, -48]), toes.position, BALL_RADIUS, BALL_RADIUS),
    { center: toWorldPoint(toes, [0, 0, 65]), radius: 18 },
  ];
}

function getForearmSpheres(exerciseId: ExerciseId, skeleton: Skeleton, side: Side): Sphere[] {
  const { forearm, hand } = skeleton[side];
  const { centerOffset, apothem } = DUMBBELL_HEAD;
  const hasDumbbells = getExercise(exerciseId).equipment === 'dumbbells';
  const dumbbellHeads = [-centerOffset, centerOffset].map((offset) => ({
    center: toWorldPoint(hand, add(mirrorVector(side, WRIST_TO_GRIP), [0, 0, offset])),
    radius: apothem,
  }));
  return [
    ...createSegment(forearm.position, hand.position, 40, 20),
    ...createSegment(hand.position, toWorldPoint(hand, [0, -90, 0]), 20, 14),
    ...(hasDumbbells ? dumbbellHeads : []),
  ];
}

function getSupportSpheres(skeleton: Skeleton): Sphere[] {
  return SIDES.flatMap((side) => [
    { center: skeleton[side].toes.position, radius: BALL_RADIUS },
    { center: skeleton[side].hand.position, radius: CONTACT_HEIGHT.wrist },
    { center: skeleton[side].forearm.position, radius: CONTACT_HEIGHT.elbow },
  ]);
}

function createEnvironment(exerciseId: ExerciseId): Shape {
  const { prop } = demonstrations[exerciseId];
  const propShape = prop && createPropShape(prop);
  return (point) => Math.min(point[1], propShape?.(point) ?? Infinity);
}

function getClearance(spheres: Sphere[], obstacle: Shape): number {
  return Math.min(...spheres.map(({ center, radius }) => obstacle(center) - radius));
}

function createSphereUnion(spheres: Sphere[]): Shape {
  return (point) => getClearance(spheres, (center) => vec3.distance(center, point));
}

describe.each(exerciseIds)('%s', (exerciseId) => {
  const { skeletons, frames } = createTimeline(exerciseId);
  const environment = createEnvironment(exerciseId);
  const isPlanted = (sphere: Sphere): boolean =>
    Math.abs(getClearance([sphere], environment)) < CONTACT_TOLERANCE_MM;

  test('nothing sinks into the floor or a prop', () => {
    const spheres = skeletons.flatMap((skeleton) => [
      ...getTrunkSpheres(skeleton),
      ...SIDES.flatMap((side) => getLegSpheres(skeleton[side])),
      ...SIDES.flatMap((side) => getForearmSpheres(exerciseId, skeleton, side)),
    ]);

    expect(getClearance(spheres, environment)).toBeGreaterThan(-COMPRESSION_TOLERANCE_MM);
  });

  test('forearms, hands and dumbbells stay outside the trunk and legs', () => {
    const clearances = skeletons.map((skeleton) => {
      const legs = SIDES.flatMap((side) => getLegSpheres(skeleton[side]));
      const forearms = SIDES.flatMap((side) => getForearmSpheres(exerciseId, skeleton, side));
      return getClearance(forearms, createSphereUnion([...getTrunkSpheres(skeleton), ...legs]));
    });

    expect(Math.min(...clearances)).toBeGreaterThan(-COMPRESSION_TOLERANCE_MM);
  });

  test('the legs stay outside each other', () => {
    const clearances = skeletons.map(({ left, right }) =>
      getClearance(getLegSpheres(left), createSphereUnion(getLegSpheres(right))),
    );

    expect(Math.min(...clearances)).toBeGreaterThan(-COMPRESSION_TOLERANCE_MM);
  });

  test('a planted foot, hand or elbow does not slide', () => {
    const supportsByFrame = frames.map(({ skeletonIndex }) =>
      getSupportSpheres(getElement(skeletons, skeletonIndex)),
    );
    const slideDistances = supportsByFrame.flatMap((supports, frameIndex) => {
      const nextSupports = getElement(supportsByFrame, (frameIndex + 1) % frames.length);
      return supports.map((support, supportIndex) => {
        const next = getElement(nextSupports, supportIndex);
        return isPlanted(support) && isPlanted(next)
          ? vec3.distance(support.center, next.center)
          : 0;
      });
    });

    expect(Math.max(...slideDistances)).toBeLessThan(CONTACT_TOLERANCE_MM);
  });

  test('the figure leaves the ground only if the exercise involves jumping', () => {
    const isEverAirborne = skeletons.some(
      (skeleton) => !getSupportSpheres(skeleton).some(isPlanted),
    );

    expect(isEverAirborne).toBe(getExercise(exerciseId).involvesJumping);
  });
});
