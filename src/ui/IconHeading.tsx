import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './tokens';

interface IconHeadingProps {
  icon: LucideIcon;
  /** The colour of the icon. */
  color?: ColorName;
  title: string;
}

/** The small heading at the top of a card. */
export function IconHeading({ icon, color = 'accentText', title }: IconHeadingProps): ReactElement {
  return (
    <Row gap="sm" style={styles.shrinkable}>
      <Column>
        <Icon icon={icon} size={18} color={color} />
      </Column>
      <Text variant="secondaryStrong" role="heading" style={styles.shrinkable}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
