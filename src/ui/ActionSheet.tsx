import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Column } from './Flex';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import type { ColorName } from './tokens';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  iconColor?: ColorName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. It calls `onClose` before the chosen action, which can therefore open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column>
        {actions.map(({ title, subtitle, icon, iconColor, isDestructive, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            titleVariant="body"
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={<Icon icon={icon} size={22} color={isDestructive ? 'danger' : iconColor} />}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
