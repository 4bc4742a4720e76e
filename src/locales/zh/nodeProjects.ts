import type { nodeProjects as english } from '../en/nodeProjects';
import type { Translation } from '../translation';

export const nodeProjects: Translation<typeof english> = {
  kind: 'Node 项目',
  user: '运行用户 {{user}}',
  log: '日志（最后 {{count}} 行）',
  copyLog: '复制日志',
  emptyLog: '程序还没有任何输出。',
  died: '{{name}} 未能启动，或启动后自行退出，请查看日志。',
  start: {
    action: '启动',
    job: '启动 {{name}}',
    question: '启动 {{name}}？',
    message: '面板还会把 {{path}} 中所有文件的所有者改为项目的运行用户。',
    done: '已启动 {{name}}',
  },
  restart: {
    action: '重启',
    job: '重启 {{name}}',
    question: '重启 {{name}}？',
    message: '项目将短暂不可用。面板还会把 {{path}} 中所有文件的所有者改为项目的运行用户。',
    done: '已重启 {{name}}',
  },
  stop: {
    action: '停止',
    job: '停止 {{name}}',
    question: '停止 {{name}}？',
    message: '再次启动前，项目将无法访问。',
    done: '已停止 {{name}}',
  },
};
