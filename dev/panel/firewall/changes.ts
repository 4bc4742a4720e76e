import { isIP } from 'node:net';

import type { Handler } from '../area';
import { failure, success } from '../core/replies';
import { familyOf, firewallOf, type Rule } from './state';

const isSameMatch = (one: Rule, other: Rule) =>
  one.Port === other.Port && one.Protocol === other.Protocol && one.Address === other.Address;

const isSameRule = (one: Rule, other: Rule) => isSameMatch(one, other) && one.Strategy === other.Strategy;

/** The panel inserts a rule for an IPv4 source first, and appends any other. ufw skips one that it has. */
function addToUfw(rules: Rule[], rule: Rule) {
  if (rules.some((other) => isSameMatch(rule, other))) return;
  if (rule.Address !== 'all' && familyOf(rule.Address) === 'ipv4') rules.unshift(rule);
  else rules.push(rule);
}

const whileOn =
  (handle: Handler): Handler =>
  (call, machine) => {
    const { isOn, cache } = firewallOf(machine);
    cache.clear();
    if (isOn) return handle(call, machine);
    return failure(
      machine.say(
        'Please activate the firewall before setting up the rules!',
        '请先启动防火墙后再设置规则！',
      ),
    );
  };

export const setPortRule = whileOn((call, machine) => {
  const firewall = firewallOf(machine);
  const [Port, protocol, Address] = [call.need('port'), call.need('protocol'), call.need('address')];
  const Strategy = call.get('strategy') === 'drop' ? 'drop' : 'accept';
  const isBoth = ['all', 'tcp/udp'].includes(protocol);

  for (const Protocol of isBoth ? ['tcp', 'udp'] : [protocol]) {
    const rule = { Port, Protocol, Address, Strategy, brief: call.get('brief') ?? '' };
    if (call.get('operation') !== 'add') {
      firewall.rules = firewall.rules.filter((other) => !isSameRule(rule, other));
    } else if (machine.isBaota && !isBoth && firewall.rules.some((other) => isSameRule(rule, other))) {
      return failure(`端口${Port}已存在，请勿重复添加`);
    } else if (Address === 'all' || isIP(Address.replace(/\/\d+$/, ''))) addToUfw(firewall.rules, rule);
  }
  return success(machine.say('The setup was successful', '设置成功'));
});

export const setAddressRule = whileOn((call, machine) => {
  const firewall = firewallOf(machine);
  const rule = {
    Address: call.need('address'),
    Strategy: call.need('strategy'),
    brief: call.get('brief') ?? '',
  };
  const { Address } = rule;
  const isForSet = call.get('stype') !== '0';
  const isOther = (other: Rule) => !isSameRule(rule, other);
  const setFailed = (reason: string) =>
    failure(machine.say('Failed to set up rule:', '设置规则失败:') + reason);

  if (call.get('operation') !== 'add') {
    if (!isForSet) firewall.rules = firewall.rules.filter(isOther);
    else if (firewall.set.every(isOther))
      return setFailed("ipset v7.17: Element cannot be deleted from the set: it's not added\n");
    else firewall.set = firewall.set.filter(isOther);
  } else if (rule.Strategy === 'drop' && Address.includes(machine.gate.seenAddress)) {
    return failure(machine.say("Can't add your own ip", '不能添加自己的ip'));
  } else if (![...firewall.rules, ...firewall.set].every(isOther)) {
    return failure(
      machine.say(
        `Target address ${Address} already exists, please don't add it repeatedly`,
        `目标地址${Address}已存在，请勿重复添加`,
      ),
    );
  } else if (!isForSet) addToUfw(firewall.rules, rule);
  else if (familyOf(Address) === 'ipv6')
    return setFailed(machine.say('Unsupported IPV6 addresses', '不支持的IPV6地址'));
  else if (!firewall.isSetUp) return setFailed('ipset v7.17: The set with the given name does not exist\n');
  else firewall.set.unshift(rule);
  return success(machine.say('The rule is set successfully', '设置规则成功'));
});
