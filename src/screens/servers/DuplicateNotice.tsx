import { useState } from 'react';

import { Notice } from '../../components/Notice';
import { useServers } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { authorityOf, parsePanelUrl } from '../../panel/servers/address';

/** Warns when the typed address is that of another saved server. */
export function DuplicateNotice({ typed, ownId }: { typed: string; ownId?: string }) {
  const t = useText();
  // As they were on opening, or a new server would be its own duplicate while the form closes.
  const [servers] = useState(useServers());
  const parsed = parsePanelUrl(typed);
  const twin =
    'baseUrl' in parsed &&
    servers.find(({ id, baseUrl }) => id !== ownId && authorityOf(baseUrl) === authorityOf(parsed.baseUrl));
  return twin ? <Notice tone="warning" text={t('servers.form.duplicate', { name: twin.name })} /> : null;
}
