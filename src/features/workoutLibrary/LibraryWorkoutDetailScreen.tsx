import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import { PersonalSpeedsRow } from '@/components/PersonalSpeedsRow';
import { getLibraryWorkout } from '@/domain/library/libraryWorkouts';
import { resolveWorkout, type WorkoutSettings } from '@/domain/library/workoutContent';
import { getRequirements } from '@/domain/library/workoutRequirements';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useAddLibraryTemplate, useIdenticalTemplate } from '@/queries/library';
import type { RootScreenProps } from '@/routes';
import { Button } from '@/ui/Button';
import { Card, ListCard } from '@/ui/Card';
import { NavigationBar } from '@/ui/NavigationBar';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';

import { RequirementTags } from './RequirementTags';
import { WorkoutStructure } from './structure/WorkoutStructure';
import { useSpeedsPrompt } from './useSpeedsPrompt';
import { useWorkoutDefinition } from './useWorkoutDefinition';
import { WorkoutHero } from './WorkoutHero';

export function LibraryWorkoutDetailScreen({
  route,
  navigation,
}: RootScreenProps<'LibraryWorkoutDetail'>): ReactElement {
  const workout = getLibraryWorkout(route.params.workoutId);
  const requirements = getRequirements(workout.content);
  const { t, language } = useTranslation();
  const definition = useWorkoutDefinition(workout);
  const templateId = useIdenticalTemplate(definition).data?.id ?? null;
  const isAdded = templateId !== null;
  const addTemplate = useAddLibraryTemplate();
  const startWorkout = useStartWorkout();
  const { runWithSpeeds, speedsSheet } = useSpeedsPrompt(requirements);

  function handleStart(settings: WorkoutSettings): void {
    startWorkout({ definition: resolveWorkout(workout, settings), templateId });
  }

  function handleAdd(settings: WorkoutSettings): void {
    addTemplate.mutate(resolveWorkout(workout, settings), {
      onSuccess: () => showToast(t('library.added')),
    });
  }

  return (
    <Screen>
      <NavigationBar />
      <ScreenScrollView>
        <WorkoutHero definition={definition} />
        <RequirementTags level={workout.level} requirements={requirements} />
        <Text>{workout.description[language]}</Text>
        <Button
          title={isAdded ? t('library.alreadyAdded') : t('library.addToTemplates')}
          icon={isAdded ? Check : Plus}
          variant="secondary"
          size="small"
          isDisabled={isAdded}
          onPress={() => runWithSpeeds(handleAdd)}
        />
        <SectionHeader title={t('library.structure.title')} />
        <Card>
          <WorkoutStructure
            definition={definition}
            onExercisePress={(exerciseId) => navigation.navigate('ExerciseDetail', { exerciseId })}
          />
        </Card>
        {requirements.usesPersonalSpeeds && (
          <ListCard>
            <PersonalSpeedsRow />
          </ListCard>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          title={t('common.start')}
          label={t('common.startWorkout', { name: definition.name })}
          icon={Play}
          isIconFilled
          onPress={() => runWithSpeeds(handleStart)}
        />
      </ScreenFooter>
      {speedsSheet}
    </Screen>
  );
}
