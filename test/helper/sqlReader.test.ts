import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { defineJob, helperRead } from '../../src/panel/helper';
import { realServer } from '../support/realServer';

const readSql = defineJob({ name: 'probe.read_sql', result: z.any() });

// Text is held as latin1, so that a character is a byte.
const hex = (text: string) => Buffer.from(text, 'latin1').toString('hex');

const LOOKS_LIKE_CODE = [
  ...`' " \` \\ ; ;; // $$ # /* */ /*!50003 ( ) , \0 \r\n`.split(' '),
  '-- ',
  '\nuse Exception;\n',
  '\nDELIMITER //\n',
  ' DEFINER=`old`@`%` ',
  ' COLLATE utf8mb4_0900_ai_ci ',
  ' `old`.`t` ',
  '\n-- Dump completed\n',
];

const doubled = (part: string, quote: string) => part.replaceAll(quote, quote + quote);
const escaped = (part: string, quote: string) =>
  part.replaceAll('\\', '\\\\').replaceAll(quote, `\\${quote}`);
const anyByte = fc.integer({ min: 0, max: 255 }).map((code) => String.fromCharCode(code));

const dialects = [
  { setting: "SET NAMES utf8mb4, sql_mode = ''", escape: escaped, character: anyByte },
  { setting: "SET NAMES latin1, sql_mode = 'NO_BACKSLASH_ESCAPES'", escape: doubled, character: anyByte },
  {
    setting: "/*!40101 SET NAMES gbk, sql_mode = '' */ ",
    escape: (part: string, quote: string) => (part >= '\x81' ? part : escaped(part, quote)),
    character: fc.constantFrom('\xd5\\', '\x81`', '\xd6\xd0'),
  },
];

const literal = ({ escape, character }: (typeof dialects)[number]) =>
  fc
    .tuple(
      fc.constantFrom("'", '"'),
      fc.array(fc.oneof(fc.constantFrom(...LOOKS_LIKE_CODE), character), { size: 'medium' }),
    )
    .map(([quote, parts]) => quote + parts.map((part) => escape(part, quote)).join('') + quote);

const gap = fc.constantFrom(' ', '\r\n', " /* it's; */ ", " -- it's;\n", ' # "\n', ' /***/ ');

const insert = fc.constantFrom(...dialects).chain((dialect) =>
  fc.record({
    setting: fc.constant(dialect.setting),
    delimiter: fc.constantFrom(';', ';;', '//', '$$'),
    before: gap,
    rows: fc
      .array(fc.tuple(literal(dialect), gap), { minLength: 1, maxLength: 4 })
      .map((rows) => rows.map(([value, space]) => `(${value},${space}1--1/2)`).join(',')),
  }),
);

const file = fc.record({
  inserts: fc.array(insert, { minLength: 1, maxLength: 5 }),
  chunkBytes: fc.integer({ min: 1, max: 700 }),
});

test('every value arrives byte for byte, wherever the chunks end', async () => {
  const cases = fc.sample(file, { seed: 14, numRuns: 150 }).map(({ inserts, chunkBytes }) => {
    let text = 'USE old;\n';
    const expected = [];
    const add = (statement: string, adapted = statement) => {
      expected.push([text.split('\n').length, hex(adapted)]);
      text += statement;
    };
    for (const { setting, delimiter, before, rows } of inserts) {
      text += `DELIMITER ${delimiter}\n`;
      add(setting);
      text += delimiter + before;
      add(`INSERT INTO old.t VALUES ${rows}`, `INSERT INTO scratch.t VALUES ${rows}`);
      text += `${delimiter}\n`;
    }
    return { request: { hex: hex(text), chunkBytes }, expected };
  });

  const { panel } = await realServer();
  const read = await helperRead(panel, readSql, { cases: cases.map(({ request }) => request) });
  cases.forEach(({ expected }, index) => expect(read[index], `case ${index}`).toEqual(expected));
});

test("an outline has the names in an INSERT's rows, and none from its values", async () => {
  const files = fc.sample(file, { seed: 15, numRuns: 150 });
  const cases = files.map(({ inserts, chunkBytes }) => {
    const statements = inserts.map(
      ({ setting, before, rows }) =>
        `${setting};INSERT INTO t VALUES ${rows},(prod1${before}.f(),'a'),${rows};`,
    );
    return { hex: hex(statements.join('')), chunkBytes };
  });

  const { panel } = await realServer();
  expect(await helperRead(panel, readSql, { cases, outlines: true })).toEqual(
    files.map(({ inserts }) => inserts.map(() => ['prod1'])),
  );
});

test('a statement of 64 MB passes through in under 24 MB', async () => {
  const { panel, path } = await realServer();
  const statement = `UPDATE t SET a = '${"COLLATE utf8mb4_0900_ai_ci shop.t \\';".padEnd(64).repeat(2 ** 20)}'`;
  writeFileSync(path('/root/large.sql'), `${statement};\n`);

  const { sha256, grownBytes } = await helperRead(panel, readSql, { path: '/root/large.sql' });
  expect(sha256).toBe(createHash('sha256').update(statement).digest('hex'));
  expect(grownBytes).toBeLessThan(24 * 2 ** 20);
});
