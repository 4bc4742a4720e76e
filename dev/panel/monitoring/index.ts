import type { Area, Handler } from '../area';
import type { Call } from '../core/call';
import { success } from '../core/replies';
import { type BaseEdition, perEdition } from '../editions';
import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import { pastReadings } from './pastReadings';
import { cpuFields, diskFields, loadFields, networkFields, type RowFields } from './rows';
import { storyOf } from './story';

const DAY = 86_400;

/** `spans` are the Unix times between which the collector ran. Rows are worked out when they are asked for. */
export const collectorOf = machineState((machine) => {
  const { gap } = storyOf(machine);
  const spans = [
    { from: 0, to: gap.from.toSeconds() },
    { from: gap.to.toSeconds(), to: Infinity },
  ];
  return { daysKept: 35, spans };
});

export const isCollecting = (machine: Machine) => collectorOf(machine).spans.at(-1)?.to === Infinity;

function recordedMinutes(machine: Machine, start: number, end: number): number[] {
  const { daysKept, spans } = collectorOf(machine);
  const now = machine.now().toSeconds();
  const oldest = Math.max(start, now - daysKept * DAY);
  const minutes = [];
  for (let time = Math.floor(Math.min(end, now) / 60) * 60; time >= oldest; time -= 60)
    if (spans.some(({ from, to }) => time >= from && time <= to)) minutes.push(time);
  return minutes;
}

/** aaPanel thins by the number of rows, and BaoTa by the hours asked for. */
function keepsEvery(machine: Machine, rows: number, hours: number): number {
  if (machine.isBaota) return hours > 250 ? 15 : hours > 25 ? 3 : 1;
  return rows > 10_000 ? 16 : rows > 1000 ? 4 : 1;
}

const series =
  (fields: RowFields): Handler =>
  (call, machine) => {
    const [start, end] = [Number(call.need('start')), Number(call.need('end'))];
    const minutes = recordedMinutes(machine, start, end);
    const every = keepsEvery(machine, minutes.length, (end - start) / 3600);
    const readingAt = pastReadings(machine);
    const addsBusyRows = !machine.isBaota && [cpuFields, loadFields].includes(fields);
    const { zone, offset } = machine.now();
    // Looking the offset up for every row would take longer than the real panel does.
    const isSteady = [start, end].every((time) => zone.offset(time * 1000) === offset);

    return minutes
      .filter(
        (time, index) =>
          index % every === 0 || (addsBusyRows && index % 3 === 0 && readingAt(time).cpuPct > 60),
      )
      .map((time) => {
        const wallTime = new Date(
          (time + 60 * (isSteady ? offset : zone.offset(time * 1000))) * 1000,
        ).toISOString();
        const addtime = wallTime.slice(5, 16).replace('-', '/').replace('T', ' ');
        return { id: (time / 60) % 1_000_000, addtime, ...fields(readingAt(time), machine) };
      });
  };

const setControl: Handler = (call, machine) => {
  const collector = collectorOf(machine);
  const type = call.need('type');
  if (type !== '0' && type !== '1') {
    const status = isCollecting(machine);
    return { day: status ? collector.daysKept : 30, status };
  }
  if (type === '1') collector.daysKept = Number(call.need('day'));
  const now = machine.now().toSeconds();
  for (const span of collector.spans) span.to = Math.min(span.to, now);
  if (type === '1') collector.spans.push({ from: now, to: Infinity });
  logSwitch(machine, type === '1');
  return success(machine.say('Successfully set', '设置成功'));
};

function logSwitch(machine: Machine, isOn: boolean, time = machine.now()): void {
  const days = collectorOf(machine).daysKept;
  const text = isOn
    ? machine.say(`Turned on monitory service, save for [${days}] day!`, `开启监控服务,记录保存[${days}]天!`)
    : machine.say('Monitor service turned off!', '监控服务已关闭!');
  machine.log(machine.say('Panel configuration', '面板配置'), text, time);
}

type Times = Record<BaseEdition, number>;

/** Grows from the recorded time of a few rows to that of 31 days. */
const answerTime =
  (month: Times, few = perEdition(42, 110, 14)) =>
  (call: Call, { edition }: Machine) => {
    const share = (Number(call.get('end')) - Number(call.get('start'))) / (31 * DAY) || 0;
    return few[edition] + (month[edition] - few[edition]) * Math.min(1, share);
  };

export const monitoring: Area = {
  routes: {
    '/config?action=SetControl': setControl,
    '/ajax?action=GetCpuIo': series(cpuFields),
    '/ajax?action=get_load_average': series(loadFields),
    '/ajax?action=GetDiskIo': series(diskFields),
    '/ajax?action=GetNetWorkIo': series(networkFields),
  },
  answerMs: {
    SetControl: perEdition(42, 105, 21),
    GetCpuIo: answerTime(perEdition(870, 342, 594)),
    get_load_average: answerTime(perEdition(965, 222, 522)),
    GetDiskIo: answerTime(perEdition(996, 229, 486)),
    GetNetWorkIo: answerTime(perEdition(340, 167, 338)),
  },
  seed(machine) {
    const { gap } = storyOf(machine);
    logSwitch(machine, false, gap.from);
    logSwitch(machine, true, gap.to);
  },
};
