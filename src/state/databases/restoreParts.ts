import { z } from 'zod';

import { msg, t, translate } from '../../locales';
import { agreeOrCancel, type Confirmation, type Job } from '../../panel/client/job';
import type { Panel } from '../../panel/client/panel';
import { planRestore, planWarnings } from '../../panel/databases/jobs/plan';
import { remedyFor } from '../../panel/databases/jobs/restore';
import { waySchema } from '../../panel/databases/jobs/schemas';
import type { DatabaseRef } from '../../panel/databases/list';
import type { Change, ChangeResult } from '../../runtime/change';

/** A database's part in a restore, alone or with its site. It is stored in checkpoints and for Undo. */
export const databaseOrderSchema = z.object({
  database: z.object({ id: z.number(), name: z.string() }),
  /** What the user has agreed to. Undo is confirmed before the server is asked, and so has none. */
  way: waySchema.optional(),
  skipsSafetyCopy: z.boolean().optional(),
  acceptsIncomplete: z.boolean().optional(),
});

type DatabaseOrder = z.infer<typeof databaseOrderSchema>;

const stepsByWay = {
  swap: ['checking', 'loading', 'swapping', 'saving'],
  inPlace: ['checking', 'saving', 'emptying', 'loading'],
  patch: ['checking', 'saving', 'loading'],
} as const;

export const restoreSteps = ({ way = 'swap', skipsSafetyCopy }: DatabaseOrder) =>
  stepsByWay[way]
    .filter((step) => step !== 'saving' || !skipsSafetyCopy)
    .map((step) => msg(`databaseJobs.steps.${step}`));

export async function agreedWay(panel: Panel, job: Job, { database, way }: DatabaseOrder) {
  if (way) return way;
  const plan = await planRestore(panel, database);
  const warnings = planWarnings(plan);
  if (warnings.length > 0) {
    await agreeOrCancel(job, {
      title: t('backups.restore.question', { name: database.name }),
      message: warnings.map(translate).join('\n\n'),
      action: t('backups.restore.action'),
      destructive: true,
    });
  }
  return plan.way;
}

export const undoConfirmation = (name: string, message: string): Confirmation => ({
  title: t('backups.undo.question', { name }),
  message,
  action: t('common.undo'),
  destructive: true,
  typedName: name,
});

/** After a refusal that the user may overrule: the same restore with that leave, behind a question of its own. */
export function retryOffer(
  outcome: ChangeResult<unknown>,
  { name }: DatabaseRef,
  retry: (remedy: Partial<DatabaseOrder>) => Change,
) {
  const remedy = outcome.kind === 'failed' && remedyFor(outcome.error);
  if (!remedy) return undefined;
  const label = t(`backups.retry.${remedy}.action`);
  const confirm = {
    title: t(`backups.retry.${remedy}.question`),
    message: t(`backups.retry.${remedy}.message`, { name }),
    action: label,
    destructive: true,
    typedName: name,
  };
  return { label, change: { ...retry({ [remedy]: true }), confirm } };
}
