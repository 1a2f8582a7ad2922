import type { TFunction } from 'i18next';

import { formatDuration } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';

export const raceDistancesKm = [5, 10];

export function formatFinishTime(distanceKm: number, speedKmh: number): string {
  return formatDuration((distanceKm * 3600) / speedKmh);
}

/** "5 km in 30:00 · 10 km in 1:00:00" */
export function describeFinishTimes(speedKmh: number, t: TFunction): string {
  return joinDetails(
    ...raceDistancesKm.map((distanceKm) =>
      t('pace.finishTime', { distanceKm, time: formatFinishTime(distanceKm, speedKmh) }),
    ),
  );
}
