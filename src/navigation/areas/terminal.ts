import type { Area } from '../area';

export const terminal: Area = { screens: {} };
