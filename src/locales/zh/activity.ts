import type { activity as english } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof english> = {
  about: '本机最近 200 次操作',
  empty: '还没有操作记录',
  emptyHint: '您对服务器所做的每项更改及其结果都会列在这里。',
  outcome: {
    running: '进行中',
    done: '已完成',
    accepted: '已受理',
    failed: '失败',
    cancelled: '已取消',
    unknown: '结果未知',
  },
};
