import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { flag, numeric, optionalText, text } from '../client/fields';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { writeAndVerify, type Changed } from '../client/writeAndVerify';
import { defineJob, helperWrite } from '../helper';

export const NODE = 'Node';

export const nodeCommands = ['start', 'restart', 'stop'] as const;
export type NodeCommand = (typeof nodeCommands)[number];

/** The panel calls a program started once it has lived for about a second. */
const staysUp = { attempts: 3, intervalMs: 1500 };

// `project_config` also holds the program's environment, which stops here.
const projectRow = z
  .object({
    name: text,
    run: flag,
    listen: z.array(numeric).catch([]),
    load_info: z.record(z.string(), z.unknown()).catch({}),
    project_config: z.object({
      run_user: optionalText,
      is_power_on: flag.catch(false),
      pilotlight_paused: flag.catch(false),
    }),
  })
  .transform((row) => ({
    name: row.name,
    status: row.run ? ('running' as const) : ('stopped' as const),
    ports: row.listen,
    pids: Object.keys(row.load_info),
    user: row.project_config.run_user,
    startsItself: row.project_config.is_power_on,
    isAutostartPaused: row.project_config.pilotlight_paused,
  }));

export type NodeProject = z.infer<typeof projectRow>;

const route = ({ edition }: Panel, call: string) => `${edition.hasV2 ? '/v2' : ''}/project/nodejs/${call}`;
const asData = (fields: object) => ({ data: JSON.stringify(fields) });

const projectsReply = z.object({ data: z.array(projectRow) }).transform(({ data }) => data);

export const listNodeProjects = (panel: Panel) =>
  panel.read(route(panel, 'get_project_list'), asData({ p: 1, limit: 1000, search: '' }), projectsReply, {
    timeoutMs: 30_000,
  });

const logReply = z
  .union([
    z.string(),
    z.object({ result: z.string() }).transform(({ result }) => result),
    z.object({ data: z.string() }).transform(({ data }) => data),
  ])
  // The panels escape these two and no others.
  .transform((log) => log.replace(/&lt;/g, '<').replace(/&gt;/g, '>'));

export const readNodeLog = (panel: Panel, name: string) =>
  panel.read(route(panel, 'get_project_log'), asData({ project_name: name }), logReply);

const autostartPause = defineJob({ name: 'sites.pause_autostart', result: z.object({}) });

export async function controlNodeProject(
  panel: Panel,
  name: string,
  wanted: NodeCommand,
  job: Job,
): Promise<Changed> {
  const read = async () => (await listNodeProjects(panel)).find((project) => project.name === name);
  const before = await read();
  if (!before) throw new PanelError('failed', msg('sites.gone'));
  const status = wanted === 'stop' ? 'stopped' : 'running';
  // To the panel, starting a running project restarts it, and restarting a stopped one is an error.
  if (before.status === status && wanted !== 'restart') return { verified: true };
  const command = before.status === 'stopped' ? 'start' : wanted;

  // aaPanel's watchdog would start it again, so its automatic start is off from Stop until Start.
  const isPaused = command === 'stop';
  const changesAutostart = isPaused ? before.startsItself && panel.edition.hasV2 : before.isAutostartPaused;
  const died = msg('sites.node.died', { name });
  const changed = await writeAndVerify({
    noEffect: command === 'stop' ? undefined : died,
    async send() {
      await panel.write(route(panel, `${command}_project`), asData({ project_name: name }), {
        timeoutMs: 60_000,
      });
      if (changesAutostart) await helperWrite(panel, autostartPause, { name, isPaused }, job);
    },
    async readBack() {
      const now = await read();
      return now?.status === status && !now.pids.some((pid) => before.pids.includes(pid));
    },
  });

  const hasDied = async () => (await read().catch(() => undefined))?.status === 'stopped' || undefined;
  if (status === 'running' && changed.verified && (await panel.poll(hasDied, staysUp))) {
    throw new PanelError('failed', died);
  }
  return changed;
}
