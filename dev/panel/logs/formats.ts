import type { Machine } from '../machine/machine';
import { sitesOf } from '../sites/state';

const VHOSTS = '/www/server/panel/vhost/nginx';
const COMBINED =
  '$remote_addr - $remote_user [$time_local] "$request" $status $body_bytes_sent "$http_referer" "$http_user_agent"';

/** Where the panel's own CDN setting goes. */
export const CDN_CONFIG = `${VHOSTS}/real_cdn_ip.conf`;

/** Knows only the CDN setting, and a format that is defined in the site's own file. */
export function readFormats(_params: unknown, machine: Machine) {
  const { disk } = machine;
  const rewritesAddress = !!disk.readText(CDN_CONFIG)?.includes('set_real_ip_from');
  return Object.fromEntries(
    sitesOf(machine).all.map(({ name }) => {
      const path = `${VHOSTS}/${name}.conf`;
      const format = /^log_format \w+ '(.*)';/m.exec(disk.readText(path) ?? '')?.[1];
      return [`${name}.conf`, { path, format: format ?? COMBINED, rewritesAddress }];
    }),
  );
}
