import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';

import { templateLimits } from '@/domain/template/limits';
import { useTranslation } from '@/i18n/TranslationProvider';
import type { SheetAction } from '@/ui/ActionSheet';

import { AddGroupButtons } from './AddGroupButtons';
import { DistanceUnitRow } from './DistanceUnitRow';
import { GroupCard } from './GroupCard';
import { OuterStageCard } from './OuterStageCard';
import type { EditorFieldsProps } from '../editor/editorFieldsProps';
import { ItemMenu } from '../editor/ItemMenu';
import { SortableList } from '../editor/SortableList';
import { createDefaultIntervalValues } from '../form/createFormValues';
import type { GroupValues, StagesValues } from '../form/formValues';
import { getGroupTitle } from '../form/groups';
import { patchItem, type UpdateItems } from '../form/keyedItems';

/** The editor of both running and cycling. */
export function StagesFields({
  values: { type, warmup, groups, cooldown },
  setField,
  scrollRef,
}: EditorFieldsProps<StagesValues>): ReactElement {
  const { t } = useTranslation();
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const menuGroup = groups.find(({ key }) => key === menuKey);
  const outerStageCount = [warmup, cooldown].filter((interval) => interval !== null).length;
  const maxGroupCount = templateLimits.itemCount.max - outerStageCount;
  const canAdd = groups.length < maxGroupCount;
  const outerStageProps = { type, canAdd, setField };

  const updateGroups: UpdateItems<GroupValues> = (getGroups) => setField('groups', getGroups);

  function addInterval(group: GroupValues): void {
    const role = group.intervals.at(-1)?.role === 'recovery' ? 'work' : 'recovery';
    const intervals = [...group.intervals, createDefaultIntervalValues(type, role)];
    updateGroups((currentGroups) => patchItem(currentGroups, group.key, { intervals }));
  }

  function getLeadingActions(group: GroupValues): SheetAction[] {
    if (group.intervals.length >= templateLimits.intervalsPerGroup.max) return [];
    const title = t('templates.stages.add.interval');
    return [{ title, icon: ListPlus, onPress: () => addInterval(group) }];
  }

  return (
    <>
      {type === 'running' && <DistanceUnitRow />}
      <OuterStageCard kind="warmup" interval={warmup} {...outerStageProps} />
      <SortableList
        items={groups}
        updateItems={updateGroups}
        scrollRef={scrollRef}
        renderItem={(group) => (
          <GroupCard
            type={type}
            group={group}
            title={getGroupTitle(t, groups, group)}
            updateGroups={updateGroups}
            onOpenMenu={setMenuKey}
          />
        )}
      />
      <AddGroupButtons type={type} canAdd={canAdd} updateGroups={updateGroups} />
      <OuterStageCard kind="cooldown" interval={cooldown} {...outerStageProps} />
      {menuGroup !== undefined && (
        <ItemMenu
          title={getGroupTitle(t, groups, menuGroup)}
          item={menuGroup}
          items={groups}
          updateItems={updateGroups}
          maxCount={maxGroupCount}
          isRemovable={groups.length > 1}
          leadingActions={getLeadingActions(menuGroup)}
          onClose={() => setMenuKey(null)}
        />
      )}
    </>
  );
}
