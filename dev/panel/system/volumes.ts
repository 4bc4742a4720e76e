import type { BaseEdition } from '../editions';
import type { Volume } from '../machine/profile';

const GIB = 2 ** 30;

const deviceAt = (index: number) => `/dev/vda${index + 1}`;

/** A line of the kernel's table of mounts. */
export const mountLine = ({ path }: Volume, index: number) =>
  `${deviceAt(index)} ${path.replaceAll(' ', '\\040')} ext4 rw,relatime 0 0\n`;

export const INODES = 2 ** 24;

export const usedInodesOf = ({ inodesUsedPct = 6 }: Volume) => Math.floor((INODES * inodesUsedPct) / 100);

function describeInodes(volume: Volume, edition: BaseEdition) {
  const used = usedInodesOf(volume);
  const [counts, usedPct] = [[INODES, used, INODES - used], (100 * used) / INODES];
  if (edition === 'baota-11.7') return [...counts, `${usedPct.toFixed(2)} %`];
  const written = (count: number) =>
    edition === 'aapanel-8.10' ? `${(count / 2 ** 20).toFixed(1)}G` : String(count);
  return [...counts.map(written), `${Math.ceil(usedPct)}%`];
}

/** Each edition writes sizes in its own way. */
export function describeVolume(volume: Volume, index: number, edition: BaseEdition) {
  const { path, sizeGB, usedPct } = volume;
  const inodes = describeInodes(volume, edition);
  const usedGB = (sizeGB * usedPct) / 100;
  const amounts = [sizeGB, usedGB, sizeGB - usedGB];
  const written = (digits: number, unit: string) => amounts.map((amount) => amount.toFixed(digits) + unit);
  const wholePct = `${Math.ceil(usedPct)}%`;
  if (edition === 'aapanel-6.3') return { path, inodes, size: [...written(0, 'G'), wholePct] };

  const device = { filesystem: deviceAt(index), type: 'ext4', path, inodes };
  if (edition !== 'baota-11.7') return { ...device, size: [...written(2, 'G'), wholePct, '0.00G'] };
  return {
    ...device,
    byte_size: amounts.map((amount) => Math.round(amount * GIB)),
    size: [...written(1, ' GB'), `${usedPct.toFixed(2)}%`, '0.0 GB', usedGB.toFixed(1)],
    d_size: 'None',
    rname: path,
  };
}
