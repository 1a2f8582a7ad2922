import type { SetGroup } from '@/domain/session/setGroups';
import { formatDuration } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';

import { useUnitFormatters } from './useUnitFormatters';

/** Formats one group per line, as in "3 × 10 · 7.5 kg", "12 reps" or "5:00 · 6.0 km/h · 1%". */
export function useSetGroupFormatter(): (groups: readonly SetGroup[]) => string {
  const { t } = useTranslation();
  const { formatWeight, formatSpeed, formatIncline } = useUnitFormatters();

  function formatVolume({ setCount, repCount, durationSec }: SetGroup): string {
    const durationText = formatDuration(durationSec ?? 0);
    if (setCount > 1) return `${setCount} × ${repCount ?? durationText}`;
    return repCount === null ? durationText : t('workout.repCount', { count: repCount });
  }

  function formatGroup(group: SetGroup): string {
    const { weightKg, speedKmh, inclinePct } = group;
    return joinDetails(
      formatVolume(group),
      weightKg === null ? null : formatWeight(weightKg),
      speedKmh === null ? null : formatSpeed(speedKmh),
      inclinePct === null || inclinePct === 0 ? null : formatIncline(inclinePct),
    );
  }

  return (groups) => groups.map(formatGroup).join('\n');
}
