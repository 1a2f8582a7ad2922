import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { themePreferences } from '@/domain/settings/settings';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { ListCard } from '@/ui/Card';
import { ControlRow } from '@/ui/ControlRow';
import { GroupLabel } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';

import { LanguageRow } from './LanguageRow';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <GroupLabel title={t('settings.display.group')} />
      <ListCard>
        <LanguageRow
          title={t('settings.display.language')}
          value={settings.appLanguage}
          onChange={(appLanguage) => updateSettings({ appLanguage })}
        />
        <ControlRow title={t('settings.display.theme')}>
          <SegmentedControl
            label={t('settings.display.theme')}
            options={themePreferences}
            getTitle={(theme) => t(`settings.display.themes.${theme}`)}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
            style={styles.themeControl}
          />
        </ControlRow>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ themeControl: { minWidth: 186 } });
