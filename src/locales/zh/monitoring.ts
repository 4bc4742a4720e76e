import type { monitoring as english } from '../en/monitoring';
import type { Translation } from '../translation';

export const monitoring: Translation<typeof english> = {};
