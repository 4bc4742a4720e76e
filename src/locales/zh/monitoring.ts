import type { monitoring as english } from '../en/monitoring';
import type { Translation } from '../translation';

export const monitoring: Translation<typeof english> = {
  title: '监控',
  range: '时间范围',
  periods: { today: '今天', yesterday: '昨天', week: '近 7 天', custom: '自定义' },
  customRange: '自定义时间',
  start: { date: '开始日期', time: '开始时间' },
  end: { date: '结束日期', time: '结束时间' },
  limit: '最长 {{days}} 天',
  show: '查看',
  endBeforeStart: '结束时间必须晚于开始时间。',
  tooLong: '时间范围不能超过 {{days}} 天。',
  charts: { load: '平均负载', cpu: 'CPU', memory: '内存', disk: '磁盘 IO', network: '网络 IO' },
  lines: { read: '读取', write: '写入', in: '下行', out: '上行' },
  summary: '平均 {{average}} · 峰值 {{peak}}（{{time}}）',
  summaryOfDays: '平均 {{average}} · 峰值 {{peak}}，{{time}}',
  namedSummary: '{{name}}：{{figures}}',
  chartLabel: '{{title}}图表。{{figures}}',
  noReading: '无记录',
  noneInRange: '此时间范围内没有记录。',
  empty: '暂无监控数据，请在面板中开启监控。',
  alreadyOn_other: '监控现已开启，但此时间范围内没有记录。面板每分钟记录一次，保存 {{count}} 天。',
  isOff: '监控已关闭，不会记录新数据。',
  turnOn: {
    title: '开启监控',
    question: '开启监控？',
    message: '面板将每分钟记录一次，并删除超过 {{days}} 天的记录。',
    action: '开启',
    done: '监控已开启，一两分钟后会有首批数据。',
    stillOff: '面板提示成功，但监控仍未开启。',
  },
};
