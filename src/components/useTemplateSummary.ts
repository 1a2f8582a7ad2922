import { compileTimeline } from '@/domain/template/compileTimeline';
import { getTimelineTotals, type Segment, type TimelineTotals } from '@/domain/template/segment';
import type { TemplateDefinition } from '@/domain/template/template';
import { formatDuration, roundToMinutes } from '@/domain/units/duration';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';

import { useUnitFormatters } from './useUnitFormatters';

interface TemplateSummary {
  segments: Segment[];
  totals: TimelineTotals;
  typeName: string;
  /** "18:00", or "about 15 min" if the total includes repetition sets. */
  durationText: string;
  /** The figure that characterizes the type: "3 exercises", "2.2 km", "9 stages" or "20/10 × 8". */
  detailText: string;
  /** The type, duration and detail on one line. */
  subtitle: string;
}

export function useTemplateSummary(definition: TemplateDefinition): TemplateSummary {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatters();
  const segments = compileTimeline(definition);
  const totals = getTimelineTotals(segments);

  function getDetailText(): string {
    switch (definition.type) {
      case 'strength':
        return t('workout.exerciseCount', { count: definition.items.length });
      case 'running':
        return formatDistance(totals.distanceKm ?? 0);
      case 'cycling':
        return t('workout.stageCount', { count: segments.length });
      case 'tabata': {
        const { workSec, restSec, roundCount, setCount } = definition;
        return `${workSec}/${restSec} × ${roundCount}${setCount > 1 ? ` × ${setCount}` : ''}`;
      }
    }
  }

  const typeName = t(`workout.types.${definition.type}`);
  const durationText = totals.isApproximate
    ? t('workout.aboutMinutes', { count: roundToMinutes(totals.durationSec) })
    : formatDuration(totals.durationSec);
  const detailText = getDetailText();
  const subtitle = joinDetails(typeName, durationText, detailText);
  return { segments, totals, typeName, durationText, detailText, subtitle };
}
