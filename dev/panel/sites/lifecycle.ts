import type { Handler } from '../area';
import type { Call } from '../core/call';
import { failure, success } from '../core/replies';
import { addDatabase, databasesOf, refusalToCreate, removeDatabase } from '../databases/state';
import { addFtpAccount, ftpAccountsOf, removeFtpAccount } from '../ftp/accounts';
import type { Machine } from '../machine/machine';
import { isWellFormed, refusalOfPort, splitDomain, tryToBind } from './domains';
import { installedVersions } from './settings';
import {
  addSite,
  domainsOf,
  domainsOfSite,
  logSiteWork,
  proxiesOf,
  proxiesOfSite,
  redirectsOf,
  redirectsOfSite,
  type Site,
  siteNamed,
  sitesOf,
} from './state';
import { configPath, refusalIfBroken, rewritePath, ruleFolder } from './vhost';

function complaintOf(
  machine: Machine,
  { name, port, path, php }: Record<'name' | 'path' | 'php', string> & { port: number },
) {
  if (/^\/(etc|usr|var|root|www\/server)(\/|$)/.test(path)) {
    return machine.say(
      'Please do not set the website root directory to the system main directory:<br> /www<br>/usr<br>/etc/',
      '请不要将网站根目录设置到以下关键目录中: <br>/www<br>/usr<br>/etc/',
    );
  }
  if (!installedVersions(machine).includes(php)) {
    return machine.say('Requested PHP version does NOT exist!', '指定PHP版本不存在!');
  }
  if (!isWellFormed(name)) return machine.say('Format of primary domain is incorrect', '主域名格式不正确');
  if (name.includes('*'))
    return machine.say('Primary domain cannot be wildcard DNS record', '主域名不能为泛解析');
  const isTaken = domainsOf(machine).all.some(
    (row) => row.name === name && (row.port === port || !machine.isBaota),
  );
  return isTaken && machine.say('The site you tried to add already exists!', '您添加的域名已存在');
}

/** Without the flag, BaoTa crashes after it has made the site. */
const flagOf = (call: Call, machine: Machine, name: string) =>
  machine.isBaota ? call.need(name) : (call.get(name) ?? 'false');

function addFtpPart(call: Call, machine: Machine, { id: pid, name: ps, path }: Site) {
  if (flagOf(call, machine, 'ftp') !== 'true') return { ftpStatus: false };
  const [name, password] = [call.need('ftp_username'), call.need('ftp_password')];
  const { status } = addFtpAccount(machine, { name, password, path, ps, pid });
  return { ftpStatus: status, ...(status && { ftpUser: name, ftpPass: password }) };
}

function addDatabasePart(call: Call, machine: Machine, site: Site) {
  if (!['true', 'MySQL'].includes(flagOf(call, machine, 'sql'))) return { databaseStatus: false };
  call.need('codeing');
  const [username, password] = [call.need('datauser').slice(0, 16), call.need('datapassword')];
  const name = username.toLowerCase();
  const isMade = !refusalToCreate(machine, name, username);
  if (isMade) addDatabase(machine, { name, username, password, pid: site.id, ps: site.name });
  // BaoTa names the user even when it made none.
  return {
    databaseStatus: isMade,
    ...((isMade || machine.isBaota) && { databaseUser: username, databasePass: password }),
  };
}

const create: Handler = (call, machine) => {
  const menu: { domain: string; domainlist: string[] } = JSON.parse(call.need('webname'));
  const { name } = splitDomain(menu.domain);
  const port = Number(call.need('port'));
  const fields = { name, port, path: call.need('path').replace(/ |\/$/g, ''), php: call.need('version') };
  const ports = [port, ...menu.domainlist.map((text) => splitDomain(text).port)];
  const complaint = complaintOf(machine, fields);
  const refusal = complaint
    ? failure(complaint)
    : ports.map((one) => refusalOfPort(machine, one)).find(Boolean);
  if (refusal) return refusal;

  const rname = siteNamed(machine, name) ? `${name}_${port}` : name;
  // BaoTa keeps a site's file from sorting before its own 0.websocket.conf.
  const storedName = machine.isBaota && rname < '0.websocket' ? `1${rname}` : rname;
  const isNewRoot = !machine.disk.exists(fields.path);
  const site = addSite(machine, { ...fields, name: storedName, rname, ps: call.need('ps') });
  for (const item of machine.disk.walk(site.path))
    if (item.name === '.user.ini') machine.disk.remove(item.path);
  machine.disk.write(`${site.path}/.user.ini`, `open_basedir=${site.path}/:/tmp/`);
  // An FTP account, if one is asked for, then gives it to www.
  if (isNewRoot && machine.release === 'baota-11.8')
    machine.disk.makeFolder(site.path, { owner: 'root', group: 'root' });
  const welcome = `${site.path}/index.html`;
  if (!machine.disk.exists(welcome))
    machine.disk.write(welcome, `<h1>${name}</h1>\n`, { owner: 'www', group: 'www' });
  for (const text of menu.domainlist) tryToBind(machine, site, text);
  logSiteWork(machine, `Successfully added site [${site.name}]!`, `添加网站[${site.name}]成功!`);
  return {
    siteStatus: true,
    siteId: site.id,
    ...addFtpPart(call, machine, site),
    ...addDatabasePart(call, machine, site),
  };
};

const remove: Handler = (call, machine) => {
  const site = sitesOf(machine).get(call.need('id'));
  if (!site) return failure(machine.say('Specified site does NOT exist', '指定站点不存在!'));
  const { disk } = machine;
  const name = call.need('webname');

  sitesOf(machine).remove(site.id);
  for (const { id } of domainsOfSite(machine, site.id)) domainsOf(machine).remove(id);
  for (const proxy of proxiesOfSite(machine, name)) proxiesOf(machine).delete(proxy);
  for (const redirect of redirectsOfSite(machine, name)) redirectsOf(machine).delete(redirect);
  const ruleFolders = [ruleFolder('proxy', name), ruleFolder('redirect', name)];
  for (const path of [configPath(name), rewritePath(name), ...ruleFolders]) disk.remove(path);
  const logPrefix = machine.release === 'baota-11.8' ? `${name}-` : name;
  for (const log of disk.list('/www/wwwlogs')) if (log.name.startsWith(logPrefix)) disk.remove(log.path);

  const isRootShared = sitesOf(machine).all.some(({ path }) => path === site.path);
  if (call.get('path') === '1' && !isRootShared) disk.remove(site.path);
  const database = databasesOf(machine).all.find(({ pid }) => pid === site.id);
  if (call.get('database') === '1' && database && machine.services.mysqld.running)
    removeDatabase(machine, database.id);
  const account = ftpAccountsOf(machine).all.find(({ pid }) => pid === site.id);
  if (call.get('ftp') === '1' && account) removeFtpAccount(machine, account.id);

  logSiteWork(machine, 'Successfully deleted site!', `删除网站[${name}]成功!`);
  return success(machine.say('Successfully deleted site!', '站点删除成功!'));
};

export const lifecycleRoutes: Record<string, Handler> = {
  '/site?action=AddSite': (call, machine) => refusalIfBroken(machine) || create(call, machine),
  '/site?action=DeleteSite': remove,
};
