import { IANAZone } from 'luxon';

import { editions, type EditionName } from '../../dev/panel/editions';
import type { Panel } from '../../src/panel/client/panel';
import { createClock } from '../../src/panel/system/clock';

/** A client that already knows the server's clock, so that a test meets only the read that it is about. */
export const withSoundClock = (panel: Panel, edition: EditionName = 'aapanel-8.10') => ({
  ...panel,
  remember: async () => createClock(IANAZone.create(editions[edition].zone)),
});
