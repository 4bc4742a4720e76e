import { describe, expect, test } from 'vitest';

import { latestEditionNames } from '../../dev/panel/editions';
import { firewallOf, reaches } from '../../dev/panel/firewall/state';
import { configPath } from '../../dev/panel/sites/vhost';
import { listAddressRules } from '../../src/panel/firewall/addresses';
import { listPortRules } from '../../src/panel/firewall/ports';
import { readFirewallState } from '../../src/panel/firewall/state';
import {
  addressBlock,
  addressUnblock,
  portClosing,
  portOpening,
  siteBlockChange,
} from '../../src/state/firewall/changes';
import { readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { clientFor } from '../support/panel';
import { runtimeForTest } from '../support/runtimeForTest';
import { standInForTest } from '../support/standInForTest';

const VISITOR = '192.0.2.7';
const VHOST = configPath('shop.example.test');
const BLOCKED = '203.0.113.181';

const tcp = (ports: string, source = '') => ({ ports, protocol: 'tcp', source, note: '' }) as const;
const block = (address: string) => addressBlock({ address, note: '' });
const siteBlock = (address: string) =>
  siteBlockChange({ path: VHOST, address, variable: '$remote_addr' }, true);
const rule = (Strategy: string, Address: string, Port?: string) => ({
  Strategy,
  Address,
  brief: '',
  ...(Port && { Port, Protocol: 'tcp' }),
});

const writes = [
  {
    name: 'open a port',
    call: 'set_port_rule',
    change: () => portOpening(tcp('8080')),
    tookEffect: ({ machine }) => reaches(machine, VISITOR, 8080),
  },
  {
    name: 'close a port',
    call: 'set_port_rule',
    change: () => portClosing(tcp('3306', '203.0.113.40')),
    tookEffect: ({ machine }) => !reaches(machine, '203.0.113.40', 3306),
  },
  {
    name: 'block an address',
    call: 'set_ip_rule',
    change: () => block(VISITOR),
    tookEffect: ({ machine }) => !reaches(machine, VISITOR, 80),
  },
  {
    name: 'block an address on one site',
    call: 'sites.write_configs',
    change: () => siteBlock(VISITOR),
    tookEffect: ({ machine }) => machine.disk.readText(VHOST).includes(VISITOR),
  },
  {
    name: 'unblock an address',
    call: 'set_ip_rule',
    change: () => addressUnblock({ address: BLOCKED }),
    tookEffect: ({ machine }) => reaches(machine, BLOCKED, 80),
  },
];

writesSurviveFaults(writes);
readsSurviveFaults({ readFirewallState, listPortRules, listAddressRules });

async function setUp(edition?) {
  const standIn = await standInForTest(edition);
  const app = await runtimeForTest([standIn]);
  return {
    standIn,
    app,
    machine: standIn.machine,
    firewall: firewallOf(standIn.machine),
    start: (change) => app.changes.start('server-1', change),
    written: () => standIn.calls.filter(({ action }) => action.startsWith('set_')),
  };
}

describe.each(latestEditionNames)('on %s', (edition) => {
  test.each(writes)('“$name” takes effect, and is undone after a restart of the app', async (write) => {
    const { standIn, app, start } = await setUp(edition);
    await start(write.change());
    expect(write.tookEffect(standIn)).toBe(true);

    const restarted = await runtimeForTest([], { services: app.services });
    await expect.poll(() => restarted.activity()).toHaveLength(1);
    expect(await restarted.changes.undo(restarted.activity()[0].id)).toMatchObject({ kind: 'done' });
    expect(write.tookEffect(standIn)).toBe(false);
  });

  test("the panel's refusal to block the caller is put in our words", async () => {
    const { machine, start } = await setUp(edition);
    machine.gate.whitelist = ['198.51.100.1-198.51.100.99'];
    expect((await start(block(machine.gate.seenAddress))).message).toMatch(/this phone’s address/);
    expect(reaches(machine, machine.gate.seenAddress, 22)).toBe(true);
  });
});

test('nothing is sent that could lock the user out', async () => {
  const { standIn, machine, start, written } = await setUp();
  machine.disk.write('/etc/ssh/sshd_config', 'Port 22\nPort 2222\n');
  machine.gate.whitelist.push('192.0.2.50');
  for (const [change, reason] of [
    [portClosing(tcp('22')), /lets SSH in/],
    [portClosing({ ...tcp('2000-3000', VISITOR), protocol: 'all' }), /lets SSH in/],
    [portClosing(tcp('7800')), /reach the panel/],
    [portClosing(tcp(new URL(standIn.url).port)), /reach the panel/],
    [block('192.0.2.50'), /whitelist/],
    [block(machine.profile.address), /own address/],
    [siteBlock(machine.profile.address), /own address/],
    [block('127.0.0.53'), /own address/],
    [block('198.51.100.0/24'), /whole network/],
    [block('2001:db8::7'), /IPv6/],
  ] as const) {
    expect((await start(change)).message).toMatch(reason);
  }
  expect(written()).toEqual([]);
});

test('without the helper’s answer, no port is closed and no address blocked', async () => {
  const { standIn, start, written } = await setUp();
  standIn.faults.on('firewall.protected', 'refuse', { times: Infinity });
  for (const change of [portClosing(tcp('21')), block(VISITOR)])
    expect(await start(change)).toMatchObject({ kind: 'failed' });
  expect(written()).toEqual([]);
});

test('nothing is sent that another rule would defeat, or while the firewall is off', async () => {
  const { firewall, start, written } = await setUp();
  firewall.rules.unshift(rule('drop', 'all', '8000-8100'));
  firewall.set.push(rule('accept', '192.0.2.0/24'));
  expect((await start(portOpening(tcp('8080')))).message).toMatch(/denies port 8000-8100/);
  expect((await start(block(VISITOR))).message).toMatch(/allows 192.0.2.7/);
  firewall.isOn = false;
  for (const { change } of writes.filter(({ call }) => call.startsWith('set_')))
    expect((await start(change())).message).toMatch(/firewall is off/);
  expect(written()).toEqual([]);
});

test('a change that another rule leaves without effect says so', async () => {
  const { firewall, start } = await setUp();
  firewall.rules.push(rule('accept', 'all', '20-21'), rule('drop', '203.0.113.128/25'));
  expect((await start(portClosing(tcp('21')))).result.warnings[0].text).toContain('20-21');
  expect((await start(addressUnblock({ address: BLOCKED }))).result.warnings[0].text).toContain(
    '203.0.113.128/25',
  );
});

test('Undo closes only what was opened, and is not offered for the SSH port', async () => {
  const { app, machine, firewall, start } = await setUp();
  await start(portOpening({ ...tcp('443'), protocol: 'all' }));
  await app.changes.undo(app.activity()[0].id);
  expect(firewall.rules.filter(({ Port }) => Port === '443')).toHaveLength(1);
  expect(reaches(machine, VISITOR, 443)).toBe(true);

  await start(portOpening(tcp('22', VISITOR)));
  expect([app.activity()[0].outcome, app.activity()[0].undo]).toEqual(['done', undefined]);
});

test("a block of BaoTa's own kind, which loses to open ports, is replaced by one that wins", async () => {
  const { standIn, machine, firewall, start } = await setUp('baota-11.8');
  const panel = clientFor(standIn);
  await listAddressRules(panel);
  firewall.set.push(rule('drop', VISITOR));
  expect(reaches(machine, VISITOR, 80)).toBe(true);
  expect((await listAddressRules(panel)).at(-1)).toMatchObject({ address: VISITOR, isWeak: true });

  expect(await start(block(VISITOR))).toMatchObject({ kind: 'done' });
  expect([reaches(machine, VISITOR, 80), firewall.set]).toEqual([false, []]);
});

test('a temporary block comes back, for the time that it had left, if its replacement is refused', async () => {
  const { standIn, machine, firewall, start, written } = await setUp('baota-11.8');
  const expiry_date = machine.localTime(machine.now().plus({ minutes: 10 }));
  firewall.set.push({ ...rule('drop', VISITOR), expiry_date });
  standIn.faults.on('set_ip_rule', 'refuse', { skip: 1 });

  const outcome = await start(block(VISITOR));
  expect(outcome).toMatchObject({ kind: 'failed', message: expect.not.stringContaining('earlier block') });
  expect(firewall.set).toMatchObject([{ Address: VISITOR }]);
  expect(Number(written().at(-1).params.timeout)).toBeCloseTo(600, -2);
});

test('a block from a shell, which comes after the open ports, is replaced too', async () => {
  const { machine, firewall, start } = await setUp();
  firewall.rules.push({ ...rule('drop', VISITOR), addtime: '--' });
  expect(reaches(machine, VISITOR, 80)).toBe(true);
  expect(await start(block(VISITOR))).toMatchObject({ kind: 'done' });
  expect(reaches(machine, VISITOR, 80)).toBe(false);
});

test('closing a port that an application profile keeps open says so', async () => {
  const { machine, start } = await setUp();
  machine.disk.write(
    '/etc/ufw/user.rules',
    '### tuple ### allow tcp 80,443 0.0.0.0/0 any 0.0.0.0/0 Nginx%20Full - in',
  );
  expect((await start(portClosing(tcp('80')))).result.warnings[0].text).toContain('80,443');
});

test("BaoTa's ports are read again if they are answered before its cache is cleared", async () => {
  const { standIn, firewall } = await setUp('baota-11.8');
  const panel = clientFor(standIn);
  await listPortRules(panel);
  firewall.rules.push(rule('accept', 'all', '25'));
  let onListed;
  const listed = new Promise((resolve) => (onListed = resolve));
  const read = async (route, ...rest) => {
    if (route.endsWith('clean_cache')) await listed;
    return panel.read(route, ...rest).finally(onListed);
  };
  expect(await listPortRules({ ...panel, read })).toContainEqual(expect.objectContaining({ ports: '25' }));
});

test('firewalld is reloaded, without which a rule does not apply', async () => {
  const { firewall, start, written } = await setUp();
  firewall.program = 'firewalld';
  await start(block(VISITOR));
  expect(written()).toMatchObject([{ params: { reload: '1', stype: '0' } }]);
});

test('a list of more than one page is read whole', async () => {
  const { standIn, firewall } = await setUp();
  firewall.set = Array.from({ length: 1200 }, (_, index) =>
    rule('drop', `10.1.${index >> 8}.${index % 256}`),
  );
  expect(await listAddressRules(clientFor(standIn))).toHaveLength(1202);
});
