import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

import { listUnlistedRules } from '../../src/panel/firewall/ports';
import { readProtected } from '../../src/panel/firewall/protected';
import { helperRead } from '../../src/panel/helper';
import { onBothHelpers, realServer } from '../support/realServer';

const PANEL = '/www/server/panel';

onBothHelpers('firewall', {
  async "the whitelist, the panel's port and sshd's are found"({ panel, disk, standIn }) {
    const { gate, profile } = standIn.machine;
    disk.write(`${PANEL}/config/api.json`, JSON.stringify({ limit_addr: gate.whitelist }));
    disk.write(`${PANEL}/data/port.pl`, '7801\n');
    disk.write(`${PANEL}/data/iplist.txt`, profile.address);
    disk.write('/etc/ssh/sshd_config', '#Port 2200\n');
    expect(await readProtected(panel)).toEqual({
      whitelist: gate.whitelist,
      ownAddresses: expect.arrayContaining([profile.address]),
      panelPorts: [7801, Number(new URL(standIn.url).port)],
      sshPorts: expect.arrayContaining([22]),
    });
  },
});

test("nothing else of the API's settings leaves the server, and every interface's address does", async () => {
  const { panel, disk } = await realServer();
  disk.write(`${PANEL}/config/api.json`, JSON.stringify({ token: 'private', limit_addr: ['*'] }));
  const result = await helperRead(panel, { name: 'firewall.protected', result: z.any() }, {});
  expect(JSON.stringify(result)).not.toContain('private');
  const interfaces = Object.values(networkInterfaces()).flat();
  for (const { address } of interfaces.filter(({ family }) => family === 'IPv4'))
    expect(result.addresses).toContain(address);
});

test("sshd's ports come from its includes, its socket unit and the running process", async () => {
  const { panel, disk, path } = await realServer();
  mkdirSync(path('/etc'));
  disk.write(
    '/etc/ssh/sshd_config',
    'Include sshd_config.d/*.conf\n#Port 2200\nListenAddress 2001:db8::2201\n',
  );
  disk.write('/etc/ssh/sshd_config.d/own.conf', ' port=2202 # moved\r\nListenAddress [::]:2203\n');
  disk.write('/etc/systemd/system/ssh.socket.d/listen.conf', '[Socket]\nListenStream=\nListenStream=2204\n');

  const listen = `process.title = 'sshd';
    require('net').createServer().listen(0, '127.0.0.1', function () { process.stdout.write(String(this.address().port)); });`;
  const daemon = spawn(process.execPath, ['-e', listen]);
  onTestFinished(() => void daemon.kill());
  const port = Number(await once(daemon.stdout, 'data'));

  const { sshPorts } = await readProtected(panel);
  expect(sshPorts).toContain(port);
  expect(sshPorts.filter((one) => one >= 2200 && one <= 2204)).toEqual([2202, 2203, 2204]);
});

test("ufw's application profiles and rate limits are found, and no other rule", async () => {
  const { panel, disk, path } = await realServer();
  mkdirSync(path('/etc'));
  const write = (file, ...rules) =>
    disk.write(`/etc/ufw/${file}.rules`, rules.map((rule) => `\n### tuple ### ${rule}\n`).join(''));
  write(
    'user',
    'allow tcp 80,443 0.0.0.0/0 any 0.0.0.0/0 Nginx%20Full - in',
    'limit_log any 9000:9010 0.0.0.0/0 any 192.0.2.0/24 in_eth0 comment=6869',
    'allow tcp 21 0.0.0.0/0 any 0.0.0.0/0 in comment=6869',
    'deny tcp 25 0.0.0.0/0 any 0.0.0.0/0 SMTP - in',
    'allow any 53 0.0.0.0/0 any 0.0.0.0/0 DNS - out',
  );
  write('user6', 'allow tcp 80,443 ::/0 any ::/0 Nginx%20Full - in', 'limit tcp 22 ::/0 any ::/0 in');
  expect(await listUnlistedRules(panel)).toMatchObject([
    { ports: '80,443', protocol: 'tcp', source: '', note: 'Nginx Full', isIpv6Only: false },
    { ports: '9000-9010', protocol: 'all', source: '192.0.2.0/24' },
    { ports: '22', source: '', isIpv6Only: true },
  ]);
});
