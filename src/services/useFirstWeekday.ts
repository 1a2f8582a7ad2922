import type { Weekday } from '@/domain/plan/localDate';

import { useServices } from './ServicesContext';

export function useFirstWeekday(): Weekday {
  const { locale } = useServices();
  return locale.getFirstWeekday();
}
