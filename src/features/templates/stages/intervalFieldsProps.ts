import type { ReactNode } from 'react';

import type { IntervalPurpose } from '@/domain/template/defaults';

/** The props of the part of an interval that differs between running and cycling. */
export interface IntervalFieldsProps<Interval> {
  interval: Interval;
  purpose: IntervalPurpose;
  title: string;
  /** The prefix of the fields' accessible names. */
  label: string;
  /** The button at the end of the title row. */
  action: ReactNode;
  onChange: (interval: Interval) => void;
}
