import Repeat from 'lucide-react-native/icons/repeat';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { useIsTextEnlarged } from '@/ui/useIsTextEnlarged';

interface StructureRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  figure: string;
}

export function StructureRow({
  leading,
  title,
  subtitle,
  figure,
}: StructureRowProps): ReactElement {
  const isTextEnlarged = useIsTextEnlarged();
  const figureText = <Text variant="smallFigure">{figure}</Text>;
  return (
    <Row gap="md">
      {leading}
      <Column flex={1}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isTextEnlarged && figureText}
      </Column>
      {!isTextEnlarged && figureText}
    </Row>
  );
}

/** Frames the rows that repeat together. */
export function RepeatGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.group}>
      <Row gap="sm">
        <Icon icon={Repeat} size={16} color="accentText" />
        <Text variant="secondaryStrong" color="accentText" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
  },
  title: { flex: 1 },
}));
