import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useColors } from '@/ui/theme';
import { radii } from '@/ui/tokens';

const tickSize = 13;

/** A plain tick for a day with a session, and a filled one for a fully completed day. */
export function DayTick({ isFull }: { isFull: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  if (!isFull) return <Check size={tickSize} strokeWidth={3} color={colors.textMuted} />;
  return (
    <View style={styles.disc}>
      <Check size={9} strokeWidth={4} color={colors.surface} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: tickSize,
    height: tickSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
}));
