import type { Area } from '../area';

export const editor: Area = { screens: {} };
