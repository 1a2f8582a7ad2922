import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { ListCard } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { GroupLabel } from '@/ui/SectionHeader';

import { FontLicensesSheet } from './FontLicensesSheet';
import { PrivacySheet } from './PrivacySheet';

const topics = ['privacy', 'fontLicenses'] as const;

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const [openTopic, setOpenTopic] = useState<(typeof topics)[number] | null>(null);
  return (
    <>
      <GroupLabel title={t('settings.about.group')} />
      <ListCard>
        {topics.map((topic) => (
          <ListRow
            key={topic}
            title={t(`settings.about.${topic}`)}
            titleVariant="body"
            onPress={() => setOpenTopic(topic)}
          />
        ))}
      </ListCard>
      {openTopic === 'privacy' && <PrivacySheet onClose={() => setOpenTopic(null)} />}
      {openTopic === 'fontLicenses' && <FontLicensesSheet onClose={() => setOpenTopic(null)} />}
    </>
  );
}
