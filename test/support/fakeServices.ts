import type { Language } from '@/domain/language';
import type { Weekday } from '@/domain/plan/localDate';
import type { PickFileResult, SharedFile } from '@/services/services';

import { createFakeClock } from './fakeClock';
import { createFakeSpeech } from './fakeSpeech';
import { createTestSqlite } from './testSqlite';

export interface FakeServicesOptions {
  nowMs?: number;
  language?: Language;
  firstWeekday?: Weekday;
  /** Reuses the database of an earlier launch. */
  sqlite?: Awaited<ReturnType<typeof createTestSqlite>>;
}

export function createFakeAppState() {
  let isForeground = true;
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    isForeground: () => isForeground,
    subscribe(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground(value: boolean) {
      isForeground = value;
      [...listeners].forEach((listener) => listener(value));
    },
  };
}

let idCount = 0;

export async function createFakeServices(options: FakeServicesOptions = {}) {
  const { nowMs, language = 'en', firstWeekday = 1 } = options;
  const clock = createFakeClock(nowMs);
  const keepAwake = {
    isActive: false,
    keepScreenAwake() {
      keepAwake.isActive = true;
      return () => {
        keepAwake.isActive = false;
      };
    },
  };
  return {
    sqlite: options.sqlite ?? (await createTestSqlite()),
    clock,
    speech: createFakeSpeech(clock),
    audio: {
      beginCueGroup: jest.fn(async () => {}),
      endCueGroup: jest.fn(async () => {}),
      playBeep: jest.fn(),
    },
    haptics: { playPattern: jest.fn() },
    keepAwake,
    appState: createFakeAppState(),
    locale: { getLanguage: () => language, getFirstWeekday: () => firstWeekday },
    files: {
      pickFile: jest.fn(async (): Promise<PickFileResult> => ({ status: 'canceled' })),
      shareFile: jest.fn(async (_file: SharedFile) => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    createId() {
      idCount += 1;
      return `id-${idCount}`;
    },
    hideSplashScreen: jest.fn(),
  };
}
