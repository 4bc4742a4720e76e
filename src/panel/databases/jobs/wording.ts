import { msg, type Message } from '../../../locales';
import { databaseJobs as english } from '../../../locales/en/databaseJobs';
import { describeFailure, failureSchema, printable, valuesOf, type ErrorWording } from '../../helper';

const MOST_NAMES = 20;

const keysOf = <Table extends object>(table: Table) => Object.keys(table) as (keyof Table)[];

export const databaseSteps = Object.fromEntries(
  keysOf(english.steps).map((step) => [step, () => msg(`databaseJobs.steps.${step}`)]),
);

export const databaseErrors: ErrorWording = Object.fromEntries(
  keysOf(english.errors).map((code) => [
    code,
    (data) => {
      const cause = failureSchema.safeParse(data.cause).data;
      const values = { ...valuesOf(data), ...(cause && { cause: describeFailure(cause, databaseErrors) }) };
      return msg(`databaseJobs.errors.${code}`, values);
    },
  ]),
);

/** One message that names them, or none if there are none. */
export function naming(key: keyof typeof english.lists, names: string[]): Message[] {
  const shown = names.length > MOST_NAMES ? [...names.slice(0, MOST_NAMES), '…'] : names;
  return names.length > 0 ? [msg(`databaseJobs.lists.${key}`, { names: printable(shown.join(', ')) })] : [];
}
