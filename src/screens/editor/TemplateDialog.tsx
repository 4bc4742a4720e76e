import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { usePanelGetter } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { openText } from '../../panel/editor/open';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { withoutBom } from '../../utils/edits';
import { errorMessage } from '../../utils/errorMessage';

interface Props {
  templates: { name: string; path: string }[];
  onChosen: (text: string) => void;
}

export function TemplateDialog({ templates, onChosen }: Props) {
  const t = useText();
  const dialog = useDialog();
  const { icon: spinnerColor } = usePalette();
  const getPanel = usePanelGetter();
  const reading = useMutation({
    mutationFn: (path: string) => openText(getPanel(), path),
    networkMode: 'always',
  });

  // Only the last choice counts, and none once the dialog is closed.
  const choose = (path: string) =>
    reading.mutate(path, {
      onSuccess({ text }) {
        onChosen(withoutBom(text));
        dialog.close();
      },
    });

  return (
    <Dialog title={t('editor.templates.title')}>
      <Text tone="muted">{t('editor.templates.about')}</Text>
      <View style={styles.rows}>
        {templates.map(({ name, path }) => {
          const { isPending, error } =
            reading.variables === path ? reading : { isPending: false, error: null };
          return (
            <Row
              key={path}
              icon="file-code-outline"
              title={name}
              detail={error && <Warning tone="bad" text={errorMessage(error)} />}
              badge={isPending && <ActivityIndicator aria-label={t('common.loading')} color={spinnerColor} />}
              controls={null}
              onPress={() => choose(path)}
            />
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
