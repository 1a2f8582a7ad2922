import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { ProfileIllustration } from '@/components/ProfileIllustration';
import type { TemplateType } from '@/domain/template/template';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useHistoryPages } from '@/queries/history';
import { useFirstWeekday } from '@/services/useFirstWeekday';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { NavigationBar } from '@/ui/NavigationBar';
import { QueryContent } from '@/ui/QueryContent';
import { Screen, ScreenScrollView } from '@/ui/Screen';

import { HistoryList } from './HistoryList';
import { createHistoryListItems } from './historyListItems';

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<ProfileIllustration />}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      >
        <Button
          title={t('workout.browseLibrary')}
          onPress={() => navigation.navigate('WorkoutLibrary')}
        />
        <Button
          title={t('history.addPastWorkout')}
          icon={Plus}
          variant="secondary"
          onPress={() => navigation.navigate('AddPastWorkout')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstWeekday = useFirstWeekday();
  const [type, setType] = useState<TemplateType | null>(null);
  const query = useHistoryPages(type, firstWeekday);
  const pages = query.data?.pages;
  const items = createHistoryListItems(pages ?? [], firstWeekday);
  // Placeholder data is the result of the previous filter.
  const isHistoryEmpty =
    type === null && query.isSuccess && !query.isPlaceholderData && items.length === 0;

  function loadNextPage(): void {
    // Cancelling a refetch in progress would keep the pages from before a write.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const addButton = (
    <IconButton
      icon={Plus}
      label={t('history.addPastWorkout')}
      onPress={() => navigation.navigate('AddPastWorkout')}
    />
  );
  return (
    <Screen>
      <NavigationBar title={t('history.title')} actions={isHistoryEmpty ? undefined : addButton} />
      <QueryContent query={query}>
        {() =>
          isHistoryEmpty ? (
            <EmptyHistory />
          ) : (
            <HistoryList
              items={items}
              type={type}
              onTypeChange={setType}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
