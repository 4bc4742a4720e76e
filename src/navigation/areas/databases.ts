import type { Area } from '../area';

export const databases: Area = { screens: {} };
