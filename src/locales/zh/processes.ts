import type { processes as english } from '../en/processes';
import type { Translation } from '../translation';

export const processes: Translation<typeof english> = {};
