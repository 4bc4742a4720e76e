import type { Area } from '../area';

export const processes: Area = {};
