import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { expect, test } from 'vitest';

const MODULE = 'modules/panel-link';
const languages = { '.swift': 'swift', '.kt': 'kotlin' };
const uncompiled = readdirSync(MODULE, { recursive: true }).filter((name) => extname(name) in languages);

const read = (...path) => readFileSync(join(...path), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

function syntaxErrors(source, language) {
  const rule = JSON.stringify({ id: 'syntax', language, rule: { kind: 'ERROR' } });
  const scan = ['scan', '--stdin', '--json', '--inline-rules', rule];
  return JSON.parse(execFileSync('node_modules/.bin/ast-grep', scan, { input: source })).map(
    ({ text }) => text,
  );
}

test.each(uncompiled)('%s parses, and would not with a stray bracket', (name) => {
  const language = languages[extname(name)];
  expect(syntaxErrors(read(MODULE, name), language)).toEqual([]);
  expect(syntaxErrors(`${read(MODULE, name)}]`, language)).not.toEqual([]);
});

test.each(uncompiled.filter((name) => name.includes('PanelLinkModule')))(
  '%s has the name, functions and events that JavaScript expects',
  (name) => {
    const glue = read(MODULE, name);
    const declared = read('src/device/panelLink.ts');
    const [events] = captures(glue, /\bEvents\((.*)\)/g);
    expect(captures(glue, /\bName\("(\w+)"\)/g)).toEqual(captures(declared, /PANEL_LINK = '(\w+)'/g));
    expect(captures(glue, /AsyncFunction\("(\w+)"\)/g)).toEqual(captures(declared, /(\w+)\(id: number/g));
    expect(captures(events, /"(\w+)"/g)).toEqual(captures(declared, /(\w+): \{ id: number/g));
  },
);

test('both platforms take the same arguments', () => {
  const fieldsIn = (extension) =>
    uncompiled
      .filter((name) => extname(name) === extension)
      .flatMap((name) => captures(read(MODULE, name), /@Field var (\w+)/g));
  expect(fieldsIn('.swift')).toContain('pin');
  expect(fieldsIn('.swift')).toEqual(fieldsIn('.kt'));
});

test('the mark in the app is the mark of the icons', () => {
  const paths = (file) => captures(read(file), /\bd="([^"]+)"/g);
  expect(paths('assets/mark.svg')).toHaveLength(3);
  expect(paths('src/components/BrandMark.tsx')).toEqual(paths('assets/mark.svg'));
});
