import type { IconName } from '../../components/Icon';
import { t } from '../../locales';
import { joinFacts } from '../../utils/joinFacts';

interface Service {
  name: string;
  icon: IconName;
  /** Seldom meant to be open to everyone. */
  isPrivate?: boolean;
}

const web = (name: string): Service => ({ name, icon: 'web' });
const mail = (name: string): Service => ({ name, icon: 'email-outline' });
const ftp = (name: string): Service => ({ name, icon: 'folder-network-outline' });
const database = (name: string): Service => ({ name, icon: 'database-outline', isPrivate: true });

const usualServices = (): Partial<Record<string, Service>> => ({
  20: ftp(t('firewall.names.ftpData')),
  21: ftp('FTP'),
  22: { name: 'SSH', icon: 'console' },
  25: mail('SMTP'),
  53: { name: 'DNS', icon: 'dns-outline' },
  80: web('HTTP'),
  110: mail('POP3'),
  143: mail('IMAP'),
  443: web('HTTPS'),
  465: mail('SMTPS'),
  587: mail('SMTP'),
  888: database('phpMyAdmin'),
  993: mail('IMAPS'),
  995: mail('POP3S'),
  3306: database('MySQL'),
  5432: database('PostgreSQL'),
  6379: database('Redis'),
  8080: web('HTTP'),
  8443: web('HTTPS'),
  9200: database('Elasticsearch'),
  11211: database('Memcached'),
  27017: database('MongoDB'),
  '39000-40000': ftp(t('firewall.names.ftpData')),
});

export const usualService = (ports: string) => usualServices()[ports];

/** `3306 · MySQL` */
export function portAppearance(ports: string, protection?: 'ssh' | 'panel' | null) {
  const { name, icon = 'lan' }: Partial<Service> = protection
    ? { name: t(`firewall.names.${protection}`), icon: 'shield-lock-outline' }
    : (usualService(ports) ?? {});
  return { icon, title: joinFacts([ports.replace(/-/g, '–').replace(/,/g, ', '), name]) };
}
