import type { ReactElement } from 'react';

import { useTemplateSummary } from '@/components/useTemplateSummary';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import type { TemplateDefinition } from '@/domain/template/template';
import { roundToMinutes } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Column } from '@/ui/Flex';
import { Statistic } from '@/ui/Statistic';
import { Text } from '@/ui/Text';

import { HeroCard } from './HeroCard';

export function WorkoutHero({ definition }: { definition: TemplateDefinition }): ReactElement {
  const { t } = useTranslation();
  const { segments, totals, typeName, durationText, detailText } = useTemplateSummary(definition);
  return (
    <HeroCard type={definition.type}>
      <Column gap="xs">
        <Text variant="label">{joinDetails(typeName, detailText)}</Text>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {definition.name}
        </Text>
      </Column>
      <WorkoutProfile segments={segments} height={72} />
      {totals.isApproximate ? (
        <Statistic
          value={String(roundToMinutes(totals.durationSec))}
          unit={t('workout.minutesUnit')}
          label={t('library.estimatedDuration')}
        />
      ) : (
        <Statistic value={durationText} label={t('workout.measures.duration')} />
      )}
    </HeroCard>
  );
}
