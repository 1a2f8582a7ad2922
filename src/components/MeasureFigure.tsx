import type { ReactElement } from 'react';

import type { RecordMeasure } from '@/domain/session/personalRecords';
import { Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';

import { useMeasureFormatters } from './useMeasureFormatters';

interface MeasureFigureProps {
  measure: RecordMeasure;
  value: number;
}

/** A result as a large number with a small unit. The figure font has no Hangul for the unit. */
export function MeasureFigure({ measure, value }: MeasureFigureProps): ReactElement {
  const { valueText, unit } = useMeasureFormatters().formatMeasureParts(measure, value);
  return (
    <Row gap="xs" align="baseline">
      <Text variant="figure" maxFontSizeMultiplier={1.3}>
        {valueText}
      </Text>
      {unit !== null && (
        <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
          {unit}
        </Text>
      )}
    </Row>
  );
}
