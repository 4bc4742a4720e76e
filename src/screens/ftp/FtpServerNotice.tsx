import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { applicationCommand } from '../../state/applications/changes';
import { useFtpServer } from '../../hooks/ftp/useFtpServer';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';

/** Says why accounts that are listed as enabled cannot log in. */
export function FtpServerNotice() {
  const t = useText();
  const start = useStartChange();
  const { application, isMissing } = useFtpServer();
  if (!isMissing && application?.state !== 'stopped') return null;

  return (
    <Notice
      tone="warning"
      text={isMissing ? `${t('ftp.noServer')}\n${t('ftp.noServerHint')}` : t('ftp.stopped')}
      style={layout.aboveContent}
    >
      {application && (
        <Button
          writes
          variant="text"
          label={t('applications.start.action')}
          onPress={() => start(applicationCommand(application, 'start'))}
        />
      )}
    </Notice>
  );
}
