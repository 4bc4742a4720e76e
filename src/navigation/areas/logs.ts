import type { Area } from '../area';

export const logs: Area = { screens: {} };
