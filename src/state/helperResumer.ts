import type { z } from 'zod';

import type { Services } from '../device/services';
import type { Ticket } from '../panel/helper';
import { checkpointSchema } from '../panel/helper/jobs';
import type { Change, Resumer } from '../runtime/change';

/** For a `helperWrite` that was given a checkpoint of this kind. The change's `run` calls `reattach`. */
export const helperResumer = <Data>(
  kind: string,
  schema: z.ZodType<Data>,
  change: (data: Data, ticket: Ticket, services: Services) => Change,
): Resumer => ({
  kind,
  resume(stored, services) {
    const { data, ticket } = checkpointSchema(schema).parse(stored);
    return change(data, ticket, services);
  },
});
