import type { ReactElement } from 'react';

import { useToday } from '@/services/useToday';
import { Screen } from '@/ui/Screen';

import { CoachHeader } from './CoachHeader';

export function CoachHomeScreen(): ReactElement {
  const today = useToday();
  return (
    <Screen>
      <CoachHeader today={today} />
    </Screen>
  );
}
