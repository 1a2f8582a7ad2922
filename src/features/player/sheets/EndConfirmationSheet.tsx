import type { ReactElement } from 'react';

import { useSnapshotValue, useWorkoutRunner } from '@/activeWorkout/useActiveWorkout';
import { minPartialSessionSec } from '@/domain/player/sessionRecord';
import { useTranslation } from '@/i18n/TranslationProvider';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';

export function EndConfirmationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { dispatch } = useWorkoutRunner();
  const canBeSaved = useSnapshotValue((snapshot) => snapshot.activeSec >= minPartialSessionSec);
  return (
    <ConfirmationSheet
      title={t('player.endConfirmation.title')}
      message={t(`player.endConfirmation.${canBeSaved ? 'partialMessage' : 'tooShortMessage'}`)}
      confirmTitle={t('player.endConfirmation.confirm')}
      cancelTitle={t('player.endConfirmation.cancel')}
      onConfirm={() => dispatch({ type: 'end' })}
      onClose={onClose}
    />
  );
}
