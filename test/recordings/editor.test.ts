import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { readBody } from '../../src/panel/editor/body';
import { replaying } from '../support/panel';
import { expectRecordedShape, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

const each = (pattern: RegExp) => test.each(recordings('editor', pattern));
const read = (recorded) => readBody(replaying([recorded]).panel, recorded.request.form.path);
const bytesOf = ({ data, encoding }) =>
  encoding === 'UTF-8-SIG' ? Buffer.from(`\ufeff${data}`) : iconv.encode(data, encoding);

const texts = /read\.(utf8|ascii|bom|crlf-\w+|gbk|latin1-[\w-]+|empty|edge-space|markup)$/;

describe('the client', () => {
  each(new RegExp(`^(?!baota.*gbk).*${texts.source}`))(
    'gets the bytes of $edition $name',
    async (recorded) => {
      const { bytes, ...facts } = await read(recorded);
      expect(Buffer.from(bytes)).toEqual(bytesOf(recorded.response.json));
      expect(facts).toEqual({ mtime: Number(recorded.response.json.st_mtime), isLocked: false });
    },
  );

  each(/read\.4mb|baota.*read\.(utf16|gbk)$/)(
    'trusts neither the end of a file nor BaoTa’s guess: $edition $name',
    async (recorded) => {
      expect((await read(recorded))?.bytes ?? null).toBeNull();
    },
  );
});

describe('the stand-in', () => {
  each(texts)('reads $edition $name alike', async (recorded) => {
    const standIn = await standInForTest(recorded.edition);
    const { data, size } = recorded.response.json;
    standIn.machine.disk.write(recorded.request.form.path, bytesOf(recorded.response.json));
    expect(await expectRecordedShape(standIn, recorded)).toMatchObject({ data, size });
  });

  const refusals = /read\.(latin1|binary|png|image-extension|text-named-db|missing)$/;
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
