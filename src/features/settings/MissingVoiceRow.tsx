import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import type { Language } from '@/domain/language';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

import { VoiceInstallSheet } from './VoiceInstallSheet';

/** Unmounts once the voice is installed, which also closes the instructions. */
export function MissingVoiceRow({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const languageName = t(`settings.voice.languageNames.${language}`);
  return (
    <>
      <ListRow
        title={t('settings.voice.missing', { language: languageName })}
        titleVariant="action"
        titleColor="danger"
        subtitle={t('settings.voice.missingNote')}
        leading={<Icon icon={TriangleAlert} color="danger" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VoiceInstallSheet languageName={languageName} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
