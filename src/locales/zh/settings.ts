import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  security: '安全',
  appearance: '外观',
  language: '语言',
  lock: {
    title: '应用锁',
    hint: '使用此手机的生物识别或密码解锁，并在多任务界面中隐藏应用内容',
    locked: 'Pilotlight 已锁定',
    unlock: '解锁',
    prompt: '解锁 Pilotlight',
    unavailable: '请先在此手机上设置密码或生物识别。',
  },
  theme: {
    title: '主题',
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  about: {
    title: '关于',
    version: '版本',
    deviceName: '设备名称',
    installationId: '安装 ID',
    launchId: '本次启动 ID',
    privacy: '这些标识仅在此显示，不会发送到任何地方。Pilotlight 只与您自己的服务器通信。',
  },
};
