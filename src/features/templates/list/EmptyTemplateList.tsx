import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ProfileIllustration } from '@/components/ProfileIllustration';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ScreenScrollView } from '@/ui/Screen';

import { useTypePickerState } from './useTypePickerState';

/** Below this, the illustration would push the buttons off screen. */
const minIllustratedWindowHeight = 660;

interface EmptyTemplateListProps {
  title: string;
  message: string;
}

export function EmptyTemplateList({ title, message }: EmptyTemplateListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPicker } = useTypePickerState();
  const hasIllustration = useWindowDimensions().height >= minIllustratedWindowHeight;
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={hasIllustration && <ProfileIllustration />}
        title={title}
        message={message}
      >
        <Button title={t('workout.createTemplate')} icon={Plus} onPress={openPicker} />
        <Button
          title={t('workout.browseLibrary')}
          variant="secondary"
          onPress={() => navigation.navigate('WorkoutLibrary')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
