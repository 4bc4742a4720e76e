import { Notice } from '../../components/Notice';
import { useFtpServer } from '../../hooks/ftp/useFtpServer';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { StartButton } from '../applications/StartButton';

/** Says why accounts that are listed as enabled cannot log in. */
export function FtpServerNotice() {
  const t = useText();
  const { application, isMissing } = useFtpServer();
  if (!isMissing && application?.state !== 'stopped') return null;

  return (
    <Notice
      tone="warning"
      text={isMissing ? `${t('ftp.noServer')}\n${t('ftp.noServerHint')}` : t('ftp.stopped')}
      style={layout.aboveContent}
    >
      {application && <StartButton application={application} />}
    </Notice>
  );
}
