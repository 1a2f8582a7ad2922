import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExerciseCatalog } from '@/features/exercises/ExerciseCatalog';
import { PaceCalculator } from '@/features/pace/PaceCalculator';
import { CreateTemplateButton } from '@/features/templates/CreateTemplateButton';
import { TemplateList } from '@/features/templates/TemplateList';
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
      {section === 'templates' && <TemplateList />}
      {section === 'exercises' && <ExerciseCatalog />}
      {section === 'pace' && <PaceCalculator />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionControl: { marginHorizontal: screenMargin, marginBottom: spacing.sm },
});
