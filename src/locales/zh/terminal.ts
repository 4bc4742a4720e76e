import type { terminal as english } from '../en/terminal';
import type { Translation } from '../translation';

export const terminal: Translation<typeof english> = {};
