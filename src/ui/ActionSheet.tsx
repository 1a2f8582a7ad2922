import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Column } from './Flex';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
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
        {actions.map(({ title, subtitle, icon, isDestructive, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            titleVariant="body"
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={<Icon icon={icon} size={22} color={isDestructive ? 'danger' : 'text'} />}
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
