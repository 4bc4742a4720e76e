import type { ftp as english } from '../en/ftp';
import type { Translation } from '../translation';

export const ftp: Translation<typeof english> = {};
