import type { Machine } from '../machine/machine';
import { listeningPorts } from './nodeProjects';
import { proxyRule } from './proxies';
import { addSite, bindDomain, proxiesOf } from './state';
import { rewritePath, rulePath, TEMPLATE_FOLDER, writeSetting } from './vhost';

const SHOP_RULES = `location / {
    try_files $uri $uri/ /index.php?$query_string;
}
location = /sale {
    return 301 /offers;
}
`;

const frontControllers = {
  drupal: '/index.php?q=$uri&$args',
  laravel5: '/index.php?$query_string',
  thinkphp: '/index.php?s=$uri&$args',
  wordpress: '/index.php?$args',
};

function socketTable(listening: number[]) {
  const hex = (port: number) => port.toString(16).toUpperCase().padStart(4, '0');
  const rows = listening.map(
    (port, index) => `   ${index}: 00000000:${hex(port)} 00000000:0000 0A 00000000:00000000\n`,
  );
  return `  sl  local_address rem_address   st tx_queue rx_queue\n${rows.join('')}`;
}

export function seedSites(machine: Machine) {
  for (const [name, fallback] of Object.entries(frontControllers)) {
    machine.disk.write(
      `${TEMPLATE_FOLDER}/${name}.conf`,
      `location / {\n    try_files $uri $uri/ ${fallback};\n}\n`,
    );
  }

  const day = (days: number) => machine.now().plus({ days }).toFormat('yyyy-MM-dd');
  const secured = (name: string, daysLeft: number, ...others: string[]) => ({
    name,
    certificate: { issuer: "Let's Encrypt", dns: [name, ...others], daysLeft },
  });

  const shopAliases = ['www.shop.example.test', 'm.shop.example.test'];
  const shop = addSite(machine, { ...secured('shop.example.test', 71, ...shopAliases), ps: 'Storefront' });
  addSite(machine, { ...secured('blog.example.test', 6), php: '82' });
  const api = addSite(machine, secured('api.example.test', 48));
  addSite(machine, { name: 'docs.example.test', php: '00', edate: day(174) });
  addSite(machine, { name: 'old.example.test', php: '74', status: '0', edate: day(-37) });
  addSite(machine, { name: 'wiki.example.test', php: '82' });
  addSite(machine, { name: 'status.example.test', php: '00' });

  for (const alias of shopAliases) bindDomain(machine, shop, alias);
  writeSetting(machine, shop.name, 'index', 'index.php index.html');
  machine.disk.write(rewritePath(shop.name), SHOP_RULES);
  machine.disk.generate('/proc/net/tcp', () => socketTable(listeningPorts(machine)));
  machine.disk.generate('/www/server/panel/data/proxyfile.json', () =>
    JSON.stringify([...proxiesOf(machine)]),
  );
  const proxy = {
    proxyname: 'events',
    sitename: api.name,
    proxydir: '/events/',
    proxysite: 'http://127.0.0.1:3000',
    todomain: '$host',
    type: 1,
    advanced: 1,
  };
  proxiesOf(machine).add(proxy);
  machine.disk.write(rulePath('proxy', api.name, proxy.proxyname), proxyRule(proxy));
}
