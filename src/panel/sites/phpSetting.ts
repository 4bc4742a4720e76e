import { preparePhpVersion, readPhpVersion } from './php';
import { withSourceHidden } from './phpSource';
import { coversSite, listProxies } from './proxies';
import { phpVersionRule } from './rules';
import { inOrder, type Setting } from './setting';
import { STATIC, type SiteRef } from './sites';
import { prepareVhostEdit } from './vhost';

export const phpSetting: Setting<SiteRef, string> = {
  rule: phpVersionRule,
  read: readPhpVersion,
  async prepare(panel, site, version) {
    if (version !== STATIC) return preparePhpVersion(panel, site, version);
    const [turnOff, hideSource, proxies] = await Promise.all([
      preparePhpVersion(panel, site, version),
      prepareVhostEdit(panel, site, withSourceHidden),
      listProxies(panel, site),
    ]);
    return proxies.some((proxy) => proxy.isOn && coversSite(proxy)) ? turnOff : inOrder(hideSource, turnOff);
  },
};
