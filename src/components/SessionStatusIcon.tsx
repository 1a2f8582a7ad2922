import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactElement } from 'react';

import type { SessionStatus } from '@/domain/session/session';
import { Icon } from '@/ui/Icon';

const iconPropsByStatus = {
  completed: { icon: CircleCheck, color: 'success' },
  partial: { icon: CircleCheckBig, color: 'textMuted' },
} as const;

interface SessionStatusIconProps {
  status: SessionStatus;
  size: number;
}

/** The tick of a plan entry. The ring of a partial session is grey and not closed. */
export function SessionStatusIcon({ status, size }: SessionStatusIconProps): ReactElement {
  return <Icon {...iconPropsByStatus[status]} size={size} />;
}
