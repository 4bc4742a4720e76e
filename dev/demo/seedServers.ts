import type { Services } from '../../src/device/services';
import type { Edition } from '../../src/panel/client/edition';
import { secretRef } from '../../src/storage/secrets';
import { serverRecords, statusRecords, unknownStatus, type ServerStatus } from '../../src/storage/servers';
import { createStorage } from '../../src/storage/storage';
import { DEMO_KEY } from '../demoKey';
import { baseOf, editions, type EditionName } from '../panel/editions';

export type Stores = Pick<Services, 'textStore' | 'keyStore'>;

export interface ServerSeed {
  id: string;
  name: string;
  baseUrl: string;
  edition: EditionName;
  pin?: string | null;
  status?: Partial<ServerStatus>;
}

export const learntEdition = (name: EditionName): Edition => ({
  family: baseOf(name) === 'baota-11.7' ? 'baota' : 'aapanel',
  version: editions[name].version,
  hasV2: baseOf(name) === 'aapanel-8.10',
});

/** Leaves the stores as if the user had added these servers, each with the demo key. */
export async function seedServers({ textStore, keyStore }: Stores, seeds: ServerSeed[]) {
  const storage = createStorage(textStore);
  for (const [sortOrder, { id, name, baseUrl, edition, pin = null, status }] of seeds.entries()) {
    const apiKeyRef = secretRef(id, 'api-key');
    await keyStore.set(apiKeyRef, DEMO_KEY);
    await storage.open(serverRecords).put(id, {
      id,
      name,
      baseUrl,
      apiKeyRef,
      pin,
      allowSelfSigned: pin !== null,
      edition: learntEdition(edition),
      sortOrder,
      createdAt: Date.now(),
    });
    if (status) await storage.open(statusRecords).put(id, { ...unknownStatus, ...status });
  }
}
