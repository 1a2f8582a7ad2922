import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProgramGroup } from '@/components/useTemplateGroups';
import { isProgramActive } from '@/domain/program/programProgress';
import { joinDetails } from '@/i18n/joinDetails';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useProgramProgress } from '@/queries/programs';
import { Button } from '@/ui/Button';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';

import type { DeletionTarget } from './DeleteTemplatesSheet';

interface ProgramGroupCardProps {
  group: ProgramGroup;
  isExpanded: boolean;
  onPress: () => void;
  onDelete: (target: DeletionTarget) => void;
}

/** The templates of a program that was left or finished can be deleted together. */
export function ProgramGroupCard({
  group,
  isExpanded,
  onPress,
  onDelete,
}: ProgramGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { data: progressList = [] } = useProgramProgress();
  const isActive = progressList.some(
    (progress) => progress.enrollment.id === group.enrollmentId && isProgramActive(progress),
  );
  const templateIds = group.templates.map((template) => template.id);
  const subtitle = joinDetails(
    t('templates.templateCount', { count: templateIds.length }),
    isActive ? t('programs.inProgress') : null,
  );
  return (
    <View>
      <TouchableCard
        label={group.title}
        accessibilityHint={subtitle}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={styles.card}
      >
        <ListRow
          title={group.title}
          subtitle={subtitle}
          leading={<IconTile icon={CalendarRange} color="accentText" />}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />}
        />
      </TouchableCard>
      {isExpanded && !isActive && (
        <Button
          title={t('templates.deletion.programAction')}
          icon={Trash}
          variant="secondary"
          size="small"
          onPress={() => onDelete({ name: group.title, templateIds })}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  deleteButton: { marginTop: spacing.md, marginLeft: spacing.md },
});
