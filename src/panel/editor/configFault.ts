import { msg } from '../../locales';
import { FieldError, PanelError } from '../client/errors';

/** The web server's test failed at a line of the file that was being saved. */
export class ConfigFault extends FieldError {
  constructor(
    readonly line: number,
    reason: string,
  ) {
    super('text', msg('editor.refused.config', { line, reason }));
  }
}

/** Takes nginx's own words out of the panel's refusal. A fault in another file is left as it came. */
export function asConfigFault(refusal: PanelError, path: string) {
  const [, reason = '', file, line] =
    /\[emerg\] (?:\d+#\d+: )?(.*) in (\S+):(\d+)$/m.exec(refusal.message) ?? [];
  return file === path ? new ConfigFault(Number(line), reason) : refusal;
}
