import { z } from 'zod';

import type { RecordKind } from './records';

/** A random id, made when About is first opened. It is shown there and sent nowhere. */
export const installationRecords: RecordKind<string> = { name: 'installation', schema: z.string() };
