import { buildTabata } from '@test/support/playerSteps';
import { createTestPlayer, playWorkout } from '@test/support/testPlayer';

const tabata = buildTabata();

async function createSlowVoicePlayer(nextDurationMs: number) {
  const player = await createTestPlayer();
  player.services.speech.getDurationMs = (text) => (text.startsWith('Next') ? nextDurationMs : 400);
  return player;
}

describe('speech', () => {
  test('drops "three" and keeps "two" and "one" on time if "Next" takes 2.6 s', async () => {
    const player = await createSlowVoicePlayer(2600);
    await player.playWorkout(tabata, [9]);

    expect(player.getTranscript().slice(1)).toEqual(['0:05 Next: work', '0:08 two', '0:09 one']);
  });

  test('still vibrates for a dropped number', async () => {
    const player = await createSlowVoicePlayer(2600);
    await player.playWorkout(tabata, [9]);

    expect(player.listHaptics()).toEqual(['countdown', 'countdown', 'countdown']);
  });

  test('interrupts an unfinished "Next" with an opening cue that names the segment', async () => {
    const player = await createSlowVoicePlayer(6000);
    await player.playWorkout(tabata, [10]);

    expect(player.getTranscript().slice(1)).toEqual([
      '0:05 Next: work',
      '0:10 Work. Go. Twenty seconds.',
    ]);
  });

  test('awaits stop() before an interrupting cue', async () => {
    const player = await createSlowVoicePlayer(6000);
    const { speech, clock } = player.services;
    speech.stop = () => new Promise((resolve) => clock.scheduleTimeout(resolve, 200));
    await player.playWorkout(tabata, [11]);

    expect(player.getTranscript().at(-1)).toMatch(/^0:10.2 /);
  });

  test.each([
    [800, ['0:00.8 Starting workout. Get ready.']],
    [1200, []],
  ])('after a voice check of %i ms begins with %j', async (delayMs, expectedTranscript) => {
    const player = await createTestPlayer();
    const { speech, clock } = player.services;
    speech.getVoiceAvailability = () =>
      new Promise((resolve) => clock.scheduleTimeout(() => resolve('available'), delayMs));
    await player.playWorkout(tabata, [4]);

    expect(player.getTranscript()).toEqual(expectedTranscript);
  });

  test('uses the voice language and rate of the settings', async () => {
    const player = await playWorkout(tabata, [], {
      settings: { voiceLanguage: 'ko', speechRate: 1.2 },
    });

    expect(player.services.speech.utterances).toMatchObject([{ language: 'ko', rate: 1.2 }]);
  });

  test('is silent while muted', async () => {
    const steps = [
      { type: 'setMuted', isMuted: true },
      8.5,
      { type: 'setMuted', isMuted: false },
      1,
    ] as const;
    const player = await playWorkout(tabata, steps);

    expect(player.getTranscript().slice(1)).toEqual(['0:09 one']);
  });
});

describe('haptics', () => {
  test('differ for work and rest', async () => {
    const player = await playWorkout(tabata, [30], { settings: { isCountdownEnabled: false } });

    expect(player.listHaptics()).toEqual(['work', 'rest']);
  });

  test('can be switched off', async () => {
    const player = await playWorkout(tabata, [30], { settings: { isHapticsEnabled: false } });

    expect(player.listHaptics()).toEqual([]);
  });
});

describe.each([
  {
    fault: 'a missing voice',
    speechFields: { availability: { en: 'unavailable' } },
    utteranceCount: 0,
  },
  { fault: 'two failed utterances', speechFields: { result: 'failed' }, utteranceCount: 2 },
])('after $fault', ({ speechFields, utteranceCount }) => {
  async function playWithFault() {
    const player = await createTestPlayer({ settings: { isHapticsEnabled: false } });
    Object.assign(player.services.speech, speechFields);
    await player.playWorkout(tabata, [30]);
    return player;
  }

  test('the user is warned once', async () => {
    expect((await playWithFault()).onWarning.mock.calls).toEqual([['voiceUnavailable']]);
  });

  test('nothing more is spoken', async () => {
    expect((await playWithFault()).getTranscript()).toHaveLength(utteranceCount);
  });

  test('haptics play although they are switched off', async () => {
    expect((await playWithFault()).listHaptics()).toContain('rest');
  });
});

test('a voice that failed speaks again after a retry', async () => {
  const player = await createTestPlayer();
  player.services.speech.result = 'failed';
  await player.playWorkout(tabata, [20]);
  player.services.speech.result = 'ended';
  player.controller.getRunner()!.retryVoice();
  await player.applySteps([5]);

  expect(player.getTranscript().at(-1)).toBe('0:25 Next: rest');
});

test('a voice of unknown availability is used', async () => {
  const player = await createTestPlayer();
  player.services.speech.availability.en = 'unknown';
  await player.playWorkout(tabata, []);

  expect(player.getTranscript()).toHaveLength(1);
});

describe('cue groups', () => {
  test('"Next", the countdown and the opening cue lower the music once', async () => {
    const player = await playWorkout(tabata, [4]);
    const { audio } = player.services;
    jest.clearAllMocks();
    await player.applySteps([6.5]);

    expect(audio.beginCueGroup.mock.calls).toEqual([[{ shouldDuck: true }]]);
    expect(audio.endCueGroup).not.toHaveBeenCalled();
  });

  test('the music is restored after the opening cue', async () => {
    const player = await playWorkout(tabata, [10.5]);
    jest.clearAllMocks();
    await player.applySteps([1]);

    expect(player.services.audio.endCueGroup).toHaveBeenCalledTimes(1);
  });

  test.each(['pause', 'end', 'extendRest', { type: 'setMuted', isMuted: true }] as const)(
    '%j during a countdown restores the music',
    async (step) => {
      const player = await playWorkout(tabata, [37.5]);
      jest.clearAllMocks();
      await player.applySteps([step]);

      expect(player.services.audio.endCueGroup).toHaveBeenCalledTimes(1);
    },
  );

  test('the background stops speech and restores the music synchronously', async () => {
    const { services } = await playWorkout(tabata, [0.1]);
    const stopSpeech = jest.spyOn(services.speech, 'stop');
    services.appState.setForeground(false);

    expect(stopSpeech).toHaveBeenCalledTimes(1);
    expect(services.audio.endCueGroup).toHaveBeenCalledTimes(1);
  });

  test('ducking can be switched off', async () => {
    const player = await playWorkout(tabata, [], { settings: { isDuckingEnabled: false } });

    expect(player.services.audio.beginCueGroup).toHaveBeenCalledWith({ shouldDuck: false });
  });
});

describe('beeps', () => {
  const beepsOnly = { settings: { isBeepEnabled: true, isVoiceEnabled: false } };

  test('are off by default', async () => {
    expect((await playWorkout(tabata, [10])).services.audio.playBeep).not.toHaveBeenCalled();
  });

  test('mark the countdown and the transition with the voice off', async () => {
    const player = await playWorkout(tabata, [10], beepsOnly);

    expect(player.services.audio.playBeep.mock.calls.flat()).toEqual([
      'countdown',
      'countdown',
      'countdown',
      'transition',
    ]);
    expect(player.getTranscript()).toEqual([]);
  });

  test('are not cut off by the end of their cue group', async () => {
    const player = await playWorkout(tabata, [10.4], beepsOnly);

    expect(player.services.audio.endCueGroup).not.toHaveBeenCalled();
  });
});
