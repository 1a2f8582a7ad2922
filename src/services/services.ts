import type { Language } from '@/domain/language';
import type { Weekday } from '@/domain/plan/localDate';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement with positional parameters and returns its rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
}

export interface SqliteService {
  openConnection(): Promise<SqlConnection>;
  /** Reads the raw file, so that a database that cannot be opened can still be exported. */
  readDatabaseFile(): Promise<Uint8Array>;
}

export interface Clock {
  /** Epoch time. Includes device sleep, and moves when the user changes the clock. */
  getNowMs(): number;
  /** Never moves backwards, but excludes device sleep. */
  getMonotonicMs(): number;
  /** Returns a function that cancels the timeout. */
  scheduleTimeout(callback: () => void, delayMs: number): () => void;
}

export type VoiceAvailability = 'available' | 'unavailable' | 'unknown';

export interface Utterance {
  text: string;
  language: Language;
  /** Multiplier of the normal speech rate. */
  rate: number;
}

/** `ended` covers both completion and interruption, which iOS does not distinguish reliably. */
export type UtteranceResult = 'ended' | 'failed';

export interface SpeechService {
  /** Never rejects, and resolves with `unknown` after a timeout. Also starts the engine. */
  getVoiceAvailability(language: Language): Promise<VoiceAvailability>;
  /** Never rejects. `failed` means that the engine reported an error or did not start in time. */
  speak(utterance: Utterance): Promise<UtteranceResult>;
  /** Never rejects. Ends the current utterance, whose `speak` promise resolves with `ended`. */
  stop(): Promise<void>;
}

export type BeepKind = 'countdown' | 'transition';

/** No method rejects or throws: a workout continues without audio. Calls apply in call order. */
export interface AudioService {
  /** Makes cues audible with the iOS silent switch on, and optionally lowers other audio. */
  beginCueGroup(options: { shouldDuck: boolean }): Promise<void>;
  /** Restores other audio. Safe to call when no group is in progress. */
  endCueGroup(): Promise<void>;
  /** Audible only within a cue group. A beep lasts at most 400 ms. */
  playBeep(kind: BeepKind): void;
}

export type HapticPattern = 'work' | 'rest' | 'countdown' | 'switchSides' | 'finish';

export interface HapticsService {
  playPattern(pattern: HapticPattern): void;
}

export interface KeepAwakeService {
  /** Prevents auto-lock until the returned function is called. */
  keepScreenAwake(): () => void;
}

export interface AppStateService {
  /** The iOS `inactive` state counts as foreground. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LocaleService {
  getLanguage(): Language;
  getFirstWeekday(): Weekday;
}

export type PickFileResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge' }
  | { status: 'canceled' };

export interface SharedFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileService {
  /** Opens the system document picker. A file over `maxByteCount` is not read. */
  pickFile(options: { maxByteCount: number }): Promise<PickFileResult>;
  /** Opens the system share sheet. Resolves on cancellation too. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the cached copy that `shareFile` leaves for the receiving app. */
  deleteSharedFiles(): Promise<void>;
}

/** Everything that the app needs from its host. Each entry point supplies an implementation. */
export interface Services {
  sqlite: SqliteService;
  clock: Clock;
  speech: SpeechService;
  audio: AudioService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  appState: AppStateService;
  locale: LocaleService;
  files: FileService;
  /** Returns a new UUID. */
  createId(): string;
  hideSplashScreen(): void;
}
