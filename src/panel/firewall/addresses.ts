import { z } from 'zod';

import { msg } from '../../locales';
import { networkContains, parseNetwork } from '../../utils/addresses';
import { FieldError, hasCode, PanelError } from '../client/errors';
import { escapedText, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify, type Changed } from '../client/writeAndVerify';
import { serverClock } from '../system/clock';
import { readRuleRows, sendRule } from './calls';
import { addressProtection, readProtected } from './protected';
import { blockRule, type Block } from './rules';
import { requireOn, type FirewallState } from './state';

/** By the panel's `stype`: a rule of ufw or firewalld, an entry in the panel's address set, or fail2ban's. */
const places = ['firewall', 'set', 'fail2ban'] as const;

export interface AddressRule extends Block {
  id: string;
  /** An allowed address reaches every port. */
  allows: boolean;
  place: (typeof places)[number];
  /** The server's local time at which it ends; empty if it never does. */
  until: string;
  /** A block that can come after the rules of open ports, and then does nothing there. */
  isWeak: boolean;
}

const addressRow = z.object({
  Address: text,
  Strategy: text,
  Chain: optionalText,
  stype: optionalText,
  expiry_date: optionalText,
  addtime: optionalText,
  brief: escapedText,
});

/** Incoming rules for an address or a network, newest first. */
export async function listAddressRules(panel: Panel): Promise<AddressRule[]> {
  return (await readRuleRows(panel, 'ip_rules_list', addressRow)).flatMap((row) => {
    const address = parseNetwork(row.Address);
    const place = places[Number(row.stype)] ?? 'fail2ban';
    const allows = row.Strategy === 'accept';
    // An address that fail2ban ignores is listed as allowed, though it opens no port.
    if (row.Chain !== 'INPUT' || address === null || (allows && place === 'fail2ban')) return [];
    // The panel has no time for a rule from a shell, where `ufw deny from` puts it after the open ports.
    const comesLate =
      place === 'set' ? panel.edition.family === 'baota' : place === 'firewall' && row.addtime === '--';
    return {
      id: [address, place, row.Strategy].join(' '),
      address,
      note: row.brief,
      allows,
      place,
      until: row.expiry_date,
      isWeak: !allows && (address.includes(':') || comesLate),
    };
  });
}

/** The blocks of exactly this address that the panel can remove. */
export const blocksOf = (rules: AddressRule[], address: string) =>
  rules.filter((rule) => !rule.allows && rule.address === address && rule.place !== 'fail2ban');

const sendDrop = (
  panel: Panel,
  { program }: FirewallState,
  operation: 'add' | 'remove',
  { address, note, place }: Block & Pick<AddressRule, 'place'>,
  timeout?: number,
) =>
  sendRule(panel, 'set_ip_rule', {
    operation,
    strategy: 'drop',
    address,
    family: address.includes(':') ? 'ipv6' : 'ipv4',
    brief: note,
    stype: places.indexOf(place),
    ...(timeout && { timeout }),
    // ufw applies a rule at once, so its slow reload can be left out. firewalld needs it.
    reload: program === 'ufw' && place === 'firewall' ? 0 : 1,
  });

async function removeBlocks(panel: Panel, state: FirewallState, blocks: AddressRule[]): Promise<Changed> {
  let verified = true;
  for (const block of blocks) {
    const changed = await writeAndVerify({
      send: () => sendDrop(panel, state, 'remove', { ...block, note: '' }),
      readBack: async () => !(await listAddressRules(panel)).some(({ id }) => id === block.id),
    });
    verified &&= changed.verified;
  }
  return { verified };
}

async function restoreBlocks(panel: Panel, state: FirewallState, blocks: AddressRule[]) {
  const clock = await serverClock(panel);
  for (const block of blocks) {
    const endsAt = clock.parse(block.until);
    const seconds =
      endsAt === null ? undefined : Math.max(1, Math.ceil((endsAt - clock.aheadMs - Date.now()) / 1000));
    await sendDrop(panel, state, 'add', block, seconds);
  }
}

function reasonNotToBlock(address: string, rules: AddressRule[]) {
  // The panel's set can be asked before the firewall, and ufw skips a rule that differs only in its verdict.
  const beatsBlock = (rule: AddressRule) =>
    rule.allows && (rule.place === 'set' ? networkContains(rule.address, address) : rule.address === address);
  if (rules.some(beatsBlock)) return 'allowed';
  return blocksOf(rules, address).some((rule) => !rule.isWeak && !rule.until) ? 'already' : null;
}

/** Makes it the firewall's own first rule, which beats every open port in whatever order the chains are. */
export async function blockAddress(panel: Panel, input: Block): Promise<Changed> {
  const block = parseOrThrow(blockRule, input);
  const { address } = block;
  const [state, rules, guarded] = await Promise.all([
    requireOn(panel),
    listAddressRules(panel),
    readProtected(panel),
  ]);
  const reason = addressProtection(address, guarded) ?? reasonNotToBlock(address, rules);
  if (reason) throw new FieldError('address', msg(`firewall.block.refused.${reason}`, { address }));

  // The panel takes no second block for an address, so a weak or temporary one has to go first.
  const replaced = blocksOf(rules, address);
  await removeBlocks(panel, state, replaced);

  return writeAndVerify({
    send: () => sendDrop(panel, state, 'add', { ...block, place: 'firewall' }),
    readBack: async () => blocksOf(await listAddressRules(panel), address).some((rule) => !rule.isWeak),
  }).catch(async (error: unknown) => {
    if (replaced.length > 0 && error instanceof PanelError) {
      await writeAndVerify({
        send: () => restoreBlocks(panel, state, replaced),
        readBack: async () => blocksOf(await listAddressRules(panel), address).length > 0,
      }).catch(() => {
        throw new PanelError(error.code, msg('firewall.block.earlierLost', { reason: error.reason }));
      });
    }
    if (hasCode(error, 'rejected') && /own ip|自己的ip/i.test(error.message))
      throw new FieldError('address', msg('firewall.block.refused.caller', { address }));
    throw error;
  });
}

/** `removed` are the rules that blocked it, as they were just before. */
export async function unblockAddress(panel: Panel, address: string) {
  const [state, rules] = await Promise.all([requireOn(panel), listAddressRules(panel)]);
  const removed = blocksOf(rules, address);
  const changed = await removeBlocks(panel, state, removed);
  const other = rules.find(
    (rule) =>
      !rule.allows &&
      !removed.includes(rule) &&
      !address.includes('/') &&
      networkContains(rule.address, address),
  );
  const warnings = other && [msg('firewall.unblock.stillBlocked', { address: other.address })];
  return { ...changed, removed, warnings };
}
