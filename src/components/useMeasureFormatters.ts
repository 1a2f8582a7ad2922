import type { RecordMeasure } from '@/domain/session/personalRecords';
import { formatSessionDistance } from '@/domain/session/sessionDistance';
import { formatDuration } from '@/domain/units/duration';
import { formatWeightValue } from '@/domain/units/weight';
import { appendUnit } from '@/i18n/appendUnit';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';

interface MeasureParts {
  valueText: string;
  /** Null for a duration. */
  unit: string | null;
}

/** Both functions convert to the user's unit. */
interface MeasureFormatters {
  formatMeasureParts: (measure: RecordMeasure, value: number) => MeasureParts;
  /** As in "7.5 kg", "12 reps", "0:45" or "5.20 km". */
  formatMeasure: (measure: RecordMeasure, value: number) => string;
}

export function useMeasureFormatters(): MeasureFormatters {
  const { t } = useTranslation();
  const { distanceUnit, weightUnit } = useSettings();

  function formatMeasureParts(measure: RecordMeasure, value: number): MeasureParts {
    switch (measure) {
      case 'weightKg':
        return { valueText: formatWeightValue(value, weightUnit), unit: weightUnit };
      case 'repCount':
        return { valueText: String(value), unit: t('progress.repsUnit', { count: value }) };
      case 'durationSec':
        return { valueText: formatDuration(value), unit: null };
      case 'distanceKm':
        return { valueText: formatSessionDistance(value, distanceUnit), unit: distanceUnit };
    }
  }

  function formatMeasure(measure: RecordMeasure, value: number): string {
    // Korean has no space before its counter.
    if (measure === 'repCount') return t('workout.repCount', { count: value });
    const { valueText, unit } = formatMeasureParts(measure, value);
    return unit === null ? valueText : appendUnit(valueText, unit);
  }

  return { formatMeasureParts, formatMeasure };
}
