import type { Area } from '../area';

export const monitoring: Area = { screens: {} };
