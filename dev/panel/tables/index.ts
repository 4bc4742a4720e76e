import type { Area, Handler, Row } from '../area';
import { type Call, orCrash, PanelCrash } from '../core/call';
import { failure, success, v2 } from '../core/replies';
import { perEdition } from '../editions';
import type { Machine } from '../machine/machine';
import { backupTable } from './backups';
import { escapeRow } from './escaping';
import { paged } from './paging';
import { matchesSearch } from './search';

const TRACEBACK =
  'Traceback (most recent call last):\n  File "/www/server/panel/class/data.py", line 455, in getData\n';

const tableOf = (call: Call, machine: Machine) => orCrash(machine.tables[call.need('table')]);

function wholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) throw new PanelCrash();
  return Number(text);
}

function byOrder(order: string) {
  const [column = 'id', direction] = order.split(' ');
  const sign = direction === 'desc' ? -1 : 1;
  return (one: Row, other: Row) => {
    const [a, b] = [Reflect.get(one, column), Reflect.get(other, column)];
    return sign * (Number(a > b) - Number(a < b));
  };
}

function list(call: Call, machine: Machine) {
  const table = tableOf(call, machine);
  const wanted = table.filter?.(call, machine) ?? ((row: Row) => matchesSearch(call, row.name, row.ps));
  const rows = table
    .rows(machine)
    .filter(wanted)
    .sort(byOrder(call.get('order') || 'id desc'));
  const present = (row: Row) => escapeRow(table.present?.(row, machine, call) ?? row, machine);
  if (call.get('list')) return rows.map(present);

  const { page, data } = paged(
    machine,
    rows,
    wholeNumber(call.get('p') ?? '1'),
    wholeNumber(call.get('limit') ?? '20'),
  );
  return {
    ...(machine.isBaota && { auto_list: false }),
    where: '',
    page,
    data: data.map(present),
    search_history: [],
  };
}

const getData: Handler = (call, machine) => {
  try {
    return list(call, machine);
  } catch (error) {
    // BaoTa alone catches a crash here, and sends it as a JSON string.
    if (error instanceof PanelCrash && machine.isBaota) return TRACEBACK;
    throw error;
  }
};

const setNote: Handler = (call, machine) => {
  const id = Number(call.need('id'));
  const row = tableOf(call, machine)
    .rows(machine)
    .find((candidate) => candidate.id === id);
  if (!row) return failure(machine.say('Failed to modify', '修改失败'));
  row.ps = call.need('ps');
  return success(machine.say('Setup successfully!', '修改成功'));
};

export const tables: Area = {
  routes: {
    '/data?action=getData': getData,
    '/v2/data?action=getData': v2(getData),
    '/data?action=setPs': setNote,
    '/v2/data?action=setPs': v2(setNote),
  },
  answerMs: { getData: perEdition(38, 68, 17), setPs: perEdition(34, 77, 15) },
  tables: { backup: backupTable },
};
