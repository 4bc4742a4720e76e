import { isUtf8 } from 'node:buffer';
import { randomBytes, randomUUID } from 'node:crypto';

import type { Handler, SocketHandler } from '../area';
import type { PanelSocket } from '../core/panelSocket';
import { failure, redirect, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import { chunksOf, parseJson, pythonLiteral } from './frames';
import { Shell } from './shell';
import { type Credentials, logIn } from './sshd';

/** aaPanel 6.3 holds one shell, which outlives its sockets and prints to all of them. */
const roomOf = machineState(() => ({
  tokens: new Set<string>(),
  cookies: new Set<string>(),
  sockets: new Set<PanelSocket>(),
  shell: undefined as Shell | undefined,
}));

export const issueToken: Handler = (_call, machine) => {
  const token = randomBytes(32).toString('hex');
  roomOf(machine).tokens.add(token);
  return success(token);
};

export const redeemToken: Handler = (call, machine) => {
  const { tokens, cookies } = roomOf(machine);
  const token = call.get('tmp_token');
  if (token === undefined) return undefined;
  if (!tokens.delete(token)) return failure('Verification failed');
  const cookie = `${machine.gate.cookieName}=${randomUUID()}`;
  cookies.add(cookie);
  return redirect('/', { 'set-cookie': `${cookie}; HttpOnly; Path=/` });
};

function broadcast(machine: Machine, text: string) {
  for (const socket of roomOf(machine).sockets) socket.send(`42${JSON.stringify(['ssh_data', text])}`);
}

function begin(machine: Machine, credentials: Credentials) {
  const room = roomOf(machine);
  const { user, failure } = logIn(machine, { port: 22, password: '', ...credentials });
  if (failure)
    return broadcast(
      machine,
      failure === 'sshd-down' ? '\rServer connection failed!\r' : '\rWrong user name or password!\r',
    );
  room.shell = new Shell(machine, user, {
    onOutput: (text) =>
      chunksOf(text).forEach((chunk) =>
        broadcast(machine, isUtf8(chunk) ? chunk.toString() : pythonLiteral(chunk)),
      ),
    onExit: () =>
      broadcast(
        machine,
        '\rThe connection has been disconnected and pressing Enter will attempt to reconnect!\r',
      ),
    dropLink: () => room.sockets.forEach((socket) => socket.drop()),
  });
}

function obey(machine: Machine, message: string | Credentials) {
  const { shell } = roomOf(machine);
  if (!shell?.isOpen) return begin(machine, typeof message === 'string' ? {} : message);
  if (typeof message !== 'string' || message === 'new_bt_terminal') return;
  const size =
    message.length > 10 &&
    message.includes('resize_pty') &&
    parseJson<{ width: number; height: number }>(message);
  if (size) shell.resize(size.width, size.height);
  else shell.type(message);
}

/** Engine.IO 3 and Socket.IO 2, as far as the recordings show them. */
export const socketIo: SocketHandler = (socket, call, machine) => {
  const { cookies, sockets } = roomOf(machine);
  const isLoggedIn = call.headers.cookie?.split('; ').some((cookie) => cookies.has(cookie));
  const isEngine3 = call.get('EIO') === '3' && call.get('transport') === 'websocket';
  call.refused = machine.edition !== 'aapanel-6.3' || !isLoggedIn || !isEngine3;
  if (call.refused) return socket.close();

  sockets.add(socket);
  socket.onClose(() => sockets.delete(socket));
  socket.onText((frame) => {
    if (frame === '2') socket.send('3');
    const event = frame.startsWith('42') && parseJson<[string, string | Credentials]>(frame.slice(2));
    if (event && event[0] === 'webssh') obey(machine, event[1]);
  });
  socket.send(
    `0${JSON.stringify({ sid: randomUUID(), upgrades: [], pingTimeout: 60_000, pingInterval: 25_000 })}`,
  );
  socket.send('40');
};
