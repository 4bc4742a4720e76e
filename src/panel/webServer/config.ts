import { z } from 'zod';

import { msg, type Message } from '../../locales';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { defineJob, helperRead, helperWrite, valuesOf, type ErrorWording } from '../helper';
import { knownSetup } from '../system/setup';

/** Why a program's config does not load. Some faults, such as a missing certificate, name no place. */
export const configFaultSchema = z.object({
  program: z.string(),
  reason: z.string(),
  file: z.string().nullable(),
  line: z.number().nullable(),
});

export type ConfigFault = z.infer<typeof configFaultSchema>;

export const describeFault = (fault: ConfigFault): Message =>
  msg(fault.file === null ? 'helper.config.fault' : 'helper.config.faultAt', valuesOf(fault));

export class ConfigError extends PanelError {
  constructor(
    readonly fault: ConfigFault,
    reason = describeFault(fault),
  ) {
    super('failed', reason);
  }
}

/** For any job that uses helper/pilotlight/webserver/config.py. */
export const configErrors: ErrorWording = {
  configFault: (data) => new ConfigError(configFaultSchema.parse(data)),
  reloadFailed: (data) => msg('helper.config.reloadFailed', valuesOf(data)),
};

const configTest = defineJob({
  name: 'webserver.test',
  result: z.object({ isTested: z.boolean(), fault: configFaultSchema.nullable() }),
});

const reload = defineJob({
  name: 'webserver.reload',
  result: z.object({ isTested: z.boolean(), isReloaded: z.boolean() }),
  errors: configErrors,
});

/** `isTested` is false where neither nginx nor Apache is installed, as with OpenLiteSpeed. */
export const testWebServerConfig = (panel: Panel, options?: { signal?: AbortSignal }) =>
  helperRead(panel, configTest, {}, options);

/** Tests first, and throws a ConfigError for a fault. `isReloaded` is false if the server is not running. */
export const reloadWebServer = (panel: Panel, job: Job) => helperWrite(panel, reload, {}, job);

/** For a file that has just been saved. OpenLiteSpeed reads even `.htaccess` only once. */
export async function reloadOpenLiteSpeedFor(panel: Panel, path: string, job: Job) {
  const isItsFile = /\/\.htaccess$|\/vhost\/openlitespeed\//.test(path);
  if (isItsFile && (await knownSetup(panel)).webServer === 'openlitespeed') await reloadWebServer(panel, job);
}
