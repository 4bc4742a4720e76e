import { z } from 'zod';
import { useStore } from 'zustand';

import { t } from '../../locales';
import { straighten, withoutHiddenKeys } from '../../panel/terminal/typedText';
import { LONGEST_KEPT_COMMAND, noCommands, type Commands } from '../../storage/commands';
import { useRuntime } from '../app/useRuntime';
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
  const { commands } = useRuntime();
  const { saved, history } = useStore(commands.state, (all) => all[id] ?? noCommands);
  const update = (change: (current: Commands) => Partial<Commands>) =>
    void commands.update(id, change).catch(toast.failure);

  return {
    saved,
    recent: history.map(({ command }) => command),
    save: (command: string) => update((current) => ({ saved: [...new Set([...current.saved, command])] })),
    unsave: (command: string) =>
      update((current) => ({ saved: current.saved.filter((one) => one !== command) })),
    clearHistory: () => update(() => ({ history: [] })),
  };
}
