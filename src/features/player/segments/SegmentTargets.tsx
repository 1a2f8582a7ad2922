import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { useState, type ReactElement } from 'react';

import { useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { intensityColors } from '@/components/intensityColors';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import { restExtensionSec } from '@/domain/player/reducePlayer';
import type { Segment, SequencePosition } from '@/domain/template/segment';
import { roundToDigits } from '@/domain/units/numbers';
import { formatSpeedValue, speedUnitSymbols } from '@/domain/units/speed';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';

import { TargetTile } from './TargetTile';
import { TreadmillSheet, type TreadmillTargets } from '../sheets/TreadmillSheet';

export function RunningTiles({ speedKmh, inclinePct }: TreadmillTargets): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const { formatPace } = useUnitFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetAction = { icon: ChevronsUpDown, onPress: (): void => setIsSheetOpen(true) };
  return (
    <>
      <TargetTile
        title={t('workout.measures.speed')}
        value={formatSpeedValue(speedKmh, distanceUnit)}
        caption={joinDetails(speedUnitSymbols[distanceUnit], formatPace(speedKmh))}
        action={{ label: t('player.controls.changeSpeed'), ...sheetAction }}
      />
      <TargetTile
        title={t('workout.measures.incline')}
        value={String(roundToDigits(inclinePct, 1))}
        caption="%"
        action={{ label: t('player.controls.changeIncline'), ...sheetAction }}
      />
      {isSheetOpen && (
        <TreadmillSheet
          speedKmh={speedKmh}
          inclinePct={inclinePct}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function CyclingTiles({ segment }: { segment: Segment }): ReactElement {
  const { t } = useTranslation();
  const { intensity, cadenceRpm } = segment;
  return (
    <>
      <TargetTile
        title={t('workout.measures.effort')}
        value={t(`workout.intensities.${intensity}`)}
        wordColor={intensityColors[intensity]}
        caption={t(`player.talkTests.${intensity === 'rest' ? 'easy' : intensity}`)}
      />
      <TargetTile
        title={t('workout.measures.cadence')}
        value={cadenceRpm === null ? t('player.anyCadence') : String(cadenceRpm)}
        wordColor={cadenceRpm === null ? 'text' : undefined}
        caption="rpm"
      />
    </>
  );
}

function PositionTile({
  title,
  position,
}: {
  title: string;
  position: SequencePosition;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TargetTile
      title={title}
      value={String(position.index + 1)}
      caption={t('player.ofTotal', { total: position.count })}
    />
  );
}

export function TabataTiles({
  round,
  set,
}: Record<'round' | 'set', SequencePosition>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PositionTile title={t('player.round')} position={round} />
      {set.count > 1 && <PositionTile title={t('player.set')} position={set} />}
    </>
  );
}

export function RestExtensionTile(): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();
  return (
    <TargetTile
      title={t('workout.segmentKinds.rest')}
      value={`+${restExtensionSec}`}
      caption={t('player.secondsCaption')}
      action={{
        label: t('player.controls.extendRestLabel', { count: restExtensionSec }),
        icon: ClockPlus,
        onPress: () => dispatch({ type: 'extendRest' }),
      }}
    />
  );
}
