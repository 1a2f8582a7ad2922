import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { createThemedStyles } from './theme';
import type { ColorName } from './tokens';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color, size = 48 }: IconTileProps): ReactElement {
  return (
    <View style={[useStyles().tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
}));
