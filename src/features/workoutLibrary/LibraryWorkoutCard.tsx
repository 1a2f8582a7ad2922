import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TemplateOverview } from '@/components/TemplateOverview';
import { useTemplateSummary } from '@/components/useTemplateSummary';
import type { LibraryWorkout } from '@/domain/library/workoutContent';
import { getRequirements } from '@/domain/library/workoutRequirements';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { spacing } from '@/ui/tokens';

import { RequirementTags } from './RequirementTags';
import { useWorkoutDefinition } from './useWorkoutDefinition';

export const LibraryWorkoutCard = memo(function LibraryWorkoutCard({
  workout,
}: {
  workout: LibraryWorkout;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const definition = useWorkoutDefinition(workout);
  const { subtitle } = useTemplateSummary(definition);
  return (
    <TouchableCard
      label={definition.name}
      accessibilityHint={joinDetails(t(`library.levels.${workout.level}`), subtitle)}
      onPress={() => navigation.navigate('LibraryWorkoutDetail', { workoutId: workout.id })}
      style={styles.card}
    >
      <TemplateOverview
        definition={definition}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
      />
      <RequirementTags level={workout.level} requirements={getRequirements(workout.content)} />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
