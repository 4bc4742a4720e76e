import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { knownSetup } from '../system/setup';
import { editConfig, type TextEdit } from './configEdits';
import { ruleFolder, vhostPath, type RuleKind } from './configFiles';
import type { Domain } from './domainNames';
import type { SiteRef } from './sites';
import { plainPath, rootIn } from './vhost';

export const runsApache = async (panel: Panel) => (await knownSetup(panel)).webServer === 'apache';

/** Edits a file of Apache's and reloads it, or does nothing where another web server runs. */
export async function editApacheFile(panel: Panel, path: string, edit: TextEdit, job: Job) {
  if (await runsApache(panel)) await editConfig(panel, path, edit, job);
}

export const editApache = (panel: Panel, site: SiteRef, edit: TextEdit, job: Job) =>
  editApacheFile(panel, vhostPath(site, 'apache'), edit, job);

/** A site has one for each port. The panel makes each from a template, without the settings of the others. */
const virtualHost = /^[ \t]*<VirtualHost\b[^]*?^[ \t]*<\/VirtualHost>/gim;

export const eachHost = (config: string, edit: TextEdit) => config.replace(virtualHost, (host) => edit(host));

export const endingWith = (host: string, lines: string) =>
  host.replace(/\s*<\/VirtualHost>$/i, (end) => lines + end);

const portOf = (host: string) => Number(/:(\d+)\s*>/.exec(host)?.[1]);

/** Not one that serves a subfolder under a domain of its own, or one that only redirects. */
const servesSite = (host: string, config: string) => rootIn(host) === rootIn(config);

export const withRoot = (from: string, to: string) => (text: string) =>
  text.replace(
    /^([ \t]*(?:DocumentRoot|<Directory)[ \t]+"?)([^"\s>]+)/gm,
    (line, lead: string, path: string) => (plainPath(path) === from ? lead + to : line),
  );

/** A stopped site's is commented out. */
const includeOf = (kind: RuleKind) => `\\n[ \\t]*#?IncludeOptional .*/apache/${kind}/.*`;

const findInclude = (text: string, kind: RuleKind) => new RegExp(includeOf(kind)).exec(text)?.[0];

export const includesRules = (config: string, kind: RuleKind) =>
  (config.match(virtualHost) ?? []).every(
    (host) => !servesSite(host, config) || findInclude(host, kind)?.includes('#') === false,
  );

const withInclude = (config: string, kind: RuleKind, line = findInclude(config, kind) ?? '') =>
  eachHost(config, (host) =>
    servesSite(host, config) && !findInclude(host, kind) ? endingWith(host, line) : host,
  );

/** The panel leaves the include out of every host once one has it, so a rule would miss https. */
export const withRules = (site: SiteRef, kind: RuleKind) => (config: string) =>
  withInclude(config, kind, `\n    IncludeOptional ${ruleFolder(site, kind, 'apache')}/*.conf`);

/** With the last rule, the panel cuts the include off at a `-` in the site's name, or takes the next lines too. */
export const withoutRules = (kind: RuleKind) => (config: string) =>
  config.replace(new RegExp(`(\\n[ \\t]*#(referenced re|引用).*\\s*)?${includeOf(kind)}`, 'gi'), '');

const defaultDocuments = /DirectoryIndex .*/;

/** The host of a new port would serve the whole root, even of a stopped site, with no proxy or redirect. */
export const withSettingsOn = (site: SiteRef, ports: number[]) => (config: string) => {
  const documents = defaultDocuments.exec(config)?.[0];
  const serve = withRoot(plainPath(site.path), rootIn(config) || site.path);
  const served = eachHost(config, (host) =>
    ports.includes(portOf(host)) ? serve(host).replace(defaultDocuments, (own) => documents ?? own) : host,
  );
  return withInclude(withInclude(served, 'redirect'), 'proxy');
};

const aliases = /^([ \t]*ServerAlias[ \t]+)(.*\S)/gm;

/** With a port's last domain, the panel deletes its host and every host after it, such as that of https. */
export const withHostLast = (domain: Domain) => (config: string) => {
  const isLeaving = (host: string) =>
    portOf(host) === domain.port && [...host.matchAll(aliases)][0]?.[2] === domain.name;
  const leaving = config.match(virtualHost)?.find(isLeaving);
  if (!leaving) return config;
  const withoutAlias = (line: string, lead: string, names: string) => {
    const others = names.split(/\s+/).filter((name) => name !== domain.name);
    return others.length > 0 ? lead + others.join(' ') : line;
  };
  return `${config.replace(leaving, '').replace(aliases, withoutAlias).trim()}\n${leaving}`;
};
