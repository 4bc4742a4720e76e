import type { databases as english } from '../en/databases';
import type { Translation } from '../translation';

export const databases: Translation<typeof english> = {};
