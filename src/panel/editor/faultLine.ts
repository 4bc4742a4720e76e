/** The line of this file that nginx or Apache names in its refusal. */
export function faultLine(message: string, path: string) {
  const nginx = /^\d+/.exec(message.split(` in ${path}:`)[1] ?? '');
  const apache = message.includes(` of ${path}:`)
    ? /\d+$/.exec(message.split(` of ${path}:`)[0] ?? '')
    : null;
  const found = nginx ?? apache;
  return found && Number(found[0]);
}
