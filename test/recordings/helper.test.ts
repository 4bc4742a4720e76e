import { expect, test } from 'vitest';

import { uploadProgram } from '../../src/panel/helper/serverFiles';
import { openSocketChannel } from '../../src/panel/helper/socketChannel';
import { readSystemFile } from '../../src/panel/system/systemFile';
import { replaying } from '../support/panel';
import { recordings } from '../support/recordings';

const each = (pattern: RegExp) => test.each(recordings('helper', pattern));

/** Answers a command with a real panel's frames. They were recorded without a tag on the exit line. */
async function replaySocket({ frames, end, decodedRequest }) {
  const sent: string[] = [];
  async function openSocket(_path, listener) {
    function answer() {
      for (const { dir, data } of frames)
        if (dir === 'recv') listener.onText(data.replace(/^exit /m, 'exit 1 '));
      if (end) listener.onClose();
    }
    setTimeout(listener.onOpen);
    return { send: (frame: string) => sent.push(frame) === 2 && setTimeout(answer), close() {} };
  }
  const channel = await openSocketChannel({ openSocket });
  const outcome = await channel.attach({ mode: 'run', id: decodedRequest?.id ?? 'a' }, { onSend() {} });
  channel.close();
  return { sent, outcome };
}

each(/socket\.ask/)('reads a result from the socket of $edition', async (recorded) => {
  const { sent, outcome } = await replaySocket(recorded);
  const starts = (frames: string[]) => frames.map((frame) => frame.split(' ').slice(0, 5));
  expect(starts(sent)).toEqual(starts(recorded.frames.slice(0, 2).map(({ data }) => data)));
  expect(outcome.result).toEqual({ text: recorded.decodedRequest.text });
});

each(/socket\.notInstalled/)('sees that the helper is not on $edition yet', async (recorded) => {
  expect((await replaySocket(recorded)).outcome).toBe('not-installed');
});

each(/socket\.wrongKey/)('knows that nothing ran when $edition refuses the key', async (recorded) => {
  expect((await replaySocket(recorded)).outcome).toBe('refused');
});

each(/install\.upload/)('takes the answer of $edition to its upload', async (recorded) => {
  const { panel, sent } = replaying([recorded]);
  await uploadProgram(panel);
  expect(sent).toHaveLength(1);
});

each(/state\.missing/)(
  'takes a missing state on $edition for a job that has not started',
  async (recorded) => {
    expect(await readSystemFile(replaying([recorded]).panel, recorded.request.form.path)).toBeNull();
  },
);
