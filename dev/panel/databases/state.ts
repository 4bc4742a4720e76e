import type { Machine } from '../machine/machine';
import { Rows } from '../machine/rows';
import { machineState } from '../machine/state';

/** What MySQL holds. `rows` is one line that stands for all the data. */
export interface Contents {
  tables: string[];
  triggers: string[];
  rows: string;
}

export interface StoredDatabase {
  id: number;
  /** Its site's id, or 0. */
  pid: number;
  /** Not 0 for a database on another MySQL server. */
  sid: number;
  name: string;
  username: string;
  password: string;
  /** The hosts given at creation, which the list goes on showing. */
  accept: string;
  ps: string;
  addtime: string;
  /** The hosts and the password that MySQL really has. */
  login: { hosts: string[]; password: string; needsSsl: boolean };
  contents: Contents;
  charset: string;
  /** Ways in which a database upsets a backup or a restore. */
  oddity?: 'unreadable-table' | 'no-scratch' | 'trigger-does-not-fit';
}

export const databasesOf = machineState(() => new Rows<StoredDatabase>());

export const databaseNamed = (machine: Machine, name: string) =>
  databasesOf(machine).all.find((database) => database.name === name);

type NewDatabase = Pick<StoredDatabase, 'name'> & Partial<Omit<StoredDatabase, 'id'>>;

export function addDatabase(machine: Machine, fields: NewDatabase): StoredDatabase {
  const { name, password = 'StandIn-Db-4c1e', accept = '127.0.0.1' } = fields;
  return databasesOf(machine).add({
    pid: 0,
    sid: 0,
    username: name,
    password,
    accept,
    ps: machine.say('Edit notes', '填写备注'),
    addtime: machine.localTime(),
    login: { hosts: accept.split(','), password, needsSsl: false },
    contents: { tables: [], triggers: [], rows: 'none' },
    charset: 'utf8mb4',
    ...fields,
  });
}

/** Its backups stay, as on the real panels. */
export const removeDatabase = (machine: Machine, id: number) => databasesOf(machine).remove(id);

export const mysqlDownMessage = (machine: Machine) =>
  machine.say(
    'ERROR to connect database, pls check database status!',
    "数据库服务器连接失败！请检查mysql是否正常启动！<pre>Can't connect to MySQL server on 'localhost' ([Errno 2] No such file or directory)</pre>",
  );

/** The panel's words for why it will not create this database, if it will not. */
export function refusalToCreate(machine: Machine, name: string, username: string): string | undefined {
  if ([name, username].some((word) => ['root', 'mysql', 'test', 'sys', 'panel_logs'].includes(word))) {
    return machine.say('Database username is illegal!', '数据库用户名不合法!请使用其他用户名!');
  }
  if (databaseNamed(machine, name)) {
    return machine.say('Database exists!', '指定数据库已在MySQL中存在，请换个名称!');
  }
  if (databasesOf(machine).all.some((other) => other.username === username)) {
    return machine.say(
      'The user name already exists. For security reasons, we do not allow one database user to manage multiple databases',
      '数据库用户已存在，请使用其他数据库用户名称！',
    );
  }
  return machine.services.mysqld.running ? undefined : mysqlDownMessage(machine);
}
