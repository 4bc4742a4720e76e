import { onTestFinished } from 'vitest';

import type { EditionName } from '../../dev/panel/editions';
import { type StandInOptions, startStandIn } from '../../dev/panel/standIn';

/** A fresh stand-in that closes when the running Vitest test ends. */
export async function standInForTest(
  edition: EditionName = 'aapanel-8.10',
  options: Partial<StandInOptions> = {},
) {
  const standIn = await startStandIn({ edition, ...options });
  onTestFinished(standIn.close);
  return standIn;
}
