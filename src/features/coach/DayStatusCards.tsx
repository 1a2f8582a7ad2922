import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import type { LocalDate } from '@/domain/plan/localDate';
import type { PlannedWorkout } from '@/domain/plan/planEntry';
import { formatDuration } from '@/domain/units/duration';
import { sumBy } from '@/domain/units/numbers';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { Text } from '@/ui/Text';

interface DayStatusCardProps extends PropsWithChildren {
  tile: ReactNode;
  title: string;
  message: string;
}

function DayStatusCard({ tile, title, message, children }: DayStatusCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        {tile}
        <Column flex={1}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

export function NothingPlannedCard({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DayStatusCard
      tile={<IconTile icon={Coffee} />}
      title={t('coach.nothingPlanned.title')}
      message={t('coach.nothingPlanned.message')}
    >
      <Button
        title={t('plan.planWorkout')}
        icon={Plus}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('DayDetail', { date: today })}
      />
    </DayStatusCard>
  );
}

export function AllDoneCard({ workouts }: { workouts: readonly PlannedWorkout[] }): ReactElement {
  const { t } = useTranslation();
  const activeSec = sumBy(workouts, ({ session }) => session?.activeSec ?? 0);
  return (
    <DayStatusCard
      tile={<IconTile icon={PartyPopper} color="success" />}
      title={t('coach.allDone.title')}
      message={joinDetails(
        t('coach.allDone.workoutCount', { count: workouts.length }),
        t('coach.allDone.activeTime', { duration: formatDuration(activeSec) }),
      )}
    />
  );
}
