import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';

import { PersonalSpeedsSheet } from '@/components/PersonalSpeedsSheet';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import { getPersonalSpeeds } from '@/domain/library/personalSpeeds';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';

interface PersonalSpeedsRowProps {
  /** Omits the icon and the bold title, to match the rows of Settings. */
  isPlain?: boolean;
}

export function PersonalSpeedsRow({ isPlain = false }: PersonalSpeedsRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed } = useUnitFormatters();
  const { walkSpeedKmh, easyRunSpeedKmh } = getPersonalSpeeds(useSettings());
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title={t('library.speeds.title')}
        subtitle={t('library.speeds.summary', {
          walkSpeed: formatSpeed(walkSpeedKmh),
          easyRunSpeed: formatSpeed(easyRunSpeedKmh),
        })}
        titleVariant={isPlain ? 'body' : 'rowTitle'}
        leading={!isPlain && <Icon icon={Gauge} size={22} color="textMuted" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <PersonalSpeedsSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
