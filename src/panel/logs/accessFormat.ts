import { z } from 'zod';

import type { Panel } from '../client/panel';
import { defineJob, helperRead } from '../helper';
import { forwardedVariable } from './clients';

const formatsJob = defineJob({
  name: 'logs.formats',
  result: z.record(
    z.string(),
    z.object({ path: z.string(), format: z.string(), rewritesAddress: z.boolean() }),
  ),
});

const readFormats = (panel: Panel) => helperRead(panel, formatsJob, {});

/** A project's config file has its type in front, as in `node_shop.conf`. */
function formatOf(formats: Awaited<ReturnType<typeof readFormats>>, siteName: string) {
  const file = `${siteName}.conf`;
  return (
    formats[file] ?? Object.entries(formats).find(([name]) => name.replace(/^[a-z]+_/, '') === file)?.[1]
  );
}

/** The site's `log_format` or `LogFormat`; undefined if it cannot be found. */
export const readAccessFormat = (panel: Panel, siteName: string) =>
  panel.remember(readFormats).then(
    (formats) => formatOf(formats, siteName)?.format,
    () => undefined,
  );

/** Where a site logs its visitors in place of the proxy that connected: its config, and their variable there. */
export async function readProxySetup(panel: Panel, siteName: string) {
  const found = formatOf(await readFormats(panel), siteName);
  const variable = found && forwardedVariable(found.format, found.rewritesAddress);
  return found && variable ? { path: found.path, variable } : null;
}
