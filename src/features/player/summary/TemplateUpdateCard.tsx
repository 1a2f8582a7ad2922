import type { ReactElement } from 'react';

import { useUnitFormatters } from '@/components/useUnitFormatters';
import type { AdjustableTarget, PlayerState } from '@/domain/player/playerState';
import { listTemplateChanges, type TemplateChange } from '@/domain/player/templateChanges';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useTemplate } from '@/queries/templates';
import { ListCard } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';

import { useSegmentFormatters } from '../useSegmentFormatters';

interface TemplateUpdateCardProps {
  state: PlayerState;
  onChange: (shouldUpdateTemplate: boolean) => void;
}

/** Renders nothing unless a target was changed and the workout's template still exists. */
export function TemplateUpdateCard({
  state,
  onChange,
}: TemplateUpdateCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatName } = useSegmentFormatters();
  const { formatWeight, formatSpeed, formatIncline } = useUnitFormatters();
  const { data: template } = useTemplate(state.templateId);
  const changes = listTemplateChanges(state);
  if (!template || changes.length === 0) return null;

  const formattersByTarget: Record<AdjustableTarget, (value: number) => string> = {
    repCount: (count) => t('workout.repCount', { count }),
    weightKg: formatWeight,
    speedKmh: formatSpeed,
    inclinePct: formatIncline,
  };

  function formatChange({ segment, target, value }: TemplateChange): string {
    const formatValue = formattersByTarget[target];
    const plannedValue = segment[target];
    const plannedText = plannedValue === null ? t('summary.noWeight') : formatValue(plannedValue);
    return `${formatName(segment)}: ${plannedText} → ${formatValue(value)}`;
  }

  return (
    <ListCard>
      <SwitchRow
        title={t('summary.updateTemplate')}
        subtitle={changes.map(formatChange).join('\n')}
        value={state.summaryInput.shouldUpdateTemplate}
        onChange={onChange}
      />
    </ListCard>
  );
}
