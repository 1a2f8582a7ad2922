import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TemplateTypeFilter } from '@/components/TemplateTypeFilter';
import type { TemplateType } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useToday } from '@/services/useToday';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { useScreenPadding } from '@/ui/Screen';
import { VirtualList } from '@/ui/VirtualList';

import { ConsistencyCards } from './ConsistencyCards';
import type { HistoryListItem } from './historyListItems';
import { HistoryListRow } from './HistoryListRow';
import { WeeklyActivityCard } from './WeeklyActivityCard';

interface HistoryListProps {
  items: HistoryListItem[];
  /** Null selects all types. */
  type: TemplateType | null;
  onTypeChange: (type: TemplateType | null) => void;
  onEndReached: () => void;
}

export function HistoryList(props: HistoryListProps): ReactElement {
  const { items, type, onTypeChange, onEndReached } = props;
  const { t } = useTranslation();
  const today = useToday();
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => <HistoryListRow item={item} today={today} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={useScreenPadding()}
      ListHeaderComponent={
        <Column gap="sm">
          <TemplateTypeFilter value={type} onChange={onTypeChange} />
          <Column gap="md">
            {items.length > 0 && <WeeklyActivityCard today={today} type={type} />}
            {type === null && <ConsistencyCards today={today} />}
          </Column>
        </Column>
      }
      ListEmptyComponent={
        <Column style={styles.emptyArea}>
          <EmptyState
            illustration={<IconTile icon={SearchX} color="textMuted" size={72} />}
            title={t('history.noMatch.title')}
            message={t('history.noMatch.message')}
          >
            <Button
              title={t('history.noMatch.showAll')}
              variant="secondary"
              onPress={() => onTypeChange(null)}
            />
          </EmptyState>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ emptyArea: { minHeight: 360 } });
