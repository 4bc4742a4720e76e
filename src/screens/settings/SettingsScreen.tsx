import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { SwitchRow } from '../../components/form/SwitchRow';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { SectionTitle } from '../../components/SectionTitle';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useAppLockSwitch } from '../../hooks/app/useAppLock';
import { useDeviceIdentifiers } from '../../hooks/app/useDeviceIdentifiers';
import { useSaveSettings, useSetting } from '../../hooks/app/useSettings';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';

export function SettingsScreen() {
  const t = useText();
  const save = useSaveSettings();
  const identifiers = useDeviceIdentifiers();

  return (
    <Screen title={t('navigation.settings')}>
      <ScrollBody>
        <SectionTitle>{t('settings.security')}</SectionTitle>
        <Card style={layout.margins}>
          <SwitchRow
            label={t('settings.lock.title')}
            hint={t('settings.lock.hint')}
            value={useSetting('appLock')}
            onChange={useAppLockSwitch()}
          />
        </Card>

        <SectionTitle>{t('settings.appearance')}</SectionTitle>
        <Card style={layout.margins}>
          <Text variant="title">{t('settings.theme.title')}</Text>
          <Segments
            label={t('settings.theme.title')}
            value={useSetting('theme')}
            onChange={(theme) => save({ theme })}
            choices={(['system', 'light', 'dark'] as const).map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
          />
          <Text variant="title">{t('settings.language')}</Text>
          <Segments
            label={t('settings.language')}
            value={useSetting('language')}
            onChange={(language) => save({ language })}
            choices={[
              { value: 'system', label: t('settings.theme.system') },
              { value: 'en', label: 'English' },
              { value: 'zh', label: '简体中文' },
            ]}
          />
        </Card>

        <SectionTitle>{t('settings.about.title')}</SectionTitle>
        <Card style={layout.margins}>
          {(['version', 'deviceName', 'installationId', 'launchId'] as const).map((name) => (
            <Fact key={name} mono label={t(`settings.about.${name}`)} value={identifiers[name] ?? '–'} />
          ))}
          <Text variant="caption" tone="muted">
            {t('settings.about.privacy')}
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
