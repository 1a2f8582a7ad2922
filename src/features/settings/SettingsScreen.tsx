import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen, ScreenScrollView } from '@/ui/Screen';

import { AboutSection } from './AboutSection';
import { DataSettingsSection } from './data/DataSettingsSection';
import { DisplaySection } from './DisplaySection';
import { UnitsSection } from './UnitsSection';
import { VoiceSection } from './VoiceSection';
import { WorkoutSection } from './WorkoutSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationBar title={t('settings.title')} />
      <ScreenScrollView>
        <VoiceSection />
        <WorkoutSection />
        <UnitsSection />
        <DisplaySection />
        <DataSettingsSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
