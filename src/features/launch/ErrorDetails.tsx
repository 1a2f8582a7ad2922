import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

/** The app sends no crash reports, so this text is all that a user can pass on. */
export function ErrorDetails({ error }: { error: unknown }): ReactElement {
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
        {String(error)}
      </Text>
    </Card>
  );
}
