import type { Machine } from '../machine/machine';

const MAIN_CONFIG = '/www/server/nginx/conf/nginx.conf';
const siteConfig = /^\/www\/server\/panel\/vhost\/(nginx|rewrite)\/.*\.conf$/;
const token = /#.*|"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'|[;{}\n]|[^\s;{}]+/g;
const directive =
  /^(server|listen|index|root|alias|include|location|if|set|return|rewrite|break|allow|deny|expires|charset|gzip|http2|internal|autoindex|[a-z]+_\w+)$/;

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

/** What `nginx -t` would print with this text in that file; null when the test passes. */
export function testNginx(machine: Machine, path: string, text: string): string | null {
  const report = (fault: string, place: string) =>
    `${machine.now().toFormat('yyyy/MM/dd HH:mm:ss')} [emerg] 3730#3730: ${fault} in ${place}\n` +
    `nginx: configuration file ${MAIN_CONFIG} test failed\n`;

  if (machine.services.nginx.brokenConfig) return report('unknown directive "nosuch"', `${MAIN_CONFIG}:5`);
  const fault = siteConfig.test(path) ? findFault(text) : null;
  return fault && report(fault[0], `${path}:${fault[1]}`);
}
