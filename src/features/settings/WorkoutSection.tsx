import type { ReactElement } from 'react';

import { RepCountingSettings } from '@/components/RepCountingSettings';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { ListCard } from '@/ui/Card';
import { GroupLabel } from '@/ui/SectionHeader';
import { SwitchRow } from '@/ui/SwitchRow';

export function WorkoutSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <GroupLabel title={t('settings.workout.group')} />
      <ListCard>
        <RepCountingSettings />
        <SwitchRow
          title={t('settings.workout.beeps')}
          subtitle={t('settings.workout.beepsNote')}
          value={settings.isBeepEnabled}
          onChange={(isBeepEnabled) => updateSettings({ isBeepEnabled })}
        />
        <SwitchRow
          title={t('settings.workout.ducking')}
          subtitle={t('settings.workout.duckingNote')}
          value={settings.isDuckingEnabled}
          onChange={(isDuckingEnabled) => updateSettings({ isDuckingEnabled })}
        />
        <SwitchRow
          title={t('settings.workout.haptics')}
          subtitle={t('settings.workout.hapticsNote')}
          value={settings.isHapticsEnabled}
          onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
        />
      </ListCard>
    </>
  );
}
