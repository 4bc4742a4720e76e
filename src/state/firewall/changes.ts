import { z } from 'zod';

import { msg, t } from '../../locales';
import type { Panel } from '../../panel/client/panel';
import type { Changed } from '../../panel/client/writeAndVerify';
import {
  blockAddress,
  blocksOf,
  listAddressRules,
  unblockAddress,
  type AddressRule,
} from '../../panel/firewall/addresses';
import { closePort, listPortRules, openPort, openProtocols } from '../../panel/firewall/ports';
import { protectionOf, readProtected } from '../../panel/firewall/protected';
import { protocols, type Block, type Opening } from '../../panel/firewall/rules';
import { siteBlockSchema, siteBlockSetting, siteOf } from '../../panel/firewall/siteBlocks';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { isIpv4 } from '../../utils/addresses';
import { defineSettingChange, reloadTargets } from '../sites/defineSettingChange';
import { addressTarget, pathTarget, portTarget } from '../targets';
import { addressRulesQuery, portRulesQuery, siteBlocksQuery } from './queries';

const storedOpening = z.object({
  ports: z.string(),
  protocol: z.enum(protocols),
  source: z.string(),
  note: z.string(),
});
const storedBlock = z.object({ address: z.string(), note: z.string() });

const wordsFor = ({ ports, protocol, source }: Opening) => ({
  ports,
  protocol: msg(`firewall.protocols.${protocol}`),
  source: source || msg('firewall.anyone'),
});

const isOpen = async (panel: Panel, opening: Opening) =>
  openProtocols(await listPortRules(panel), opening).length > 0;

const isBlocked = async (panel: Panel, { address }: Block) =>
  blocksOf(await listAddressRules(panel), address).length > 0;

export const portOpening = (opening: Opening): Change<Changed & { closable?: Opening }> => ({
  touches: [portTarget(opening)],
  title: msg('firewall.open.title', wordsFor(opening)),
  async run(panel) {
    const [{ opened, ...changed }, guarded] = await Promise.all([
      openPort(panel, opening),
      // Only Undo depends on this, and it checks again.
      readProtected(panel).catch(() => null),
    ]);
    return guarded && protectionOf(opened, guarded) ? changed : { ...changed, closable: opened };
  },
  done: () => msg('firewall.open.done', wordsFor(opening)),
  undo: (outcome) =>
    outcome.kind === 'done' && outcome.result.closable
      ? portOpeningUndo.with(outcome.result.closable)
      : undefined,
  refresh: [portRulesQuery.key],
});

export const portClosing = (rule: Opening): Change => ({
  touches: [portTarget(rule)],
  title: msg('firewall.close.title', wordsFor(rule)),
  confirm: {
    title: t('firewall.close.question', wordsFor(rule)),
    message: t('firewall.close.message', wordsFor(rule)),
    action: t('firewall.close.action'),
    destructive: true,
  },
  run: (panel) => closePort(panel, rule),
  done: () => msg('firewall.close.done', wordsFor(rule)),
  undo: ({ kind }) => (kind === 'done' ? portClosingUndo.with(storedOpening.parse(rule)) : undefined),
  refresh: [portRulesQuery.key],
});

export const addressBlock = (block: Block): Change => ({
  touches: [addressTarget(block)],
  title: msg('firewall.block.title', { address: block.address }),
  run: (panel) => blockAddress(panel, block),
  done: () => msg('firewall.block.done', { address: block.address }),
  undo: ({ kind }) => (kind === 'done' ? blockUndo.with(block) : undefined),
  refresh: [addressRulesQuery.key],
});

/** From a site's log. `forwards` says that this address's requests name other visitors. */
export const visitorBlock = (address: string, siteName: string, forwards: boolean): Change => ({
  ...addressBlock({ address, note: siteName }),
  confirm: {
    title: t('firewall.block.question', { address }),
    message: `${t('firewall.block.message')}\n\n${t(forwards ? 'firewall.block.forwards' : 'firewall.block.proxy')}`,
    action: t('firewall.block.action'),
    destructive: true,
  },
});

export const siteBlockChange = defineSettingChange({
  kind: 'site-block',
  subject: siteBlockSchema,
  setting: siteBlockSetting,
  describe(block, isBlocked) {
    const words = { address: block.address, site: siteOf(block) };
    const kind = isBlocked ? 'block' : 'unblock';
    return {
      touches: [addressTarget(block), pathTarget(block.path), ...reloadTargets(words.site)],
      title: msg(`firewall.${kind}.onSite.title`, words),
      confirm: isBlocked
        ? {
            title: t('firewall.block.question', words),
            message: t('firewall.block.onSite.message', words),
            action: t('firewall.block.action'),
            destructive: true,
          }
        : undefined,
      done: () => msg(`firewall.${kind}.onSite.done`, words),
      refresh: [siteBlocksQuery.key],
    };
  },
});

/** The app makes only permanent blocks of one IPv4 address, so it can bring back no other. */
const canBeMadeAgain = ({ address, until }: Pick<AddressRule, 'address' | 'until'>) =>
  isIpv4(address) && !until;

export function addressUnblock({
  address,
  until = '',
}: Pick<Block, 'address'> & { until?: string }): Change<Changed & { removed: AddressRule[] }> {
  return {
    touches: [addressTarget({ address })],
    title: msg('firewall.unblock.title', { address }),
    confirm: canBeMadeAgain({ address, until })
      ? undefined
      : {
          title: t('firewall.unblock.question', { address }),
          message: t('firewall.unblock.message'),
          action: t('firewall.unblock.action'),
          destructive: true,
        },
    run: (panel) => unblockAddress(panel, address),
    done: () => msg('firewall.unblock.done', { address }),
    undo(outcome) {
      const removed = outcome.kind === 'done' ? outcome.result.removed.find(canBeMadeAgain) : undefined;
      return removed && unblockUndo.with(storedBlock.parse(removed));
    },
    refresh: [addressRulesQuery.key],
  };
}

const portOpeningUndo = defineUndo({
  kind: 'close-port',
  schema: storedOpening,
  change: (opening): Change => ({ ...portClosing(opening), confirm: undefined }),
  isPossible: isOpen,
});

const portClosingUndo = defineUndo({
  kind: 'open-port',
  schema: storedOpening,
  change: (opening): Change => portOpening(opening),
  isPossible: async (panel, opening) => !(await isOpen(panel, opening)),
});

const blockUndo = defineUndo({
  kind: 'unblock-address',
  schema: storedBlock,
  change: (block): Change => addressUnblock(block),
  isPossible: isBlocked,
});

const unblockUndo = defineUndo({
  kind: 'block-address',
  schema: storedBlock,
  change: (block): Change => addressBlock(block),
  isPossible: async (panel, block) => !(await isBlocked(panel, block)),
});

export const firewallUndoers = [
  portOpeningUndo,
  portClosingUndo,
  blockUndo,
  unblockUndo,
  siteBlockChange.undoer,
];
