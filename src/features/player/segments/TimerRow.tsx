import type { ReactElement } from 'react';

import { Column, Row } from '@/ui/Flex';

import { SegmentTimer } from './SegmentTimer';
import { useTimerLabels } from './useTimerLabels';
import { PlayerText } from '../PlayerText';

/** Replaces the ring in split screen. */
export function TimerRow(): ReactElement {
  const { title, titleColor, caption } = useTimerLabels();
  return (
    <Row flex={1} gap="sm">
      <Column flex={1}>
        <PlayerText variant="largeHeading" color={titleColor}>
          {title}
        </PlayerText>
        {caption !== null && (
          <PlayerText variant="rowTitle" color="textMuted">
            {caption}
          </PlayerText>
        )}
      </Column>
      <SegmentTimer size={80} />
    </Row>
  );
}
