import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { CopyField } from '../../components/CopyField';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useWebPanel, type WebPanel } from '../../hooks/servers/useWebPanel';
import { useText } from '../../locales/useText';
import type { Problem } from '../../panel/client/problem';
import { formatDate } from '../../utils/times';

/** As openssl prints it, in four lines that are easy to compare. */
const readable = (fingerprint: string) =>
  (fingerprint.toUpperCase().match(/.{16}/g) ?? []).map((line) => line.replace(/..(?!$)/g, '$&:')).join('\n');

/** How a connection fails when iOS has not let the app use the network. */
const blockedByPhone: Problem['cause'][] = ['unreachable', 'timeout', 'name-not-found'];

interface Props {
  problem: Problem;
  trustedPin: string | null;
  webPanel: WebPanel;
}

/** The next step for a problem, with the facts needed to take it. */
export function ProblemDetails({
  problem: { cause, address, certificate, clockIsOff },
  trustedPin,
  webPanel,
}: Props) {
  const t = useText();
  const { open } = useWebPanel(webPanel);
  const oldPin = cause === 'certificate-changed' ? trustedPin : null;
  return (
    <>
      <Text tone="muted">{t(`problems.${cause}.advice`)}</Text>
      {Platform.OS === 'ios' && blockedByPhone.includes(cause) && (
        <Text tone="muted">{t('problems.localNetwork')}</Text>
      )}
      {clockIsOff && <Notice tone="warning" icon="clock-alert-outline" text={t('problems.deviceTime')} />}
      {address !== undefined && (
        <>
          <CopyField label={t('problems.address')} value={address} />
          <Button
            variant="outlined"
            icon="open-in-new"
            label={t('servers.webPanel.copyAndOpen')}
            onPress={() => void setStringAsync(address).then(open, open)}
          />
        </>
      )}
      {oldPin !== null && (
        <Fact mono tone="muted" label={t('problems.certificate.old')} value={readable(oldPin)} />
      )}
      {certificate && (
        <>
          <Fact
            mono
            label={t(oldPin ? 'problems.certificate.new' : 'problems.certificate.fingerprint')}
            value={readable(certificate.fingerprint)}
          />
          <Fact mono label={t('problems.certificate.subject')} value={certificate.subject} />
          {certificate.validTo !== null && (
            <Fact mono label={t('problems.certificate.expires')} value={formatDate(certificate.validTo)} />
          )}
        </>
      )}
    </>
  );
}
