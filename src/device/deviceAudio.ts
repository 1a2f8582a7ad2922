import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';

import type { AppStateService, AudioService, BeepKind } from '@/services/services';

type SoundName = BeepKind | 'silence';

const soundAssets: Record<SoundName, number> = {
  countdown: require('../../assets/sounds/countdown.wav'),
  transition: require('../../assets/sounds/transition.wav'),
  silence: require('../../assets/sounds/silence.wav'),
};

export function createDeviceAudio(appState: AppStateService): AudioService {
  const players = new Map<SoundName, AudioPlayer>();
  let isGroupInProgress = false;
  let queueTail = Promise.resolve();

  /** Keeps native calls in order. A failure must not stop the workout or later calls. */
  function enqueueTask(task: () => Promise<void>): Promise<void> {
    queueTail = queueTail.then(task).catch((error: unknown) => {
      console.warn('audio session call failed', error);
    });
    return queueTail;
  }

  function getPlayer(name: SoundName): AudioPlayer {
    // Without this option, iOS deactivates the session when a clip ends, even during speech.
    const player =
      players.get(name) ?? createAudioPlayer(soundAssets[name], { keepAudioSessionActive: true });
    players.set(name, player);
    return player;
  }

  async function activateSession(shouldDuck: boolean): Promise<void> {
    isGroupInProgress = true;
    // Omitted fields are reset to native defaults, which mute cues or pause the user's music.
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: shouldDuck ? 'duckOthers' : 'mixWithOthers',
      shouldPlayInBackground: false,
    });
    await setIsAudioActiveAsync(true);
    if (shouldDuck) {
      // Android speech requests no audio focus; only a playing clip lowers other audio.
      const silencePlayer = getPlayer('silence');
      silencePlayer.loop = true;
      silencePlayer.play();
    } else {
      // On Android a player's media session can take the headset buttons from the music app.
      players.get('silence')?.remove();
      players.get('silence')?.release();
      players.delete('silence');
    }
  }

  async function deactivateSession(): Promise<void> {
    isGroupInProgress = false;
    for (const player of players.values()) player.pause();
    // iOS rejects while audio output is still winding down.
    await setIsAudioActiveAsync(false).catch(() => setIsAudioActiveAsync(false));
  }

  // On return to the foreground, expo-audio resumes the players that it paused on leaving.
  appState.subscribe((isForeground) => {
    if (!isForeground || players.size === 0) return;
    void enqueueTask(async () => {
      if (!isGroupInProgress) await deactivateSession();
    });
  });

  return {
    beginCueGroup: ({ shouldDuck }) => enqueueTask(() => activateSession(shouldDuck)),
    endCueGroup: () => enqueueTask(deactivateSession),
    playBeep(kind) {
      void enqueueTask(async () => {
        const player = getPlayer(kind);
        await player.seekTo(0);
        player.play();
      });
    },
  };
}
