import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceSpeech } from './deviceSpeech';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(),
}));

const utterance = { text: '시작', language: 'ko', rate: 1 } as const;
const getVoices = jest.mocked(Speech.getAvailableVoicesAsync);

function getNativeOptions() {
  return jest.mocked(Speech.speak).mock.lastCall![1]!;
}

function installVoice(language: string, identifier = 'voice') {
  getVoices.mockResolvedValue([{ language, identifier } as Speech.Voice]);
}

describe('getVoiceAvailability', () => {
  test.each(['ko-KR', 'ko', 'KO_kr', 'kor'])('accepts a voice tagged %s', async (tag) => {
    installVoice(tag);

    expect(await createDeviceSpeech().getVoiceAvailability('ko')).toBe('available');
  });

  test('does not mistake Konkani for Korean', async () => {
    installVoice('kok-IN');

    expect(await createDeviceSpeech().getVoiceAvailability('ko')).toBe('unavailable');
  });

  test('ignores a voice that needs the network', async () => {
    installVoice('ko-KR', 'ko-kr-x-ism-network');

    expect(await createDeviceSpeech().getVoiceAvailability('ko')).toBe('unavailable');
  });

  test('is unknown when the request rejects', async () => {
    getVoices.mockRejectedValue(new Error('engine failed'));

    expect(await createDeviceSpeech().getVoiceAvailability('ko')).toBe('unknown');
  });

  test('is unknown when the request stays pending for 3 s', async () => {
    getVoices.mockReturnValue(new Promise(() => {}));
    const availability = createDeviceSpeech().getVoiceAvailability('ko');
    jest.advanceTimersByTime(3000);

    expect(await availability).toBe('unknown');
  });
});

describe('speak', () => {
  test('passes a region on iOS and a bare language on Android', () => {
    void createDeviceSpeech().speak(utterance);

    expect(getNativeOptions().language).toBe(Platform.select({ ios: 'ko-KR', android: 'ko' }));
  });

  test('narrows the rate on iOS only', () => {
    void createDeviceSpeech().speak({ ...utterance, rate: 1.5 });

    expect(getNativeOptions().rate).toBe(Platform.select({ ios: 1.15, android: 1.5 }));
  });

  test.each([
    ['onDone', 'ended'],
    ['onStopped', 'ended'],
    ['onError', 'failed'],
  ] as const)('reports %s as %s', async (callbackName, expectedResult) => {
    const result = createDeviceSpeech().speak(utterance);
    (getNativeOptions()[callbackName] as () => void)();

    expect(await result).toBe(expectedResult);
  });

  test('fails when the engine does not start within 3 s', async () => {
    const result = createDeviceSpeech().speak(utterance);
    jest.advanceTimersByTime(3000);

    expect(await result).toBe('failed');
  });

  test('removes an utterance that did not start from the native queue', () => {
    void createDeviceSpeech().speak(utterance);
    jest.advanceTimersByTime(3000);

    expect(Speech.stop).toHaveBeenCalled();
  });

  test('ends when a started utterance sends no further callback', async () => {
    const result = createDeviceSpeech().speak(utterance);
    getNativeOptions().onStart!();
    jest.advanceTimersByTime(15_000);

    expect(await result).toBe('ended');
  });

  test('ends on stop without a native callback', async () => {
    const speech = createDeviceSpeech();
    const result = speech.speak(utterance);
    await speech.stop();

    expect(await result).toBe('ended');
  });
});
