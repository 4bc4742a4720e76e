import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { readBody, sendBody } from '../../src/panel/editor/body';
import { asConfigFault } from '../../src/panel/editor/configFault';
import { plainSaveAlters } from '../../src/panel/editor/fidelity';
import { replaying } from '../support/panel';
import { expectRecordedShape, recordedRequest, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

const each = (pattern: RegExp) => test.each(recordings('editor', pattern));
const read = (recorded) => readBody(replaying([recorded]).panel, recorded.request.form.path);
function save(recorded) {
  const { path, data: text, encoding, st_mtime } = recorded.request.form;
  const { panel, sent } = replaying([recorded]);
  return {
    sent,
    saving: sendBody(panel, { path, text, encoding, mtime: st_mtime ? Number(st_mtime) : null }),
  };
}

const texts = /read\.(utf8|ascii|bom|crlf-\w+|gbk|latin1-[\w-]+|empty|edge-space|markup)$/;
const roundTrips = /save\.(unchanged|round-trip)-/;

describe('the client', () => {
  each(texts)('opens $edition $name for editing', async (recorded) => {
    const { data: text, encoding, st_mtime } = recorded.response.json;
    expect(await read(recorded)).toMatchObject({ text, encoding, mtime: Number(st_mtime), readOnly: null });
  });

  each(/read\.4mb/)('never takes the end of a large file for its text on $edition', async (recorded) => {
    expect(await read(recorded)).toBeNull();
  });

  each(/baota.*read\.utf16/)('opens UTF-16, whose byte order is not told, read-only', async (recorded) => {
    expect(await read(recorded)).toMatchObject({ text: 'hi 中\n', readOnly: 'encoding' });
  });

  each(roundTrips)(
    'sends $edition $name as recorded, and knows whether it keeps the bytes',
    async (recorded) => {
      const { sent, saving } = save(recorded);
      await saving;
      expect(sent).toEqual([recordedRequest(recorded)]);
      expect(plainSaveAlters(sent[0].params.path, sent[0].params.data)).toBe(/false/i.test(recorded.note));
    },
  );

  each(/config\.save-broken/)('finds the line that nginx names on $edition', async (recorded) => {
    const refusal = await save(recorded).saving.catch((error) => error);
    expect(asConfigFault(refusal, recorded.request.form.path)).toMatchObject({
      line: 5,
      message: expect.stringMatching(/\nunknown directive "nosuch"$/),
    });
  });
});

describe('the stand-in', () => {
  const bytesOf = ({ data, encoding }) =>
    encoding === 'UTF-8-SIG' ? Buffer.from(`\ufeff${data}`) : iconv.encode(data, encoding);

  each(texts)('reads $edition $name alike', async (recorded) => {
    const standIn = await standInForTest(recorded.edition);
    const { data, size } = recorded.response.json;
    standIn.machine.disk.write(recorded.request.form.path, bytesOf(recorded.response.json));
    expect(await expectRecordedShape(standIn, recorded)).toMatchObject({ data, size });
  });

  each(roundTrips)('keeps or changes the bytes of $edition $name alike', async (recorded) => {
    const standIn = await standInForTest(recorded.edition);
    const { form } = recorded.request;
    standIn.machine.disk.write(form.path, bytesOf(form), { mtime: Number(form.st_mtime) });
    await expectRecordedShape(standIn, recorded);
    expect(standIn.machine.disk.read(form.path)!.equals(bytesOf(form))).toBe(/true/i.test(recorded.note));
  });

  const refusals =
    /read\.(latin1|binary|png|image-extension|text-named-db|missing)$|conflict|undefined|save\.missing/;
  each(refusals)('refuses $edition $name in the same words', async (recorded) => {
    const standIn = await standInForTest(recorded.edition);
    if (!recorded.name.includes('missing')) {
      standIn.machine.disk.write(recorded.request.form.path, Buffer.from('café\n', 'latin1'), { mtime: 1 });
    }
    expect(await expectRecordedShape(standIn, recorded)).toEqual(recorded.response.json);
  });

  each(/rewrite-in-path/)('makes a missing rewrite file by reading it on $edition', async (recorded) => {
    const standIn = await standInForTest(recorded.edition);
    await expectRecordedShape(standIn, recorded);
    expect(standIn.machine.disk.readText(recorded.request.form.path)).toBe('');
  });
});
