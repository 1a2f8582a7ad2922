import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseX from 'lucide-react-native/icons/database-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { isStorageError } from '@/domain/storageError';
import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorDetails } from '@/ui/ErrorDetails';
import { IconTile } from '@/ui/IconTile';
import { Screen, ScreenScrollView } from '@/ui/Screen';
import { ThemeProvider } from '@/ui/ThemeProvider';

import { ExportDatabaseButton } from './ExportDatabaseButton';

const iconPropsByReason = {
  unavailable: { icon: HardDrive, color: 'danger' },
  corrupt: { icon: DatabaseX, color: 'danger' },
  newerVersion: { icon: CircleArrowUp, color: 'accentText' },
  unexpected: { icon: TriangleAlert, color: 'danger' },
} as const;

/** The error boundary's fallback. It has no navigation, stored settings, sheets or toasts. */
export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const reason = isStorageError(error) ? error.reason : 'unexpected';
  const isExportPrimary = reason === 'corrupt' || reason === 'newerVersion';
  const retryProps = { title: t('common.retry'), onPress: resetErrorBoundary };
  return (
    <ThemeProvider theme="system">
      <Screen>
        <ScreenScrollView>
          <EmptyState
            illustration={<IconTile {...iconPropsByReason[reason]} size={72} />}
            title={t(`launch.errors.${reason}.title`)}
            message={t(`launch.errors.${reason}.message`)}
          >
            {!isExportPrimary && <Button {...retryProps} />}
            <ExportDatabaseButton variant={isExportPrimary ? 'primary' : 'secondary'} />
            {isExportPrimary && <Button {...retryProps} variant="secondary" />}
            <ErrorDetails text={String(error)} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
