import { expect, test } from 'vitest';

import { firewallOf } from '../../dev/panel/firewall/state';
import { blockAddress, listAddressRules, unblockAddress } from '../../src/panel/firewall/addresses';
import { closePort, listPortRules, openPort } from '../../src/panel/firewall/ports';
import { readFirewallState } from '../../src/panel/firewall/state';
import { clientFor, replaying } from '../support/panel';
import { expectRecordedShape, recordedRequest, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

const answering = (edition: string, names: string) =>
  replaying(recordings('firewall', `${edition}/firewall.(${names}|info|cache)`)).panel;

test.each([
  ['8.29', 'state.on', true],
  ['8.29', 'state.not-initialised', true],
  ['8.29', 'state.off', false],
  ['11.8', 'state.on', true],
  ['11.8', 'state.off', false],
])('%s %s is a state', async (edition, name, isOn) => {
  expect(await readFirewallState(answering(edition, name))).toEqual({ isOn, program: 'ufw' });
});

test('6.8 has no such calls, which is not "off"', async () => {
  await expect(readFirewallState(answering('6.8', 'state'))).rejects.toMatchObject({ code: 'unsupported' });
});

test('each port rule is listed once, by port, and the OpenSSH profile is not taken for a drop', async () => {
  const rules = await listPortRules(answering('8.29', 'ports.list-every-kind'));
  expect(rules.slice(0, 5).map(({ id }) => id)).toEqual([
    '21 tcp  accept',
    '22 tcp  accept',
    '22 tcp 2001:db8::7 drop',
    '80 tcp  accept',
    '80 tcp 198.51.100.7 drop',
  ]);
  expect(rules.filter((rule) => rule.allows && !rule.isRemovable).map(({ ports }) => ports)).toEqual([
    '9300',
    '9303,9304',
  ]);
  expect(rules.find(({ ports }) => ports === '5353')).toMatchObject({
    protocol: 'udp',
    note: 'R&D <db> "x"',
  });
  expect(rules.filter(({ isIpv6Only }) => isIpv6Only)).toEqual([]);
});

test('a drop over an allow shows as closing only IPv6', async () => {
  const rules = await listPortRules(answering('11.8', 'port.list-mixed'));
  expect(rules.filter(({ ports }) => ports === '21')).toMatchObject([
    { allows: true, isIpv6Only: false },
    { allows: false, isIpv6Only: true },
  ]);
});

test.each([
  ['8.29', 'addresses.list', ['2001:db8::7']],
  ['11.8', 'address.list-mixed', ['2001:db8::7', '203.0.113.50']],
])('on %s, the blocks that lose to open ports are marked', async (edition, name, weak) => {
  const rules = await listAddressRules(answering(edition, name));
  expect(rules.flatMap(({ isWeak, address }) => (isWeak ? address : [])).sort()).toEqual(weak);
});

test.each([
  ['aapanel-8.29', '9000-9010', { address: '198.51.100.50', note: '' }],
  ['baota-11.8', '7100-7110', { address: '198.51.100.7', note: 'scanner' }],
] as const)('%s is sent what was recorded to work', async (edition, ports, block) => {
  const standIn = await standInForTest(edition);
  const panel = clientFor(standIn);
  for (const write of [openPort, closePort])
    await write(panel, { ports, protocol: 'tcp', source: '', note: '' });
  await blockAddress(panel, block);
  await unblockAddress(panel, block.address);

  const recorded = recordings('firewall', `${edition}/.*(range|ufw)`).map(recordedRequest);
  expect(standIn.calls.filter(({ action }) => action.startsWith('set_'))).toMatchObject(recorded);
});

test.each(recordings('firewall', /^(?!.*not-initialised)/))(
  'the stand-in answers like $edition $name',
  async (recorded) => {
    const standIn = await standInForTest(recorded.edition);
    firewallOf(standIn.machine).isOn = !recorded.name.includes('off');
    const own = recorded.name.includes('own') ? { address: standIn.machine.gate.seenAddress } : {};
    await expectRecordedShape(standIn, recorded, own);
  },
);
