import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { getExercise } from '@/domain/exercise/catalog';
import { findPersonalRecords, type PersonalRecord } from '@/domain/session/personalRecords';
import type { Session } from '@/domain/session/session';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { usePreviousMaxima } from '@/queries/progress';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { IconHeading } from '@/ui/IconHeading';
import { Text } from '@/ui/Text';

import { MeasureFigure } from './MeasureFigure';
import { useMeasureFormatters } from './useMeasureFormatters';

function PersonalRecordRow({ record }: { record: PersonalRecord }): ReactElement {
  const { t, language } = useTranslation();
  const { formatMeasure } = useMeasureFormatters();
  const { measure, exerciseId, value, previousValue } = record;
  return (
    <Row gap="md" accessible>
      <Column flex={1}>
        <Text variant="rowTitle">
          {exerciseId === null
            ? t('workout.types.running')
            : getExercise(exerciseId).name[language]}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(
            t(`progress.records.measures.${measure}`),
            t('progress.records.previousValue', { value: formatMeasure(measure, previousValue) }),
          )}
        </Text>
      </Column>
      <MeasureFigure measure={measure} value={value} />
    </Row>
  );
}

/** The records that `session`, saved or not, set over the sessions before it. */
export function PersonalRecordList({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const { data: previousMaxima } = usePreviousMaxima(session);
  const records = previousMaxima === undefined ? [] : findPersonalRecords(session, previousMaxima);
  if (records.length === 0) return null;
  return (
    <Card>
      <IconHeading icon={Trophy} title={t('progress.records.title', { count: records.length })} />
      {records.map((record) => (
        <PersonalRecordRow key={`${record.exerciseId}-${record.measure}`} record={record} />
      ))}
    </Card>
  );
}
