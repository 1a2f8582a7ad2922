import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';

import type { ExerciseId } from '@/domain/exercise/exercise';
import {
  setMeasures,
  type DatedSetValues,
  type SetMeasure,
} from '@/domain/session/exerciseProgress';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useExerciseHistory } from '@/queries/progress';
import { useSettings } from '@/queries/settings';
import { Card, Divider, ListCard } from '@/ui/Card';
import { ColumnChart, useChartLayout } from '@/ui/ColumnChart';
import { Column, Row } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { QueryContent } from '@/ui/QueryContent';
import { SectionHeader } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';

import { MeasureFigure } from './MeasureFigure';
import { useMeasureFormatters } from './useMeasureFormatters';

function BestSet({ bestSet }: { bestSet: DatedSetValues }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { formatMeasure } = useMeasureFormatters();
  const figures = setMeasures.flatMap((measure) => {
    const value = bestSet[measure];
    return value === null ? [] : { measure, value };
  });
  const dateText = formatDate(bestSet.localDate, 'shortMonthDayYear');
  const caption = joinDetails(t('progress.exercise.bestSet'), dateText);
  const resultText = figures.map(({ measure, value }) => formatMeasure(measure, value)).join(' × ');
  return (
    <Row gap="md" accessible role="group" aria-label={`${caption}: ${resultText}`}>
      <IconTile icon={Trophy} color="accentText" />
      <Column flex={1}>
        <Row gap="md" wraps>
          {figures.map((figure) => (
            <MeasureFigure key={figure.measure} {...figure} />
          ))}
        </Row>
        <Text variant="label" color="textMuted">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

function TrendChart({ sessionMaxima }: { sessionMaxima: DatedSetValues[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { weightUnit } = useSettings();
  const { formatMeasure, formatMeasureParts } = useMeasureFormatters();
  const [selectedMeasure, setSelectedMeasure] = useState<SetMeasure | null>(null);
  const measures = setMeasures.filter((key) =>
    sessionMaxima.some((maxima) => maxima[key] !== null),
  );
  const measure = measures.find((key) => key === selectedMeasure) ?? measures[0] ?? 'repCount';

  const columns = sessionMaxima.flatMap(({ localDate, ...maxima }) => {
    const value = maxima[measure];
    if (value === null) return [];
    return {
      value,
      valueText: formatMeasureParts(measure, value).valueText,
      axisText: formatDate(localDate, 'numericMonthDay'),
      label: `${formatDate(localDate, 'monthDay')}: ${formatMeasure(measure, value)}`,
    };
  });
  const title = t('progress.exercise.trend');
  return (
    <>
      {measures.length > 1 && (
        <SegmentedControl
          label={title}
          options={measures}
          getTitle={(option) => t(`progress.exercise.measures.${option}`)}
          value={measure}
          onChange={setSelectedMeasure}
        />
      )}
      <Column gap="xs">
        <Text variant="label" color="textMuted">
          {joinDetails(
            title,
            measure === 'weightKg' ? weightUnit : t(`progress.exercise.measures.${measure}`),
          )}
        </Text>
        <ColumnChart label={title} columns={columns} highlightedIndex={columns.length - 1} />
      </Column>
    </>
  );
}

/** A section, with its heading, for the user's best set and the trend over the latest sessions. */
export function ExerciseProgress({ exerciseId }: { exerciseId: ExerciseId }): ReactElement {
  const { t } = useTranslation();
  const query = useExerciseHistory(exerciseId, useChartLayout().columnCount);
  return (
    <Column gap="md">
      <SectionHeader title={t('progress.exercise.title')} />
      <QueryContent query={query}>
        {(history) =>
          history === null ? (
            <ListCard>
              <ListRow
                title={t('progress.exercise.emptyTitle')}
                subtitle={t('progress.exercise.emptyMessage')}
                leading={<IconTile icon={ChartColumn} color="textMuted" />}
              />
            </ListCard>
          ) : (
            <Card>
              <BestSet bestSet={history.bestSet} />
              <Divider />
              <TrendChart sessionMaxima={history.sessionMaxima} />
            </Card>
          )
        }
      </QueryContent>
    </Column>
  );
}
