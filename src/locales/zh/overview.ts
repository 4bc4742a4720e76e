import type { overview as english } from '../en/overview';
import type { Translation } from '../translation';

export const overview: Translation<typeof english> = {
  cpu: 'CPU',
  memory: '内存',
  disk: '磁盘',
  load: '负载',
  network: '网络',
  disks: '磁盘',
  up: '已运行 {{span}}',
  cores_other: '{{count}} 核',
  usedOf: '{{used}} / {{total}}',
  loads: '5 分钟 {{five}} · 15 分钟 {{fifteen}}',
  rates: '下行 {{down}}，上行 {{up}}',
};
