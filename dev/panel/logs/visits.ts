import { DateTime, FixedOffsetZone } from 'luxon';

import type { Machine } from '../machine/machine';
import { noise } from '../monitoring/story';
import type { Site } from '../sites/state';
import { readSetting } from '../sites/vhost';

export const accessLogPath = (siteName: string) => `/www/wwwlogs/${siteName}.log`;
export const errorLogPath = (siteName: string) => `/www/wwwlogs/${siteName}.error.log`;

export interface Visit {
  /** Unix seconds. */
  time: number;
  address: string;
  /** Such as `GET /cart`. */
  request: string;
  status: number;
}

const SHOP_REQUESTS = [
  'GET /products/linen-shirt',
  'GET /products/canvas-tote?colour=sand&size=m',
  'GET /collections/new-in',
  'GET /media/canvas-tote-640.webp',
  'POST /cart/add',
  'GET /cart',
];
const REQUESTS: Record<string, string[]> = {
  shop: SHOP_REQUESTS,
  blog: ['GET /feed/', 'GET /caring-for-linen/', 'POST /wp-cron.php'],
  api: ['GET /v1/orders?status=open&limit=50', 'POST /v1/orders', 'GET /v1/stock/1042'],
};
const COMMON_REQUESTS = ['GET /', 'GET /assets/site.css'];
const PROBES = ['GET /backup.zip', 'GET /apple-touch-icon.png', 'GET /sitemap.xml.gz'];

const pick = (choices: string[], share: number) => choices[Math.floor(share * choices.length)] ?? '';

export const isStaticFile = (request: string) => /\.(css|webp|png|zip|gz)$/.test(request);

/** An ordinary visit, always the same for the same site and second. */
export function visitAt(site: Site, time: number): Visit {
  const chance = (strand: number) => noise(time, 10 * site.id + strand);
  const address = `${pick(['192.0.2', '198.51.100'], chance(1))}.${2 + Math.floor(250 * chance(2))}`;
  if (chance(3) < 0.09) return { time, address, request: pick(PROBES, chance(4)), status: 404 };
  const request = pick([...COMMON_REQUESTS, ...(REQUESTS[site.name.replace(/\..*/, '')] ?? [])], chance(4));
  const isUnchanged = isStaticFile(request) && chance(5) < 0.4;
  return { time, address, request, status: isUnchanged ? 304 : 200 };
}

/** What nginx writes to the error log along with each status. */
function complaintAbout({ status, request }: Visit, { path: root }: Site, socket: string) {
  const complaints: Record<number, string> = {
    404: `open() "${root}${request.replace(/^\w+ /, '')}" failed (2: No such file or directory)`,
    500:
      `FastCGI sent in stderr: "PHP message: PHP Fatal error:  Uncaught TypeError: Cart::applyCoupon(): ` +
      `Argument #1 ($code) must be of type string, null given in ${root}/src/Cart.php:7\nStack trace:\n` +
      `#0 ${root}/src/Checkout.php(41): Cart->applyCoupon()\n#1 ${root}/index.php(17): Checkout->submit()\n` +
      `#2 {main}\n  thrown in ${root}/src/Cart.php on line 7" while reading response header from upstream`,
    502: `connect() to unix:${socket} failed (111: Connection refused) while connecting to upstream`,
    504: 'upstream timed out (110: Connection timed out) while reading response header from upstream',
  };
  return complaints[status];
}

export function logVisits(machine: Machine, site: Site, visits: Visit[]): void {
  const { disk } = machine;
  const zone = FixedOffsetZone.instance(machine.now().offset);
  const socket = `/tmp/php-cgi-${readSetting(machine, site.name, 'php')}.sock`;
  let access = disk.readText(accessLogPath(site.name)) ?? '';
  let errors = disk.readText(errorLogPath(site.name)) ?? '';

  for (const visit of visits) {
    const { address, status } = visit;
    const time = DateTime.fromSeconds(visit.time, { zone, locale: 'en-US' });
    const request = `"${visit.request} HTTP/2.0"`;
    const bytes =
      status === 200 ? Math.round(900 + 40_000 * noise(request.length)) : status === 304 ? 0 : 150;
    access += `${address} - - [${time.toFormat('dd/LLL/yyyy:HH:mm:ss ZZZ')}] ${request} ${status} ${bytes} "-" "ExampleBrowser/1.0"\n`;

    const complaint = complaintAbout(visit, site, socket);
    if (!complaint) continue;
    const upstream = status >= 500 ? `, upstream: "fastcgi://unix:${socket}:"` : '';
    errors +=
      `${time.toFormat('yyyy/MM/dd HH:mm:ss')} [error] 2114#0: *${visit.time % 100_000} ${complaint}, ` +
      `client: ${address}, server: ${site.name}, request: ${request}${upstream}, host: "${site.name}"\n`;
  }
  const attributes = { owner: 'www', group: 'www' };
  disk.write(accessLogPath(site.name), access, attributes);
  disk.write(errorLogPath(site.name), errors, attributes);
}
