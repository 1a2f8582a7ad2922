import { vec3 } from 'gl-matrix';

import { toDegrees } from '../math/scalar';
import type { Transform } from '../math/transform';
import { subtract } from '../math/vector';
import type { Limbs } from '../skeleton/skeleton';
import { solveSkeletonAtPhase } from '../timeline';

const ANGLE_TOLERANCE = 10;
const STACKING_TOLERANCE_MM = 50;

function getFlexion(start: Transform, joint: Transform, end: Transform): number {
  return toDegrees(
    vec3.angle(subtract(joint.position, start.position), subtract(end.position, joint.position)),
  );
}

function getKneeFlexion({ thigh, shin, foot }: Limbs): number {
  return getFlexion(thigh, shin, foot);
}

function getHorizontalDistance(first: Transform, second: Transform): number {
  const [lateral, , forward] = subtract(first.position, second.position);
  return Math.hypot(lateral, forward);
}

function expectAngle(actualAngle: number, expectedAngle: number): void {
  expect(actualAngle).toBeGreaterThan(expectedAngle - ANGLE_TOLERANCE);
  expect(actualAngle).toBeLessThan(expectedAngle + ANGLE_TOLERANCE);
}

test.each([
  { exerciseId: 'squat', phase: 0.5, side: 'left' },
  { exerciseId: 'wallSit', phase: 0.5, side: 'left' },
  { exerciseId: 'highKnees', phase: 0.5, side: 'left' },
  { exerciseId: 'highKnees', phase: 0, side: 'right' },
  { exerciseId: 'lunge', phase: 0.25, side: 'left' },
  { exerciseId: 'lunge', phase: 0.75, side: 'right' },
] as const)('$exerciseId brings the $side thigh level', ({ exerciseId, phase, side }) => {
  const { thigh, shin } = solveSkeletonAtPhase(exerciseId, phase)[side];

  expectAngle(toDegrees(vec3.angle(subtract(thigh.position, shin.position), [0, 1, 0])), 90);
});

test.each([
  { exerciseId: 'lunge', phase: 0.25 },
  { exerciseId: 'wallSit', phase: 0.5 },
  { exerciseId: 'gluteBridge', phase: 0.5 },
] as const)('$exerciseId keeps the knee above the ankle', ({ exerciseId, phase }) => {
  const { shin, foot } = solveSkeletonAtPhase(exerciseId, phase).left;

  expect(getHorizontalDistance(shin, foot)).toBeLessThan(STACKING_TOLERANCE_MM);
});

test.each([
  { exerciseId: 'pushUp', phase: 0 },
  { exerciseId: 'pushUp', phase: 0.5 },
  { exerciseId: 'plank', phase: 0.5 },
  { exerciseId: 'sidePlank', phase: 0.5 },
  { exerciseId: 'gluteBridge', phase: 0.5 },
  { exerciseId: 'burpee', phase: 0.42 },
] as const)('$exerciseId aligns trunk and thigh at phase $phase', ({ exerciseId, phase }) => {
  const { spine, left } = solveSkeletonAtPhase(exerciseId, phase);
  const trunkAxis = subtract(spine.head.position, spine.pelvis.position);
  const thighAxis = subtract(left.thigh.position, left.shin.position);

  expectAngle(toDegrees(vec3.angle(trunkAxis, thighAxis)), 0);
});

test.each(['plank', 'sidePlank'] as const)(
  '%s holds the shoulder above the elbow',
  (exerciseId) => {
    const { upperArm, forearm } = solveSkeletonAtPhase(exerciseId, 0.5).right;

    expect(getHorizontalDistance(upperArm, forearm)).toBeLessThan(STACKING_TOLERANCE_MM);
  },
);

test('lunge bends the rear knee to a right angle', () => {
  expectAngle(getKneeFlexion(solveSkeletonAtPhase('lunge', 0.25).right), 90);
});

test('chairDip stops with the elbows at a right angle', () => {
  const { upperArm, forearm, hand } = solveSkeletonAtPhase('chairDip', 0.5).left;

  expectAngle(getFlexion(upperArm, forearm, hand), 90);
});

test('romanianDeadlift bends the knees only slightly', () => {
  expectAngle(getKneeFlexion(solveSkeletonAtPhase('romanianDeadlift', 0.5).left), 20);
});
