import { useTranslation } from 'react-i18next';

import { useUnitFormatters } from '@/components/useUnitFormatters';
import { getExercise } from '@/domain/exercise/catalog';
import { isCyclingInterval } from '@/domain/player/timeline';
import type { Segment } from '@/domain/template/segment';
import { formatDuration } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { useLanguage } from '@/i18n/useLanguage';

interface SegmentFormatters {
  formatName: (segment: Segment) => string;
  /** "Set 2 of 3"; null for a rest or a segment that does not repeat. */
  formatPosition: (segment: Segment) => string | null;
  /** "12 reps · 7.5 kg" or "1:00 · 6.0 km/h · 0%". */
  formatTargets: (segment: Segment) => string;
}

export function useSegmentFormatters(): SegmentFormatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatSpeed, formatIncline, formatCadence, formatWeight } = useUnitFormatters();
  return {
    formatName: ({ exerciseId, kind }) =>
      exerciseId === null
        ? t(`workout.segmentKinds.${kind}`)
        : getExercise(exerciseId).name[language],

    formatPosition: ({ kind, set, round }) => {
      const position = round ?? set;
      if (kind === 'rest' || position === null || position.count === 1) return null;
      const roundKey = set === null ? 'interval' : 'round';
      return t(`player.positions.${round === null ? 'set' : roundKey}`, {
        ordinal: position.index + 1,
        total: position.count,
      });
    },

    formatTargets: (segment) => {
      const { repCount, durationSec, weightKg, speedKmh, inclinePct, cadenceRpm } = segment;
      return joinDetails(
        repCount === null
          ? formatDuration(durationSec)
          : t('workout.repCount', { count: repCount }),
        weightKg === null ? null : formatWeight(weightKg),
        speedKmh === null ? null : formatSpeed(speedKmh),
        inclinePct === null ? null : formatIncline(inclinePct),
        isCyclingInterval(segment) ? t(`workout.intensities.${segment.intensity}`) : null,
        cadenceRpm === null ? null : formatCadence(cadenceRpm),
      );
    },
  };
}
