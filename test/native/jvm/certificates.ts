import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { testPasswords } from '../../../dev/testLogins';

const STORE_PASSWORD = testPasswords.javaKeyStore;

/** Makes the kinds of certificate that panels present, and a trust store that knows one issuer. */
export function makeCertificates(folder) {
  const run = (command) => {
    const [program, ...parameters] = command.split(/ +/).filter(Boolean);
    execFileSync(program, parameters, { cwd: folder, stdio: 'pipe' });
  };
  const read = (name) => readFileSync(join(folder, name), 'utf8');

  for (const issuer of ['public', 'private']) {
    run(
      `openssl req -x509 -newkey rsa:2048 -nodes -keyout ${issuer}.key -out ${issuer}.pem -subj /CN=${issuer}`,
    );
  }
  run(`keytool -importcert -noprompt -file public.pem -keystore trust.p12 -storepass ${STORE_PASSWORD}`);
  // One key serves every leaf, which shows that a pin is of the certificate and not of its key.
  run('openssl genrsa -out leaf.key 2048');

  function leaf(name, { issuer, altName, digest = 'sha256', days = 30 } = {}) {
    const extension = altName ? `-addext subjectAltName=${altName}` : '';
    const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key` : '-key leaf.key';
    run(`openssl req -new -key leaf.key -subj /CN=${name} ${extension} -out leaf.csr`);
    run(
      `openssl x509 -req -in leaf.csr ${signer} -${digest} -days ${days} -copy_extensions copy -out leaf.pem`,
    );
    const parsed = new X509Certificate(read('leaf.pem'));
    return {
      key: read('leaf.key'),
      cert: read('leaf.pem') + (issuer ? read(`${issuer}.pem`) : ''),
      details: {
        fingerprint: parsed.fingerprint256.replaceAll(':', '').toLowerCase(),
        subject: parsed.subject,
        validFrom: Date.parse(parsed.validFrom),
        validTo: Date.parse(parsed.validTo),
      },
    };
  }

  const altName = 'IP:127.0.0.1';
  return {
    trustOptions: [
      `-Djavax.net.ssl.trustStore=${join(folder, 'trust.p12')}`,
      `-Djavax.net.ssl.trustStorePassword=${STORE_PASSWORD}`,
    ],
    certificates: {
      trusted: leaf('trusted', { issuer: 'public', altName }),
      selfSigned: leaf('self-signed', { altName }),
      noAltName: leaf('127.0.0.1', { issuer: 'public' }),
      wrongName: leaf('other.example.test', { issuer: 'public', altName: 'DNS:other.example.test' }),
      md5Version1: leaf('203.0.113.10', { digest: 'md5' }),
      privateIssuer: leaf('private-leaf', { issuer: 'private', altName }),
      expired: leaf('expired', { issuer: 'public', altName, days: -1 }),
    },
  };
}
