import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Card } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';
import { spacing } from '@/ui/tokens';

import { GroupHeader } from './GroupHeader';
import { GroupInterval } from './GroupInterval';
import { IntervalMenu } from './IntervalMenu';
import type { GroupValues, IntervalValues, StagesValues } from '../form/formValues';
import { getIntervalTitle } from '../form/groups';
import { patchItem, type UpdateItems } from '../form/keyedItems';

interface GroupCardProps {
  type: StagesValues['type'];
  group: GroupValues;
  title: string;
  updateGroups: UpdateItems<GroupValues>;
  onOpenMenu: (groupKey: string) => void;
}

export const GroupCard = memo(function GroupCard({
  type,
  group,
  title,
  updateGroups,
  onOpenMenu,
}: GroupCardProps): ReactElement {
  const { t } = useTranslation();
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const { key: groupKey, intervals } = group;
  const menuInterval = intervals.find(({ key }) => key === menuKey);

  const updateIntervals: UpdateItems<IntervalValues> = (getIntervals) =>
    updateGroups((groups) =>
      groups.map((item) =>
        item.key === groupKey ? { ...item, intervals: getIntervals(item.intervals) } : item,
      ),
    );

  function changeGroup(changes: Partial<GroupValues>): void {
    updateGroups((groups) => patchItem(groups, groupKey, changes));
  }

  return (
    <Card style={styles.card}>
      <GroupHeader
        type={type}
        group={group}
        title={title}
        onChangeRepeatCount={(repeatCount) => changeGroup({ repeatCount })}
        onOpenMenu={onOpenMenu}
      />
      {intervals.map((interval) => (
        <GroupInterval
          key={interval.key}
          interval={interval}
          title={getIntervalTitle(t, intervals, interval)}
          groupTitle={title}
          updateIntervals={updateIntervals}
          onOpenMenu={setMenuKey}
        />
      ))}
      {intervals.at(-1)?.role === 'recovery' && (
        <View style={styles.switchRow}>
          <SwitchRow
            title={t('templates.stages.skipLastRecovery')}
            value={group.skipLastRecovery}
            onChange={(skipLastRecovery) => changeGroup({ skipLastRecovery })}
          />
        </View>
      )}
      {menuInterval !== undefined && (
        <IntervalMenu
          interval={menuInterval}
          intervals={intervals}
          updateIntervals={updateIntervals}
          onClose={() => setMenuKey(null)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  switchRow: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
