import type { applications as english } from '../en/applications';
import type { Translation } from '../translation';

export const applications: Translation<typeof english> = {
  title: '应用',
  count_other: '已安装 {{count}} 个',
  empty: '尚未安装应用',
  emptyHint: '在面板的软件商店中安装 Web 服务器、数据库或 PHP 后，它们会显示在这里。',
  state: {
    running: '运行中',
    stopped: '已停止',
    unknown: '未知',
    checking: '检查中',
    working: '处理中',
  },
  kind: {
    web: 'Web 服务器',
    database: '数据库',
    php: 'PHP-FPM',
    ftp: 'FTP 服务器',
    cache: '缓存',
  },
  start: {
    action: '启动',
    title: '启动 {{name}}',
    question: '启动 {{name}}？',
    message: '将使用当前配置启动。',
    done: '{{name}} 已在运行',
    noEffect: '面板提示成功，但 {{name}} 并未运行。',
  },
  stop: {
    action: '停止',
    title: '停止 {{name}}',
    question: '停止 {{name}}？',
    message: '在重新启动之前，依赖它的一切都将无法工作。',
    done: '{{name}} 已停止',
    noEffect: '面板提示成功，但 {{name}} 仍在运行。',
  },
  restart: {
    action: '重启',
    title: '重启 {{name}}',
    question: '重启 {{name}}？',
    message: '现有连接会被断开，服务将短暂中断。',
    done: '已重启 {{name}}',
    noEffect: '面板提示成功，但 {{name}} 并未重启。',
  },
  reload: {
    action: '重载',
    title: '重载 {{name}}',
    question: '重载 {{name}}？',
    message: '将在不停止服务的情况下重新读取配置。',
    done: '面板已受理重载，{{name}} 正在运行',
    noEffect: '重载后 {{name}} 未在运行。',
  },
  withLog: '{{reason}}\n日志的最后几行：\n{{lines}}',
};
