import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProgramGroup } from '@/components/useTemplateGroups';
import { TouchableCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';

interface ProgramGroupCardProps {
  group: ProgramGroup;
  isExpanded: boolean;
  onPress: () => void;
}

export function ProgramGroupCard({
  group,
  isExpanded,
  onPress,
}: ProgramGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = t('templates.templateCount', { count: group.templates.length });
  return (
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
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
