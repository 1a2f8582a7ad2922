import type { exercises as english } from '../en/exercises';

export const exercises: typeof english = {};
