import type { zwo as english } from '../en/zwo';

export const zwo: typeof english = {};
