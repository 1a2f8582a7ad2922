import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceKeepAwake } from './deviceKeepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(() => Promise.reject(new Error('the Activity is gone'))),
}));

test('deactivates the tag that it activated', () => {
  const releaseScreen = deviceKeepAwake.keepScreenAwake();
  releaseScreen();

  const [activatedTag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall!;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activatedTag);
});
