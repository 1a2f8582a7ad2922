import { getLocalDate } from '@/domain/plan/localDate';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { useSettings } from '@/queries/settings';
import { useToday } from '@/services/useToday';

export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const { lastBackupAt } = useSettings();
  const today = useToday();
  if (lastBackupAt === null) return t('backup.noBackup');
  return getLocalDate(lastBackupAt) === today
    ? t('backup.lastBackupToday', { time: formatDate(lastBackupAt, 'time') })
    : t('backup.lastBackup', { date: formatDate(lastBackupAt, 'shortMonthDayYear') });
}
