import type { ReactElement } from 'react';

import { usePlayerState, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { canAdjustTarget, findCorrectableSet } from '@/domain/player/adjustments';
import { templateLimits } from '@/domain/template/limits';
import { convertToKg, formatWeightValue, weightRanges } from '@/domain/units/weight';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';

import { AdjustmentControl, AdjustmentSheet } from './AdjustmentSheet';
import { useAdjustTarget } from './useAdjustTarget';
import { useSegmentFormatters } from '../useSegmentFormatters';

const weightStep = 0.5;

/** Corrects the current set or, during a rest, the set before it. */
export function SetCorrectionSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();
  const { weightUnit } = useSettings();
  const { formatName, formatPosition } = useSegmentFormatters();
  const adjustWeight = useAdjustTarget('weightKg', (value) => formatWeightValue(value, weightUnit));
  const segment = findCorrectableSet(usePlayerState());
  if (segment === null) return null;
  return (
    <AdjustmentSheet
      title={formatName(segment)}
      subtitle={formatPosition(segment) ?? undefined}
      onClose={onClose}
    >
      {segment.repCount !== null && (
        <AdjustmentControl
          label={t('workout.measures.reps')}
          value={segment.repCount}
          range={templateLimits.repCount}
          step={1}
          largeSteps={[2, 5]}
          onChange={(value) => dispatch({ type: 'adjust', target: 'repCount', value })}
        />
      )}
      {canAdjustTarget(segment, 'weightKg') && (
        <AdjustmentControl
          label={t('workout.measures.weight')}
          unit={weightUnit}
          value={Number(formatWeightValue(segment.weightKg ?? 0, weightUnit))}
          range={{ ...weightRanges[weightUnit], min: weightStep }}
          step={weightStep}
          largeSteps={[2.5, 5]}
          onChange={(weight) => adjustWeight(convertToKg(weight, weightUnit))}
        />
      )}
    </AdjustmentSheet>
  );
}
