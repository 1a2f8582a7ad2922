/** In the order of the `pace` attribute's values, 0 to 4. */
export const races = ['mile', 'fiveKm', 'tenKm', 'halfMarathon', 'marathon'] as const;
export type Race = (typeof races)[number];

export const lengthUnits = ['seconds', 'metres'] as const;
export type LengthUnit = (typeof lengthUnits)[number];

/** One part of a step: the whole step, or the on or off part of `IntervalsT`. */
export interface ZwoPhase {
  /** In the workout's `lengthUnit`. */
  length: number;
  /** A fraction of FTP for cycling and of a race speed for running. For a ramp, its mean. */
  power: number;
  /** End power minus start power; 0 unless the phase is a ramp. */
  powerDelta: number;
  cadenceRpm: number | null;
  /** As written, which is a fraction in some files and a percentage in others. */
  incline: number;
}

export interface ZwoStep {
  /** One-based position in the file, for error messages. */
  stepNumber: number;
  kind: 'warmup' | 'main' | 'cooldown';
  repeatCount: number;
  /** The race whose speed a running step's power refers to. */
  race: Race | null;
  phases: ZwoPhase[];
}

export interface ZwoWorkout {
  name: string;
  sport: 'cycling' | 'running';
  /** Null if the file does not declare it. */
  lengthUnit: LengthUnit | null;
  steps: ZwoStep[];
}
