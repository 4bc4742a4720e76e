import { execFileSync } from 'node:child_process';
import { mkdirSync, statfsSync, truncateSync, writeFileSync } from 'node:fs';
import { onTestFinished } from 'vitest';

import type { RealServer } from './realServer';

/** Mounts a tmpfs at a path of the test's server, which takes root. */
export function mountSmallDisk(server: RealServer, path: string, { sizeKB = 1024, inodes = 1000 } = {}) {
  const place = server.path(path);
  mkdirSync(place, { recursive: true });
  execFileSync('mount', [
    '-t',
    'tmpfs',
    '-o',
    `size=${sizeKB}k,nr_inodes=${inodes},mode=755`,
    'tmpfs',
    place,
  ]);
  onTestFinished(() => void execFileSync('umount', ['--lazy', place]));

  return {
    /** Takes up the space with a file named `filler`. */
    fill(leaveBytes = 0) {
      const { bfree, bsize } = statfsSync(place);
      writeFileSync(`${place}/filler`, Buffer.alloc(bfree * bsize - leaveBytes));
    },
  };
}

/** Mounts an XFS disk, the kind on which the panel can give a site a quota. */
export function mountXfsDisk(server: RealServer, path: string) {
  const [place, image] = [server.path(path), `${server.root}/xfs.img`];
  mkdirSync(place, { recursive: true });
  writeFileSync(image, '');
  truncateSync(image, 300 * 2 ** 20);
  execFileSync('mkfs.xfs', ['-q', image]);
  execFileSync('mount', ['-o', 'loop', image, place]);
  onTestFinished(() => void execFileSync('umount', ['--lazy', place]));
}
