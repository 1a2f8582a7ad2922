import { useTranslation } from 'react-i18next';

import type { RecordMeasure } from '@/domain/session/personalRecords';
import { formatSessionDistance } from '@/domain/session/sessionDistance';
import { formatDuration } from '@/domain/units/duration';
import { useSettings } from '@/queries/settings';

import { useUnitFormatters } from './useUnitFormatters';

/** Formats a result in the user's unit, as in "7.5 kg", "12 reps", "0:45" or "5.20 km". */
export function useMeasureFormatter(): (measure: RecordMeasure, value: number) => string {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const { formatWeight } = useUnitFormatters();
  return (measure, value) => {
    switch (measure) {
      case 'weightKg':
        return formatWeight(value);
      case 'repCount':
        return t('workout.repCount', { count: value });
      case 'durationSec':
        return formatDuration(value);
      case 'distanceKm':
        return `${formatSessionDistance(value, distanceUnit)} ${distanceUnit}`;
    }
  };
}
