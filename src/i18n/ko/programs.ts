import type { programs as english } from '../en/programs';

export const programs: typeof english = {};
