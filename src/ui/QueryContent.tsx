import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/TranslationProvider';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';
import { useColors } from './theme';
import { spacing } from './tokens';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, or its data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isError) {
    return (
      <EmptyState
        illustration={<IconTile icon={TriangleAlert} color="danger" size={72} />}
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
      >
        <Button title={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textMuted}
        style={styles.loadingIndicator}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({ loadingIndicator: { flexGrow: 1, padding: spacing.xxl } });
