import { z } from 'zod';

import { msg } from '../../locales';
import { flag, numeric } from '../client/fields';
import type { Panel } from '../client/panel';
import { writeAndVerify } from '../client/writeAndVerify';
import { MOST_DAYS } from './range';

const ROUTE = '/config?action=SetControl';

const settingReply = z
  .object({ status: flag, day: numeric })
  .transform(({ status, day }) => ({ isOn: status, daysKept: day }));

export const readRecording = (panel: Panel) =>
  panel.read(ROUTE, { type: -1 }, settingReply, { falseIsData: true });

export async function startRecording(panel: Panel) {
  // The call also sets how many days are kept, which must not shorten what someone has chosen meanwhile.
  if ((await readRecording(panel)).isOn) return { verified: true };
  return writeAndVerify({
    send: () => panel.write(ROUTE, { type: 1, day: MOST_DAYS }),
    readBack: async () => (await readRecording(panel)).isOn,
    noEffect: msg('monitoring.turnOn.stillOff'),
  });
}

/** Puts back a setting that `readRecording` gave earlier, if it has changed. */
export async function restoreRecording(panel: Panel, { isOn, daysKept }: z.infer<typeof settingReply>) {
  async function isAsBefore() {
    const now = await readRecording(panel);
    return now.isOn === isOn && (!isOn || now.daysKept === daysKept);
  }
  if (await isAsBefore()) return { verified: true };
  return writeAndVerify({
    send: () => panel.write(ROUTE, isOn ? { type: 1, day: daysKept } : { type: 0 }),
    readBack: isAsBefore,
  });
}
