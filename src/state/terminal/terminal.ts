import { t } from '../../locales';
import type { ToTerminalPage } from '../../pages/terminal/messages';
import type { Runtime } from '../../runtime/runtime';
import { LONGEST_KEPT_COMMAND } from '../../storage/commands';
import { errorMessage } from '../../utils/errorMessage';
import { createAccess } from './access';
import { createSession } from './session';
import { createTyping } from './typing';

export type Terminal = ReturnType<typeof createTerminal>;

/** One server's terminal, without its screen. */
export function createTerminal(runtime: Runtime, serverId: string, post: (message: ToTerminalPage) => void) {
  const { commands, connections, questions, toasts } = runtime;
  const complain = (text: string) => toasts.show({ text, isError: true });
  const onFailure = (error: unknown) => complain(errorMessage(error));
  commands.load(serverId).catch(onFailure);
  const session = createSession(() => connections.panelOf(serverId), post);

  const typing = createTyping({
    session,
    history: {
      list: () => commands.state.getState()[serverId]?.history.map(({ command }) => command) ?? [],
      add(command) {
        if (command.length <= LONGEST_KEPT_COMMAND) commands.addToHistory(serverId, command).catch(onFailure);
      },
    },
    confirmLines: (lines) =>
      questions.confirm(
        {
          title: t('terminal.paste.title', { count: lines.length }),
          message: t('terminal.paste.message'),
          code: lines.join('\n'),
          action: t('terminal.paste.action'),
        },
        connections.serverOf(serverId).name,
      ),
    onTooLong: () => complain(t('terminal.tooLong')),
  });

  return { session, typing, access: createAccess({ runtime, serverId, session, onFailure }), post };
}
