import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonalSpeedsSheet } from '@/components/PersonalSpeedsSheet';
import { useUnitFormatters } from '@/components/useUnitFormatters';
import { useSettings } from '@/queries/settings';
import { ListRow } from '@/ui/ListRow';

export function PersonalSpeedsRow(): ReactElement {
  const { t } = useTranslation();
  const { walkSpeedKmh, easyRunSpeedKmh } = useSettings();
  const { formatSpeed } = useUnitFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const subtitle =
    walkSpeedKmh === null || easyRunSpeedKmh === null
      ? t('settings.units.speedsUnset')
      : t('library.speeds.summary', {
          walkSpeed: formatSpeed(walkSpeedKmh),
          easyRunSpeed: formatSpeed(easyRunSpeedKmh),
        });
  return (
    <>
      <ListRow
        title={t('library.speeds.title')}
        titleVariant="body"
        subtitle={subtitle}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PersonalSpeedsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
