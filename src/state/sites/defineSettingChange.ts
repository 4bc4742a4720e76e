import { z } from 'zod';

import { hasCode } from '../../panel/client/errors';
import { vhostPath } from '../../panel/sites/configFiles';
import { changeSetting, isSameValue, type Setting, type SettingChanged } from '../../panel/sites/setting';
import type { SiteRef } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { applicationTarget, pathTarget, siteTarget } from '../targets';

/** A part of each possible web server, so that this waits for its restart but not for another site's change. */
export const reloadTargets = (name: string) =>
  ['nginx', 'httpd', 'webserver'].map((id) => `${applicationTarget({ id })}/${name}`);

/** For a change that edits the site's config and reloads the web server. */
export const configTargets = (site: SiteRef) => [
  siteTarget(site),
  ...['nginx', 'apache'].map((folder) => pathTarget(vhostPath(site, folder))),
  ...reloadTargets(site.name),
];

interface Definition<Subject, Value> {
  /** Stored with each Undo, like `subject`, so it never changes. */
  kind: string;
  subject: z.ZodType<Subject>;
  setting: Setting<Subject, Value>;
  describe(
    subject: Subject,
    value: Value,
  ): Pick<Change, 'touches' | 'title' | 'confirm' | 'done' | 'refresh'>;
}

/** Makes the change of a setting. Its Undo sets the earlier value, for as long as no one has set another. */
export function defineSettingChange<Subject, Value>(definition: Definition<Subject, Value>) {
  const { kind, setting, describe } = definition;
  const schema = z.object({
    subject: definition.subject,
    before: setting.rule,
    after: setting.rule,
  }) as z.ZodType<{
    subject: Subject;
    before: Value;
    after: Value;
  }>;

  const undoer = defineUndo({
    kind,
    schema,
    change: ({ subject, before }): Change => ({ ...change(subject, before), undo: undefined }),
    isPossible: (panel, { subject, after }) =>
      setting.read(panel, subject).then(
        (now) => isSameValue(now, after),
        (error: unknown) => {
          // These are how the panels answer for a site that has been deleted.
          if (hasCode(error, 'failed', 'rejected')) return false;
          throw error;
        },
      ),
  });

  function change(subject: Subject, value: Value): Change<SettingChanged<Value>> {
    return {
      ...describe(subject, value),
      input: value,
      run: (panel, job) => changeSetting(panel, setting, subject, value, job),
      undo(outcome) {
        if (outcome.kind !== 'done' || isSameValue(outcome.result.before, outcome.result.after))
          return undefined;
        // An earlier value that we would not send, such as a PHP of the user's own, has no Undo.
        const { data } = schema.safeParse({ ...outcome.result, subject });
        return data && undoer.with(data);
      },
    };
  }

  return Object.assign(change, { undoer });
}
