import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { ListCard } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

/** The next steps for a user who has neither a template nor a plan. */
export function SetupSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('coach.setup.title')} />
      <ListCard>
        <ListRow
          title={t('coach.setup.library')}
          label={t('workout.browseLibrary')}
          subtitle={t('coach.setup.libraryHint')}
          leading={<IconTile icon={LibraryBig} />}
          onPress={() => navigation.navigate('WorkoutLibrary')}
        />
        <ListRow
          title={t('workout.createTemplate')}
          subtitle={t('coach.setup.templateHint')}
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
