import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { slotAppearances } from '@/components/SlotLabel';
import { slots } from '@/domain/plan/planEntry';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Dot } from '@/ui/Dot';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { slotDotSize } from './CalendarDay';
import { DayTick } from './DayTick';

function LegendItem({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
    </Row>
  );
}

/** Hidden from screen readers, because the label of each day states the same in words. */
export function CalendarLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden justify="center" wraps style={styles.legend}>
      <Row gap="md">
        {slots.map((slot) => (
          <LegendItem key={slot} title={t(`workout.slots.${slot}`)}>
            <Dot color={slotAppearances[slot].color} size={slotDotSize} />
          </LegendItem>
        ))}
      </Row>
      <Row gap="md">
        <LegendItem title={t('plan.calendar.completions.partial')}>
          <DayTick isFull={false} />
        </LegendItem>
        <LegendItem title={t('plan.calendar.completions.full')}>
          <DayTick isFull />
        </LegendItem>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: spacing.md, rowGap: spacing.xs } });
