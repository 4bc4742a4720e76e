import fc from 'fast-check';
import { isUtf8 } from 'node:buffer';
import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

import { pythonLiteral } from '../../../dev/panel/terminal/frames';
import { SAMPLE_KEY, sshLogin } from '../../../test/support/terminal';
import { closeReasonOfFirstFrame } from './closeReasons';
import { inputFrames } from './inputFrames';
import { sshLoginRule } from './login';
import { asksForSecret, promptOwner } from './prompts';
import { createChunkDecoder } from './pythonBytes';
import { changeFolderCommand, straighten } from './typedText';

const seeded = { seed: 7, numRuns: 300 };
const anyText = fc.string({ unit: 'binary' });
const mixOf = (...parts: string[]) =>
  fc.array(fc.oneof(anyText, fc.constantFrom(...parts))).map((all) => all.join(''));
const edition = { family: 'baota', version: '11.7.0', hasV2: false } as const;

test('input arrives whole, in frames that no panel takes for control', () => {
  const input = mixOf('{}', '{"host":"', '"resize":1', 'resize_pty', 'new_bt_terminal', 'x'.repeat(999));
  const property = fc.property(input, (keys) => {
    const frames = inputFrames(keys);
    expect(frames.map((frame) => frame.toWellFormed()).join('')).toBe(keys);
    expect(frames).not.toContain('{}');
    for (const frame of frames.filter((one) => [...one].length > 10))
      expect(frame).not.toMatch(/\{"host":"|"resize":1|resize_pty|new_bt_terminal/);
  });
  fc.assert(property, seeded);
});

test('output of aaPanel 6.3 is the same wherever a chunk ends', () => {
  const property = fc.property(mixOf("'", '\\x41', '\r\n', '你', '😀'), fc.nat(), (text, place) => {
    const bytes = Buffer.from(`$${text}`);
    const cut = place % bytes.length;
    const sent = [bytes.subarray(0, cut), bytes.subarray(cut)].map((chunk) =>
      isUtf8(chunk) ? chunk.toString() : pythonLiteral(chunk),
    );
    expect(sent.map(createChunkDecoder()).join('')).toBe(`$${text}`);
  });
  fc.assert(property, seeded);
});

test('bash reads a quoted folder as that folder, and the command holds no key', () => {
  const names = fc.sample(
    mixOf("'", '"', '$HOME', '`', '\\', '!', '\n', '\t', '\x03', '\x1b', ' ', '*'),
    seeded,
  );
  const folders = names.map((name) => `/${name.replaceAll('\0', '')}`);
  const commands = folders.map(changeFolderCommand);
  expect(commands.join('')).not.toMatch(/[\0-\x1f\x7f]/);
  const input = ['cd() { printf "%s\\0" "$@"; }', ...commands].join('\n');
  expect(execFileSync('bash', { input }).toString().split('\0').slice(0, -1)).toEqual(folders);
});

test('a greeting is never taken for a failure, and a failure never shows the password', () => {
  const login = sshLogin('root', { password: 'S3cret-pass' });
  const property = fc.property(anyText, (text) => {
    expect(closeReasonOfFirstFrame(`\r\n${text}`, edition, login)).toBeNull();
    const { message } = closeReasonOfFirstFrame(`BT-Terminal Error:${text} S3cret-pass`, edition, login)!;
    expect(message).toContain('•••');
  });
  fc.assert(property, seeded);
});

test.each([
  ['grep “a b” x', 'grep "a b" x'],
  ['echo ‘hi’ —help –v', "echo 'hi' --help -v"],
  ['git log a…b\u00a0-p', 'git log a...b -p'],
  [`grep '“你好”——' "it’s"`, `grep '“你好”——' "it’s"`],
])('%s is sent as %s', (typed, sent) => expect(straighten(typed)).toBe(sent));

test.each([
  ['[sudo] password for deploy:', true],
  ["root@192.0.2.7's password: ", true],
  ["Enter passphrase for key '/root/.ssh/id_ed25519':", true],
  ['Enter PEM pass phrase:', true],
  ['Enter the new password', true],
  ['[sudo] deploy 的密码：', true],
  ['root@shop:~/passwords#', false],
  ['passwd: password updated successfully', false],
  ['Do you want to continue? [Y/n]', false],
  ['Token: ', true],
])('%s asks for a secret: %s', (line, asks) => expect(asksForSecret(line)).toBe(asks));

test.each([
  ['root@shop:~# ', 'root@shop'],
  ['(venv) deploy@web-01:/www/a b$', 'deploy@web-01'],
  ['[root@shop wwwroot]#', 'root@shop'],
  ['root@shop:~# echo $', undefined],
  ['postgres=#', undefined],
  ['root@localhost [shop]>', undefined],
  ['>', undefined],
])('%s is the empty prompt of %s', (line, owner) => expect(promptOwner(line)).toBe(owner));

test('a key is taken as a notes app leaves it, but not a public or a cut one', () => {
  const parse = (privateKey: string) =>
    sshLoginRule.safeParse(sshLogin(' root ', { privateKey, password: 'left over' }));
  const pasted = `\n${SAMPLE_KEY.replaceAll('-----', '——-').replaceAll('\n', '\r\n  ')}\n`;
  expect(parse(pasted).data).toEqual(sshLogin('root', { privateKey: SAMPLE_KEY }));
  for (const bad of ['ssh-ed25519 AAAAC3Nz', SAMPLE_KEY.slice(0, 50)])
    expect(parse(bad).error?.issues).toMatchObject([{ path: ['privateKey'] }]);
});
