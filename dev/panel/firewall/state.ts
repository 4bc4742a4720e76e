import { BlockList, isIPv6 } from 'node:net';

import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';

export interface Rule {
  /** Absent in a rule for a whole address. */
  Port?: string;
  Protocol?: string;
  /** `all`, an address or a network. */
  Address: string;
  Strategy: string;
  brief: string;
  /** `--` for a rule that was made in a shell. */
  addtime?: string;
}

/** ufw's rules in their order of effect, and the panel's own address set. */
export const firewallOf = machineState(() => ({
  isOn: true,
  program: 'ufw',
  /** The panel makes its chain and set at the first read of the state. */
  isSetUp: false,
  rules: [] as Rule[],
  set: [] as (Rule & { expiry_date?: string })[],
  /** BaoTa's lists as they were last read. aaPanel's last only 10 s, which is left out. */
  cache: new Map<string, object[]>(),
}));

export const familyOf = (address: string) => (address.includes(':') ? 'ipv6' : 'ipv4');

function matchesAddress({ Address }: Rule, address: string) {
  if (Address === 'all') return true;
  const [start = '', bits = isIPv6(start) ? 128 : 32] = Address.split('/');
  const network = new BlockList();
  network.addSubnet(start, Number(bits), familyOf(start));
  return network.check(address, familyOf(address));
}

const matchesPort = ({ Port = '1-65535', Protocol }: Rule, port: number) =>
  Protocol !== 'udp' &&
  Port.split(',').some((span) => {
    const [first, last = first] = span.split('-');
    return Number(first) <= port && port <= Number(last);
  });

/** Whether a TCP connection from this address would get through. aaPanel asks its set first, and BaoTa last. */
export function reaches(machine: Machine, address: string, port: number) {
  const { isOn, rules, set } = firewallOf(machine);
  const active = isOn ? rules : [];
  const inOrder = machine.isBaota ? [...active, ...set] : [...set, ...active];
  const first = inOrder.find((rule) => matchesAddress(rule, address) && matchesPort(rule, port));
  return first ? first.Strategy === 'accept' : !isOn;
}
