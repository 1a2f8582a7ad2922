import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** Technical text, shown on request. The app sends no reports, so it is all a user can pass on. */
export function ErrorDetails({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <Button
        title={t('launch.showDetails')}
        variant="plain"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Card>
      <Text variant="secondary" color="textMuted" selectable>
        {text}
      </Text>
    </Card>
  );
}
