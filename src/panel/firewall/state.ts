import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { flag, optionalText } from '../client/fields';
import type { Panel } from '../client/panel';
import { rejection } from '../client/rejection';
import { firewallRoute, slow } from './calls';

const statusReply = z.object({ status: flag, msg: optionalText });
const v2Refusal = z
  .object({ result: z.string() })
  .transform(({ result }) => ({ status: false, msg: result }));

/** `ufw`, `firewalld` or `iptables`. */
const readProgram = async (panel: Panel) =>
  (await panel.read(firewallRoute(panel, 'get_firewall_info'), {}, z.object({ type: optionalText }), slow))
    .type;

async function readIsOn(panel: Panel) {
  const options = { ...slow, falseIsData: true };
  const reply = await panel.read(firewallRoute(panel, 'get_status'), {}, statusReply.or(v2Refusal), options);
  // "Off" is a false status too, but comes without a message.
  if (!reply.status && reply.msg) throw rejection(reply.msg, {});
  return reply.status;
}

export async function readFirewallState(panel: Panel) {
  const [isOn, program] = await Promise.all([readIsOn(panel), panel.remember(readProgram)]);
  return { isOn, program };
}

export type FirewallState = Awaited<ReturnType<typeof readFirewallState>>;

/** Comes before every write: this read also sets up the panel's own chains, which a first block would prevent. */
export async function requireOn(panel: Panel) {
  const state = await readFirewallState(panel);
  if (!state.isOn) throw new PanelError('invalid', msg('firewall.off.refusal'));
  return state;
}
