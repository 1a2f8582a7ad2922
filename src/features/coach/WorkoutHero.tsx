import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useTemplateSummary } from '@/components/useTemplateSummary';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import type { TimelineTotals } from '@/domain/template/segment';
import type { TemplateDefinition } from '@/domain/template/template';
import { formatDuration, roundToMinutes } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { useIsNarrowLayout } from '@/ui/useIsNarrowLayout';
import { useIsTextEnlarged } from '@/ui/useIsTextEnlarged';

function DurationAffix({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" color="textMuted">
      {text}
    </Text>
  );
}

/** "18:00" or "about 4 min", with the number enlarged. */
function DurationFigure({
  totals,
  label,
}: {
  totals: TimelineTotals;
  label: string;
}): ReactElement {
  const { durationSec, isApproximate } = totals;
  const { t } = useTranslation();
  const variant = useIsNarrowLayout() ? 'figure' : 'statistic';
  return (
    <Row accessible role="group" aria-label={label} gap="xs" align="baseline">
      {isApproximate && <DurationAffix text={t('coach.estimatePrefix')} />}
      <Text variant={variant}>
        {isApproximate ? roundToMinutes(durationSec) : formatDuration(durationSec)}
      </Text>
      {isApproximate && <DurationAffix text={t('workout.minutesUnit')} />}
    </Row>
  );
}

interface WorkoutHeroProps {
  definition: TemplateDefinition;
  onStart: () => void;
}

/** The workout to do now, with the primary action of Coach home. */
export function WorkoutHero({ definition, onStart }: WorkoutHeroProps): ReactElement {
  const { t } = useTranslation();
  const { segments, totals, typeName, durationText, detailText } = useTemplateSummary(definition);
  const hasDurationFigure = !useIsTextEnlarged();
  return (
    <Column gap="md">
      <Row gap="md">
        <Column flex={1}>
          <Text variant="heading">{definition.name}</Text>
          <Text variant="secondary" color="textMuted">
            {joinDetails(typeName, hasDurationFigure ? null : durationText, detailText)}
          </Text>
        </Column>
        {hasDurationFigure && <DurationFigure totals={totals} label={durationText} />}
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
