import { setStringAsync } from 'expo-clipboard';
import { DateTime, type Zone } from 'luxon';

import { t } from '../../locales';
import type { LogEntry } from '../../panel/logs/entry';
import { isOperationLog, type LogKind } from '../../panel/logs/logs';
import { useServices } from '../app/useRuntime';
import { useToast } from '../app/useToast';

/** An entry for use elsewhere. Those whose text does not hold their time get it in front. */
export function exportedText({ time, label, text }: LogEntry, kind: LogKind, zone?: Zone) {
  if (time === null || !(isOperationLog(kind) || kind === 'task')) return text;
  const stamp = DateTime.fromMillis(time, { zone }).toISO({ suppressMilliseconds: true });
  return kind === 'task' ? `${stamp}\n${text}\n` : `${stamp} [${label}] ${text}`;
}

/** Copies or shares these entries, oldest first as in a log file. */
export function useLogExport(entries: LogEntry[], kind: LogKind, fileName: string, zone?: Zone) {
  const { files } = useServices();
  const toast = useToast();
  const wholeText = () =>
    entries
      .map((entry) => `${exportedText(entry, kind, zone)}\n`)
      .reverse()
      .join('');

  async function copy() {
    if (await setStringAsync(wholeText())) toast.show(t('logs.copied', { count: entries.length }));
  }
  async function share() {
    const { uri } = files.stage(fileName, wholeText());
    await files.share(uri).finally(() => files.discard(uri));
  }
  return { copy: () => void copy().catch(toast.failure), share: () => void share().catch(toast.failure) };
}
