import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { replaying } from '../support/panel';
import { recordings, type Recording } from '../support/recordings';

// The first match wins. A recording that matches none was let in.
const causes: [RegExp, string | null][] = [
  [/6\.3\/gate\.whitelist\./, 'not-whitelisted'],
  [/8\.10\/gate\.whitelist\.cidr$|double-slash|apsess/, null],
  [/8\.10\/gate\.whitelist\.(octet-star|short-range|ipv6-caller)/, 'not-whitelisted'],
  [/whitelist\.(cidr|octet-star|partial-star)/, 'api-off'],
  [/no-entrance\.(?!right-key)/, 'api-off'],
  [/basic-auth\.wrong-key-with-credentials/, 'wrong-key'],
  [/basic-auth\.(wrong-key|.*not-listed)/, 'basic-auth'],
  [/(allowed|panel)-ips\..*not-listed|domain\.(.*wrong-host|other-host|by-address)/, 'access-denied'],
  [/not-listed|whitelist\.(empty|range-outside)/, 'not-whitelisted'],
  [/key\.(v2-)?wrong|wrong-key|uppercase-token|failure-20|twentieth-wrong/, 'wrong-key'],
  [
    /lockout\.(.*locked|after-whitelist.*|failure-21|right-key|after-20)$|11\.7\/gate\.lockout\.after-19/,
    'locked-out',
  ],
  [/panel\.closed/, 'panel-closed'],
  [/restarting/, 'panel-restarting'],
  [/plain-http-to-https-port/, 'needs-https'],
  [/ssl\.plain-http/, 'dropped-on-http'],
  [
    /6\.3\/gate\.(api\.off-redirect-followed|user-agent\.contains-bot|cors\.preflight)|socketio\.absent/,
    'not-a-panel',
  ],
  [/(8\.10|6\.8)\/gate\.cors\.preflight/, 'panel-restarting'],
  [
    /gate\.(api|entrance|url|route|path)\.|api-off|unsigned|without-signature|key\.json-body|contains-bot|cors\.preflight/,
    'api-off',
  ],
];

/** These reached a handler, so they say nothing about access. */
const failsOneCall =
  /gate\.(crash|parameter|module)\.|action\.(v2-)?(unknown|missing)|status-code\.crash|v2-prefixed|without-cloud/;

const label = ({ edition, name }: Recording) => `${edition}/${name}`;
const all = recordings('gate').map((recording) => ({ ...recording, label: label(recording) }));
const answering = (route: string, recording: Recording) => ({ ...recording, request: { path: route } });
const STATUS = '/system?action=GetNetWork';

describe('as the answer to the status call', () => {
  test.each(all.filter((one) => !failsOneCall.test(one.label)))('$label', async (recording) => {
    const { panel, sent } = replaying([answering(STATUS, recording)]);
    const problem = await panel.status(z.unknown()).then(
      () => null,
      (error) => error.problem,
    );

    expect(problem?.cause ?? null).toBe(causes.find(([names]) => names.test(recording.label))?.[1] ?? null);
    if (problem?.cause === 'not-whitelisted') expect(problem.address).toMatch(/^(127\.0\.0\.\d+|::1)$/);
    const { status, headers = {} } = recording.response;
    expect(sent).toHaveLength(status === 404 || Object.values(headers).includes('/bind') ? 2 : 1);
  });
});

describe('as the answer to another call, while the status call is let in', () => {
  test.each(all.filter((one) => failsOneCall.test(one.label)))('$label', async (recording) => {
    const [status] = recordings('system', `${recording.edition}/system.network`);
    const { panel } = replaying([answering('/site?action=Any', recording), answering(STATUS, status)]);

    await expect(panel.read('/site?action=Any', {}, z.unknown())).rejects.toMatchObject({
      code: expect.stringMatching(/^(unsupported|rejected)$/),
    });
    await expect(panel.write('/site?action=Any', {})).rejects.toMatchObject({
      code: recording.name.includes('crash') ? 'unknown' : expect.not.stringMatching('no-access'),
    });
    await expect(panel.status(z.unknown())).resolves.toHaveProperty('cpu');
  });
});
