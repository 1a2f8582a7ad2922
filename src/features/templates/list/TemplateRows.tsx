import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTemplateGroups, type ProgramGroup } from '@/components/useTemplateGroups';
import type { Template } from '@/domain/template/template';
import { screenMargin, spacing } from '@/ui/tokens';
import { VirtualList } from '@/ui/VirtualList';

import type { DeletionTarget } from './DeleteTemplatesSheet';
import { ProgramGroupCard } from './ProgramGroupCard';
import { TemplateCard } from './TemplateCard';

type TemplateRow = Template | ProgramGroup;

function isProgramGroup(row: TemplateRow): row is ProgramGroup {
  return 'templates' in row;
}

interface TemplateRowsProps {
  templates: Template[];
  onPress: (template: Template) => void;
  onStart: (template: Template) => void;
  onOpenMenu: (template: Template) => void;
  onDeleteGroup: (target: DeletionTarget) => void;
}

/** The user's own templates, then one row per program that expands to the program's templates. */
export function TemplateRows({
  templates,
  onDeleteGroup,
  ...cardHandlers
}: TemplateRowsProps): ReactElement {
  const { ownTemplates, programGroups } = useTemplateGroups(templates);
  const [expandedEnrollmentId, setExpandedEnrollmentId] = useState<string | null>(null);
  const programRows = programGroups.flatMap<TemplateRow>((group) =>
    group.enrollmentId === expandedEnrollmentId ? [group, ...group.templates] : [group],
  );

  function renderRow({ item: row }: { item: TemplateRow }): ReactElement {
    if (isProgramGroup(row)) {
      const isExpanded = row.enrollmentId === expandedEnrollmentId;
      return (
        <View style={styles.row}>
          <ProgramGroupCard
            group={row}
            isExpanded={isExpanded}
            onPress={() => setExpandedEnrollmentId(isExpanded ? null : row.enrollmentId)}
            onDelete={onDeleteGroup}
          />
        </View>
      );
    }
    return (
      <View style={[styles.row, row.enrollmentId !== null && styles.indentedRow]}>
        <TemplateCard template={row} {...cardHandlers} />
      </View>
    );
  }

  return (
    <VirtualList
      data={[...ownTemplates, ...programRows]}
      keyExtractor={(row) => (isProgramGroup(row) ? row.enrollmentId : row.id)}
      getItemType={(row) => (isProgramGroup(row) ? 'program' : row.definition.type)}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: screenMargin },
  row: { paddingBottom: spacing.md },
  indentedRow: { paddingLeft: spacing.md },
});
