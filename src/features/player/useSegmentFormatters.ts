import { useUnitFormatters } from '@/components/useUnitFormatters';
import { getExercise } from '@/domain/exercise/catalog';
import { isCyclingInterval } from '@/domain/player/timeline';
import type { Segment, SequencePosition } from '@/domain/template/segment';
import { formatDuration } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';

interface SegmentFormatters {
  formatName: (segment: Segment) => string;
  /** "Round 2 of 8" and "Set 1 of 3"; empty for a rest or a segment that does not repeat. */
  listPositions: (segment: Segment) => string[];
  /** The positions on one line, or null without any. */
  formatPosition: (segment: Segment) => string | null;
  /** "12 reps · 7.5 kg" or "1:00 · 6.0 km/h · 0%". */
  formatTargets: (segment: Segment) => string;
}

export function useSegmentFormatters(): SegmentFormatters {
  const { t, language } = useTranslation();
  const { formatSpeed, formatIncline, formatCadence, formatWeight } = useUnitFormatters();

  function formatOrdinal(
    unit: 'set' | 'round' | 'interval',
    position: SequencePosition | null,
  ): string | null {
    if (position === null || position.count === 1) return null;
    return t(`player.positions.${unit}`, { ordinal: position.index + 1, total: position.count });
  }

  function listPositions({ kind, set, round }: Segment): string[] {
    if (kind === 'rest') return [];
    const roundText = formatOrdinal(set === null ? 'interval' : 'round', round);
    return [roundText, formatOrdinal('set', set)].filter((text) => text !== null);
  }

  return {
    formatName: ({ exerciseId, kind }) =>
      exerciseId === null
        ? t(`workout.segmentKinds.${kind}`)
        : getExercise(exerciseId).name[language],

    listPositions,
    formatPosition: (segment) => joinDetails(...listPositions(segment)) || null,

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
