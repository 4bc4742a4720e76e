import type { Handler } from '../area';
import { success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import { type JobArguments, jobOutput } from './jobOutput';

const START =
  /^setsid bash (\/root\/\.pilotlight\/\S+)\/db-job\.sh (\w+) '(.*?)' '(.*?)' '(.*?)' > \1\/out 2>&1 < \/dev\/null &$/;
const CLEAN_UP = /^rm -rf '(\/root\/\.pilotlight\/[^']+)'$/;

interface PlayedJob extends JobArguments {
  /** Carries on past `holdAt`. */
  release(): void;
  /** Ends it without an `exit=` line, as SIGKILL or a reboot does. */
  kill(): void;
}

interface Jobs {
  running: PlayedJob[];
  /** A restore waits on reaching this step, such as `import`, until a test releases or kills it. */
  holdAt?: string;
}

export const jobsOf = machineState((): Jobs => ({ running: [] }));

function play(machine: Machine, folder: string, job: JobArguments) {
  const { disk, processes } = machine;
  const jobs = jobsOf(machine);
  const isLocked = jobs.running.some(({ mode, name }) => mode === 'restore' && name === job.name);
  const output = jobOutput(machine, job, isLocked);
  const { pid } = processes.spawn({
    name: 'bash',
    commandLine: ['bash', `${folder}/db-job.sh`, ...Object.values(job)],
  });

  let printed = '';
  const print = (line: string) => disk.write(`${folder}/out`, (printed += `${line}\n`));
  const played: PlayedJob = {
    ...job,
    kill() {
      processes.end(pid);
      jobs.running = jobs.running.filter((other) => other !== played);
    },
    release() {
      const { done, value } = output.next();
      print(done ? `exit=${value}` : value);
      if (done) played.kill();
      else if (job.mode !== 'restore' || value !== `step=${jobs.holdAt}`) played.release();
    },
  };
  jobs.running.push(played);
  print(`pid=${pid}`);
  played.release();
}

/** Runs nothing: it knows the two commands of the restore job, and leaves any other to the next area. */
export const execShell: Handler = (call, machine) => {
  const [, folder, mode = '', name = '', file = '', safety = ''] = START.exec(call.need('shell')) ?? [];
  const [, unwanted] = CLEAN_UP.exec(call.need('shell')) ?? [];
  if (unwanted) machine.disk.remove(unwanted);
  else if (!folder) return undefined;
  else if (machine.disk.exists(`${folder}/db-job.sh`)) play(machine, folder, { mode, name, file, safety });
  return success(machine.say('Command sent', '命令已发送'));
};
