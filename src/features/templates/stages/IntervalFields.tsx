import type { ReactElement } from 'react';

import { CycleIntervalFields } from './CycleIntervalFields';
import type { IntervalFieldsProps } from './intervalFieldsProps';
import { RunIntervalFields } from './RunIntervalFields';
import type { IntervalValues } from '../form/formValues';

export function IntervalFields({
  interval,
  ...props
}: IntervalFieldsProps<IntervalValues>): ReactElement {
  return interval.type === 'running' ? (
    <RunIntervalFields interval={interval} {...props} />
  ) : (
    <CycleIntervalFields interval={interval} {...props} />
  );
}
