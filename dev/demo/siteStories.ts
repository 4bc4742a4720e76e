import type { Machine } from '../panel/machine/machine';
import { addNodeProject } from '../panel/sites/nodeProjects';
import { addRedirect } from '../panel/sites/redirects';

const SHOP = 'shop.example.test';

export function runModernSites(machine: Machine) {
  addNodeProject(machine, 'order_queue', 3100);
  addRedirect(machine, {
    sitename: SHOP,
    redirectname: 'www',
    domainorpath: 'domain',
    redirectdomain: [`www.${SHOP}$`],
    redirectpath: '',
    tourl: `https://${SHOP}`,
    redirecttype: '301',
    holdpath: 1,
    type: 1,
  });
}

/** A line left in by mistake. Deleting it in the editor brings the site back. */
export function breakWiki({ disk }: Machine) {
  const path = '/www/wwwroot/wiki.example.test/index.php';
  disk.write(path, disk.readText(path)?.replace(/^echo /m, "throw new Exception('Debug stop');\n$&") ?? '');
}
