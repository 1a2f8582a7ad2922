import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseCatalog } from '@/features/exercises/ExerciseCatalog';
import { PaceCalculator } from '@/features/pace/PaceCalculator';
import { CreateTemplateButton } from '@/features/templates/CreateTemplateButton';
import { TemplateList } from '@/features/templates/TemplateList';
import { useTranslation } from '@/i18n/TranslationProvider';
import type { TabParamList, WorkoutSection } from '@/routes';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TitleHeader } from '@/ui/TitleHeader';
import { screenMargin, spacing } from '@/ui/tokens';

const sections: readonly WorkoutSection[] = ['templates', 'exercises', 'pace'];

/** Switches between three features, which cannot import each other. */
export function WorkoutTab({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Workout'>): ReactElement {
  const { t } = useTranslation();
  const section = route.params?.section ?? 'templates';
  // The tab and its selected segment are shown before the section's content has rendered.
  const shownSection = useDeferredValue<WorkoutSection | null>(section, null);
  return (
    <Screen>
      <TitleHeader
        title={t('common.tabs.Workout')}
        actions={section === 'templates' && <CreateTemplateButton />}
      />
      <SegmentedControl
        label={t('common.tabs.Workout')}
        options={sections}
        getTitle={(option) => t(`common.workoutSections.${option}`)}
        value={section}
        onChange={(option) => navigation.setParams({ section: option })}
        style={styles.sectionControl}
      />
      {shownSection === 'templates' && <TemplateList />}
      {shownSection === 'exercises' && <ExerciseCatalog />}
      {shownSection === 'pace' && <PaceCalculator />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionControl: { marginHorizontal: screenMargin, marginBottom: spacing.sm },
});
