import http from 'node:http';
import https from 'node:https';
import type { TLSSocket } from 'node:tls';

import { TransportError, type Certificate, type Endpoint } from '../../src/panel/client/transport';

function presentedCertificate(socket: TLSSocket): Certificate {
  const leaf = socket.getPeerCertificate();
  return {
    fingerprint: leaf.fingerprint256.replaceAll(':', '').toLowerCase(),
    subject: Object.entries(leaf.subject)
      .map(([name, value]) => `${name}=${value}`)
      .join(', '),
    validFrom: Date.parse(leaf.valid_from),
    validTo: Date.parse(leaf.valid_to),
  };
}

function distrust(socket: TLSSocket, pin: string | null) {
  const certificate = presentedCertificate(socket);
  if (pin === null)
    return socket.authorized ? null : new TransportError('certificate-untrusted', certificate);
  return certificate.fingerprint === pin ? null : new TransportError('certificate-changed', certificate);
}

/** Judges the certificate where Node itself would: as the handshake ends, before any request is written. */
class PinningAgent extends https.Agent {
  constructor(
    private readonly pin: string | null,
    keepAlive: boolean,
  ) {
    // A resumed session presents no certificate.
    super({ keepAlive, rejectUnauthorized: false, maxCachedSessions: 0 });
  }

  override createConnection(options: https.RequestOptions) {
    const socket = super.createConnection(options) as TLSSocket;
    return socket.once('secureConnect', () => {
      const error = distrust(socket, this.pin);
      if (error) socket.destroy(error);
    });
  }
}

const isSecure = (url: string) => /^(https|wss):/i.test(url);

export function newAgent({ url, pin }: Endpoint, keepAlive = false) {
  return isSecure(url) ? new PinningAgent(pin, keepAlive) : new http.Agent({ keepAlive });
}

const keptAgents = new Map<string, http.Agent>();

/** One pool for each pin, so that a connection trusted under one never serves another. */
export function keptAgent(endpoint: Endpoint) {
  const trust = isSecure(endpoint.url) ? (endpoint.pin ?? 'system') : 'plain';
  const agent = keptAgents.get(trust) ?? newAgent(endpoint, true);
  keptAgents.set(trust, agent);
  return agent;
}
