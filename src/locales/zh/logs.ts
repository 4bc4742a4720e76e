import type { logs as english } from '../en/logs';
import type { Translation } from '../translation';

export const logs: Translation<typeof english> = {
  title: '日志',
  kind: '日志类型',
  kinds: {
    panelOperation: { name: '面板操作', about: '通过面板进行的操作会显示在这里。' },
    panelRunning: { name: '面板运行', about: '面板自身的错误会显示在这里。' },
    task: { name: '计划任务', about: '任务执行后，输出会显示在这里。' },
    siteOperation: { name: '网站操作', about: '对此网站设置的修改会显示在这里。' },
    siteAccess: { name: '网站访问', about: '对此网站的请求会显示在这里。' },
    siteError: { name: '网站错误', about: 'Web 服务器和 PHP 的错误会显示在这里。' },
  },
  site: { label: '网站', none: '还没有网站', noneHint: '在“网站”页创建网站后，其日志会显示在这里。' },
  task: {
    label: '任务',
    none: '还没有计划任务',
    noneHint: '在“更多 › 计划任务”中添加任务后，其日志会显示在这里。',
  },
  count_other: '{{count}} 条',
  search: '搜索此日志',
  status: '状态码',
  all: '全部',
  follow: '跟踪新日志',
  stopFollowing: '停止跟踪',
  live: '实时',
  copyAll: '复制这些日志',
  shareAll: '分享这些日志',
  copied_other: '已复制 {{count}} 条日志',
  empty: '日志为空',
  noneOfClass: '没有 {{statusClass}} 响应',
  noneOfClassHint: '在此日志的最后 1,000 行中没有找到。',
  noOutput: '无输出',
  time: '记录时间',
  address: 'IP 地址',
  cutShort: '此条日志过长，仅显示末尾部分。复制可得到完整内容。',
  oddSiteName: '此网站的名称含有无法安全发送给面板的字符。',
};
