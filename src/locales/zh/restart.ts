import type { restart as english } from '../en/restart';
import type { Translation } from '../translation';

export const restart: Translation<typeof english> = {
  panel: {
    title: '重启面板',
    question: '重启面板？',
    message: '面板约 10 秒内不可用，已打开的终端会断开，网站不受影响。',
    action: '重启面板',
    stopping: '正在停止面板',
    returning: '正在等待面板恢复',
    done: '已重启面板',
    noEffect: '面板仍有响应，但并未重启。',
    notBack_other: '{{count}} 分钟后面板仍未恢复。请通过 SSH 登录并运行“bt start”。',
  },
  server: {
    title: '重启服务器',
    question: '重启服务器？',
    message:
      '在重新启动之前，所有网站和数据库都将离线，通常需要几分钟。如果未能启动，您需要使用服务商的控制台。',
    action: '重启服务器',
    stopping: '正在关机',
    returning: '正在等待服务器恢复',
    done: '已重启服务器',
    noEffect: '服务器仍有响应，但并未重启。',
    notBack_other: '{{count}} 分钟后服务器仍未恢复。请在服务商的控制台中检查。',
  },
  monitoringChanged: '重启可能更改了监控设置，请在“监控”中检查。',
};
