import { vi } from 'vitest';

import type { EditionName } from '../../dev/panel/editions';
import { statPath } from '../../src/panel/files/listing';
import { clientFor, watchedJob } from './panel';
import { standInForTest } from './standInForTest';

export const SHOP = '/www/wwwroot/shop.example.test';

/** The demo shop's folder on a new stand-in, and a job whose user agrees to every question. */
export async function openShop(edition?: EditionName) {
  const standIn = await standInForTest(edition);
  const { machine, faults } = standIn;
  const panel = clientFor(standIn);
  const job = { ...watchedJob(), confirm: vi.fn(async () => true) };
  const entry = (name: string) => statPath(panel, `${SHOP}/${name}`);
  return { standIn, machine, disk: machine.disk, faults, panel, job, entry };
}
