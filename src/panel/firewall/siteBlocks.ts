import { z } from 'zod';

import { msg } from '../../locales';
import { parseAddress } from '../../utils/addresses';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { nameOf } from '../files/paths';
import { defineJob, helperRead } from '../helper';
import { edited, readConfigs, writeConfigs } from '../sites/configEdits';
import type { Setting } from '../sites/setting';
import { addressProtection, readProtected } from './protected';

/** A rule in one site's config, for a visitor that the firewall cannot stop. */
export const siteBlockSchema = z.object({
  path: z.string(),
  address: z.string().refine((address) => parseAddress(address) === address),
  /** Where nginx or Apache has the visitor's address, such as `$remote_addr` or `%{HTTP:X-Real-IP}`. */
  variable: z.string().regex(/^(\$\w+|%\{[\w:-]+\})$/),
});

export type SiteBlock = z.infer<typeof siteBlockSchema>;

const listJob = defineJob({
  name: 'firewall.site_blocks',
  result: z.object({ blocks: z.array(siteBlockSchema.nullable().catch(null)) }),
});

export const listSiteBlocks = async (panel: Panel) =>
  (await helperRead(panel, listJob, {})).blocks.filter((block) => block !== null);

export const siteOf = ({ path }: SiteBlock) => nameOf(path).replace(/\.conf$/, '');

const MARKED_RULE = /\n[ \t]*#PILOTLIGHT-BLOCK-START (\S+)[^#]*#PILOTLIGHT-BLOCK-END/g;

/** Both are asked before any location, and so win over a site's own `allow` or `Require`. */
function withBlock(config: string, { address, variable }: SiteBlock) {
  const pattern = `(^|[ ,])${address.replace(/\./g, '[.]')}([ ,]|$)`;
  const [opening, ...rule] = variable.startsWith('$')
    ? [/^[ \t]*server\s*\{/gm, `if (${variable} ~* "${pattern}") { return 403; }`]
    : [
        /^[ \t]*<VirtualHost\s.*>/gim,
        `<If "${variable} =~ /${pattern}/i">`,
        '    Require all denied',
        '</If>',
      ];
  const lines = [`#PILOTLIGHT-BLOCK-START ${address} ${variable}`, ...rule, '#PILOTLIGHT-BLOCK-END'];
  return (
    config
      .replace(opening, (found) => [found, ...lines].join('\n    '))
      // What followed the opening on its line must not become part of the comment.
      .replace(/(#PILOTLIGHT-BLOCK-END)(?=.*\S)/g, '$1\n')
  );
}

const withoutBlock = (config: string, block: SiteBlock) =>
  config.replace(MARKED_RULE, (rule, address) => (address === block.address ? '' : rule));

export const siteBlockSetting: Setting<SiteBlock, boolean> = {
  rule: z.boolean(),
  read: async (panel, { path, address }) =>
    (await listSiteBlocks(panel)).some((block) => block.path === path && block.address === address),
  async prepare(panel, block, isBlocked) {
    const { path, address } = block;
    const [{ vhost }, guarded] = await Promise.all([
      readConfigs(panel, { vhost: path }),
      isBlocked && readProtected(panel),
    ]);
    const reason = guarded && addressProtection(address, guarded);
    if (reason) throw new PanelError('invalid', msg(`firewall.block.refused.${reason}`, { address }));
    const edit = edited(vhost, (config) =>
      (isBlocked ? withBlock : withoutBlock)(config, siteBlockSchema.parse(block)),
    );
    return (job) => writeConfigs(panel, { edits: [edit] }, job);
  },
  isRemoval: (isBlocked) => !isBlocked,
};
