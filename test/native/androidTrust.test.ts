import { describe, expect, test } from 'vitest';

import { certificates, failureOf, serve } from './jvm/android';

describe.each(['selfSigned', 'noAltName', 'wrongName', 'md5Version1', 'privateIssuer', 'expired'])(
  'a certificate of the kind %s',
  (kind) => {
    test('is reported without a pin, and nothing is sent', async () => {
      const panel = await serve(undefined, certificates[kind]);
      await expect(panel.read({ pin: null })).rejects.toMatchObject({
        failure: 'certificate-untrusted',
        certificate: certificates[kind].details,
      });
      expect(panel.received).toEqual([]);
    });

    test.each(['TLSv1.2', 'TLSv1.3'])('is accepted by its pin over %s', async (maxVersion) => {
      const panel = await serve(undefined, { ...certificates[kind], maxVersion });
      expect((await panel.write()).body).toBe('ok');
    });
  },
);

test('a certificate that the system trusts needs no pin', async () => {
  const panel = await serve(undefined, certificates.trusted);
  expect((await panel.read({ pin: null })).body).toBe('ok');
});

test.each(['privateIssuer', 'trusted'])(
  'a change to a %s certificate blocks before sending',
  async (kind) => {
    const panel = await serve();
    await panel.write();
    panel.server.setSecureContext(certificates[kind]);
    await expect(panel.write()).rejects.toMatchObject({
      failure: 'certificate-changed',
      certificate: certificates[kind].details,
    });
    expect(panel.received).toHaveLength(1);
  },
);

test('the pinned certificate counts only as the leaf', async () => {
  const { selfSigned, privateIssuer } = certificates;
  const panel = await serve(undefined, { ...selfSigned, cert: privateIssuer.cert + selfSigned.cert });
  expect(await failureOf(panel.read())).toBe('certificate-changed');
});

test('a connection trusted by one pin serves no other', async () => {
  const panel = await serve();
  await panel.read();
  expect(await failureOf(panel.read({ pin: null }))).toBe('certificate-untrusted');
  expect(await failureOf(panel.read({ pin: '' }))).toBe('certificate-changed');
  expect(panel.received).toHaveLength(1);
});
