import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { ListCard } from '@/ui/Card';
import { GroupLabel } from '@/ui/SectionHeader';
import { SwitchRow } from '@/ui/SwitchRow';

import { LanguageRow } from './LanguageRow';
import { MissingVoiceRow } from './MissingVoiceRow';
import { SpeechRateRow } from './SpeechRateRow';
import { useVoiceCheck } from './useVoiceCheck';
import { VoiceSampleRow } from './VoiceSampleRow';

export function VoiceSection(): ReactElement {
  const { t } = useTranslation();
  const { isVoiceEnabled, voiceLanguage, speechRate, isCountdownEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const { isVoiceMissing, setVoiceMissing } = useVoiceCheck(voiceLanguage);
  return (
    <>
      <GroupLabel title={t('settings.voice.group')} />
      <ListCard>
        <SwitchRow
          title={t('settings.voice.enabled')}
          subtitle={isVoiceEnabled ? undefined : t('settings.voice.disabledNote')}
          value={isVoiceEnabled}
          onChange={(value) => updateSettings({ isVoiceEnabled: value })}
        />
        {isVoiceEnabled && (
          <LanguageRow
            title={t('settings.voice.language')}
            value={voiceLanguage}
            onChange={(value) => updateSettings({ voiceLanguage: value })}
          />
        )}
        {isVoiceEnabled && isVoiceMissing && <MissingVoiceRow language={voiceLanguage} />}
        {isVoiceEnabled && (
          <SpeechRateRow
            value={speechRate}
            onChange={(value) => updateSettings({ speechRate: value })}
          />
        )}
        <SwitchRow
          title={t('settings.voice.countdown')}
          value={isCountdownEnabled}
          onChange={(value) => updateSettings({ isCountdownEnabled: value })}
        />
        {isVoiceEnabled && (
          <VoiceSampleRow onResult={(result) => setVoiceMissing(result === 'failed')} />
        )}
      </ListCard>
    </>
  );
}
