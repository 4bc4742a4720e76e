import type { Handler } from '../area';
import type { Machine } from '../machine/machine';
import { paged } from '../tables/paging';
import { familyOf, firewallOf, type Rule } from './state';

const activeRules = (machine: Machine) => (firewallOf(machine).isOn ? firewallOf(machine).rules : []);

const rowsOf = (rule: Rule) =>
  (rule.Address === 'all' ? ['ipv4', 'ipv6'] : [familyOf(rule.Address)]).map((Family) => ({
    ...rule,
    Family,
    Chain: 'INPUT',
  }));

const list =
  (read: (machine: Machine) => object[]): Handler =>
  (call, machine) => {
    const { cache } = firewallOf(machine);
    const rows = cache.get(call.action) ?? read(machine);
    if (machine.isBaota && rows.length > 0) cache.set(call.action, rows);
    return paged(machine, call.get('chain') ? rows : [], Number(call.need('p')), Number(call.need('row')));
  };

export const listPorts = list((machine) =>
  activeRules(machine)
    .filter(({ Port }) => Port)
    .flatMap(rowsOf),
);

export const listAddresses = list((machine) => {
  const ofUfw = activeRules(machine).filter(({ Port }) => !Port);
  return [ofUfw, firewallOf(machine).set].flatMap((rules, stype) =>
    rules.flatMap(rowsOf).map((row) => ({ expiry_date: '', ...row, stype: String(stype) })),
  );
});
