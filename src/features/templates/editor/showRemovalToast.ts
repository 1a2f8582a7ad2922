import type { TFunction } from 'i18next';

import { showToast } from '@/ui/toast';

export function showRemovalToast(t: TFunction, name: string, onUndo: () => void): void {
  showToast(t('templates.itemRemoved', { name }), {
    action: { title: t('common.undo'), onPress: onUndo },
  });
}
