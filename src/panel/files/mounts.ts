import { nullIfAbsent } from '../client/errors';
import type { Panel } from '../client/panel';
import { readSystemFile } from '../system/systemFile';
import { isWithin } from './paths';
import { realPath } from './realPath';

/** The kernel writes a space in a path as `\040`. */
const unescapeOctal = (path: string) =>
  path.replace(/\\([0-7]{3})/g, (_, code: string) => String.fromCharCode(parseInt(code, 8)));

/** Deepest first. The panel's own list of disks leaves out `tmpfs` and bind mounts, among others. */
async function listMountPoints(panel: Panel) {
  const table = (await readSystemFile(panel, '/proc/self/mounts').catch(nullIfAbsent)) ?? '';
  return [...table.matchAll(/^[^ ]* (\/[^ ]*) .*/gm)]
    .map(([, path = '']) => unescapeOctal(path))
    .sort((a, b) => b.length - a.length);
}

/** Then a move between the two folders is a rename. False too where the server does not say. */
export async function areOnOneMount(panel: Panel, folder: string, other: string) {
  const [mountPoints, ...paths] = await Promise.all([
    listMountPoints(panel),
    realPath(panel, folder),
    realPath(panel, other),
  ]);
  const [first, second] = paths.map((path) => mountPoints.find((point) => isWithin(path, point)));
  return first !== undefined && first === second;
}
