import { t } from '../../locales';
import { formatBytes } from '../../utils/sizes';

export const usedOf = (usedBytes: number, totalBytes: number) =>
  t('overview.usedOf', { used: formatBytes(usedBytes), total: formatBytes(totalBytes) });
