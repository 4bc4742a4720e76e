import { DateTime } from 'luxon';

import type { Area, Row, Table } from '../area';
import { type BaseEdition, baseOf, type EditionName, editions } from '../editions';
import { Disk } from './disk';
import { Gate } from './gate';
import { Processes } from './processes';
import { defaultProfile, type Profile } from './profile';
import { Rows } from './rows';
import { createServices } from './services';
import { zoneNamed } from './zone';

interface Backup {
  id: number;
  /** 0 for a site's, 1 for a database's. */
  type: 0 | 1;
  /** The id of that site or database. */
  pid: number;
  name: string;
  /** The archive's path on `disk`, from which the list takes `size` and `localexist`. */
  filename: string;
  addtime: string;
  ps: string;
  /** The scheduled task that made it. */
  cron_id?: number;
}

interface Operation {
  id: number;
  uid: number;
  username: string;
  type: string;
  log: string;
  addtime: string;
}

/** All that areas share of one server. An area keeps the rest with `machineState`. */
export class Machine {
  /** What it answers as wherever `release` does not differ: 8.10 for 8.29, and 11.7 for 11.8. */
  readonly edition: BaseEdition;
  readonly profile: Profile;
  readonly gate: Gate;
  readonly disk: Disk;
  readonly processes: Processes;
  readonly services: ReturnType<typeof createServices>;
  readonly backups = new Rows<Backup>();
  readonly operations = new Rows<Operation>();
  readonly tables: Record<string, Table>;
  /** The panel's version; change it to play an upgrade. */
  version: string;
  bootedAt: DateTime;
  mysqlRootPassword = 'StandIn-Root-7f3a';

  constructor(
    readonly release: EditionName,
    areas: Area[],
    profile: Partial<Profile> = {},
  ) {
    this.edition = baseOf(release);
    this.profile = { ...defaultProfile(release), ...profile };
    this.gate = new Gate(this.edition);
    this.disk = new Disk(() => Math.floor(this.nowMs() / 1000));
    this.processes = new Processes(this.disk);
    this.services = createServices(this.disk, this.processes, this.profile.hostName);
    this.tables = Object.fromEntries(areas.flatMap((area) => Object.entries(area.tables ?? {})));
    this.version = editions[release].version;
    this.bootedAt = this.now().minus({ hours: this.profile.uptimeDays * 24 });
    for (const area of areas) area.seed?.(this);
  }

  get isBaota(): boolean {
    return this.edition === 'baota-11.7';
  }

  /** The words of this edition's language. */
  say(english: string, chinese: string): string {
    return this.isBaota ? chinese : english;
  }

  /** The server's clock, in the server's zone. */
  now(): DateTime {
    return DateTime.fromMillis(this.nowMs(), { zone: zoneNamed(this.profile.zone), locale: 'en-US' });
  }

  /** A time as the panel writes it in rows: `2027-01-07 19:16:02`. */
  localTime(time = this.now()): string {
    return time.setZone(zoneNamed(this.profile.zone)).toFormat('yyyy-MM-dd HH:mm:ss');
  }

  /** Adds a row to the panel's operation log. */
  log(type: string, text: string, time = this.now()): void {
    this.operations.add({ uid: 1, username: 'system', type, log: text, addtime: this.localTime(time) });
  }

  /** The stored rows of any area's table. */
  rows(table: string): Row[] {
    return this.tables[table]?.rows(this) ?? [];
  }

  private nowMs(): number {
    return Date.now() + this.gate.clockSkewMs;
  }
}
