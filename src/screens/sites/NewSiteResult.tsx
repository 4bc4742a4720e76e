import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogHost';
import { Fact } from '../../components/Fact';
import { Loaded } from '../../components/list/Loaded';
import { Notice } from '../../components/Notice';
import { ActionScreen } from '../../components/screen/ActionScreen';
import { Text } from '../../components/Text';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { missingLogins, type SiteCreated } from '../../panel/sites/create';
import { newSiteQuery } from '../../state/sites/queries';
import { useSiteStates } from '../../hooks/sites/useSiteStates';
import { translate } from '../../locales';
import { useText } from '../../locales/useText';
import { readableDomain } from '../../panel/sites/domainNames';
import { loginKinds, type NewSite } from '../../panel/sites/newSite';
import { phpName } from '../../panel/sites/php';
import { layout } from '../../styles/layout';
import { useServerNavigation } from '../routes';
import { AddDomainsDialog } from './AddDomainsDialog';
import { DomainChips } from './DomainChips';
import { LoginCard } from './LoginCard';
import { MissingLogin } from './MissingLogin';
import { statusBadge } from './wording';

interface Props {
  asked: NewSite;
  created: SiteCreated;
  /** A part was added afterwards, perhaps under another name or password. */
  onAmend: (asked: NewSite) => void;
}

export function NewSiteResult({ asked, created, onAmend }: Props) {
  const t = useText();
  const navigation = useServerNavigation();
  const dialog = useDialog();
  const query = usePanelQuery(newSiteQuery(asked.domains), {
    gcTime: 0,
    staleTime: Infinity,
    initialData: created.made,
  });
  const { data: made } = query;
  const { setupWarnings = [] } = created;
  const states = useSiteStates(made && [made.site]);

  const wanted = loginKinds.filter((kind) => asked[kind].isWanted);
  const missing = made ? missingLogins(asked, made) : [];
  const dropped = made?.dropped.map(readableDomain).join(', ');
  const outcome =
    missing.length > 0 || dropped || setupWarnings.length > 0 ? 'sites.create.partly' : 'sites.create.done';

  return (
    <ActionScreen
      title={t(made ? outcome : 'sites.create.checking')}
      button={{
        label: t('sites.create.open'),
        disabled: !made,
        onPress: () => made && navigation.replace('SiteDetail', { site: made.site }),
      }}
    >
      <Loaded query={query}>
        {({ site, bound }) => (
          <>
            <Card>
              <View style={layout.spread}>
                <Text selectable variant="title" strong style={layout.shrink}>
                  {site.label}
                </Text>
                <Badge {...statusBadge(states.stateOf(site).status ?? 'unchecked')} />
              </View>
              <DomainChips names={bound.map(readableDomain)} />
              <Fact mono label={t('sites.root')} value={site.path} />
              <Fact label={t('sites.php.title')} value={phpName(site.phpVersion)} />
              {asked.preset !== 'none' && (
                <Fact label={t('sites.presets.title')} value={t(`sites.presets.${asked.preset}.name`)} />
              )}
            </Card>
            {setupWarnings.map((warning) => (
              <Notice key={warning.key} tone="warning" text={translate(warning)} />
            ))}
            {!!dropped && (
              <Notice tone="warning" text={t('sites.domains.notAdded', { domains: dropped })}>
                <Button
                  variant="text"
                  writes
                  label={t('sites.domains.add')}
                  onPress={() => dialog.open(<AddDomainsDialog site={site} typed={dropped} />)}
                />
              </Notice>
            )}
            {missing.map((kind) => (
              <MissingLogin
                key={kind}
                site={site}
                kind={kind}
                login={asked[kind]}
                onAdded={(login) => onAmend({ ...asked, [kind]: { ...login, isWanted: true } })}
              />
            ))}
            {wanted.map(
              (kind) => !missing.includes(kind) && <LoginCard key={kind} kind={kind} login={asked[kind]} />,
            )}
          </>
        )}
      </Loaded>
    </ActionScreen>
  );
}
