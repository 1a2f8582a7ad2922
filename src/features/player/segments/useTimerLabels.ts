import { usePlayerState } from '@/activeWorkout/useActiveWorkout';
import { findCurrentSegment } from '@/domain/player/timeline';
import { formatMinutesAndSeconds } from '@/domain/units/duration';
import { useTranslation } from '@/i18n/TranslationProvider';
import type { ColorName } from '@/ui/tokens';

import { getPhaseColor } from '../phaseColor';
import { useSegmentFormatters } from '../useSegmentFormatters';

interface TimerLabels {
  title: string;
  titleColor: ColorName;
  caption: string | null;
}

export function useTimerLabels(): TimerLabels {
  const { t } = useTranslation();
  const state = usePlayerState();
  const { formatName, formatPosition } = useSegmentFormatters();
  const segment = findCurrentSegment(state);
  const name = segment === null ? t('player.getReady') : formatName(segment);
  if (state.status === 'paused') {
    return { title: t('player.paused'), titleColor: 'text', caption: name };
  }

  const titleColor = getPhaseColor(state);
  if (segment === null) return { title: name, titleColor, caption: null };
  // A Tabata round has its position in the tiles below.
  const position = segment.set === null ? formatPosition(segment) : null;
  const total = formatMinutesAndSeconds(segment.durationSec + state.restExtensionMs / 1000);
  return { title: name, titleColor, caption: position ?? t('player.ofTotal', { total }) };
}
