import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useUnitFormatters } from '@/components/useUnitFormatters';
import { WorkoutProfile } from '@/components/WorkoutProfile';
import { compileTimeline } from '@/domain/template/compileTimeline';
import { getTimelineTotals } from '@/domain/template/segment';
import type { TemplateDefinition } from '@/domain/template/template';
import { formatDuration, roundToMinutes } from '@/domain/units/duration';
import { sumBy } from '@/domain/units/numbers';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { DeferredMount } from '@/ui/DeferredMount';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/Flex';
import { Statistic } from '@/ui/Statistic';
import { screenMargin, spacing } from '@/ui/tokens';

interface EditorTotalsProps {
  /** Null while a number is invalid. */
  definition: TemplateDefinition | null;
  /** Why Save is disabled. It replaces the profile, so that the fields below do not move. */
  errorMessage: string | undefined;
}

export function EditorTotals({ definition, errorMessage }: EditorTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatters();
  const segments = definition === null ? [] : compileTimeline(definition);
  const { durationSec, isApproximate, distanceKm } = getTimelineTotals(segments);
  const setCount =
    definition?.type === 'strength' ? sumBy(definition.items, (item) => item.setCount) : 0;

  const label = joinDetails(
    t(isApproximate ? 'templates.estimated' : 'templates.total'),
    distanceKm === null ? null : formatDistance(distanceKm),
    setCount === 0 ? null : t('templates.setCount', { count: setCount }),
  );
  const total = isApproximate
    ? { value: `≈${roundToMinutes(durationSec)}`, unit: t('workout.minutesUnit') }
    : { value: segments.length === 0 ? '–' : formatDuration(durationSec) };

  return (
    <Row gap="lg" style={styles.totals}>
      <Column style={styles.total}>
        <Statistic {...total} label={label} />
      </Column>
      <Column flex={1}>
        {errorMessage === undefined ? (
          <DeferredMount>
            <WorkoutProfile segments={segments} height={48} maxBarCount={40} />
          </DeferredMount>
        ) : (
          <FieldError message={errorMessage} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: screenMargin, paddingBottom: spacing.sm },
  total: { maxWidth: '55%' },
});
