import { describe, expect, test } from 'vitest';

import { callStandIn } from '../support/callStandIn';
import { expectRecordedShape, recordings, sendRecorded, toReply } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

/** One test for each recording, with a fresh stand-in of its edition. */
function eachRecording(stem, pattern, check) {
  for (const recorded of recordings(stem, pattern)) {
    test(`${recorded.edition}/${recorded.name}`, async () =>
      check(await standInForTest(recorded.edition), recorded));
  }
}

describe('gate', () => {
  const ADDRESS = '127.0.0.3';
  /** What the real panel's settings were, by the recording's name. Later lines override earlier ones. */
  const SETTINGS = [
    [/key\.(v2-)?wrong|wrong-key|uppercase-token|failure-20|twentieth-wrong/, { key: 'another key' }],
    [/(whitelist|address|basic-auth|language|no-entrance)\..*not-listed/, { whitelist: ['192.0.2.1'] }],
    [/whitelist\.empty/, { whitelist: [] }],
    [/whitelist\.star/, { whitelist: ['*', '203.0.113.0/24'] }],
    [/whitelist\.all$/, { whitelist: ['all'] }],
    [/whitelist\.zeros?$/, { whitelist: ['0.0.0.0'] }],
    [/whitelist\.((all|zeros)-cidr|ipv6)/, { whitelist: ['0.0.0.0/0'] }],
    [/ipv6-caller/, { seenAddress: '::1' }],
    [/whitelist\.cidr$/, { whitelist: ['127.0.0.0/24'] }],
    [/cidr-beside-exact/, { whitelist: [ADDRESS, '203.0.113.0/24'] }],
    [/whitelist\.range$/, { whitelist: ['127.0.0.2-127.0.0.9'] }],
    [/range-outside/, { whitelist: ['127.0.0.5-127.0.0.9'] }],
    [/short-range/, { whitelist: ['127.0.0.2-9'] }],
    [/(octet|partial)-star/, { whitelist: ['127.0.0.*'] }],
    [/gate\.api\.|api-off/, { apiOn: false }],
    [/lockout\./, { failures: 20 }],
    [/right-key-after-19|6\.8.*after-19|failure-20|twentieth-wrong/, { failures: 19 }],
    [/other-address/, { seenAddress: '127.0.0.4', whitelist: ['*'] }],
    [/domain\./, { boundDomain: 'panel.example.test' }],
    [/-ips\./, { panelWideAddresses: ['192.0.2.1'] }],
    [/-ips\.listed/, { panelWideAddresses: [ADDRESS] }],
    [/basic-auth/, { basicAuth: true }],
    [/no-entrance/, { entrance: null }],
    [/panel\.closed/, { closed: true }],
    [/restarting/, { restarting: true }],
  ];
  /** Requests that the app never sends, and owners' settings that a test plays with a `reply` fault. */
  const NOT_MODELLED =
    /cors\.preflight|json-body|socketio|redirect-followed|apsess|first-time|module\.|parameter\.v2|gate\.ssl|owner-chose|status-(code|setting)|developer-mode/;

  eachRecording('gate', `^(?!.*(${NOT_MODELLED.source}))`, async (standIn, recorded) => {
    const { gate } = standIn.machine;
    Object.assign(gate, { seenAddress: ADDRESS, whitelist: [ADDRESS] });
    for (const [pattern, settings] of SETTINGS) {
      if (pattern.test(`${recorded.edition}/${recorded.name}`)) Object.assign(gate, settings);
    }
    if (/unsigned|without-signature|url\.root/.test(recorded.name)) recorded.request.signed = false;
    await expectRecordedShape(standIn, recorded);
  });

  eachRecording(
    'gate',
    /key\.wrong$|(whitelist|address)\.not-listed$|lockout\.after-whitelist|action\.unknown/,
    async (standIn, recorded) => {
      const { gate } = standIn.machine;
      const { json, contentType } = recorded.response;
      gate.seenAddress = /\[(.*)\]/.exec(json.msg)?.[1] ?? gate.seenAddress;
      gate.lockedOut = recorded.name.includes('lockout');
      if (recorded.name.includes('key')) gate.key = 'another key';

      const reply = await sendRecorded(standIn, recorded);
      expect([reply.json(), reply.headers['content-type']]).toEqual([json, contentType]);
    },
  );

  eachRecording('gate', /8\.10.*plain-http/, async (standIn, recorded) => {
    const { url, key } = standIn;
    standIn.useCertificate('self-signed');
    const reply = await callStandIn({ url, key }, recorded.request.path);
    expect(reply.status).toBe(toReply(recorded).status);
    expect(reply.headers.location).toBe(standIn.url + recorded.request.path);
  });

  eachRecording('gate', /plain-http$/, async (standIn, recorded) => {
    const { url, key } = standIn;
    standIn.useCertificate('self-signed');
    expect(() => toReply(recorded)).toThrow('dropped');
    await expect(callStandIn({ url, key }, recorded.request.path)).rejects.toMatchObject({
      code: 'ECONNRESET',
    });
  });

  test('20 refusals in a row lock the right key out, and a success resets the count', async () => {
    const standIn = await standInForTest();
    const afterRefusals = async (count) => {
      const route = '/system?action=GetLoadAverage';
      for (let sent = 0; sent < count; sent += 1)
        await callStandIn({ url: standIn.url, key: 'wrong' }, route);
      return (await callStandIn(standIn, route)).json();
    };
    expect(await afterRefusals(19)).toHaveProperty('one');
    expect(await afterRefusals(19)).toHaveProperty('one');
    expect((await afterRefusals(20)).msg).toMatch(/prohibited for 1 hour/);
    expect(standIn.calls.filter((call) => call.refused)).toHaveLength(59);
  });
});

