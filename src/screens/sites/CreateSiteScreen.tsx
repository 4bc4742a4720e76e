import { useState } from 'react';

import type { NewSite } from '../../panel/sites/newSite';
import { NewSiteForm } from './NewSiteForm';
import { NewSiteResult } from './NewSiteResult';

/** The result takes the form's place, which keeps the passwords out of the navigator's state. */
export function CreateSiteScreen() {
  const [asked, setAsked] = useState<NewSite>();
  return asked ? <NewSiteResult asked={asked} onAmend={setAsked} /> : <NewSiteForm onCreated={setAsked} />;
}
