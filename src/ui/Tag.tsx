import type { ReactElement } from 'react';

import { Dot } from './Dot';
import { Row } from './Flex';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing, type ColorName } from './tokens';

interface TagProps {
  title: string;
  /** Emphasizes the tag. */
  dotColor?: ColorName;
}

/** A read-only attribute, such as a muscle or the equipment. */
export function Tag({ title, dotColor }: TagProps): ReactElement {
  return (
    <Row gap="sm" style={useStyles().tag}>
      {dotColor && <Dot color={dotColor} size={6} />}
      <Text variant="label" color={dotColor ? 'text' : 'textMuted'}>
        {title}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    minHeight: 28,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
}));
