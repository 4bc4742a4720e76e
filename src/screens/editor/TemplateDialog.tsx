import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { usePanelGetter } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { openText } from '../../panel/editor/open';
import { usePalette } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { withoutBom } from '../../utils/edits';
import { errorMessage } from '../../utils/errorMessage';
import type { Template } from './routes';

interface Props {
  templates: Template[];
  onChosen: (text: string) => void;
}

export function TemplateDialog({ templates, onChosen }: Props) {
  const t = useText();
  const dialog = useDialog();
  const { icon: spinnerColor } = usePalette();
  const getPanel = usePanelGetter();
  const [search, setSearch] = useState('');
  const isSought = matcherFor(search);
  const shown = templates.filter(({ name }) => isSought(name));
  const reading = useMutation({
    mutationFn: async (template: Template) =>
      'text' in template ? template : openText(getPanel(), template.path),
    networkMode: 'always',
  });

  // Only the last choice counts, and none once the dialog is closed.
  const choose = (template: Template) =>
    reading.mutate(template, {
      onSuccess({ text }) {
        onChosen(withoutBom(text));
        dialog.close();
      },
    });

  return (
    <Dialog title={t('editor.templates.title')}>
      <Text tone="muted">{t('editor.templates.about')}</Text>
      <TextField label={t('editor.templates.search')} value={search} onChangeText={setSearch} />
      {shown.length === 0 && <Text>{t('common.noMatches', { search })}</Text>}
      <View style={styles.rows}>
        {shown.map((template) => {
          const { isPending, error } =
            reading.variables === template ? reading : { isPending: false, error: null };
          return (
            <Row
              key={template.name}
              icon={'text' in template ? 'star-outline' : 'file-code-outline'}
              title={template.name}
              detail={error && <Warning tone="bad" text={errorMessage(error)} />}
              badge={isPending && <ActivityIndicator aria-label={t('common.loading')} color={spinnerColor} />}
              controls={null}
              onPress={() => choose(template)}
            />
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
