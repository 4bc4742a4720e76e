import type { Handler } from '../area';
import type { Call } from '../core/call';
import { envelope } from '../core/replies';
import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import { addSite, sitesOf } from './state';

interface Program {
  port: number;
  /** Null while it is stopped. */
  pid: number | null;
  log: string;
  /** It starts, as far as the panel can tell, and then dies. */
  crashes?: boolean;
  isAutostartPaused?: boolean;
}

export const programsOf = machineState(() => new Map<string, Program>());

const OTHER_PORTS = [22, 80, 3000, 3306, 6379];

export const listeningPorts = (machine: Machine) => [
  ...OTHER_PORTS,
  ...[...programsOf(machine).values()].flatMap(({ pid, port }) => (pid ? port : [])),
];

export const isListening = (machine: Machine, port: number) => listeningPorts(machine).includes(port);

function stop(machine: Machine, program: Program) {
  if (program.pid) machine.processes.end(program.pid);
  program.pid = null;
}

function start(machine: Machine, program: Program) {
  stop(machine, program);
  if (!program.crashes) program.pid = machine.processes.spawn({ name: 'node', user: 'www' }).pid;
  const outcome = program.crashes ? "Error: Cannot find module 'express'" : `Listening on ${program.port}`;
  program.log += `> node app.js\n${outcome}\n`;
}

export function addNodeProject(machine: Machine, name: string, port: number) {
  const program: Program = { port, pid: null, log: '' };
  addSite(machine, { name, project_type: 'Node' });
  programsOf(machine).set(name, program);
  start(machine, program);
  return program;
}

const programIn = (call: Call, machine: Machine) =>
  programsOf(machine).get(JSON.parse(call.need('data')).project_name);

function result(call: Call, machine: Machine, status: boolean, data: string) {
  const words = { status_code: status ? 1 : -1, error_msg: status ? '' : data, data };
  return call.isV2 ? envelope(machine, words, status) : { status, ...words };
}

const unknown: Handler = (call, machine) =>
  result(call, machine, false, machine.say('Item does not exist', '项目不存在'));

const command =
  (act: typeof start, needsRunning: boolean, english: string, chinese: string): Handler =>
  (call, machine) => {
    const program = programIn(call, machine);
    if (!program) return unknown(call, machine);
    if (needsRunning && !program.pid) {
      return result(call, machine, false, machine.say('Project did not start', '项目未启动'));
    }
    act(machine, program);
    return result(call, machine, true, machine.say(english, chinese));
  };

const calls: Record<string, Handler> = {
  get_project_list(call, machine) {
    if (machine.edition === 'aapanel-8.10' && !call.isV2) return undefined;
    const projects = sitesOf(machine).all.filter((site) => site.project_type === 'Node');
    const data = projects.map(({ rname: _, ...row }) => {
      const { pid, port, isAutostartPaused } = programsOf(machine).get(row.name) ?? {};
      const state = pid ? { listen: [port], load_info: { [pid]: { pid } } } : { listen: [], load_info: {} };
      return {
        ...row,
        ...state,
        run: Boolean(pid),
        project_config: {
          port,
          run_user: 'www',
          is_power_on: isAutostartPaused ? 0 : 1,
          pilotlight_paused: isAutostartPaused,
        },
      };
    });
    return call.isV2 ? envelope(machine, { data }) : { data };
  },
  start_project: command(start, false, 'Successfully started', '启动成功'),
  stop_project: command(stop, true, 'Stopped successfully', '停止成功'),
  restart_project: command(start, true, 'Successful restart', '重启成功'),
  get_project_log(call, machine) {
    const log = programIn(call, machine)?.log.trimEnd().replaceAll('<', '&lt;').replaceAll('>', '&gt;');
    if (log === undefined) return unknown(call, machine);
    if (call.isV2) return envelope(machine, { result: log });
    return machine.isBaota ? { status: true, data: log } : log;
  },
};

export const nodeRoutes = Object.fromEntries(
  Object.entries(calls).flatMap(([name, handler]) =>
    ['', '/v2'].map((prefix) => [`${prefix}/project/nodejs/${name}`, handler] as const),
  ),
);
