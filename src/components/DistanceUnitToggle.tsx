import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { distanceUnits, type DistanceUnit } from '@/domain/units/distance';
import { SegmentedControl } from '@/ui/SegmentedControl';

interface DistanceUnitToggleProps {
  value: DistanceUnit;
  onChange: (value: DistanceUnit) => void;
}

export function DistanceUnitToggle(props: DistanceUnitToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('workout.distanceUnit')}
      options={distanceUnits}
      getTitle={(unit) => unit}
      {...props}
    />
  );
}
