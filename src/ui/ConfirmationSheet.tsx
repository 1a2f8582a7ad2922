import type { PropsWithChildren, ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an irreversible action. It calls `onClose` before `onConfirm`. */
export function ConfirmationSheet({
  title,
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button title={confirmTitle} variant="danger" onPress={handleConfirm} />
          <Button title={cancelTitle ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}
