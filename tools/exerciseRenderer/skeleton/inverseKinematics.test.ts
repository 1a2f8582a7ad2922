import { solveMiddleJoint, type TwoBoneChain } from './inverseKinematics';

const CHAIN: TwoBoneChain = {
  root: [0, 800, 0],
  target: [0, 0, 0],
  upperLength: 500,
  lowerLength: 500,
  bendDirection: [0, 0, 1],
};

test('bends the joint towards bendDirection and keeps both bone lengths', () => {
  expect(solveMiddleJoint(CHAIN)).toEqual([0, 400, 300]);
});

test('rejects a target that is out of reach', () => {
  expect(() => solveMiddleJoint({ ...CHAIN, root: [0, 1010, 0] })).toThrow(
    'target distance 1010.0 mm exceeds the chain length 1000 mm',
  );
});
