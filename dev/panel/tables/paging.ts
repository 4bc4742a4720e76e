import type { Machine } from '../machine/machine';

const NUMBERED_LINKS = 8;

/** One page of rows, and the pager's HTML, which is the only place where the panels give the total. */
export function paged<Item>(
  machine: Machine,
  items: Item[],
  current: number,
  limit: number,
): { page: string; data: Item[] } {
  const last = Math.max(1, Math.ceil(items.length / limit));
  const link = (style: string, page: number, label = String(page)) =>
    `<a class='${style}' href='?p=${page}'>${label}</a>`;
  const first = Math.max(1, Math.min(current - NUMBERED_LINKS / 2, last - NUMBERED_LINKS + 1));
  const numbers = Array.from({ length: Math.min(last, NUMBERED_LINKS) }, (_, index) => first + index);

  const parts = [
    ...(current > 1
      ? [
          link('Pstart', 1, machine.say('Start', '首页')),
          link('Ppren', current - 1, machine.say('Prev', '上一页')),
        ]
      : []),
    ...numbers.map((page) =>
      page === current ? `<span class='Pcurrent'>${page}</span>` : link('Pnum', page),
    ),
    ...(current < last
      ? [
          link('Pnext', current + 1, machine.say('Next', '下一页')),
          link('Pend', last, machine.say('Last', '尾页')),
        ]
      : []),
    `<span class='Pcount'>${machine.say(`Total ${items.length}`, `共${items.length}条`)}</span>`,
  ];
  return { page: `<div>${parts.join('')}</div>`, data: items.slice((current - 1) * limit, current * limit) };
}
