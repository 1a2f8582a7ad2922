import type { launch as english } from '../en/launch';

export const launch: typeof english = {};
