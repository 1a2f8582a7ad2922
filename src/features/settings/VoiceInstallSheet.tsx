import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { NumberedList } from '@/ui/NumberedList';
import { Sheet } from '@/ui/Sheet';

interface VoiceInstallSheetProps {
  languageName: string;
  onClose: () => void;
}

const stepKeys = ['open', 'find', 'download', 'check'] as const;

export function VoiceInstallSheet({ languageName, onClose }: VoiceInstallSheetProps): ReactElement {
  const { t } = useTranslation();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return (
    <Sheet
      title={t('settings.voice.install')}
      subtitle={t('settings.voice.installNote')}
      onClose={onClose}
      footer={<Button title={t('common.close')} variant="secondary" onPress={onClose} />}
    >
      <NumberedList
        items={stepKeys.map((key) =>
          t(`settings.voice.installSteps.${platform}.${key}`, { language: languageName }),
        )}
      />
    </Sheet>
  );
}
