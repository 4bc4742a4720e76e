import { posix } from 'node:path';

import type { Disk } from './disk';
import type { NewProcess, Processes } from './processes';

interface Software {
  version: string;
  folder: string;
  /** Absolute, or within the folder. */
  pidFile: string;
  process: NewProcess;
}

/** Setting `installed` or `running` keeps its version.pl, its pid file and its process in step. */
export class Service {
  /** It cannot start; for nginx, the panel refuses whatever tests the configuration first. */
  brokenConfig = false;
  /** Of its latest process, so a restart changes it. */
  pid = 0;

  constructor(
    private readonly software: Software,
    private readonly disk: Disk,
    private readonly processes: Processes,
  ) {}

  get version(): string {
    return this.software.version;
  }

  get installed(): boolean {
    return this.disk.exists(this.versionFile);
  }

  set installed(installed: boolean) {
    if (installed) {
      this.disk.write(this.versionFile, `${this.version}\n`);
    } else {
      this.running = false;
      this.disk.remove(this.software.folder);
    }
  }

  get running(): boolean {
    return this.processes.get(this.pid)?.name === this.software.process.name;
  }

  set running(running: boolean) {
    if (!running) {
      this.crash();
      this.disk.remove(this.pidFile);
    } else if (!this.running) {
      const { pid, name } = this.processes.spawn(this.software.process);
      this.pid = pid;
      this.disk.write(this.pidFile, name === 'php-fpm' ? `${pid}` : `${pid}\n`);
    }
  }

  /** What the files alone say, which is wrong after a crash. */
  get seemsRunning(): boolean {
    return this.disk.exists(this.pidFile);
  }

  /** Ends the process and leaves its files behind. */
  crash(): void {
    this.processes.end(this.pid);
  }

  private get versionFile(): string {
    return `${this.software.folder}/version.pl`;
  }

  private get pidFile(): string {
    return posix.resolve(this.software.folder, this.software.pidFile);
  }
}

export const phpVersions = ['74', '82', '83'] as const;

/** Keyed by the names that `ServiceAdmin` takes. */
export function createServices(disk: Disk, processes: Processes, hostName: string) {
  const service = (folder: string, version: string, pidFile: string, process: NewProcess) =>
    new Service({ folder: `/www/server/${folder}`, version, pidFile, process }, disk, processes);
  const php = (short: (typeof phpVersions)[number], version: string, share: number) =>
    service(`php/${short}`, version, 'var/run/php-fpm.pid', {
      name: 'php-fpm',
      user: 'www',
      cpuShare: share,
      memoryShare: share / 2,
    });

  return {
    nginx: service('nginx', '1.22.1', 'logs/nginx.pid', {
      name: 'nginx',
      user: 'www',
      cpuShare: 0.08,
      memoryShare: 0.03,
    }),
    mysqld: service('mysql', 'mariadb_10.11.18', `/www/server/data/${hostName}.pid`, {
      name: 'mysqld',
      user: 'mysql',
      cpuShare: 0.24,
      memoryShare: 0.42,
      threads: 31,
    }),
    'php-fpm-74': php('74', '7.4.33', 0.04),
    'php-fpm-82': php('82', '8.2.28', 0.32),
    'php-fpm-83': php('83', '8.3.19', 0.1),
    'pure-ftpd': service('pure-ftpd', '1.0.50', '/var/run/pure-ftpd.pid', { name: 'pure-ftpd' }),
    redis: service('redis', '7.0.15', 'redis.pid', {
      name: 'redis-server',
      user: 'redis',
      cpuShare: 0.03,
      memoryShare: 0.07,
      threads: 5,
    }),
  };
}
