import { once } from 'node:events';
import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { createSecureContext, type SecureContext, TLSSocket } from 'node:tls';

import { type CertificateName, testCertificate } from '../../certificates';
import { nginxPage } from './pages';

const TLS_HANDSHAKE = 0x16;

const redirectorToHttps = createHttpServer((request, response) => {
  const { status, headers, body } = nginxPage(302, {
    location: `https://${request.headers.host}${request.url}`,
  });
  response.writeHead(status, headers).end(body);
});

/** The panel's port: it can close and reopen, and change its certificate, under the same web server. */
export class Listener {
  private readonly connections = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.accept(socket));
  private secureContext: SecureContext | null = null;

  constructor(
    private readonly web: HttpServer,
    private readonly host: string,
    private port: number,
    /** What plain http gets while the port speaks TLS. */
    private readonly plainHttp: 'redirect' | 'reset',
  ) {}

  get url(): string {
    const host = this.host === '0.0.0.0' || this.host === '::' ? '127.0.0.1' : this.host;
    return `${this.secureContext ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}:${this.port}`;
  }

  async start(): Promise<void> {
    if (this.server.listening) return;
    await once(this.server.listen(this.port, this.host), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    if (!this.server.listening) return;
    const closed = once(this.server.close(), 'close');
    this.dropConnections();
    await closed;
  }

  useCertificate(name: CertificateName): void {
    const { cert, key } = testCertificate(name);
    this.secureContext = createSecureContext({ cert, key });
    this.dropConnections();
  }

  dropConnections(): void {
    for (const socket of this.connections) socket.destroy();
  }

  private accept(socket: Socket): void {
    this.connections.add(socket);
    socket.on('close', () => this.connections.delete(socket)).on('error', () => socket.destroy());
    const { secureContext } = this;
    if (secureContext) socket.once('readable', () => this.acceptOnTlsPort(socket, secureContext));
    else this.web.emit('connection', socket);
  }

  private acceptOnTlsPort(socket: Socket, secureContext: SecureContext): void {
    const opening: Buffer | null = socket.read();
    if (!opening) return;
    socket.unshift(opening);
    if (opening[0] === TLS_HANDSHAKE) {
      this.web.emit('connection', new TLSSocket(socket, { isServer: true, secureContext }));
    } else if (this.plainHttp === 'redirect') {
      redirectorToHttps.emit('connection', socket);
    } else {
      socket.resetAndDestroy();
    }
  }
}
