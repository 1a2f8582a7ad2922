import { trigger, triggerPattern } from 'react-native-haptic-feedback';

import { deviceHaptics } from './deviceHaptics';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
  triggerPattern: jest.fn(),
}));

const expectedOptions = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };
const fullPulse = { type: 'continuous', intensity: 1 };

test('work is two pulses', () => {
  deviceHaptics.playPattern('work');

  expect(triggerPattern).toHaveBeenLastCalledWith(
    [
      { ...fullPulse, time: 0, duration: 300 },
      { ...fullPulse, time: 450, duration: 300 },
    ],
    expectedOptions,
  );
});

test('rest is one long pulse', () => {
  deviceHaptics.playPattern('rest');

  expect(triggerPattern).toHaveBeenLastCalledWith(
    [{ ...fullPulse, time: 0, duration: 500 }],
    expectedOptions,
  );
});

test('a countdown number is a heavy impact', () => {
  deviceHaptics.playPattern('countdown');

  expect(trigger).toHaveBeenLastCalledWith('impactHeavy', expectedOptions);
});
