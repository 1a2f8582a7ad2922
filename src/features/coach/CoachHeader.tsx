import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/plan/localDate';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { IconButton } from '@/ui/IconButton';
import { TitleHeader } from '@/ui/TitleHeader';

import type { CoachNavigation } from './coachNavigation';

export function CoachHeader({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const navigation = useNavigation<CoachNavigation>();
  return (
    <TitleHeader
      overline={formatDate(today, 'weekdayMonthDay')}
      title={t('dates.today')}
      actions={
        <>
          <IconButton
            icon={ChartNoAxesColumn}
            label={t('coach.history')}
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon={Settings}
            label={t('coach.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
