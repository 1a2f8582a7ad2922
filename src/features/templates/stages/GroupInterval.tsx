import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { IconButton } from '@/ui/IconButton';

import { IntervalFields } from './IntervalFields';
import type { IntervalValues } from '../form/formValues';
import { patchItem, type UpdateItems } from '../form/keyedItems';

interface GroupIntervalProps {
  interval: IntervalValues;
  title: string;
  groupTitle: string;
  updateIntervals: UpdateItems<IntervalValues>;
  onOpenMenu: (intervalKey: string) => void;
}

export const GroupInterval = memo(function GroupInterval({
  interval,
  title,
  groupTitle,
  updateIntervals,
  onOpenMenu,
}: GroupIntervalProps): ReactElement {
  const { t } = useTranslation();
  const label = `${groupTitle}, ${title}`;
  return (
    <IntervalFields
      interval={interval}
      purpose={interval.role}
      title={title}
      label={label}
      onChange={(changedInterval) =>
        updateIntervals((intervals) => patchItem(intervals, interval.key, changedInterval))
      }
      action={
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions', { name: label })}
          variant="plain"
          onPress={() => onOpenMenu(interval.key)}
        />
      }
    />
  );
});
