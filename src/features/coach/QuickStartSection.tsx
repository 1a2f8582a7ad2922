import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useStartWorkout } from '@/activeWorkout/useStartWorkout';
import { useTemplateSummary } from '@/components/useTemplateSummary';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import { createDefaultTabata } from '@/domain/template/defaults';
import type { Template, TemplateDefinition } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { TouchableCard } from '@/ui/Card';
import { Column } from '@/ui/Flex';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { screenMargin, spacing } from '@/ui/tokens';
import { useMountedItems } from '@/ui/useMountedItems';

/** As many cards as a phone shows without scrolling. */
const mountBatchSize = 3;

interface QuickStartCardProps {
  definition: TemplateDefinition;
  templateId: string | null;
}

function QuickStartCard({ definition, templateId }: QuickStartCardProps): ReactElement {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const { segments, durationText, subtitle } = useTemplateSummary(definition);
  const nameLineCount = Math.ceil(useWindowDimensions().fontScale);
  return (
    <TouchableCard
      label={t('coach.quickStartLabel', { name: definition.name })}
      accessibilityHint={subtitle}
      onPress={() => startWorkout({ definition, templateId })}
      style={styles.card}
    >
      <WorkoutProfile segments={segments} height={28} maxBarCount={30} />
      <Column>
        <Text variant="rowTitle" numberOfLines={nameLineCount}>
          {definition.name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {durationText}
        </Text>
      </Column>
    </TouchableCard>
  );
}

/** Without templates it offers the default Tabata, so that there is always a workout to start. */
export function QuickStartSection({ templates }: { templates: readonly Template[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mountedTemplates = useMountedItems(templates, mountBatchSize);
  return (
    <>
      <SectionHeader
        title={t('coach.quickStart')}
        action={
          <Button
            title={t('coach.browse')}
            label={t('workout.browseLibrary')}
            variant="link"
            size="small"
            onPress={() => navigation.navigate('WorkoutLibrary')}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {mountedTemplates.map(({ id, definition }) => (
          <QuickStartCard key={id} definition={definition} templateId={id} />
        ))}
        {templates.length === 0 && (
          <QuickStartCard
            definition={createDefaultTabata(t('workout.classicTabata'))}
            templateId={null}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -screenMargin },
  rowContent: { gap: spacing.md, paddingHorizontal: screenMargin },
  card: { minWidth: 148, maxWidth: 260, gap: spacing.sm },
});
