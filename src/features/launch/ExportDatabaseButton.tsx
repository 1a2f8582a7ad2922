import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { getLocalDate } from '@/domain/plan/localDate';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useServices } from '@/services/ServicesContext';
import { Button, type ButtonProps } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { useSingleFlight } from '@/ui/useSingleFlight';

/** Shares the raw database file, which needs no working connection. */
export function ExportDatabaseButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const { sqlite, files, clock } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const exportFile = useSingleFlight(async () => {
    setHasFailed(false);
    try {
      await files.shareFile({
        name: `workout-data-${getLocalDate(clock.getNowMs())}.sqlite`,
        mimeType: 'application/vnd.sqlite3',
        content: await sqlite.readDatabaseFile(),
      });
    } catch {
      setHasFailed(true);
    }
  });

  return (
    <>
      <Button title={t('launch.exportFile')} icon={Share} variant={variant} onPress={exportFile} />
      {hasFailed && <FieldError message={t('launch.exportFailed')} />}
    </>
  );
}
