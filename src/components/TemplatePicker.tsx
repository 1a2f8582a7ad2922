import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Template } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useTemplates } from '@/queries/templates';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { QueryContent } from '@/ui/QueryContent';
import { GroupLabel } from '@/ui/SectionHeader';
import { Sheet } from '@/ui/Sheet';
import { spacing } from '@/ui/tokens';
import { VirtualList } from '@/ui/VirtualList';

import { ProfileIllustration } from './ProfileIllustration';
import { TemplateTypeTile } from './TemplateTypeTile';
import { useTemplateGroups } from './useTemplateGroups';
import { useTemplateSummary } from './useTemplateSummary';

type PickerItem = { key: string } & (
  { kind: 'groupTitle'; title: string } | { kind: 'template'; template: Template }
);

function toTemplateItem(template: Template): PickerItem {
  return { key: template.id, kind: 'template', template };
}

/** The user's own templates, followed by those of each program under its title. */
function usePickerItems(templates: Template[]): PickerItem[] {
  const { ownTemplates, programGroups } = useTemplateGroups(templates);
  return [
    ...ownTemplates.map(toTemplateItem),
    ...programGroups.flatMap((group): PickerItem[] => [
      { key: group.enrollmentId, kind: 'groupTitle', title: group.title },
      ...group.templates.map(toTemplateItem),
    ]),
  ];
}

interface TemplateOptionProps {
  template: Template;
  onPress: () => void;
}

function TemplateOption({ template: { definition }, onPress }: TemplateOptionProps): ReactElement {
  const { subtitle } = useTemplateSummary(definition);
  return (
    <ListRow
      title={definition.name}
      subtitle={subtitle}
      leading={<TemplateTypeTile type={definition.type} />}
      trailing={null}
      onPress={onPress}
    />
  );
}

interface TemplatePickerProps {
  title: string;
  subtitle?: string;
  filter?: (template: Template) => boolean;
  onSelect: (template: Template) => void;
  onClose: () => void;
  footer?: ReactNode;
  /** Replaces `footer` if there is no template to choose. */
  emptyFooter?: ReactNode;
}

/** A longer list is virtualized, which needs a full-height sheet. */
const maxCompactItemCount = 8;

/** The sheet calls `onClose` before `onSelect`. */
export function TemplatePicker({
  filter = () => true,
  onSelect,
  footer,
  emptyFooter = footer,
  ...sheetProps
}: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const templatesQuery = useTemplates();
  const items = usePickerItems((templatesQuery.data ?? []).filter(filter));
  const isEmpty = templatesQuery.isSuccess && items.length === 0;
  const isVirtualized = items.length > maxCompactItemCount;

  function renderItem(item: PickerItem): ReactElement {
    if (item.kind === 'groupTitle') {
      return (
        <View style={styles.groupTitle}>
          <GroupLabel title={item.title} />
        </View>
      );
    }
    return (
      <TemplateOption
        template={item.template}
        onPress={() => {
          sheetProps.onClose();
          onSelect(item.template);
        }}
      />
    );
  }

  function renderList(allTemplates: Template[]): ReactElement {
    if (isEmpty) {
      const titleKey = allTemplates.length === 0 ? 'emptyTitle' : 'noMatchTitle';
      return (
        <EmptyState
          illustration={<ProfileIllustration />}
          title={t(`plan.templatePicker.${titleKey}`)}
          message={t('plan.templatePicker.emptyMessage')}
        />
      );
    }
    if (isVirtualized) {
      return (
        <VirtualList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          renderItem={({ item }) => renderItem(item)}
        />
      );
    }
    return (
      <View>
        {items.map((item) => (
          <View key={item.key}>{renderItem(item)}</View>
        ))}
      </View>
    );
  }

  return (
    <Sheet isFullHeight={isVirtualized} footer={isEmpty ? emptyFooter : footer} {...sheetProps}>
      <QueryContent query={templatesQuery}>{renderList}</QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({ groupTitle: { paddingVertical: spacing.sm } });
