import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { minTouchSize, spacing } from '@/ui/tokens';

interface ItemControlsProps {
  itemKey: string;
  name: string;
  onOpenMenu: (itemKey: string) => void;
}

/** The menu button and the drag handle of a card in a `SortableList`. */
export function ItemControls({ itemKey, name, onOpenMenu }: ItemControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.controls}>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions', { name })}
        variant="plain"
        onPress={() => onOpenMenu(itemKey)}
      />
      <Sortable.Handle>
        <View
          accessible
          role="img"
          aria-label={t('templates.dragHandle', { name })}
          style={styles.handle}
        >
          <Icon icon={GripVertical} color="textMuted" />
        </View>
      </Sortable.Handle>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the handle's icon, rather than its touch target, with the card's content.
  controls: { marginRight: -spacing.md },
  handle: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
