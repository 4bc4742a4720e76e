import { useState } from 'react';

import type { SiteCreated } from '../../panel/sites/create';
import type { NewSite } from '../../panel/sites/newSite';
import { NewSiteForm } from './NewSiteForm';
import { NewSiteResult } from './NewSiteResult';

/** The result takes the form's place, which keeps the passwords out of the navigator's state. */
export function CreateSiteScreen() {
  const [result, setResult] = useState<{ asked: NewSite; created: SiteCreated }>();
  if (!result) return <NewSiteForm onCreated={(asked, created) => setResult({ asked, created })} />;
  return <NewSiteResult {...result} onAmend={(asked) => setResult({ ...result, asked })} />;
}
