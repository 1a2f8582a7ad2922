import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { usePlayerController } from '@/activeWorkout/PlayerControllerProvider';
import { usePlayerState } from '@/activeWorkout/useActiveWorkout';
import { createSessionRecord } from '@/domain/player/sessionRecord';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { Column } from '@/ui/Flex';
import { Screen, ScreenFooter, ScreenScrollView } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { DoubleTapGuard } from './DoubleTapGuard';
import { SessionSummary } from './SessionSummary';
import { SummaryHeader } from './SummaryHeader';

function TooShortSummary({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  const state = usePlayerState();
  const duration = t('workout.seconds', { count: Math.floor(state.activeMs / 1000) });
  return (
    <>
      <ScreenScrollView>
        <Column flex={1} gap="md" justify="center">
          <SummaryHeader state={state} outcome="tooShort" />
          <Text align="center">{t('summary.tooShortMessage', { duration })}</Text>
        </Column>
      </ScreenScrollView>
      <ScreenFooter>
        <Button title={t('summary.discard')} variant="inverse" onPress={onDiscard} />
      </ScreenFooter>
    </>
  );
}

/** The finished workout. It can be left only through Save or Discard. */
export function SummaryView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discardWorkout } = usePlayerController();
  const state = usePlayerState();
  const [session] = useState(() => createSessionRecord(state));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isClosed = state.status === 'closed';
  const handleDiscard = session === null ? discardWorkout : () => setIsConfirmingDiscard(true);
  usePreventRemove(!isClosed, handleDiscard);

  // Navigating from the Save callback would be blocked by the guard above.
  useEffect(() => {
    if (isClosed) navigation.goBack();
  }, [isClosed, navigation]);

  return (
    <Screen>
      {session === null ? (
        <TooShortSummary onDiscard={handleDiscard} />
      ) : (
        <SessionSummary session={session} onDiscard={handleDiscard} />
      )}
      <DoubleTapGuard />
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title={t('summary.discardConfirmation.title')}
          message={t('summary.discardConfirmation.message')}
          confirmTitle={t('summary.discardConfirmation.confirm')}
          onConfirm={discardWorkout}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
