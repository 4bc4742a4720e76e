import { z } from 'zod';

import { t } from '../../locales';
import { straighten, withoutHiddenKeys } from '../../panel/terminal/typedText';
import { historyRecords, LONGEST_KEPT_COMMAND, savedCommandRecords } from '../../storage/terminal';
import { useRecords, useStored } from '../app/useRecords';
import { useToast } from '../app/useToast';
import { useServer } from '../panel/useServer';

export const savedCommandRule = z.object({
  command: z
    .string()
    .overwrite((typed) => straighten(withoutHiddenKeys(typed)).trim())
    .min(1, { error: () => t('terminal.commands.emptyRule') })
    .max(LONGEST_KEPT_COMMAND, { error: () => t('terminal.commands.lengthRule') }),
});

/** This server's saved commands and history. */
export function useCommands() {
  const { id } = useServer();
  const toast = useToast();
  const savedLists = useRecords(savedCommandRecords);
  const histories = useRecords(historyRecords);
  const changeSaved = (change: (saved: string[]) => string[]) =>
    void savedLists.update(id, (saved = []) => change(saved)).catch(toast.failure);

  return {
    saved: useStored(savedCommandRecords, (lists) => lists[id]) ?? [],
    recent: useStored(historyRecords, (lists) => lists[id])?.map(({ command }) => command) ?? [],
    save: (command: string) => changeSaved((saved) => [...new Set([...saved, command])]),
    unsave: (command: string) => changeSaved((saved) => saved.filter((one) => one !== command)),
    clearHistory: () => void histories.remove(id).catch(toast.failure),
  };
}
