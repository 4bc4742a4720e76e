import type { BaseEdition } from '../editions';
import type { Volume } from '../machine/profile';

const GIB = 2 ** 30;

const deviceAt = (index: number) => `/dev/vda${index + 1}`;

/** A line of the kernel's table of mounts. */
export const mountLine = ({ path }: Volume, index: number) =>
  `${deviceAt(index)} ${path.replaceAll(' ', '\\040')} ext4 rw,relatime 0 0\n`;

/** Each edition writes sizes in its own way. */
export function describeVolume({ path, sizeGB, usedPct }: Volume, index: number, edition: BaseEdition) {
  const usedGB = (sizeGB * usedPct) / 100;
  const amounts = [sizeGB, usedGB, sizeGB - usedGB];
  const written = (digits: number, unit: string) => amounts.map((amount) => amount.toFixed(digits) + unit);
  const wholePct = `${Math.ceil(usedPct)}%`;
  if (edition === 'aapanel-6.3') return { path, size: [...written(0, 'G'), wholePct] };

  const device = { filesystem: deviceAt(index), type: 'ext4', path };
  if (edition !== 'baota-11.7') return { ...device, size: [...written(2, 'G'), wholePct, '0.00G'] };
  return {
    ...device,
    byte_size: amounts.map((amount) => Math.round(amount * GIB)),
    size: [...written(1, ' GB'), `${usedPct.toFixed(2)}%`, '0.0 GB', usedGB.toFixed(1)],
    d_size: 'None',
    rname: path,
  };
}
