import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

interface Tone {
  frequencyHz: number;
  durationSec: number;
}

const sampleRateHz = 22_050;
const peakAmplitude = 0.7 * 0x7fff;
/** A tone that starts or stops abruptly clicks. */
const fadeDurationSec = 0.01;

const tonesByName: Record<string, Tone> = {
  countdown: { frequencyHz: 880, durationSec: 0.12 },
  transition: { frequencyHz: 1320, durationSec: 0.35 },
  silence: { frequencyHz: 0, durationSec: 1 },
};

function encodeTone({ frequencyHz, durationSec }: Tone): Uint8Array {
  const samples = Int16Array.from({ length: durationSec * sampleRateHz }, (_, sampleIndex) => {
    const timeSec = sampleIndex / sampleRateHz;
    const gain = Math.min(1, Math.min(timeSec, durationSec - timeSec) / fadeDurationSec);
    return peakAmplitude * gain * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  });
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, sampleRateHz, '16', samples);
  return waveFile.toBuffer();
}

for (const [name, tone] of Object.entries(tonesByName)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeTone(tone));
}
