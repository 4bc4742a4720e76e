import type { SocketHandler } from '../area';
import type { Call } from '../core/call';
import { refusalFrame } from '../core/gatekeeper';
import type { Machine } from '../machine/machine';
import { chunksOf, parseJson } from './frames';
import { Shell } from './shell';
import { type Credentials, logIn, type LoginFailure } from './sshd';

function failureFrame(failure: LoginFailure, user: string, call: Call, machine: Machine) {
  const wrongLogin = `${machine.say('Account or Password incorrect', '帐号或密码错误')}: Authentication failed.,${user}@127.0.0.1:22`;
  const noLogin = call.isV2 ? 'Password or private key cannot both be empty: 127.0.0.1:22' : wrongLogin;
  const text = {
    'wrong-login': wrongLogin,
    'no-login': machine.say(noLogin, '请先开启快速登录功能'),
    'passwords-off': 'Unsupported authentication type: B',
    'sshd-down': `${machine.say('Connection failure', '连接目标服务器失败')}: Authentication failed ,${user}@127.0.0.1:22`,
  }[failure];
  return call.isV2 ? `{'result': '${text}'}` : machine.say(text, `BT-Terminal Error:${text}`);
}

function obey(shell: Shell, frame: string) {
  const isControl = frame === '{}' || (frame.length > 10 && /\{"host":"|"resize":1/.test(frame));
  if (!isControl) return shell.type(frame);
  const { cols, rows } = parseJson<Partial<Shell['size']>>(frame) ?? {};
  if (cols && rows) shell.resize(cols, rows);
}

export const webSsh: SocketHandler = (socket, call, machine, refusal) => {
  function fail(frame: string) {
    socket.send(frame);
    socket.close();
  }
  if (machine.edition === 'aapanel-6.3') return socket.drop();
  if (refusal) return fail(refusalFrame(refusal));

  let shell: Shell | undefined;
  const keepAlive = setInterval(() => socket.send(''), 30_000);

  function begin(credentials?: Credentials) {
    if (!credentials) return socket.drop();
    const { user, failure } = logIn(machine, credentials);
    if (failure) return fail(failureFrame(failure, user, call, machine));
    shell = new Shell(machine, user, {
      // A character that two chunks share is lost.
      onOutput: (text) =>
        chunksOf(text).forEach((chunk) => socket.send(chunk.toString().replaceAll('\ufffd', ''))),
      onExit: socket.close,
      dropLink: socket.drop,
    });
  }

  socket.onText((frame) => (shell ? obey(shell, frame) : begin(parseJson(frame))));
  socket.onClose(() => {
    clearInterval(keepAlive);
    shell?.close();
  });
};
