import type { Machine } from '../machine/machine';

const MAIN_CONFIG = '/www/server/nginx/conf/nginx.conf';
const INCLUDED_FOLDERS = ['/www/server/panel/vhost/nginx', '/www/server/panel/vhost/rewrite'];
const token = /#.*|"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'|[;{}\n]|[^\s;{}]+/g;
const directive =
  /^(user|pid|events|http|server|listen|index|root|alias|include|location|if|set|return|rewrite|break|allow|deny|expires|charset|gzip|http2|internal|autoindex|[a-z]+_\w+)$/;

/** The first fault and its line. Any name with an underscore passes for a directive. */
function findFault(text: string): [string, number] | null {
  let [line, depth] = [1, 0];
  let name: string | null = null;
  for (const [word] of text.matchAll(token)) {
    if (word === '\n') line += 1;
    else if (word === '}') {
      if (name !== null || depth === 0) return ['unexpected "}"', line];
      depth -= 1;
    } else if (word === ';' || word === '{') {
      if (name === null) return [`unexpected "${word}"`, line];
      if (!directive.test(name)) return [`unknown directive "${name}"`, line];
      if (word === '{') depth += 1;
      name = null;
    } else if (!word.startsWith('#')) name ??= word;
  }
  if (name !== null) return ['unexpected end of file, expecting ";" or "}"', line];
  return depth > 0 ? ['unexpected end of file, expecting "}"', line] : null;
}

/** The first fault that `nginx -t` would find in the files on the disk; null when the test passes. */
export function testNginx({ disk, services }: Machine) {
  const fault = (reason: string, line: number, file: string) => ({ program: 'nginx', reason, file, line });
  if (!services.nginx.installed) return null;
  if (services.nginx.brokenConfig) return fault('unknown directive "nosuch"', 5, MAIN_CONFIG);
  const included = INCLUDED_FOLDERS.flatMap((folder) => disk.walk(folder)).map(({ path }) => path);
  for (const path of [MAIN_CONFIG, ...included]) {
    const found = path.endsWith('.conf') && findFault(disk.readText(path) ?? '');
    if (found) return fault(...found, path);
  }
  return null;
}
