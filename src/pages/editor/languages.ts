import { css } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import { javascriptLanguage, tsxLanguage } from '@codemirror/lang-javascript';
import { jsonLanguage } from '@codemirror/lang-json';
import { php } from '@codemirror/lang-php';
import { MySQL } from '@codemirror/lang-sql';
import { yamlLanguage } from '@codemirror/lang-yaml';
import { StreamLanguage, type Language } from '@codemirror/language';
import { nginx } from '@codemirror/legacy-modes/mode/nginx';
import { properties } from '@codemirror/legacy-modes/mode/properties';
import { shell } from '@codemirror/legacy-modes/mode/shell';

// Only the grammars: a language's other helps would type closing tags unasked.
const byPath: [RegExp, () => Language][] = [
  [/\.(php\d?|phtml|inc)$/, () => php().language],
  [/\.(s?html?|xml|svg|vue|twig|tpl)$/, () => html().language],
  [/\.(s?css|less)$/, () => css().language],
  [/\.[cm]?js$/, () => javascriptLanguage],
  [/\.(jsx|tsx?)$/, () => tsxLanguage],
  [/(\.(json|map|webmanifest)|\/composer\.lock)$/, () => jsonLanguage],
  [/\.ya?ml$/, () => yamlLanguage],
  [/\.sql$/, () => MySQL.language],
  [/\.(sh|bash|bashrc|(bash_)?profile)$/, () => StreamLanguage.define(shell)],
  [/(nginx|rewrite).*\.conf$|\/nginx\/[^.]+$/, () => StreamLanguage.define(nginx)],
  [/\.(ini|cnf|cfg|conf|toml|properties|service|env(\.\w+)?)$/, () => StreamLanguage.define(properties)],
];

export function languageOf(path: string, text: string) {
  const original = path.toLowerCase().replace(/\.(bak|old|orig|dist|example)$/, '');
  const known = byPath.find(([pattern]) => pattern.test(original));
  if (known) return known[1]();
  return /^#!.{0,40}sh\b/.test(text) ? StreamLanguage.define(shell) : null;
}

/** What the file itself indents with. */
export const indentOf = (text: string) => /^(\t| {2}(?! )| {4})/m.exec(text.slice(0, 20_000))?.[0] ?? '    ';
