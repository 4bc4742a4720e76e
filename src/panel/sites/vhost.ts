import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { knownSetup } from '../system/setup';
import { readSystemFile } from '../system/systemFile';
import { editConfig, type TextEdit } from './configEdits';
import { vhostPath } from './configFiles';
import type { Write } from './setting';
import type { SiteRef } from './sites';

export async function readVhost(panel: Panel, site: SiteRef, webServer?: string) {
  const path = vhostPath(site, webServer);
  const text = await readSystemFile(panel, path);
  if (text === null) throw new PanelError('failed', msg('sites.config.missing', { path }));
  return text;
}

/** `live` is the site's file for the web server that is installed. */
export async function readVhosts(panel: Panel, site: SiteRef) {
  const [nginx, { webServer }] = await Promise.all([readVhost(panel, site), knownSetup(panel)]);
  return { webServer, nginx, live: webServer === 'nginx' ? nginx : await readVhost(panel, site, webServer) };
}

export type Vhosts = Awaited<ReturnType<typeof readVhosts>>;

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

/** Adds a line at the end of each top block. */
export function withLastLine(config: string, line: string) {
  let depth = 0;
  return config.replace(token, (word) => {
    depth += Number(word === '{') - Number(word === '}');
    return word === '}' && depth === 0 ? `    ${line}\n}` : word;
  });
}

export const plainPath = (written: string) => written.replace(/^["']|\/*["']?$/g, '');

/** The served folder, in the file of nginx, Apache or OpenLiteSpeed. */
export const rootIn = (config: string) =>
  plainPath(
    /^[ \t]*(?:DocumentRoot|vhRoot)[ \t]+(.*\S)/m.exec(config)?.[1] ??
      directivesIn(config, 'root')[0]?.value ??
      '',
  );

/** For text that a call of the panel's relies on, and reloads by itself. Most configs need no edit. */
export async function prepareVhostEdit(panel: Panel, site: SiteRef, edit: TextEdit): Promise<Write> {
  const text = await readVhost(panel, site);
  return async (job) =>
    edit(text) !== text && editConfig(panel, vhostPath(site), edit, job, { reload: false });
}

/** The panel adds lines after certain comments. Where one has been deleted, it does nothing and reports success. */
export const withMarker = (marker: string) => (config: string) =>
  config.includes(marker) ? config : config.replace(/^[ \t]*server_name\s[^;]*;/gm, `$&\n    ${marker}\n`);
