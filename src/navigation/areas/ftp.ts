import type { Area } from '../area';

export const ftp: Area = { screens: {} };
