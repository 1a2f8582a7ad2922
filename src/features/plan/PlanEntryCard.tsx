import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import { EntryHeading } from '@/components/EntryHeading';
import { EntryResult } from '@/components/EntryResult';
import { useTemplateSummary } from '@/components/useTemplateSummary';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import { getEntryStatus } from '@/domain/plan/entryStatus';
import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { Tag } from '@/ui/Tag';

interface EntryTagsProps {
  workout: PlannedWorkout;
  today: LocalDate;
}

function EntryTags({ workout, today }: EntryTagsProps): ReactElement | null {
  const { t } = useTranslation();
  const status = getEntryStatus(workout, today);
  const isOverdue = status === 'missed' || status === 'skipped';
  const { isDeleted } = workout.template;
  if (!isOverdue && !isDeleted) return null;
  return (
    <Row gap="sm" wraps>
      {status === 'missed' && <Tag title={t('plan.statuses.missed')} dotColor="accent" />}
      {status === 'skipped' && <Tag title={t('plan.statuses.skipped')} />}
      {isDeleted && <Tag title={t('plan.day.templateDeleted')} />}
    </Row>
  );
}

interface PlanEntryCardProps extends EntryTagsProps {
  onOpenMenu: () => void;
}

export function PlanEntryCard({ workout, today, onOpenMenu }: PlanEntryCardProps): ReactElement {
  const { entry, template, session } = workout;
  const { definition } = template;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const { segments, durationText } = useTemplateSummary(definition);

  function startEntry(): void {
    startWorkout({ definition, templateId: template.id, planEntryId: entry.id });
  }

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      variant="plain"
      label={t('common.moreActions', { name: definition.name })}
      onPress={onOpenMenu}
    />
  );

  if (session !== null) {
    return (
      <Card>
        <EntryResult
          template={template}
          session={session}
          onOpenSession={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
          onTryAgain={startEntry}
          menuButton={menuButton}
        />
        <EntryTags workout={workout} today={today} />
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="xs">
        <Column flex={1}>
          <EntryHeading template={template} detail={durationText} />
        </Column>
        {menuButton}
        {!template.isDeleted && (
          <IconButton
            icon={Play}
            isIconFilled
            variant="primary"
            label={t('common.startWorkout', { name: definition.name })}
            onPress={startEntry}
          />
        )}
      </Row>
      {!template.isDeleted && <WorkoutProfile segments={segments} height={40} />}
      <EntryTags workout={workout} today={today} />
    </Card>
  );
}
