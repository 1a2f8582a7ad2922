import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, TouchableCard } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { radii, spacing, type ColorName } from '@/ui/tokens';

import { usePlayerMetrics } from '../layout/usePlayerMetrics';
import { Figure, PlayerText } from '../PlayerText';

interface TargetTileProps {
  title: string;
  value: string;
  caption: string;
  /** Shows `value` as a word in this colour instead of as a figure. */
  wordColor?: ColorName;
  action?: { label: string; icon: LucideIcon; onPress: () => void };
}

export function TargetTile({
  title,
  value,
  caption,
  wordColor,
  action,
}: TargetTileProps): ReactElement {
  const { isCompact } = usePlayerMetrics();
  const figureSize = isCompact ? 44 : 64;
  const style = [styles.tile, isCompact && styles.compactTile];
  const content = (
    <>
      <Row gap="xs">
        <PlayerText variant="label" color="textMuted">
          {title}
        </PlayerText>
        {action && <Icon icon={action.icon} size={14} color="textMuted" />}
      </Row>
      <Column justify="center" style={{ minHeight: figureSize }}>
        {wordColor === undefined ? (
          <Figure size={figureSize}>{value}</Figure>
        ) : (
          <PlayerText
            variant={isCompact ? 'largeHeading' : 'title'}
            color={wordColor}
            allowFontScaling={false}
          >
            {value}
          </PlayerText>
        )}
      </Column>
      <PlayerText variant={isCompact ? 'caption' : 'secondary'} color="textMuted" align="center">
        {caption}
      </PlayerText>
    </>
  );
  if (action === undefined) {
    return (
      <Card accessible style={style}>
        {content}
      </Card>
    );
  }
  return (
    <TouchableCard
      label={action.label}
      accessibilityHint={`${value} ${caption}`}
      onPress={action.onPress}
      style={style}
    >
      {content}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  compactTile: { paddingVertical: 6, borderRadius: radii.tile },
});
