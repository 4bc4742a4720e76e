import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/list/EmptyState';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFleetSearch } from '../../hooks/servers/useFleetSearch';
import { useText } from '../../locales/useText';
import type { FleetMatch } from '../../state/servers/fleetSearch';
import { layout } from '../../styles/layout';
import { formatAgo } from '../../utils/times';
import type { Destination } from '../routes';
import { useOpenServer } from './useOpenServer';

const MOST_SHOWN = 30;

const destinationOf = ({ kind, id, name }: FleetMatch): Destination =>
  kind === 'site'
    ? { screen: 'SiteLookup', params: { id, name, next: 'SiteDetail' } }
    : { screen: 'DatabaseDetail', params: { id, name } };

/** The sites and databases that a search finds, below the servers that it finds. */
export function FleetMatches({ search, hasServers }: { search: string; hasServers: boolean }) {
  const t = useText();
  const openServer = useOpenServer();
  const matches = useFleetSearch(search);
  if (matches.length === 0) {
    return hasServers ? null : (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches', { search })}
        message={t('servers.found.noneHint')}
      />
    );
  }

  return (
    <View style={styles.matches}>
      <SectionTitle>{t('servers.found.title')}</SectionTitle>
      {matches.slice(0, MOST_SHOWN).map((match) => {
        const { server, kind, id, title, seenAt } = match;
        return (
          <Row
            key={`${server.id} ${kind} ${id}`}
            icon={kind === 'site' ? 'web' : 'database-outline'}
            title={title}
            detail={t(`servers.found.${kind}`, { server: server.name, ago: formatAgo(seenAt ?? 0) })}
            onPress={() => openServer(server.id, destinationOf(match))}
          />
        );
      })}
      {matches.length > MOST_SHOWN && (
        <Text variant="caption" tone="muted" style={layout.margins}>
          {t('servers.found.more', { more: matches.length - MOST_SHOWN })}
        </Text>
      )}
    </View>
  );
}

// Rows bring their own margins, which the cards take from the list.
const styles = StyleSheet.create({ matches: { marginHorizontal: -10 } });
