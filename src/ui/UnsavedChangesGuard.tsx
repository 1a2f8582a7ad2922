import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';

import { ConfirmationSheet } from './ConfirmationSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Closes the screen. Navigating from the save callback would be blocked by the guard. */
  isSaved: boolean;
}

/** Asks before a form with changes is left by the close button, Back or the back gesture. */
export function UnsavedChangesGuard({
  hasChanges,
  isSaved,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (blockedAction === null) return null;
  return (
    <ConfirmationSheet
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.message')}
      confirmTitle={t('common.unsavedChanges.discard')}
      cancelTitle={t('common.unsavedChanges.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
