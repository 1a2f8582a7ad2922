import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import { createDefaultTabata } from '@/domain/template/defaults';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { WorkoutHero } from './WorkoutHero';

/** Starts the default Tabata without storing a template. */
export function FirstWorkoutCard(): ReactElement {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const definition = createDefaultTabata(t('workout.classicTabata'));
  return (
    <Card>
      <Row gap="sm">
        <Icon icon={Zap} size={18} color="accentText" />
        <Column flex={1}>
          <Text variant="secondaryStrong" role="heading">
            {t('coach.firstWorkout.title')}
          </Text>
        </Column>
      </Row>
      <WorkoutHero
        definition={definition}
        onStart={() => startWorkout({ definition, templateId: null })}
      />
      <Text variant="secondary" color="textMuted" align="center">
        {t('coach.firstWorkout.description')}
      </Text>
    </Card>
  );
}
