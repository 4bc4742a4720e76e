import { createPanel, type PanelSettings } from '../client/createPanel';
import type { Edition } from '../client/edition';
import { identify } from '../system/identify';
import { readSnapshot, type Snapshot } from '../system/status';

interface Connection {
  edition: Edition;
  snapshot: Snapshot;
}

/** The calls that find the edition are the same on all of them. */
const anyEdition: Edition = { family: 'aapanel', version: '', hasV2: false };

export async function testConnection(settings: Omit<PanelSettings, 'edition'>): Promise<Connection> {
  const panel = createPanel({ ...settings, edition: () => anyEdition });
  const snapshot = await readSnapshot(panel);
  const { edition, os } = await identify(panel);
  return { edition, snapshot: { ...snapshot, os } };
}
