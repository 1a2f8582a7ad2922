import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TemplateTypeTile } from '@/components/TemplateTypeTile';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { useEntryScheduleText } from './useEntryScheduleText';

interface NextWorkoutSectionProps {
  workout: PlannedWorkout;
  today: LocalDate;
}

export function NextWorkoutSection({ workout, today }: NextWorkoutSectionProps): ReactElement {
  const { entry, template } = workout;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scheduleText = useEntryScheduleText(entry, today);
  return (
    <>
      <SectionHeader title={t('coach.upNext')} />
      <ListCard>
        <ListRow
          title={template.definition.name}
          label={`${t('coach.upNext')}: ${template.definition.name}`}
          subtitle={scheduleText}
          leading={<TemplateTypeTile type={template.definition.type} />}
          onPress={() => navigation.navigate('DayDetail', { date: entry.date })}
        />
      </ListCard>
    </>
  );
}
