import Cloud from 'lucide-react-native/icons/cloud';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Flex';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

const topics = [
  { key: 'offline', icon: Smartphone },
  { key: 'permissions', icon: ShieldCheck },
  { key: 'systemBackup', icon: Cloud },
  { key: 'exports', icon: Share2 },
] as const;

export function PrivacySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('settings.about.privacy')}
      onClose={onClose}
      footer={<Button title={t('common.close')} variant="secondary" onPress={onClose} />}
    >
      <Column>
        {topics.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`settings.privacy.${key}.title`)}
            subtitle={t(`settings.privacy.${key}.text`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Column>
    </Sheet>
  );
}
