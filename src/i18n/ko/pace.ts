import type { pace as english } from '../en/pace';

export const pace: typeof english = {};
