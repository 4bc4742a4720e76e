import { z } from 'zod';

import { msg, t } from '../../locales';
import { findConfigFault } from '../applications/configTest';
import { optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { wholeNumber } from '../client/rules';
import { knownSetup } from '../system/setup';
import { readSystemFile } from '../system/systemFile';
import { ConfigError, describeFault } from '../webServer/config';
import { edited, readConfigs, writeConfigs } from './configEdits';
import type { Setting } from './setting';
import { directivesIn, replaceDirectives } from './vhost';

export const NO_LIMIT = 0;
const LEAST_MEMORY_MB = 16;
const MOST_MB = 1_048_576;
const MOST_SECONDS = 86_400;
const NGINX_CONFIG = '/www/server/nginx/conf/nginx.conf';
const APACHE_CONFIG = '/www/server/apache/conf/extra/httpd-default.conf';

const megabytes: Record<string, number> = { '': 1 / 1024 ** 2, k: 1 / 1024, m: 1, g: 1024 };
const seconds: Record<string, number> = { '': 1, s: 1, m: 60, h: 3600, d: 86_400 };

/** A limit as a config has it, such as `1G`. Zero, -1 and what the panel makes of -1 are no limit. */
function amountOf(written: string | undefined, units: Record<string, number>) {
  const [, digits = '0', unit = ''] = /^\s*(\d+)([a-z]?)/.exec(written?.toLowerCase() ?? '') ?? [];
  return Math.ceil(Number(digits) * (units[unit] ?? 1)) || Infinity;
}

/** Takes `256M`, `256 MB` and `1G` too, as they are copied from guides. */
const size = z
  .union([z.number(), z.string()])
  .transform((typed) => (/^\s*[1-9]\d*\s*[mg]b?\s*$/i.test(`${typed}`) ? inMegabytes(`${typed}`) : typed))
  .pipe(wholeNumber(NO_LIMIT, MOST_MB));

const inMegabytes = (written = '') => amountOf(written.replace(/\s/g, ''), megabytes);

export const phpLimitsRule = z.object({
  uploadMB: size,
  memoryMB: size.refine((mb) => mb === NO_LIMIT || mb >= LEAST_MEMORY_MB, {
    error: () => t('sites.limits.leastMemory', { least: LEAST_MEMORY_MB }),
  }),
  seconds: wholeNumber(1, MOST_SECONDS),
});

export type PhpLimits = z.infer<typeof phpLimitsRule>;

const fpmConfig = (version: string) => `/www/server/php/${version}/etc/php-fpm.conf`;
const fpmTimeout = /^([ \t]*request_terminate_timeout[ \t]*=[ \t]*)(\w+)/gm;

const nginxLimits = {
  client_max_body_size: { unset: '1m', units: megabytes, unit: 'm' },
  fastcgi_read_timeout: { unset: '60', units: seconds, unit: '' },
};
type NginxLimit = keyof typeof nginxLimits;

function nginxLimit(config: string | null, name: NginxLimit) {
  const { unset, units } = nginxLimits[name];
  return config === null ? Infinity : amountOf(directivesIn(config, name)[0]?.value ?? unset, units);
}

function raiseInNginx(config: string, name: NginxLimit, limit?: number) {
  if (limit === undefined || nginxLimit(config, name) >= (limit || Infinity)) return config;
  const value = limit === NO_LIMIT ? '0' : `${limit}${nginxLimits[name].unit}`;
  return directivesIn(config, name).length > 0
    ? replaceDirectives(config, name, () => value)
    : config.replace(/^[ \t]*http\s*\{/m, `$&\n        ${name} ${value};`);
}

const raiseInFpm = (config: string, limit = 0) =>
  config.replace(fpmTimeout, (line, lead: string, value: string) =>
    amountOf(value, seconds) < limit ? lead + limit : line,
  );

const proxyTimeout = /^[ \t]*ProxyTimeout[ \t]+(\d+)/im;

/** Apache reaches PHP-FPM as a proxy. */
const apacheSeconds = (config: string) =>
  Number((proxyTimeout.exec(config) ?? /^[ \t]*Timeout[ \t]+(\d+)/im.exec(config))?.[1] ?? 60);

function raiseInApache(config: string, limit = 0) {
  if (apacheSeconds(config) >= limit) return config;
  const line = `ProxyTimeout ${limit}`;
  return proxyTimeout.test(config) ? config.replace(proxyTimeout, line) : `${config.trimEnd()}\n${line}\n`;
}

const iniReply = z
  .array(z.object({ name: text, value: optionalText }))
  .min(1)
  .transform((rows) => Object.fromEntries(rows.map(({ name, value }) => [name, value])));

/** The limits that a request meets, which are the lowest of PHP's, PHP-FPM's and the web server's. */
export async function readPhpLimits(panel: Panel, version: string): Promise<PhpLimits> {
  const [ini, fpm, config, { webServer }] = await Promise.all([
    panel.read('/config?action=GetPHPConf', { version }, iniReply),
    readSystemFile(panel, fpmConfig(version)),
    readSystemFile(panel, NGINX_CONFIG),
    knownSetup(panel),
  ]);
  const nginx = webServer === 'nginx' ? config : null;
  const apache = webServer === 'apache' && (await readSystemFile(panel, APACHE_CONFIG));
  const lowest = (...limits: number[]) => (Math.min(...limits) === Infinity ? NO_LIMIT : Math.min(...limits));
  const fpmLimits = [...(fpm ?? '').matchAll(fpmTimeout)].map(([, , value]) => amountOf(value, seconds));
  return {
    uploadMB: lowest(
      inMegabytes(ini.upload_max_filesize),
      inMegabytes(ini.post_max_size),
      nginxLimit(nginx, 'client_max_body_size'),
    ),
    memoryMB: lowest(inMegabytes(ini.memory_limit)),
    seconds: lowest(
      amountOf(ini.max_execution_time, seconds),
      nginxLimit(nginx, 'fastcgi_read_timeout'),
      apache ? apacheSeconds(apache) : Infinity,
      ...fpmLimits,
      MOST_SECONDS,
    ),
  };
}

function iniValues({ uploadMB, memoryMB, seconds: time }: Partial<PhpLimits>) {
  return {
    ...(uploadMB !== undefined && { upload_max_filesize: `${uploadMB}M`, post_max_size: `${uploadMB}M` }),
    ...(memoryMB !== undefined && { memory_limit: memoryMB === NO_LIMIT ? '-1' : `${memoryMB}M` }),
    ...(time !== undefined && { max_execution_time: time, max_input_time: time }),
  };
}

/** The panel reloads PHP-FPM untested, and one with a bad config then stays down. */
async function refuseBrokenPhp(panel: Panel, version: string) {
  const fault = await findConfigFault(panel, `php-fpm-${version}`);
  if (fault) throw new ConfigError(fault, msg('sites.live.brokenBefore', { fault: describeFault(fault) }));
}

/** The panel's setPHPMaxSize turns `1g` into `200mg`, so the limits in front of PHP are raised by us. */
export const phpLimitsSetting: Setting<string, PhpLimits> = {
  rule: phpLimitsRule,
  read: readPhpLimits,
  async prepare(panel, version, limits) {
    const [current, files, { webServer }] = await Promise.all([
      readPhpLimits(panel, version),
      readConfigs(panel, { fpm: fpmConfig(version), nginx: NGINX_CONFIG, apache: APACHE_CONFIG }),
      knownSetup(panel),
      refuseBrokenPhp(panel, version),
    ]);
    const ifChanged = (name: keyof PhpLimits) => (limits[name] === current[name] ? undefined : limits[name]);
    const wanted = {
      uploadMB: ifChanged('uploadMB'),
      memoryMB: ifChanged('memoryMB'),
      seconds: ifChanged('seconds'),
    };
    const fpm = edited(files.fpm, (config) => raiseInFpm(config, wanted.seconds));
    const nginx = edited(files.nginx, (config) =>
      raiseInNginx(
        raiseInNginx(config, 'client_max_body_size', wanted.uploadMB),
        'fastcgi_read_timeout',
        wanted.seconds,
      ),
    );
    const apache = edited(files.apache, (config) => raiseInApache(config, wanted.seconds));
    const edits = [fpm].concat({ nginx, apache }[webServer] ?? []);
    return async (job) => {
      await writeConfigs(panel, { edits, reload: true }, job);
      await panel.write(
        '/config?action=SetPHPConf',
        { version, ...iniValues(wanted) },
        { timeoutMs: 60_000 },
      );
    };
  },
};
