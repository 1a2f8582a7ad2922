import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Flex';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import fontLicenses from '../../../assets/licenses/fonts.json';

/** The Open Font License requires each font's notice and its own text to ship with the fonts. */
export function FontLicensesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('settings.about.fontLicenses')}
      onClose={onClose}
      footer={<Button title={t('common.close')} variant="secondary" onPress={onClose} />}
    >
      <Column gap="xl">
        {[...fontLicenses.notices, fontLicenses.license].map(({ title, paragraphs }) => (
          <Column key={title} gap="sm">
            <Text variant="rowTitle" role="heading">
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="secondary" color="textMuted">
                {paragraph}
              </Text>
            ))}
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}
