import type { z } from 'zod';

import type { Message } from '../../locales';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify, type Changed } from '../client/writeAndVerify';
import { testBeforeWriting, writeLive } from './live';

export type Write = (job: Job) => Promise<unknown>;

export const inOrder =
  (...writes: Write[]): Write =>
  async (job) => {
    for (const write of writes) await write(job);
  };

/** A value on the server that can be read and replaced, and so also put back. */
export interface Setting<Subject, Value> {
  rule: z.ZodType<Value>;
  read(panel: Panel, subject: Subject): Promise<Value>;
  /** Checks the value against the server, and gives the write. It changes nothing itself. */
  prepare(panel: Panel, subject: Subject, value: Value): Write | Promise<Write>;
  /** It is only in the panel's records, so the web server has no part in it. */
  isRecord?: boolean;
  /** A removal may be what fixes a config that does not load, so it is allowed then too. */
  isRemoval?(value: Value): boolean;
  /** Asked once the value is live. A message is a reason to take it back. */
  findHarm?(panel: Panel, subject: Subject, value: Value): Promise<Message | undefined>;
}

export interface SettingChanged<Value> extends Changed {
  before: Value;
  after: Value;
}

export const isSameValue = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

export async function changeSetting<Subject, Value>(
  panel: Panel,
  setting: Setting<Subject, Value>,
  subject: NoInfer<Subject>,
  value: Value,
  job: Job,
): Promise<SettingChanged<Value>> {
  const after = parseOrThrow(setting.rule, value);
  const isRemoval = setting.isRemoval?.(after);
  const [before, write, config] = await Promise.all([
    setting.read(panel, subject),
    setting.prepare(panel, subject, after),
    setting.isRecord ? null : testBeforeWriting(panel, { isRemoval }),
  ]);
  if (isSameValue(before, after)) return { verified: true, before, after };

  const send = () => write(job);
  const readBack = async () => isSameValue(await setting.read(panel, subject), after);
  const findHarm = async () => (isRemoval ? undefined : setting.findHarm?.(panel, subject, after));
  const takeBack = async () => (await setting.prepare(panel, subject, before))(job);
  const changed = config
    ? await writeLive(panel, job, { config, send, readBack, findHarm, takeBack })
    : await writeAndVerify({ send, readBack });
  return { ...changed, before, after };
}
