import type { processes as english } from '../en/processes';
import type { Translation } from '../translation';

export const processes: Translation<typeof english> = {
  title: '进程',
  count_other: '{{count}} 个进程',
  search: '搜索进程',
  sortBy: '排序方式',
  empty: '面板未列出任何进程',
  protected: '受保护',
  vital: '{{name}} 维持着面板或系统的运行，不能在此结束。',
  gone: '{{name}} 已经结束。',
  stillThere: '面板提示成功，但 {{name}} 仍在运行。',
  end: {
    action: '结束进程',
    title: '结束 {{name}}（{{pid}}）',
    question: '结束 {{name}}（{{pid}}）？',
    message: '进程会被立即强制结束，来不及保存数据。如需停止服务，请前往“应用”。',
    remoteLogin: '这是 SSH 服务。结束它可能会断开已打开的终端，并且在重新启动之前所有人都无法通过 SSH 登录。',
    done: '已结束 {{name}}',
  },
};
