import { createContext, use, useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useSettings } from '@/queries/settings';

import type { PlayerController } from './playerController';

const PlayerControllerContext = createContext<PlayerController | null>(null);

/** Provides `controller` and keeps its settings current. */
export function PlayerControllerProvider({
  controller,
  children,
}: PropsWithChildren<{ controller: PlayerController }>): ReactElement {
  const settings = useSettings();
  useEffect(() => controller.applySettings(settings), [controller, settings]);
  return <PlayerControllerContext value={controller}>{children}</PlayerControllerContext>;
}

export function usePlayerController(): PlayerController {
  const controller = use(PlayerControllerContext);
  if (controller === null)
    throw new Error('usePlayerController requires a PlayerControllerProvider');
  return controller;
}
