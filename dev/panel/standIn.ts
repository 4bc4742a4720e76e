import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';

import type { CertificateName } from '../certificates';
import { DEMO_KEY } from '../demoKey';
import { areas } from './areas';
import { type Call, parseCall } from './core/call';
import { deliver, dress } from './core/delivery';
import { outcomeOf } from './core/exchange';
import { Faults } from './core/faults';
import { judge } from './core/gatekeeper';
import { type Link, pause, Wire } from './core/link';
import { Listener } from './core/listener';
import { panelSocket } from './core/panelSocket';
import { answerMsFor, socketHandlerFor } from './core/router';
import { baseOf, type EditionName } from './editions';
import { ActedHelper } from './helper/actedHelper';
import { shellOf } from './helper/shell';
import { Machine } from './machine/machine';
import type { Profile } from './machine/profile';
import { powerOf } from './system/restarts';

export interface StandInOptions {
  edition: EditionName;
  port?: number;
  host?: string;
  /** With one, the panel speaks https. */
  certificate?: CertificateName;
  profile?: Partial<Profile>;
}

export async function startStandIn(options: StandInOptions): Promise<StandIn> {
  const standIn = new StandIn(options);
  await standIn.start();
  return standIn;
}

/** A panel that answers as a recorded edition does. It runs no command, and its files are in memory. */
export class StandIn {
  readonly edition: EditionName;
  /** The key it starts with. Changing `machine.gate.key` makes this one wrong. */
  readonly key = DEMO_KEY;
  readonly machine: Machine;
  readonly helper: ActedHelper;
  /** Every request, socket and helper job that reached the panel, refused ones too. */
  readonly calls: Call[] = [];
  readonly faults = new Faults();
  link: Link = { latencyMs: 0, bitsPerSecond: Infinity, panelTime: false };
  /** The most HTTP requests that were open at once. */
  mostInFlight = 0;

  private inFlight = 0;
  private downUntil = 0;
  private readonly inbound = new Wire(
    () => this.link,
    () => this.dropConnections(),
  );
  private readonly outbound = new Wire(
    () => this.link,
    () => this.dropConnections(),
  );
  private readonly sockets = new WebSocketServer({ noServer: true });
  private readonly listener: Listener;

  constructor({ edition, port = 0, host = '127.0.0.1', certificate, profile }: StandInOptions) {
    this.edition = edition;
    this.machine = new Machine(edition, areas, profile);
    const jobs = Object.fromEntries(areas.flatMap((area) => Object.entries(area.jobs ?? {})));
    this.helper = new ActedHelper(this.machine, jobs, () => this.link.panelTime);
    shellOf(this.machine).program = this.helper;
    shellOf(this.machine).receive = (call) => this.list(call);
    powerOf(this.machine).goDown = (...how) => void this.goDown(...how);

    // Either fails when the caller goes away midway or sends a body that cannot be parsed.
    const web = createServer({ keepAliveTimeout: 0 })
      .on('request', (request, response) => this.answer(request, response).catch(() => response.destroy()))
      .on('upgrade', (request, socket, head) =>
        this.upgrade(request, socket, head).catch(() => socket.destroy()),
      );
    this.listener = new Listener(web, host, port, baseOf(edition) === 'aapanel-8.10' ? 'redirect' : 'reset');
    if (certificate) this.useCertificate(certificate);
  }

  get url(): string {
    return this.listener.url;
  }

  /** Comes back on the same port, with its state kept. */
  readonly start = () => this.listener.start();
  /** Goes offline: open connections break and new ones are refused. */
  readonly stop = () => this.listener.stop();
  readonly close = this.stop;
  readonly dropConnections = () => this.listener.dropConnections();
  /** Open connections break, as when a real panel restarts with a new certificate. */
  readonly useCertificate = (name: CertificateName) => this.listener.useCertificate(name);

  private async goDown(downMs: number, restart: () => void, isReboot = false) {
    const scale = this.link.panelTime ? 1 : 0.01;
    await pause(this.link.latencyMs + 2000 * scale);
    this.downUntil = Date.now() + downMs * scale;
    this.dropConnections();
    restart();
    if (isReboot) await this.helper.reboot();
  }

  private async answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    this.inFlight += 1;
    this.mostInFlight = Math.max(this.mostInFlight, this.inFlight);
    response.on('close', () => (this.inFlight -= 1));

    const chunks: Buffer[] = [];
    for await (const chunk of request) {
      chunks.push(chunk);
      await this.inbound.transmit(chunk.length);
    }
    const { call, fault } = await this.receive(request, Buffer.concat(chunks));
    const panelTime = pause(this.link.panelTime ? answerMsFor(call, this.machine) : 0);
    const [outcome] = await Promise.all([outcomeOf(call, this.machine, fault), panelTime]);
    if (outcome === 'drop') response.destroy();
    if (typeof outcome === 'string') return;

    const reply = dress(outcome, call, this.machine);
    call.replyBytes = reply.body.length;
    await deliver(reply, response, this.outbound, fault.trickleMs);
  }

  /** A socket can be delayed or left hanging; any other fault turns the upgrade down. */
  private async upgrade(request: IncomingMessage, connection: Duplex, head: Buffer): Promise<void> {
    connection.on('error', () => connection.destroy());
    const { call, fault } = await this.receive(request);
    if (fault.name === 'hang') return;
    await this.outbound.travel();

    const handler = socketHandlerFor(call, this.machine);
    if (!handler || fault.name || fault.reply) {
      connection.end('HTTP/1.1 404 Not Found\r\nConnection: close\r\n\r\n');
      return;
    }
    const refusal = judge(call, this.machine);
    call.refused = refusal !== null;
    this.sockets.handleUpgrade(request, connection, head, (socket) =>
      handler(panelSocket(socket, this.inbound, this.outbound), call, this.machine, refusal),
    );
  }

  private async receive(request: IncomingMessage, body?: Buffer<ArrayBuffer>) {
    await this.inbound.travel();
    if (Date.now() < this.downUntil) throw new Error('The panel is restarting');
    const call = await parseCall(request, body);
    const fault = this.list(call);
    await pause(fault.delayMs);
    await fault.heldUntil;
    return { call, fault };
  }

  private list(call: Call) {
    this.calls.push(call);
    return this.faults.take(call);
  }
}
