import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createFakeAppState } from '@test/support/fakeServices';

import { createDeviceAudio } from './deviceAudio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

function setUpAudio() {
  const nativeCalls: string[] = [];
  const player = {
    loop: false,
    play: jest.fn(() => nativeCalls.push('play')),
    pause: () => nativeCalls.push('pause'),
    seekTo: async () => nativeCalls.push('rewind'),
    remove: () => nativeCalls.push('remove'),
    release: () => nativeCalls.push('release'),
  };
  (createAudioPlayer as jest.Mock).mockReset().mockReturnValue(player);
  jest.mocked(setIsAudioActiveAsync).mockImplementation(async (isActive) => {
    nativeCalls.push(isActive ? 'activate' : 'deactivate');
  });
  const appState = createFakeAppState();
  return { audio: createDeviceAudio(appState), appState, player, nativeCalls };
}

test.each([
  [true, 'duckOthers'],
  [false, 'mixWithOthers'],
])('shouldDuck %s plays in silent mode with %s', async (shouldDuck, interruptionMode) => {
  await setUpAudio().audio.beginCueGroup({ shouldDuck });

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode,
    shouldPlayInBackground: false,
  });
});

test('loops the silent clip while ducking', async () => {
  const { audio, player } = setUpAudio();
  await audio.beginCueGroup({ shouldDuck: true });

  expect(player.loop).toBe(true);
});

test('applies calls in order when the caller does not await them', async () => {
  const { audio, nativeCalls } = setUpAudio();
  void audio.beginCueGroup({ shouldDuck: true });
  await audio.endCueGroup();

  expect(nativeCalls).toEqual(['activate', 'play', 'pause', 'deactivate']);
});

test('creates no player without ducking', async () => {
  await setUpAudio().audio.beginCueGroup({ shouldDuck: false });

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('releases the silent player once ducking is off', async () => {
  const { audio, nativeCalls } = setUpAudio();
  await audio.beginCueGroup({ shouldDuck: true });
  await audio.beginCueGroup({ shouldDuck: false });

  expect(nativeCalls.slice(-2)).toEqual(['remove', 'release']);
});

test('retries a rejected deactivation', async () => {
  const { audio, nativeCalls } = setUpAudio();
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('session is busy'));
  await audio.endCueGroup();

  expect(nativeCalls).toEqual(['deactivate']);
});

test('resolves when play throws', async () => {
  const { audio, player } = setUpAudio();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  player.play.mockImplementation(() => {
    throw new Error('session activation failed');
  });

  await expect(audio.beginCueGroup({ shouldDuck: true })).resolves.toBeUndefined();
});

test('pauses a resumed player on return to the foreground', async () => {
  const { audio, appState, nativeCalls } = setUpAudio();
  await audio.beginCueGroup({ shouldDuck: true });
  await audio.endCueGroup();
  nativeCalls.length = 0;
  appState.setForeground(true);
  await jest.runAllTimersAsync();

  expect(nativeCalls).toEqual(['pause', 'deactivate']);
});

test('rewinds a beep before playing it', async () => {
  const { audio, nativeCalls } = setUpAudio();
  audio.playBeep('countdown');
  await jest.runAllTimersAsync();

  expect(nativeCalls).toEqual(['rewind', 'play']);
});
