import { StyleSheet, View, type ViewProps } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/app/useRuntime';
import type { WebPanel } from '../../hooks/servers/useWebPanel';
import { useText } from '../../locales/useText';
import { hasCode } from '../../panel/client/errors';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { errorMessage } from '../../utils/errorMessage';
import { ProblemDetails } from './ProblemDetails';

interface Props extends Pick<ViewProps, 'onLayout'> {
  error: unknown;
  pin: string | null;
  webPanel: WebPanel;
  onTrust: (fingerprint: string) => void;
  onRetryWith: (scheme: 'http' | 'https') => void;
}

export function TestFailure({ error, pin, webPanel, onTrust, onRetryWith, onLayout }: Props) {
  const t = useText();
  const palette = usePalette();
  const { canPin } = useServices().transport;
  const problem = hasCode(error, 'no-access') ? error.problem : undefined;
  const { cause, certificate } = problem ?? {};
  const tone = cause === 'certificate-untrusted' ? 'warning' : 'bad';
  const isAboutCertificate = cause?.startsWith('certificate');
  // Without our module, an untrusted certificate cannot be told from a dropped link.
  const mayNeedBuild = !canPin && (isAboutCertificate || cause === 'dropped');

  return (
    <Card role="alert" onLayout={onLayout} style={[styles.card, { borderColor: palette[tone] }]}>
      <View style={layout.row}>
        <Icon name={isAboutCertificate ? 'certificate-outline' : 'alert-circle-outline'} tone={tone} />
        <Text variant="title" strong style={layout.fill}>
          {errorMessage(error)}
        </Text>
      </View>
      {problem && <ProblemDetails problem={problem} trustedPin={pin} webPanel={webPanel} />}
      {mayNeedBuild && <Notice text={t('problems.certificate.needsBuild')} />}
      {certificate && canPin && (
        <Button
          variant="outlined"
          destructive={cause === 'certificate-changed'}
          label={t('problems.certificate.trust')}
          onPress={() => onTrust(certificate.fingerprint)}
        />
      )}
      {(cause === 'needs-https' || cause === 'dropped-on-http') && (
        <Button variant="outlined" label={t('problems.tryHttps')} onPress={() => onRetryWith('https')} />
      )}
      {cause === 'not-tls' && (
        <Button variant="outlined" label={t('problems.tryHttp')} onPress={() => onRetryWith('http')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 1 } });
