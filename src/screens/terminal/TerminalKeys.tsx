import { useStore } from 'zustand';

import { useDialog } from '../../components/DialogHost';
import { KeyRow, type Key } from '../../components/KeyRow';
import { useCanType } from '../../hooks/terminal/useCanType';
import { useText } from '../../locales/useText';
import { CTRL_C, cursorKey, ESCAPE, TAB, type CursorKey } from '../../panel/terminal/keys';
import { CommandsDialog } from './CommandsDialog';
import type { TerminalProps } from './props';

const commonSymbols = [...'|/-'];
const otherSymbols = [...'~_*&$><\'":;=\\'];
const arrows = ['left', 'right', 'up', 'down'] as const;

export function TerminalKeys({ terminal: { session, typing } }: TerminalProps) {
  const t = useText();
  const dialog = useDialog();
  const disabled = !useCanType(session);
  const isDirect = useStore(typing.state, (state) => state.isDirect);
  const isCtrlHeld = useStore(typing.state, (state) => state.isCtrlHeld);
  const isFullScreen = useStore(session.state, (state) => state.screen.isFullScreen);
  const hasApplicationKeys = useStore(session.state, (state) => state.screen.hasApplicationKeys);

  const key = (label: string, code: string): Key => ({ label, disabled, onPress: () => typing.press(code) });
  const move = (name: CursorKey) => key(t(`terminal.keys.${name}`), cursorKey(name, hasApplicationKeys));
  const symbol = (label: string): Key => ({ label, onPress: () => typing.insert(label) });
  const arrowKeys = arrows.map((name): Key => ({ ...move(name), icon: `arrow-${name}` }));
  const symbolKeys = commonSymbols.map(symbol);

  return (
    <KeyRow
      pinned={[
        { ...key('Ctrl-C', CTRL_C), accent: true },
        {
          label: t('terminal.commands.open'),
          icon: 'star-outline',
          onPress: () => dialog.open(<CommandsDialog onChoose={typing.replace} />),
        },
      ]}
      keys={[
        key('Esc', ESCAPE),
        key('Tab', TAB),
        { label: 'Ctrl', isHeld: isCtrlHeld, disabled, onPress: typing.toggleCtrl },
        {
          label: t('terminal.direct.on'),
          icon: 'keyboard-outline',
          isHeld: isDirect,
          accent: isFullScreen,
          onPress: () => typing.setDirect(!isDirect),
        },
        ...(isDirect ? [...arrowKeys, ...symbolKeys] : [...symbolKeys, ...arrowKeys]),
        ...otherSymbols.map(symbol),
        move('home'),
        move('end'),
        key('PgUp', `${ESCAPE}[5~`),
        key('PgDn', `${ESCAPE}[6~`),
      ]}
    />
  );
}
