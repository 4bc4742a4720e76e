import type { Message } from '../../locales';
import type { Job } from '../../panel/client/job';
import type { Panel } from '../../panel/client/panel';
import type { Saved } from '../../panel/editor/save';
import type { Site } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { offerToApplyConfig } from '../applications/configChanges';
import { checkSiteAfterSave } from '../sites/afterSave';

/** What the screen that opened the editor knows about the file. */
export interface SaveContext {
  site?: Site;
}

interface Findings {
  warning?: Message;
  /** Takes Undo's place on the toast. */
  offer?: { label: string; change: Change };
}

/** Gives nothing for a file that is not its area's. The file is saved by now, so it must not throw. */
type FollowUp = (
  panel: Panel,
  saved: Saved,
  context: SaveContext,
  job: Job,
) => Findings | undefined | Promise<Findings | undefined>;

const followUps = (): FollowUp[] => [offerToApplyConfig, checkSiteAfterSave];

/** Lets the area that a file belongs to look at the result of its save. */
export async function afterSave(...save: Parameters<FollowUp>): Promise<Findings> {
  for (const followUp of followUps()) {
    const findings = await followUp(...save);
    if (findings) return findings;
  }
  return {};
}
