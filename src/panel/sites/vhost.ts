import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { readSystemFile } from '../system/systemFile';
import { edited, readConfigs, writeConfigs } from './configEdits';
import { vhostPath } from './configFiles';
import type { Write } from './setting';
import type { SiteRef } from './sites';

export async function readVhost(panel: Panel, site: SiteRef) {
  const text = await readSystemFile(panel, vhostPath(site));
  if (text === null) throw new PanelError('failed', msg('sites.config.missing', { path: vhostPath(site) }));
  return text;
}

const token = /#.*|"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'|[;{}]|(?:\$\{\w+\}|[^\s;{}])+/g;

/** The first argument of each such directive directly in a top block: a site's `server`, or `http`. */
export function directivesIn(config: string, name: string) {
  const found: { value: string; index: number }[] = [];
  let depth = 0;
  let words: string[] = [];
  for (const { 0: word, index } of config.matchAll(token)) {
    if (word.startsWith('#')) continue;
    depth += Number(word === '{') - Number(word === '}');
    words = /^[;{}]$/.test(word) ? [] : [...words.slice(0, 2), word];
    if (depth === 1 && words.length === 2 && words[0] === name) found.push({ value: word, index });
  }
  return found;
}

/** Replaces the first argument of those directives, and leaves every other character as it is. */
export const replaceDirectives = (config: string, name: string, replace: (value: string) => string) =>
  directivesIn(config, name).reduceRight(
    (text, { value, index }) => text.slice(0, index) + replace(value) + text.slice(index + value.length),
    config,
  );

/** For text that a call of the panel's relies on, and reloads by itself. Most configs need no edit. */
export async function prepareVhostEdit(panel: Panel, site: SiteRef, edit: (text: string) => string) {
  const text = await readVhost(panel, site);
  const files = edit(text) === text ? null : await readConfigs(panel, { vhost: vhostPath(site) });
  return ((job) => writeConfigs(panel, { edits: files ? [edited(files.vhost, edit)] : [] }, job)) as Write;
}

/** The panel adds lines after certain comments. Where one has been deleted, it does nothing and reports success. */
export const withMarker = (marker: string) => (config: string) =>
  config.includes(marker) ? config : config.replace(/^[ \t]*server_name\s[^;]*;/gm, `$&\n    ${marker}\n`);
