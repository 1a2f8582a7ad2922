import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

/** A screen reader treats this as one element, so it must not contain another control. */
export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  return <Touchable style={[useStyles().card, style]} {...touchableProps} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={useStyles().listCard}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  listCard: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
