import type { ReactElement } from 'react';

import { distanceUnits } from '@/domain/units/distance';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { SegmentedControl } from '@/ui/SegmentedControl';

/** Changes the app's setting, so that every screen shows speeds as they were entered. */
export function DistanceUnitToggle(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label={t('workout.distanceUnit')}
      options={distanceUnits}
      getTitle={(unit) => unit}
      value={settings.distanceUnit}
      onChange={(distanceUnit) => updateSettings({ distanceUnit })}
    />
  );
}
