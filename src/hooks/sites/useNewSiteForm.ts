import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { SITES_FOLDER } from '../../panel/files/paths';
import type { SiteCreated } from '../../panel/sites/create';
import { newSiteRule, proposeLoginName, proposeRoot, type NewSite } from '../../panel/sites/newSite';
import { mainDomainIn } from '../../panel/sites/rules';
import { STATIC } from '../../panel/sites/sites';
import { usePasswordGenerator } from '../app/usePasswordGenerator';
import { useChangeForm } from '../forms/useChangeForm';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useServer } from '../panel/useServer';
import { siteCreation } from '../../state/sites/changes';
import { allSitesQuery, loginNamesQuery, phpVersionsQuery, setupQuery } from '../../state/sites/queries';

const proposedFields = ['path', 'phpVersion', 'database.name', 'ftp.name'] as const;
type Proposals = Record<(typeof proposedFields)[number], string>;

/** Only the domains need typing: each other field follows them, or the server, until it is edited. */
export function useNewSiteForm(onCreated: (site: NewSite, created: SiteCreated) => void) {
  const generatePassword = usePasswordGenerator();
  const phpVersions = usePanelQuery(phpVersionsQuery);
  const setup = usePanelQuery(setupQuery).data;
  const takenNames = usePanelQuery(loginNamesQuery).data;
  const sites = usePanelQuery(allSitesQuery).data;
  const { edition } = useServer();

  const [defaults] = useState(() => {
    const login = () => ({ isWanted: false, name: '', password: generatePassword() });
    return {
      domains: '',
      path: '',
      preset: 'none' as const,
      phpVersion: '',
      database: login(),
      ftp: login(),
    };
  });
  const form = useChangeForm({
    rule: newSiteRule(edition),
    defaults,
    change: siteCreation,
    onDone: (created, site) => onCreated(site, created),
  });

  const lastProposals = useRef<Partial<Proposals>>({});
  function propose() {
    const { isSubmitted } = form.formState;
    // The new site's own names are among the taken ones by the time that it is made.
    if (form.isSubmitting) return;
    const domain = mainDomainIn(form.getValues('domains'));
    const takenRoots = sites?.map(({ path }) => path) ?? [];
    const name = domain ? proposeLoginName(domain.name, takenNames ?? []) : '';
    const proposals: Proposals = {
      path: domain ? proposeRoot(setup?.sitesPath ?? SITES_FOLDER, domain, takenRoots) : '',
      phpVersion: form.getValues('preset') === 'spa' ? STATIC : (phpVersions.data?.[0] ?? ''),
      'database.name': name,
      'ftp.name': name,
    };
    for (const field of proposedFields) {
      const isUnedited = ['', lastProposals.current[field]].includes(form.getValues(field));
      if (isUnedited) form.setValue(field, proposals[field], { shouldValidate: isSubmitted });
    }
    lastProposals.current = proposals;
  }

  const proposeAgain = useEffectEvent(propose);
  useEffect(() => proposeAgain(), [phpVersions.data, setup, takenNames, sites]);

  return { form, propose, setup, phpVersions };
}
