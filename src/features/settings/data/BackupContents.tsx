import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileCheck from 'lucide-react-native/icons/file-check';
import Flag from 'lucide-react-native/icons/flag';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { countVisibleRecords, recordKinds, type RecordKind } from '@/domain/backup/backup';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useDateFormatters } from '@/i18n/useDateFormatters';
import { ListCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { GroupLabel } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import type { BackupFile } from './useBackupSelection';

const iconsByKind: Record<RecordKind, LucideIcon> = {
  templates: Dumbbell,
  planEntries: CalendarDays,
  sessions: ChartNoAxesColumn,
  enrollments: Flag,
  settings: Settings,
};

export function BackupContents({ backup, changes }: BackupFile): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatters();
  const totalCounts = countVisibleRecords(backup);
  const changeCounts = countVisibleRecords(changes);

  function describeChanges(kind: RecordKind): string | undefined {
    const count = changeCounts[kind];
    if (count > 0) return t('backup.restore.changeCount', { count });
    return totalCounts[kind] > 0 ? t('backup.restore.noChange') : undefined;
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('backup.restore.backupDate', {
            date: formatDate(backup.createdAt, 'shortMonthDayYear'),
          })}
          subtitle={t('backup.restore.backupTime', { time: formatDate(backup.createdAt, 'time') })}
          leading={<IconTile icon={FileCheck} color="success" />}
        />
      </ListCard>
      <GroupLabel title={t('backup.restore.contents')} />
      <ListCard>
        {recordKinds.map((kind) => (
          <ListRow
            key={kind}
            title={t(`backup.recordKinds.${kind}`)}
            subtitle={describeChanges(kind)}
            leading={<Icon icon={iconsByKind[kind]} size={22} color="textMuted" />}
            trailing={
              <Text variant="figure">{t('backup.number', { value: totalCounts[kind] })}</Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
