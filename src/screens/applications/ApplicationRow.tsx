import { OverflowMenu } from '../../components/OverflowMenu';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useToggle } from '../../components/useToggle';
import { applicationCommand } from '../../state/applications/changes';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { commands } from '../../panel/applications/control';
import type { Application } from '../../panel/applications/list';
import { applicationTarget } from '../../state/targets';

const kindIcons = {
  web: 'web',
  database: 'database-outline',
  php: 'language-php',
  ftp: 'folder-network-outline',
  cache: 'lightning-bolt-outline',
} as const;
const commandIcons = {
  start: 'play',
  stop: 'stop',
  restart: 'restart',
  reload: 'file-refresh-outline',
} as const;
const stateTones = {
  running: 'good',
  stopped: 'bad',
  working: 'warning',
  checking: 'muted',
  unknown: 'muted',
} as const;
/** Worse than pointless for Start: aaPanel kills a running nginx first. */
const pointlessWhile = { start: 'running', stop: 'stopped', restart: null, reload: 'stopped' };

export function ApplicationRow({ application }: { application: Application }) {
  const { id, kind, name, version, state: listedState } = application;
  const t = useText();
  const start = useStartChange();
  const menu = useToggle();
  const isChanging = useIsChanging(applicationTarget(application));
  const state = isChanging ? 'working' : listedState;

  const actions = commands.map((command) => ({
    label: t(`applications.${command}.action`),
    icon: commandIcons[command],
    destructive: command === 'stop',
    disabled: isChanging || state === pointlessWhile[command],
    writes: true,
    onPress: () => start(applicationCommand(application, command)),
  }));

  return (
    <Row
      icon={kindIcons[kind]}
      title={name}
      detail={[t(`applications.kind.${kind}`), version].filter(Boolean).join(' · ')}
      badge={<Badge label={t(`applications.state.${state}`)} tone={stateTones[state]} />}
      onPress={menu.turnOn}
      controls={<OverflowMenu name={name} toggle={menu} actions={actions} />}
    />
  );
}
