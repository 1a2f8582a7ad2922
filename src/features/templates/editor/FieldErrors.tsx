import type { ReactElement } from 'react';

import { FieldError } from '@/ui/FieldError';

export function FieldErrors({ messages }: { messages: string[] }): ReactElement[] {
  return messages.map((message) => <FieldError key={message} message={message} />);
}
