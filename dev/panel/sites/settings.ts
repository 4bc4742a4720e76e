import type { Handler } from '../area';
import { failure, success, v2 } from '../core/replies';
import type { Machine } from '../machine/machine';
import { phpVersions } from '../machine/services';
import { logSiteWork, type Site, siteOf, sitesOf } from './state';
import { editVhost, readSetting, servedPath, TEMPLATE_FOLDER, writeSetting } from './vhost';

export const installedVersions = (machine: Machine) => [
  '00',
  ...phpVersions.filter((version) => machine.services[`php-fpm-${version}`].installed),
];

const STOP_PAGE = '/www/server/stop';

/** BaoTa notes a served folder other than `/` when it stops a site, and never clears the note. */
function stopServing(machine: Machine, site: Site) {
  const served = servedPath(machine, site.name);
  if (machine.isBaota && served !== site.path) site.notedRunPath = served.slice(site.path.length);
  writeSetting(
    machine,
    site.name,
    'root',
    machine.isBaota ? STOP_PAGE : served.replace(site.path, STOP_PAGE),
  );
  editVhost(machine, site.name, (text) => text.replaceAll('include', '#include'));
}

function startServing(machine: Machine, { name, path, notedRunPath = '' }: Site) {
  editVhost(machine, name, (text) =>
    text.replace(STOP_PAGE, path + notedRunPath).replaceAll('#include', 'include'),
  );
}

/** aaPanel reports success for a site that it does not have. */
const setStatus =
  (status: '0' | '1', english: string, chinese: string): Handler =>
  (call, machine) => {
    const site = machine.isBaota ? siteOf(call, machine) : sitesOf(machine).get(call.need('id'));
    if (site && site.status !== status) {
      (status === '0' ? stopServing : startServing)(machine, site);
      site.status = status;
    }
    const name = call.need('name');
    logSiteWork(machine, `Site [${name}] ${english}!`, `网站[${name}]已被${chinese}!`);
    return success(machine.say(`Site ${english}`, `站点已${chinese}`));
  };

const stop = setStatus('0', 'stopped', '停用');

export const settingRoutes: Record<string, Handler> = {
  '/site?action=SiteStop': stop,
  '/v2/site?action=SiteStop': v2(stop),
  '/site?action=SiteStart': setStatus('1', 'started', '启用'),

  '/site?action=SetEdate'(call, machine) {
    siteOf(call, machine).edate = call.need('edate');
    return success(
      machine.say(
        'Successfully set, the site will stop automatically when expires!',
        '设置成功,站点到期后将自动停止!',
      ),
    );
  },

  '/site?action=GetIndex': (call, machine) =>
    readSetting(machine, siteOf(call, machine).name, 'index')?.replaceAll(' ', ',') ??
    failure(machine.say('Configuration file not exist', '指定网站配置文件不存在!')),

  '/site?action=SetIndex'(call, machine) {
    const list = call.need('Index');
    if (!list.includes('.')) {
      return failure(
        machine.say(
          'Default Document Format is invalid, e.g., index.html',
          '默认文档格式不正确，例：index.html',
        ),
      );
    }
    writeSetting(machine, siteOf(call, machine).name, 'index', list.replaceAll(' ', '').replaceAll(',', ' '));
    if (/[;{}]/.test(list)) machine.services.nginx.brokenConfig = true;
    return success(machine.say('Setup successfully!', '设置成功'));
  },

  '/site?action=GetPHPVersion': (_call, machine) =>
    installedVersions(machine).map((version) => ({
      version,
      name: version === '00' ? machine.say('Static', '纯静态') : `PHP-${version}`,
    })),

  '/site?action=GetSitePHPVersion'(call, machine) {
    const phpversion = readSetting(machine, call.need('siteName'), 'php');
    return phpversion
      ? { phpversion }
      : failure(machine.say('Apache2.2 does NOT support MultiPHP!', 'SITE_PHPVERSION_ERR_A22'));
  },

  '/site?action=SetPHPVersion'(call, machine) {
    const [name, version] = [call.need('siteName'), call.need('version')];
    writeSetting(machine, name, 'php', version);
    if (!/^\d\d$/.test(version)) machine.services.nginx.brokenConfig = true;
    const words = [
      `Successfully changed PHP Version of site [${name}] to PHP-${version}`,
      `成功切换网站[${name}]的PHP版本为PHP-${version}`,
    ] as const;
    logSiteWork(machine, ...words);
    return success(machine.say(...words));
  },

  '/site?action=GetRewriteList'(_call, machine) {
    const templates = machine.disk.list(TEMPLATE_FOLDER).map(({ name }) => name.replace(/\.conf$/, ''));
    return { rewrite: [...(machine.isBaota ? ['0.当前'] : ['0.Current', '0.Current']), ...templates.sort()] };
  },
};
