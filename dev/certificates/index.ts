import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Like a default panel's, none has a SAN or the right name. The first two sign themselves. */
export type CertificateName = 'self-signed' | 'replacement' | 'private-issuer';

export function testCertificate(name: CertificateName) {
  const read = (extension: string) => readFileSync(join(__dirname, `${name}.${extension}`), 'utf8');
  const cert = read('crt');
  const fingerprint = new X509Certificate(cert).fingerprint256.replaceAll(':', '').toLowerCase();
  return { cert, key: read('key'), fingerprint };
}
