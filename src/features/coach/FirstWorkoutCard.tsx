import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import { createDefaultTabata } from '@/domain/template/defaults';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';
import { IconHeading } from '@/ui/IconHeading';
import { Text } from '@/ui/Text';

import { WorkoutHero } from './WorkoutHero';

/** Starts the default Tabata without storing a template. */
export function FirstWorkoutCard(): ReactElement {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const definition = createDefaultTabata(t('workout.classicTabata'));
  return (
    <Card>
      <IconHeading icon={Zap} title={t('coach.firstWorkout.title')} />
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
