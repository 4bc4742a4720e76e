import type { Area } from '../area';

export const sites: Area = { screens: {} };
