import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToggle } from '../../components/useToggle';
import { useServerNow } from '../../hooks/panel/useServerClock';
import { useText } from '../../locales/useText';
import type { LogEntry } from '../../panel/logs/entry';
import { summariseTraffic, type RequestFilter } from '../../panel/logs/traffic';
import { layout } from '../../styles/layout';
import { space, TOUCH_TARGET } from '../../styles/tokens';
import { MINUTE_MS } from '../../utils/durations';
import { joinFacts } from '../../utils/joinFacts';
import { formatSpan } from '../../utils/times';
import { BlockButton } from './BlockButton';

const [FEW, MANY] = [2, 8];

interface LineProps {
  icon: IconName;
  name: string;
  count: number;
  detail?: string;
  warning?: string;
  onPress: () => void;
  children?: ReactNode;
}

function Line({ icon, name, count, detail, warning, onPress, children }: LineProps) {
  const t = useText();
  const hint = [t('logs.top.requests', { count }), warning].filter(Boolean).join(', ');
  return (
    <View style={styles.line}>
      <Touchable accessibilityHint={hint} onPress={onPress} style={styles.filter}>
        <Icon name={warning ? 'alert-outline' : icon} size={20} tone={warning ? 'warning' : 'muted'} />
        <View style={styles.words}>
          <Text mono oneLine maxFontSizeMultiplier={1.5} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.facts}>
            {detail ? `${count} · ${detail}` : count}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

interface Props {
  entries: LogEntry[];
  siteName: string;
  onFilter: (part: Partial<RequestFilter>) => void;
}

/** The busiest addresses and paths among the entries shown. */
export function TopTraffic({ entries, siteName, onFilter }: Props) {
  const t = useText();
  const expanded = useToggle();
  const now = useServerNow(MINUTE_MS);
  const { addresses, paths, since } = useMemo(() => summariseTraffic(entries, MANY), [entries]);
  const most = expanded.isOn ? MANY : FEW;
  if (addresses.length === 0) return null;

  return (
    <Card flush style={styles.card}>
      <View style={[styles.line, styles.heading]}>
        <View style={[layout.spread, layout.fill]}>
          <Text role="heading" strong>
            {t('logs.top.addresses')}
          </Text>
          {since !== null && (
            <Text variant="caption" tone="muted">
              {t('logs.top.span', { span: formatSpan(Math.max(MINUTE_MS, now - since)) })}
            </Text>
          )}
        </View>
        <IconButton
          icon={expanded.isOn ? 'chevron-up' : 'chevron-down'}
          label={t(expanded.isOn ? 'logs.top.fewer' : 'logs.top.more')}
          disabled={Math.max(addresses.length, paths.length) <= FEW}
          onPress={expanded.isOn ? expanded.turnOff : expanded.turnOn}
        />
      </View>
      {addresses.slice(0, most).map(({ address, count, path, isForwarded, forwards, isSuspect }) => (
        <Line
          key={`${address} ${isForwarded}`}
          icon={forwards ? 'swap-horizontal' : 'account-outline'}
          name={address}
          count={count}
          detail={joinFacts([isForwarded && t('logs.top.forwarded'), forwards && t('logs.top.proxy'), path])}
          warning={isSuspect ? t('logs.top.suspect') : undefined}
          onPress={() => onFilter({ address })}
        >
          {!isForwarded && <BlockButton address={address} siteName={siteName} forwards={forwards} />}
        </Line>
      ))}
      <Text role="heading" strong style={[styles.heading, styles.secondHeading]}>
        {t('logs.top.paths')}
      </Text>
      {paths.slice(0, most).map(({ path, count }) => (
        <Line key={path} icon="link-variant" name={path} count={count} onPress={() => onFilter({ path })} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.aboveContent, paddingBottom: space.xs },
  heading: { paddingLeft: space.lg },
  secondHeading: { marginTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  filter: { ...layout.row, ...layout.fill, minHeight: TOUCH_TARGET, paddingLeft: space.lg },
  words: {
    ...layout.fill,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  name: { maxWidth: '100%' },
  facts: { flexGrow: 1, flexBasis: 48, minWidth: 0 },
});
