import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  title: '需要关注',
  none: '未发现问题',
  noneNew: '没有新问题',
  noneHint: '已检查每台服务器的服务、磁盘、证书和备份。',
  noneYet: '目前未发现问题',
  noneYetHint: '部分服务器尚未检查。',
  checking: '正在检查…',
  scope: '服务、磁盘、证书和备份',
  checked: '{{ago}}检查',
  more_other: '另有 {{count}} 个问题',
  showMore: '显示其余 {{count}} 项',
  dismissed: '已忽略 {{count}} 项',
  dismiss: '忽略“{{title}}”',
  restore: '重新显示“{{title}}”',
  freeSpace: '释放空间',
  review: '查看',
  stopped: '{{name}} 已停止',
  disk: '磁盘 {{path}} 已用 {{percent}}',
  inodes: '磁盘 {{path}} 的 inode 已用 {{percent}}',
  certificate: {
    expired: '证书已过期',
    expiresNow: '证书将在一天内到期',
    expiresIn_other: '证书将在 {{count}} 天后到期',
  },
  certificates: {
    bad: '{{total}} 张证书已过期',
    warning: '{{total}} 张证书即将到期',
  },
  backup: {
    missing: '{{name}} 没有备份',
    failed: '{{name}} 上次备份失败',
    overdue: '{{name}} 未按时备份',
  },
  backups: {
    missing: '{{owners}}没有备份',
    failed: '{{owners}}上次备份失败',
    overdue: '{{owners}}未按时备份',
  },
  owners: {
    site: '{{total}} 个网站',
    database: '{{total}} 个数据库',
  },
  unchecked: {
    services: '无法检查服务',
    sites: '无法检查证书',
    backups: '无法检查备份',
  },
};
