import { applicationIdOfConfig } from '../applications/configFiles';

/** How a save is tested: see helper/pilotlight/editor/save.py for what the module must have. */
export interface ConfigCheck {
  module: string;
  options?: object;
}

// A file's real path begins otherwise where /www is a link.
const webServerConfig =
  /\/server\/(panel\/vhost\/(nginx|apache|rewrite)|(nginx|apache)\/conf)\/|^\/etc\/nginx\/|(nginx|apache|httpd|rewrite).*\.conf$/;

/** Each gives the check for its own program's files. The first that answers counts. */
const configChecks: ((path: string) => ConfigCheck | undefined)[] = [
  (path) => (webServerConfig.test(path) ? { module: 'webserver.config' } : undefined),
  (path) => {
    const id = applicationIdOfConfig(path);
    return id ? { module: 'applications.config', options: { id } } : undefined;
  },
];

export const configCheckOf = (path: string) => configChecks.map((checkOf) => checkOf(path)).find(Boolean);
