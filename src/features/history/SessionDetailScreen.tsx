import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { useDeleteSession, useSession } from '@/queries/sessions';
import type { RootScreenProps } from '@/routes';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { IconButton } from '@/ui/IconButton';
import { NavigationBar } from '@/ui/NavigationBar';
import { QueryContent } from '@/ui/QueryContent';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';

import { RepeatSessionFooter } from './RepeatSessionFooter';
import { SessionDetails } from './SessionDetails';

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  const deletion = useDeleteSession();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleDeleted(): void {
    navigation.goBack();
    showToast(t('history.detail.deleted'));
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('history.detail.edit')}
        onPress={() => navigation.navigate('EditSession', { sessionId })}
      />
      <IconButton
        icon={Trash}
        label={t('history.detail.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </>
  );
  return (
    <Screen>
      <NavigationBar actions={query.data && actions} />
      <QueryContent query={query}>
        {(session) =>
          session && (
            <>
              <SessionDetails session={session} />
              <RepeatSessionFooter session={session} />
            </>
          )
        }
      </QueryContent>
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('history.detail.deleteTitle')}
          message={t('history.detail.deleteMessage')}
          confirmTitle={t('common.delete')}
          onConfirm={() => deletion.mutate(sessionId, { onSuccess: handleDeleted })}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
