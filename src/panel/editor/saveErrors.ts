import { msg, type Message } from '../../locales';
import { charactersMissingFrom, type Encoding } from '../../utils/encodings';
import { FieldError, PanelError } from '../client/errors';
import { valuesOf, type ErrorWording } from '../helper';
import { configFaultSchema, describeFault } from '../webServer/config';
import type { TextFile } from './open';

const MOST_NAMED_CHARACTERS = 8;

/** The text itself cannot be saved. The editor shows why while it is being fixed. */
export class TextFault extends FieldError {
  constructor(
    reason: Message,
    readonly line: number | null = null,
  ) {
    super('text', reason);
  }
}

/** Nothing was saved, because the server now has `theirs`, or no such file. */
export class Conflict extends PanelError {
  constructor(readonly theirs: TextFile | null) {
    super('conflict', msg(theirs ? 'editor.refused.changed' : 'editor.refused.gone'));
  }
}

export function unsavableCharacters(text: string, encoding: Encoding) {
  const missing = charactersMissingFrom(encoding, text);
  const line = text.slice(0, text.indexOf(missing[0] ?? '')).split(/\r\n?|\n/).length;
  const characters = missing.slice(0, MOST_NAMED_CHARACTERS).join(' ');
  return new TextFault(msg('editor.refused.characters', valuesOf({ characters, line, encoding })), line);
}

export const saveErrors: ErrorWording = {
  changed: () => msg('editor.refused.changed'),
  diskFull: () => msg('editor.refused.diskFull'),
  noSpace: () => msg('editor.refused.diskFull'),
  immutable: () => msg('editor.refused.immutable'),
  reloadFailed: (data) => new TextFault(msg('editor.refused.reload', valuesOf(data))),
  configFault(data) {
    const fault = configFaultSchema.parse(data);
    return data.isOwn && fault.line !== null
      ? new TextFault(msg('editor.refused.configLine', valuesOf(fault)), fault.line)
      : new TextFault(msg('editor.refused.config', { fault: describeFault(fault) }));
  },
};
