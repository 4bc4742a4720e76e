import type { Handler } from '../area';
import { type Call, orCrash, PanelCrash } from '../core/call';
import { envelope, failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import {
  addDatabase,
  databaseNamed,
  databasesOf,
  mysqlDownMessage,
  refusalToCreate,
  removeDatabase,
} from './state';

export const whileMysqlRuns =
  (handler: Handler): Handler =>
  (call, machine) =>
    machine.services.mysqld.running ? handler(call, machine) : failure(mysqlDownMessage(machine));

export const logDatabaseWork = (machine: Machine, english: string, chinese: string) =>
  machine.log(machine.say('Database manager', '数据库管理'), machine.say(english, chinese));

const ofUser = (call: Call, machine: Machine) =>
  databasesOf(machine).all.find(({ username }) => username === call.need('name'));

export const create: Handler = (call, machine) => {
  const [name, username] = [call.need('name').toLowerCase(), call.need('db_user')];
  const refusal = refusalToCreate(machine, name, username);
  if (refusal) return failure(refusal);
  if (!['utf8', 'utf8mb4', 'gbk', 'big5'].includes(call.need('codeing'))) throw new PanelCrash();

  const ps = call.need('ps');
  const { id } = addDatabase(machine, {
    name,
    username,
    password: call.need('password'),
    accept: call.need('address'),
    charset: call.need('codeing'),
    pid: Number(call.get('pid') ?? 0),
    ...(ps && { ps }),
  });
  logDatabaseWork(machine, `Successfully added database [${name}]!`, `添加数据库[${name}]成功!`);
  const result = machine.say('Setup successfully!', '添加成功');
  return machine.edition === 'aapanel-8.10'
    ? { ...envelope(machine, { result }), status: true, id }
    : success(result);
};

export const remove: Handler = (call, machine) => {
  const name = call.need('name');
  const database = databaseNamed(machine, name);
  if (!database) return failure(machine.say(`Database [${name}] does not exist!`, `数据库[${name}]不存在`));
  removeDatabase(machine, database.id);
  return success(machine.say('Successfully deleted', '删除成功'));
};

export const setPassword: Handler = (call, machine) => {
  const database = orCrash(databasesOf(machine).get(call.need('id')));
  database.password = call.need('password');
  // aaPanel's classic route has no code for this MariaDB, and changes only its own record.
  const reachesMysql = (call.isV2 || machine.isBaota) && ofUser(call, machine) === database;
  if (reachesMysql) database.login.password = database.password;
  const { name } = database;
  return success(
    machine.say(`Successfully modifyied password for database [${name}]!`, `修改数据库[${name}]密码成功!`),
  );
};

export const getAccess: Handler = (call, machine) => {
  const login = ofUser(call, machine)?.login;
  const permission = login?.hosts.filter((host) => host !== 'localhost').join(',') || '127.0.0.1';
  const ssl = login?.needsSsl ? 'ANY' : '';
  return { status: true, msg: machine.isBaota ? permission : { permission, ssl } };
};

export const setAccess: Handler = (call, machine) => {
  const database = machine.isBaota ? ofUser(call, machine) : orCrash(ofUser(call, machine));
  if (database) {
    const { login } = database;
    login.password = database.password;
    login.hosts = call.need('access').split(machine.isBaota ? '\n' : ',');
    login.needsSsl = call.get('ssl') === 'REQUIRE SSL';
  }
  return success(machine.say('Setup successfully!', '设置成功'));
};
