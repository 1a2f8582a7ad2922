import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Session } from '@/domain/session/session';
import { formatSessionDistance, hasDistance } from '@/domain/session/sessionDistance';
import { getSessionTotals } from '@/domain/session/sessionTotals';
import { formatDuration, formatMinutesAndSeconds } from '@/domain/units/duration';
import { sumBy } from '@/domain/units/numbers';
import { getPaceSec } from '@/domain/units/pace';
import { formatSpeedValue, speedUnitSymbols } from '@/domain/units/speed';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Flex';
import { Statistic } from '@/ui/Statistic';

interface Figure {
  label: string;
  value: string;
  unit?: string;
}

const setLabelKeys = {
  strength: 'workout.measures.sets',
  tabata: 'workout.measures.rounds',
  running: 'history.statistics.intervals',
  cycling: 'history.statistics.stages',
} as const;

/** The window width that each character needs for the figures to fit one row at the large size. */
const largeCharacterWidth = 21;

/** The distance with the average pace or speed. Empty if the session has no distance. */
function useDistanceFigures(session: Session): Figure[] {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const { averageSpeedKmh } = getSessionTotals(session);
  if (session.distanceKm === null || averageSpeedKmh === null) return [];
  const distance = {
    label: t('workout.measures.distance'),
    value: formatSessionDistance(session.distanceKm, distanceUnit),
    unit: distanceUnit,
  };
  const pace = {
    label: t('workout.measures.pace'),
    value: formatMinutesAndSeconds(getPaceSec(averageSpeedKmh, distanceUnit)),
    unit: `/${distanceUnit}`,
  };
  const speed = {
    label: t('workout.measures.speed'),
    value: formatSpeedValue(averageSpeedKmh, distanceUnit),
    unit: speedUnitSymbols[distanceUnit],
  };
  return [distance, session.type === 'running' ? pace : speed];
}

/** The completed sets with their repetitions or time. Empty if the session has no segments. */
function useSetFigures(session: Session): Figure[] {
  const { t } = useTranslation();
  const { plannedSetCount, completedSetCount, repCount, workSec } = getSessionTotals(session);
  if (plannedSetCount === 0) return [];
  const sets = {
    label: t(setLabelKeys[session.type]),
    value: String(completedSetCount),
    unit: t('history.statistics.ofTotal', { total: plannedSetCount }),
  };
  if (hasDistance(session.type)) return [sets];
  return repCount === null
    ? [sets, { label: t('history.statistics.workTime'), value: formatDuration(workSec) }]
    : [sets, { label: t('workout.measures.reps'), value: String(repCount) }];
}

export function SessionStatistics({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const distanceFigures = useDistanceFigures(session);
  const setFigures = useSetFigures(session);
  const figures: Figure[] = [
    { label: t('workout.measures.duration'), value: formatDuration(session.activeSec) },
    ...(distanceFigures.length > 0 ? distanceFigures : setFigures),
  ];
  const characterCount = sumBy(figures, ({ value, unit = '' }) => value.length + unit.length);
  const size = characterCount * largeCharacterWidth <= width ? 'statistic' : 'figure';
  return (
    <Card>
      <Row gap="sm" wraps>
        {figures.map((figure) => (
          <Statistic key={figure.label} {...figure} size={size} isCentered />
        ))}
      </Row>
    </Card>
  );
}