describe('system', () => {
  eachRecording('system', '', expectRecordedShape);

  eachRecording('system', /timezone/, async (standIn, recorded) => {
    expect((await expectRecordedShape(standIn, recorded)).data).toBe(recorded.response.json.data);
  });

  eachRecording('system', /network\.first/, async (standIn, recorded) => {
    const sizeFormats = (status) =>
      status.disk[0].size.map((size) => size.replace(/^\d+/, '').replace(/\d/g, '0'));
    expect(sizeFormats(await expectRecordedShape(standIn, recorded))).toEqual(
      sizeFormats(recorded.response.json),
    );
  });
});

describe('services', () => {
  eachRecording(
    'services',
    /services\.(start|stop|restart|reload|action)\.(?!.*proxy)/,
    async (standIn, recorded) => {
      const { services } = standIn.machine;
      const { name, type } = recorded.request.form;
      const target = services[name === 'webserver' ? 'nginx' : name];
      const broken = recorded.name.endsWith('-config');
      if (target) Object.assign(target, { brokenConfig: broken, running: type !== 'start' });

      const { msg } = await expectRecordedShape(standIn, recorded);
      expect(msg.slice(0, 12)).toBe(recorded.response.json.msg.slice(0, 12));
      const stopped = Object.values(services).filter((service) => !service.running);
      expect(stopped).toEqual(target && type === (broken ? 'start' : 'stop') ? [target] : []);
    },
  );

  eachRecording('services', /list\.config-/, async (standIn, recorded) => {
    for (const service of Object.values(standIn.machine.services))
      service.running = !recorded.name.endsWith('stopped');
    const states = (info) =>
      [info.web, info.mysql, info['pure-ftpd'], info.redis, info.php[0]].map((one) => one.status);
    expect(states(await expectRecordedShape(standIn, recorded))).toEqual(states(recorded.response.json));
  });

  eachRecording('services', /true-state/, async (standIn, recorded) => {
    const service = standIn.machine.services[recorded.name.includes('redis') ? 'redis' : 'php-fpm-82'];
    if (recorded.name.endsWith('stopped')) service.running = false;
    if (recorded.name.endsWith('stale-pid')) service.crash();
    const path = recorded.request.form.path.replace(/^\/proc\/\d+/, `/proc/${service.pid}`);

    const { data } = await expectRecordedShape(standIn, recorded, { path });
    expect(data).toBe(recorded.response.json.data?.replace(/^\d+$/m, service.pid));
  });
});

describe('processes', () => {
  eachRecording('processes', /list/, expectRecordedShape);

  eachRecording('processes', /kill/, async (standIn, recorded) => {
    const { processes } = standIn.machine;
    const { pid } = processes.spawn({ name: 'sleep', pid: Number(recorded.request.form.pid) });
    expect(await expectRecordedShape(standIn, recorded)).toEqual(recorded.response.json);
    expect(processes.get(pid)).toBeUndefined();
    expect((await sendRecorded(standIn, recorded)).status).toBe(404);
  });
});
