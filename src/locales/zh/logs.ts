import type { logs as english } from '../en/logs';
import type { Translation } from '../translation';

export const logs: Translation<typeof english> = {};
