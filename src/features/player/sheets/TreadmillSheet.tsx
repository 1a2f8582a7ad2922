import type { ReactElement } from 'react';

import { useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { DistanceUnitToggle } from '@/components/DistanceUnitToggle';
import { templateLimits } from '@/domain/template/limits';
import { convertToKm } from '@/domain/units/distance';
import { formatSpeedValue, speedRanges, speedUnitSymbols } from '@/domain/units/speed';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';

import { AdjustmentControl, AdjustmentSheet } from './AdjustmentSheet';
import { useAdjustTarget } from './useAdjustTarget';

export interface TreadmillTargets {
  speedKmh: number;
  inclinePct: number;
}

export function TreadmillSheet({
  speedKmh,
  inclinePct,
  onClose,
}: TreadmillTargets & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();
  const { distanceUnit } = useSettings();
  const adjustSpeed = useAdjustTarget('speedKmh', (value) => formatSpeedValue(value, distanceUnit));
  const speedText = formatSpeedValue(speedKmh, distanceUnit);
  return (
    <AdjustmentSheet
      title={t('player.treadmill.title')}
      subtitle={t('player.treadmill.subtitle')}
      onClose={onClose}
      footerAccessory={<DistanceUnitToggle />}
    >
      <AdjustmentControl
        label={t('workout.measures.speed')}
        unit={speedUnitSymbols[distanceUnit]}
        value={Number(speedText)}
        valueText={speedText}
        range={speedRanges[distanceUnit]}
        step={0.1}
        largeSteps={[0.5, 1]}
        onChange={(speed) => adjustSpeed(convertToKm(speed, distanceUnit))}
      />
      <AdjustmentControl
        label={t('workout.measures.incline')}
        unit="%"
        value={inclinePct}
        range={templateLimits.inclinePct}
        step={0.5}
        largeSteps={[1, 3]}
        onChange={(value) => dispatch({ type: 'adjust', target: 'inclinePct', value })}
      />
    </AdjustmentSheet>
  );
}
