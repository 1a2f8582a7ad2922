import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconTile } from '@/ui/IconTile';

interface NoMatchStateProps {
  area: 'exercises' | 'library';
  onClearFilters: () => void;
}

export function NoMatchState({ area, onClearFilters }: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconTile icon={SearchX} color="textMuted" size={72} />}
      title={t(`${area}.noMatch.title`)}
      message={t(`${area}.noMatch.message`)}
    >
      <Button title={t('exercises.clearFilters')} variant="secondary" onPress={onClearFilters} />
    </EmptyState>
  );
}
