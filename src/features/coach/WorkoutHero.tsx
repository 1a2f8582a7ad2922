import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTemplateSummary } from '@/components/useTemplateSummary';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import type { TemplateDefinition } from '@/domain/template/template';
import { formatDuration } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { useIsNarrowLayout } from '@/ui/useIsNarrowLayout';

interface WorkoutHeroProps {
  definition: TemplateDefinition;
  onStart: () => void;
}

/** The workout to do now, with the primary action of Coach home. */
export function WorkoutHero({ definition, onStart }: WorkoutHeroProps): ReactElement {
  const { t } = useTranslation();
  const { segments, totals, typeName, durationText, detailText } = useTemplateSummary(definition);
  const durationVariant = useIsNarrowLayout() ? 'figure' : 'statistic';
  return (
    <Column gap="md">
      <Row gap="md">
        <Column flex={1}>
          <Text variant="heading">{definition.name}</Text>
          <Text variant="secondary" color="textMuted">
            {joinDetails(typeName, detailText)}
          </Text>
        </Column>
        <Text variant={durationVariant} aria-label={durationText} maxFontSizeMultiplier={1.2}>
          {`${totals.isApproximate ? '~' : ''}${formatDuration(totals.durationSec)}`}
        </Text>
      </Row>
      <WorkoutProfile segments={segments} height={48} />
      <Button
        title={t('common.start')}
        label={t('common.startWorkout', { name: definition.name })}
        icon={Play}
        isIconFilled
        onPress={onStart}
      />
    </Column>
  );
}
