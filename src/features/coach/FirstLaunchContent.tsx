import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import { createDefaultTabata } from '@/domain/template/defaults';
import { Card, ListCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { WorkoutHero } from './WorkoutHero';

/** The three first steps of a user who has no template, plan or session. */
export function FirstLaunchContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();
  const definition = createDefaultTabata(t('workout.classicTabata'));
  return (
    <>
      <Card>
        <Row gap="sm">
          <Icon icon={Zap} size={18} color="accentText" />
          <Column flex={1}>
            <Text variant="secondaryStrong" role="heading">
              {t('coach.welcome.tabataOverline')}
            </Text>
          </Column>
        </Row>
        <WorkoutHero
          definition={definition}
          onStart={() => startWorkout({ definition, templateId: null })}
        />
        <Text variant="secondary" color="textMuted" align="center">
          {t('coach.welcome.tabataDescription')}
        </Text>
      </Card>
      <SectionHeader title={t('coach.welcome.nextSteps')} />
      <ListCard>
        <ListRow
          title={t('workout.browseLibrary')}
          subtitle={t('coach.welcome.libraryHint')}
          leading={<IconTile icon={LibraryBig} />}
          onPress={() => navigation.navigate('WorkoutLibrary')}
        />
        <ListRow
          title={t('workout.createTemplate')}
          subtitle={t('coach.welcome.templateHint')}
          leading={<IconTile icon={Plus} />}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Workout',
              params: { section: 'templates', isCreatingTemplate: true },
            })
          }
        />
      </ListCard>
    </>
  );
}
