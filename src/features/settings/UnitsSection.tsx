import type { ReactElement } from 'react';

import { DistanceUnitToggle } from '@/components/DistanceUnitToggle';
import { PersonalSpeedsRow } from '@/components/PersonalSpeedsRow';
import { weightUnits } from '@/domain/units/weight';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { ListCard } from '@/ui/Card';
import { ControlRow } from '@/ui/ControlRow';
import { GroupLabel } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';

export function UnitsSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <GroupLabel title={t('settings.units.group')} />
      <ListCard>
        <ControlRow title={t('workout.measures.distance')}>
          <DistanceUnitToggle />
        </ControlRow>
        <ControlRow title={t('workout.measures.weight')}>
          <SegmentedControl
            label={t('settings.units.weightUnit')}
            options={weightUnits}
            getTitle={(unit) => unit}
            value={settings.weightUnit}
            onChange={(weightUnit) => updateSettings({ weightUnit })}
          />
        </ControlRow>
        <PersonalSpeedsRow isPlain />
      </ListCard>
    </>
  );
}
