import { z } from 'zod';

import { msg } from '../../locales';
import { parseNetwork } from '../../utils/addresses';
import { FieldError, PanelError } from '../client/errors';
import { escapedText, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { defineJob, helperRead } from '../helper';
import { readRuleRows, sendRule } from './calls';
import { portsOverlap } from './portSpans';
import { protectionOf, readProtected } from './protected';
import { openingRule, protocols, type Opening } from './rules';
import { requireOn } from './state';

export interface PortRule extends Opening {
  id: string;
  allows: boolean;
  /** A rule for anyone whose IPv4 half is missing. */
  isIpv6Only: boolean;
  /** The panel can remove only the kind of rule that it makes: for one protocol, and one port or range. */
  isRemovable: boolean;
}

const listedProtocol = z.enum(protocols).catch('all');

const portRow = z.object({
  Port: text,
  Protocol: listedProtocol,
  Strategy: text,
  Address: text,
  Family: optionalText,
  Chain: optionalText,
  brief: escapedText,
});

/** Incoming rules, by port. The panel lists each once for IPv4 and once for IPv6. */
export async function listPortRules(panel: Panel): Promise<PortRule[]> {
  const rules = new Map<string, PortRule>();
  for (const row of await readRuleRows(panel, 'port_rules_list', portRow)) {
    const source = row.Address === 'all' ? '' : parseNetwork(row.Address);
    // An application profile, such as `ufw allow OpenSSH`, is listed as a drop with words for an address.
    if (row.Chain !== 'INPUT' || source === null || !/^[\d,-]+$/.test(row.Port)) continue;
    const protocol = row.Protocol;
    const id = [row.Port, protocol, source, row.Strategy].join(' ');
    const allows = row.Strategy === 'accept';
    rules.set(id, {
      id,
      ports: row.Port,
      protocol,
      source,
      note: row.brief,
      allows,
      isIpv6Only: source === '' && row.Family === 'ipv6' && (rules.get(id)?.isIpv6Only ?? true),
      isRemovable: allows && protocol !== 'all' && !row.Port.includes(','),
    });
  }
  return [...rules.values()].sort(
    (one, other) => parseInt(one.ports, 10) - parseInt(other.ports, 10) || (one.id < other.id ? -1 : 1),
  );
}

const unlistedJob = defineJob({
  name: 'firewall.unlisted',
  result: z.object({
    rules: z.array(z.object({ ports: text, protocol: listedProtocol, source: text, profile: text })),
  }),
});

/** ufw's application profiles and rate limits, which open ports too. */
export async function listUnlistedRules(panel: Panel): Promise<PortRule[]> {
  const rules = new Map<string, PortRule>();
  for (const { protocol, profile: note, ...row } of (await helperRead(panel, unlistedJob, {})).rules) {
    const ports = row.ports.replace(/:/g, '-');
    const source = row.source.endsWith('/0') ? '' : row.source;
    const id = [ports, protocol, source, note, 'unlisted'].join(' ');
    // IPv4's rules come first.
    const isIpv6Only = row.source === '::/0' && !rules.has(id);
    rules.set(id, { id, ports, protocol, source, note, allows: true, isIpv6Only, isRemovable: false });
  }
  return [...rules.values()];
}

const protocolsOf = ({ protocol }: Opening) => (protocol === 'all' ? (['tcp', 'udp'] as const) : [protocol]);

/** The protocols for which the firewall has exactly this rule. */
export const openProtocols = (rules: PortRule[], opening: Opening) =>
  protocolsOf(opening).filter((protocol) =>
    rules.some(
      (rule) =>
        rule.allows &&
        rule.ports === opening.ports &&
        rule.source === opening.source &&
        rule.protocol === protocol,
    ),
  );

const overlaps = (rule: PortRule, opening: Opening) =>
  portsOverlap(rule.ports, opening.ports) &&
  protocolsOf(rule).some((one) => protocolsOf(opening).includes(one));

/** Never a drop: over an allow it would close only IPv6, and for an IPv6 address it would do nothing. */
const sendAllow = (panel: Panel, operation: 'add' | 'remove', { ports, protocol, source, note }: Opening) =>
  sendRule(panel, 'set_port_rule', {
    operation,
    strategy: 'accept',
    port: ports,
    protocol,
    address: source || 'all',
    brief: note,
  });

/** `opened` is the part that was not open before. */
export async function openPort(panel: Panel, input: Opening) {
  const wanted = parseOrThrow(openingRule, input);
  const [, rules] = await Promise.all([requireOn(panel), listPortRules(panel)]);

  // Only a rule for an IPv4 source goes in ahead of the others.
  const beats = ({ source }: PortRule) =>
    source === wanted.source || (!source && wanted.source.includes(':'));
  const denial = rules.find((rule) => !rule.allows && overlaps(rule, wanted) && beats(rule));
  if (denial) throw new FieldError('ports', msg('firewall.open.denied', { ports: denial.ports }));

  const missingIn = (listed: PortRule[]) => {
    const open = openProtocols(
      listed.filter((rule) => !rule.isIpv6Only),
      wanted,
    );
    return protocolsOf(wanted).filter((protocol) => !open.includes(protocol));
  };
  const [missing, alsoMissing] = missingIn(rules);
  if (!missing) throw new FieldError('ports', msg('firewall.open.already', { ports: wanted.ports }));
  const opened = alsoMissing ? wanted : { ...wanted, protocol: missing };

  const changed = await writeAndVerify({
    send: () => sendAllow(panel, 'add', opened),
    readBack: async () => missingIn(await listPortRules(panel)).length === 0,
  });
  return { ...changed, opened };
}

export async function closePort(panel: Panel, input: Opening) {
  const rule = parseOrThrow(openingRule, { ...input, note: '' });
  const { ports } = rule;
  const [, guarded, unlisted] = await Promise.all([
    requireOn(panel),
    readProtected(panel),
    listUnlistedRules(panel),
  ]);
  const protection = protectionOf(rule, guarded);
  if (protection) throw new PanelError('invalid', msg(`firewall.close.protected.${protection}`, { ports }));

  let remaining: PortRule[] = [];
  const changed = await writeAndVerify({
    send: () => sendAllow(panel, 'remove', rule),
    readBack: async () => openProtocols((remaining = await listPortRules(panel)), rule).length === 0,
  });
  const other = [...remaining, ...unlisted].find(
    (one) => one.allows && overlaps(one, rule) && ['', rule.source].includes(one.source),
  );
  return { ...changed, warnings: other && [msg('firewall.close.stillOpen', { ports: other.ports })] };
}
