import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { allDatabasesQuery } from '../../state/databases/queries';
import { allFtpAccountsQuery } from '../../state/ftp/queries';
import { useText } from '../../locales/useText';
import type { DatabaseRef } from '../../panel/databases/list';
import { isAccountOf } from '../../panel/ftp/accounts';
import { proposeLoginName } from '../../panel/sites/newSite';
import type { Site } from '../../panel/sites/sites';
import { useServerNavigation } from '../routes';
import { loginIcons } from './LoginCard';
import { firstAndMore, summarise } from './wording';

function LinkedDatabaseRow({ database: { id, name } }: { database: DatabaseRef }) {
  const t = useText();
  const navigation = useServerNavigation();

  return (
    <Row
      icon={loginIcons.database}
      title={t('sites.database.title')}
      detail={name}
      onPress={() => navigation.navigate('DatabaseDetail', { id, name })}
    />
  );
}

function DatabaseRows({ site }: { site: Site }) {
  const t = useText();
  const navigation = useServerNavigation();
  const databases = usePanelQuery(allDatabasesQuery);
  const all = databases.data ?? [];
  const linked = all.filter(({ siteId }) => siteId === site.id);

  function add() {
    const taken = all.map(({ name }) => name);
    navigation.navigate('CreateDatabase', { siteId: site.id, name: proposeLoginName(site.name, taken) });
  }

  if (linked.length === 0) {
    return (
      <Row
        icon={loginIcons.database}
        title={t('sites.database.title')}
        writes
        detail={summarise(databases, () => t('sites.addOne'))}
        onPress={databases.data && add}
      />
    );
  }
  return linked.map((database) => <LinkedDatabaseRow key={database.id} database={database} />);
}

function FtpRow({ site }: { site: Site }) {
  const t = useText();
  const navigation = useServerNavigation();
  const accounts = usePanelQuery(allFtpAccountsQuery);
  const [first, ...others] = accounts.data?.filter((account) => isAccountOf(account, site)) ?? [];

  function open() {
    if (first) return navigation.navigate('FtpAccounts', { site });
    const taken = accounts.data?.map(({ username }) => username) ?? [];
    navigation.navigate('FtpForm', { site, username: proposeLoginName(site.name, taken) });
  }

  return (
    <Row
      icon={loginIcons.ftp}
      title={t('sites.ftp.title')}
      writes={!first}
      detail={summarise(accounts, () =>
        first ? firstAndMore(first.username, others.length + 1) : t('sites.addOne'),
      )}
      onPress={accounts.data && open}
    />
  );
}

export function DataRows({ site }: { site: Site }) {
  const t = useText();
  return (
    <>
      <SectionTitle>{t('sites.sections.data')}</SectionTitle>
      <DatabaseRows site={site} />
      <FtpRow site={site} />
    </>
  );
}
