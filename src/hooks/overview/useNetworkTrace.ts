import { useState } from 'react';

import type { Snapshot } from '../../panel/system/status';

/** Two minutes of polls. */
const LONGEST_TRACE = 40;

/** The snapshots seen since the screen opened, oldest first. */
export function useNetworkTrace(snapshot: Snapshot) {
  const [trace, setTrace] = useState([snapshot]);
  if (trace.at(-1) !== snapshot) setTrace([...trace, snapshot].slice(-LONGEST_TRACE));
  return trace;
}
