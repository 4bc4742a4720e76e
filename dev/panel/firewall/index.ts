import type { Area, Handler } from '../area';
import { failure, success, v2 } from '../core/replies';
import { perEdition } from '../editions';
import type { Machine } from '../machine/machine';
import { setAddressRule, setPortRule } from './changes';
import { listAddresses, listPorts } from './lists';
import { firewallOf } from './state';

const PORT_FILE = '/www/server/panel/data/port.pl';
const VHOSTS = '/www/server/panel/vhost/nginx';
const UFW_RULES = '/etc/ufw/user.rules';
const SSHD_CONFIG = '/etc/ssh/sshd_config';

const usualPanelPort = (machine: Machine) => (machine.isBaota ? 8888 : 7800);

const calls: Record<string, Handler> = {
  get_status(_call, machine) {
    const firewall = firewallOf(machine);
    firewall.isSetUp ||= firewall.isOn;
    const msg = firewall.isOn
      ? machine.say('installed.', '已安装.')
      : machine.say('Firewall not turned on.', '防火墙未开启.');
    return { status: firewall.isOn, init_status: { status: true, msg } };
  },
  get_firewall_info: (_call, machine) => ({ type: firewallOf(machine).program, ping: true }),
  clean_cache(_call, machine) {
    firewallOf(machine).cache.clear();
    return success(machine.say('Cache cleared successfully', '清除缓存成功'));
  },
  port_rules_list: listPorts,
  ip_rules_list: listAddresses,
  set_port_rule: setPortRule,
  set_ip_rule: setAddressRule,
};

const classic =
  (handler: Handler): Handler =>
  (call, machine) =>
    machine.isBaota ? handler(call, machine) : failure('The specified module was not found in the model');

function readProtected(_params: unknown, machine: Machine) {
  const { disk, gate, profile } = machine;
  const sshPorts = [...(disk.readText(SSHD_CONFIG) ?? '').matchAll(/^Port (\d+)/gm)].map(([, port]) =>
    Number(port),
  );
  return {
    whitelist: gate.whitelist,
    addresses: ['10.0.0.4', '127.0.0.1', profile.address],
    panelPort: Number(disk.readText(PORT_FILE) ?? usualPanelPort(machine)),
    sshPorts: sshPorts.length > 0 ? sshPorts : [22],
  };
}

function listSiteBlocks(_params: unknown, { disk }: Machine) {
  const blocks = disk
    .list(VHOSTS)
    .flatMap(({ path }) =>
      [...(disk.readText(path) ?? '').matchAll(/#PILOTLIGHT-BLOCK-START (\S+) (\S+)/g)].map(
        ([, address, variable]) => ({ path, address, variable }),
      ),
    );
  return { blocks };
}

/** Knows only application profiles, for IPv4. */
function listUnlisted(_params: unknown, { disk }: Machine) {
  const profiles = (disk.readText(UFW_RULES) ?? '').matchAll(
    /### allow (\w+) (\S+) \S+ \S+ (\S+) (\S+) - in$/gm,
  );
  return {
    rules: [...profiles].map(([, protocol, ports, source, name = '']) => ({
      protocol,
      ports,
      source,
      profile: decodeURI(name),
    })),
  };
}

function seed(machine: Machine) {
  const allow = (Port: string, Address = 'all') => ({
    Port,
    Protocol: 'tcp',
    Address,
    Strategy: 'accept',
    brief: '',
  });
  firewallOf(machine).rules = [
    { Address: '203.0.113.181', Strategy: 'drop', brief: 'Comment spam' },
    { Address: '203.0.113.142', Strategy: 'drop', brief: 'blog.example.test' },
    allow('3306', '203.0.113.40'),
    ...['21', '22', '80', '443', '39000-40000', String(usualPanelPort(machine))].map((port) => allow(port)),
  ];
}

export const firewall: Area = {
  routes: Object.fromEntries(
    Object.entries(calls).flatMap(([name, handler]) => [
      [`/firewall/com/${name}`, classic(handler)],
      [`/v2/firewall/com/${name}`, v2(handler)],
    ]),
  ),
  jobs: {
    'firewall.protected': readProtected,
    'firewall.site_blocks': listSiteBlocks,
    'firewall.unlisted': listUnlisted,
  },
  answerMs: {
    get_status: perEdition(772, 476, 4),
    get_firewall_info: perEdition(1005, 290, 3),
    clean_cache: 17,
    port_rules_list: perEdition(475, 269, 3),
    ip_rules_list: perEdition(1047, 341, 3),
    set_port_rule: perEdition(1843, 1170, 3),
    set_ip_rule: perEdition(1270, 719, 3),
  },
  seed,
};
