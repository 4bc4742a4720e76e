import { describe, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { CLEAR_LINE } from '../../panel/terminal/keys';
import { createTyping, isMasked } from './typing';

function setUp({ agrees = true, history = [] as string[] } = {}) {
  const sent: string[] = [];
  const shell = createStore(() => ({
    phase: 'connected',
    wantsSecret: false,
    screen: { bracketsPastes: false },
  }));
  const parts = {
    session: { state: shell, canType: () => true, type: (keys) => sent.push(keys) > 0 },
    history: { list: () => history, add: (command) => history.unshift(command) },
    confirmLines: vi.fn(async () => agrees),
    onTooLong: vi.fn(),
  };
  const typing = createTyping(parts);
  return {
    ...parts,
    ...typing,
    sent,
    history,
    shell,
    text: () => typing.state.getState().text,
    masked: () => isMasked(typing.state.getState(), shell.getState().wantsSecret),
  };
}

describe('a line', () => {
  test('composed with suggestions arrives once', async () => {
    const { change, submit, sent, history } = setUp();
    ['echo ', 'echo ni', 'echo ni hao', 'echo 你好'].forEach(change);
    await submit();
    expect([sent, history]).toEqual([['echo 你好\r'], ['echo 你好']]);
  });

  test('is sent whole by an Enter that lands inside it', () => {
    const { change, sent, text } = setUp();
    ['ls —all', 'ls\n —all'].forEach(change);
    expect([sent, text()]).toEqual([['ls --all\r'], '']);
  });

  test('is back after a walk through the history', () => {
    const { change, recall, text } = setUp({ history: ['newer', 'older'] });
    change('mine');
    const seen = ([1, 1, 1, -1, -1, -1] as const).map((step) => (recall(step), text()));
    expect(seen).toEqual(['newer', 'older', 'older', 'newer', 'mine', 'mine']);
  });

  test('that Tab began leaves no fragment in the history', async () => {
    const { change, press, submit, sent, history } = setUp();
    change('man syst');
    press('\t');
    change('reboot');
    await submit();
    expect([sent, history]).toEqual([['man syst\t', 'reboot\r'], []]);
  });

  test('takes a symbol at the cursor, and Ctrl with the next letter only', () => {
    const { change, insert, onCursorMove, toggleCtrl, sent, text } = setUp();
    change('ab');
    onCursorMove(1);
    insert('|');
    toggleCtrl();
    ['a|bd', 'a|bc'].forEach(change);
    expect([sent, text()]).toEqual([['\x04'], 'a|bc']);
  });

  test('is sent once for a double tap, and a later bare Enter still goes', async () => {
    vi.useFakeTimers();
    const { change, submit, sent } = setUp();
    change('apt upgrade');
    await submit();
    vi.advanceTimersByTime(300);
    await submit();
    expect(sent).toEqual(['apt upgrade\r']);
    vi.advanceTimersByTime(1000);
    await submit();
    expect(sent).toEqual(['apt upgrade\r', '\r']);
  });

  test('is replaced by a saved command, along with the part that Tab handed over', async () => {
    const { change, press, replace, submit, sent } = setUp();
    change('ls /www/ww');
    press('\t');
    change('shop');
    replace('uptime');
    await submit();
    expect(sent).toEqual(['ls /www/ww\t', CLEAR_LINE, 'uptime\r']);
  });

  test.each([
    ['bt restart', true],
    ['sudo bt 1', true],
    ['cd /tmp && /etc/init.d/bt restart 2>&1', true],
    ['service bt stop', true],
    ['bt 14', false],
    ['echo bt restart', false],
    ['debt stop', false],
  ])('“%s” is held back as stopping the panel: %s', async (line, isHeld) => {
    const { change, submit, sendAnyway, sent, state } = setUp();
    change(line);
    await submit();
    expect([state.getState().wouldStopPanel, sent.length]).toEqual([isHeld, isHeld ? 0 : 1]);
    if (isHeld) await sendAnyway();
    expect([state.getState().wouldStopPanel, sent]).toEqual([false, [`${line}\r`]]);
  });

  test('past the limit is refused, and the field keeps what it had', () => {
    const { change, onTooLong, text } = setUp();
    ['echo ', `echo ${'x'.repeat(32_000)}`].forEach(change);
    expect(onTooLong).toHaveBeenCalledOnce();
    expect(text()).toBe('echo ');
  });
});

describe('a paste of several lines', () => {
  test('that is declined sends nothing and stays', async () => {
    const { change, submit, confirmLines, sent, text } = setUp({ agrees: false });
    change('cd /\r\nls\x15\x1b\r\n');
    await submit();
    expect(confirmLines).toHaveBeenCalledWith(['cd /', 'ls']);
    expect([sent, text()]).toEqual([[], 'cd /\nls\n']);
  });

  test('is bracketed for a program that asks, in direct mode too', async () => {
    const { change, setDirect, shell, sent } = setUp();
    shell.setState({ screen: { bracketsPastes: true } });
    setDirect(true);
    change('“a”\nb');
    expect(sent).toEqual([]);
    await vi.waitFor(() => expect(sent).toEqual(['\x1b[200~“a”\rb\x1b[201~']));
  });
});

describe('a secret', () => {
  test('stays masked and out of the history, even once its prompt has timed out or it was shown', async () => {
    const { change, submit, setMasked, shell, masked, sent, history } = setUp();
    shell.setState({ wantsSecret: true });
    change('it’s—secret');
    shell.setState({ wantsSecret: false });
    expect(masked()).toBe(true);
    setMasked(false);
    expect(masked()).toBe(false);
    await submit();
    expect([sent, history]).toEqual([['it’s—secret\r'], []]);
  });

  test('is also what follows Hide input or a space', async () => {
    const { change, submit, setMasked, sent, history } = setUp();
    change(' export TOKEN=1');
    await submit();
    setMasked(true);
    change('hunter2');
    await submit();
    expect([sent, history]).toEqual([[' export TOKEN=1\r', 'hunter2\r'], []]);
  });

  test('does not outlive its shell', () => {
    const { change, shell, text } = setUp();
    shell.setState({ wantsSecret: true });
    change('hunter2');
    shell.setState({ phase: 'disconnected' });
    expect(text()).toBe('');
  });
});

test('direct mode sends each key once, and gives the line back afterwards', () => {
  const { change, setDirect, onBackspace, sent, text, history } = setUp();
  change('mine');
  setDirect(true);
  onBackspace();
  ['q', 'q-', 'q—', 'q--’', "q--'😀", "q--'", "q--'\n"].forEach(change);
  setDirect(false);
  expect(sent).toEqual(['\x7f', 'q', '-', '-', "'", '😀', '\x7f', '\r']);
  expect([text(), history]).toEqual(['mine', []]);
});
