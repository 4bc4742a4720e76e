import type { Disk } from './disk';

export interface Process {
  pid: number;
  name: string;
  user: string;
  commandLine: string[];
  /** Its part, from 0 to 1, of the CPU and the memory that the machine has in use. */
  cpuShare: number;
  memoryShare: number;
  threads: number;
}

export type NewProcess = Pick<Process, 'name'> & Partial<Process>;

/** The process table, with /proc kept in step. */
export class Processes {
  private readonly byPid = new Map<number, Process>();
  private lastPid = 600;

  constructor(private readonly disk: Disk) {}

  get all(): Process[] {
    return [...this.byPid.values()];
  }

  get(pid: number): Process | undefined {
    return this.byPid.get(pid);
  }

  spawn(fields: NewProcess): Process {
    this.lastPid += 37;
    const process = {
      pid: this.lastPid,
      user: 'root',
      commandLine: [fields.name],
      cpuShare: 0,
      memoryShare: 0.001,
      threads: 1,
      ...fields,
    };
    this.byPid.set(process.pid, process);
    this.disk.generate(`/proc/${process.pid}/comm`, () => `${process.name}\n`);
    this.disk.generate(`/proc/${process.pid}/cmdline`, () => `${process.commandLine.join('\0')}\0`);
    return process;
  }

  end(pid: number): void {
    this.byPid.delete(pid);
    this.disk.remove(`/proc/${pid}`);
  }
}
