import type { Handler } from '../area';
import { PanelCrash } from '../core/call';
import { failure, success } from '../core/replies';
import { addApacheRule, removeApacheRule } from './apache';
import { proxiesOf, proxiesOfSite } from './state';
import { configError, ruleFolder, rulePath, writeSetting } from './vhost';

/** Nothing resolves names here, so one that starts with "nosuch" stands for those that nginx cannot find. */
function upstreamError(target: string) {
  const [, host = '', port = '80'] = /\/\/([^/:]+)(?::(\d+))?/.exec(target) ?? [];
  if (Number(port) > 65535) return `invalid port in upstream "${host}:${port}"`;
  return host.startsWith('nosuch') && `host not found in upstream "${host}"`;
}

export const proxyRule = ({ proxydir, proxysite }: { proxydir: string; proxysite: string }) =>
  `location ^~ ${proxydir} {\n    proxy_pass ${proxysite};\n}\n`;

export const proxyRoutes: Record<string, Handler> = {
  '/site?action=GetProxyList': (call, machine) => proxiesOfSite(machine, call.need('sitename')),

  '/site?action=CreateProxy'(call, machine) {
    const proxy = {
      proxyname: call.need('proxyname'),
      sitename: call.need('sitename'),
      proxydir: call.need('proxydir'),
      proxysite: call.need('proxysite'),
      todomain: call.need('todomain'),
      type: Number(call.need('type')),
      advanced: Number(call.need('advanced')),
    };
    const others = proxiesOfSite(machine, proxy.sitename);
    if (
      others.some(({ proxyname, proxydir }) => proxyname === proxy.proxyname || proxydir === proxy.proxydir)
    ) {
      return failure(
        machine.say(
          'Specified reverse proxy name or proxy folder already exists',
          '指定反向代理名称或代理文件夹已存在',
        ),
      );
    }
    if (others.some(({ advanced }) => advanced !== proxy.advanced)) {
      return failure(
        machine.say('Cannot set both directory and global proxies', '不能同时设置目录代理和全局代理'),
      );
    }
    const error = upstreamError(proxy.proxysite);
    if (error) return configError(machine.say('Configuration ERROR', 'None'), error);

    proxiesOf(machine).add(proxy);
    if (machine.release === 'baota-11.8' && !machine.disk.exists(ruleFolder('proxy', proxy.sitename)))
      throw new PanelCrash();
    machine.disk.write(rulePath('proxy', proxy.sitename, proxy.proxyname), proxyRule(proxy));
    const apacheRule = `ProxyPass ${proxy.proxydir} ${proxy.proxysite}/\n`;
    addApacheRule(machine, 'proxy', proxy.sitename, proxy.proxyname, apacheRule);
    if (proxy.proxydir === '/') writeSetting(machine, proxy.sitename, 'php', '00');
    return success(machine.say('Setup successfully!', '添加成功'));
  },

  '/site?action=RemoveProxy'(call, machine) {
    const proxy = proxiesOfSite(machine, call.need('sitename')).find(
      ({ proxyname }) => proxyname === call.need('proxyname'),
    );
    if (!proxy) return null;
    proxiesOf(machine).delete(proxy);
    machine.disk.remove(rulePath('proxy', proxy.sitename, proxy.proxyname));
    removeApacheRule(machine, 'proxy', proxy.sitename, proxy.proxyname);
    return success(machine.say('Successfully deleted', '删除成功'));
  },
};
