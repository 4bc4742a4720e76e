import type { activity as english } from '../en/activity';
import type { Translation } from '../translation';

export const activity: Translation<typeof english> = {
  about: '在此手机上做出的更改',
  search: '搜索更改',
  empty: '还没有更改',
  emptyHint: '这里会列出最近 200 次更改及其结果，并可撤销。',
  running: '进行中',
  moreRunning_other: '另有 {{count}} 项进行中',
  needsNoPhone: '此手机断开后仍会继续',
  waiting: '正在等待服务器',
  cancelling: '正在停止',
  cancelNamed: '取消：{{title}}',
  timeLeft: '{{percent}} · 还需 {{span}}',
  step: { done: '已完成：{{label}}', current: '进行中：{{label}}', ahead: '未开始：{{label}}' },
  couldNot: '未能{{title}}',
  started: '开始时间',
  took: '耗时',
  undone: '撤销时间',
  undoUntil: '可撤销至',
  undoNamed: '撤销：{{title}}',
  undoQuestion: '撤销这项更改？',
  tooLateToUndo: '服务器此后已有变化，无法再撤销。',
  outcome: {
    done: '已完成',
    accepted: '面板已受理',
    stopped: '部分完成',
    failed: '失败',
    cancelled: '已取消',
    unknown: '结果未知',
    undone: '已撤销',
  },
};
