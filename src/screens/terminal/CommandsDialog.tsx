import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { FormField } from '../../components/form/FormField';
import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useConfirm } from '../../hooks/app/useConfirm';
import { useRuleForm } from '../../hooks/forms/useRuleForm';
import { savedCommandRule, useCommands } from '../../hooks/terminal/useCommands';
import { useText } from '../../locales/useText';
import { usePalette } from '../../styles/theme';
import { space, TOUCH_TARGET } from '../../styles/tokens';

const lists = ['saved', 'recent'] as const;

interface Props {
  onChoose: (command: string) => void;
}

export function CommandsDialog({ onChoose }: Props) {
  const t = useText();
  const dialog = useDialog();
  const confirm = useConfirm();
  const borderColor = usePalette().line;
  const { saved, recent, save, unsave, clearHistory } = useCommands();
  const [list, setList] = useState<(typeof lists)[number]>('saved');
  // One that loses its star stays listed until the dialog closes, so that a slip can be taken back.
  const [savedAtFirst] = useState(saved);
  const shown = list === 'saved' ? [...new Set([...savedAtFirst, ...saved])] : recent;

  const form = useRuleForm({
    rule: savedCommandRule,
    defaults: { command: '' },
    onSubmit({ command }) {
      save(command);
      form.reset();
    },
  });

  async function askToClear() {
    const agreed = await confirm({
      title: t('terminal.history.clearTitle'),
      message: t('terminal.history.clearMessage'),
      action: t('terminal.history.clearAction'),
      destructive: true,
    });
    if (agreed) clearHistory();
  }

  function renderCommand(command: string) {
    const isSaved = saved.includes(command);
    return (
      <View key={command} style={[styles.row, { borderColor }]}>
        <Touchable onPress={dialog.closing(() => onChoose(command))} style={styles.command}>
          <Text mono numberOfLines={4}>
            {command}
          </Text>
        </Touchable>
        <IconButton
          icon={isSaved ? 'star' : 'star-outline'}
          tone={isSaved ? 'icon' : 'muted'}
          label={t(isSaved ? 'terminal.commands.unsave' : 'terminal.commands.save', { command })}
          onPress={() => (isSaved ? unsave : save)(command)}
        />
      </View>
    );
  }

  return (
    <Dialog
      title={t('terminal.commands.title')}
      buttons={
        <>
          {list === 'recent' && recent.length > 0 && (
            <Button
              variant="text"
              destructive
              label={t('terminal.history.clear')}
              onPress={() => void askToClear()}
            />
          )}
          <Button variant="text" label={t('common.close')} onPress={dialog.close} />
        </>
      }
    >
      <Segments
        label={t('terminal.commands.title')}
        choices={lists.map((value) => ({ value, label: t(`terminal.commands.${value}.name`) }))}
        value={list}
        onChange={setList}
      />
      <Text variant="caption" tone="muted">
        {t(shown.length > 0 ? 'terminal.commands.hint' : `terminal.commands.${list}.empty`)}
      </Text>
      {shown.length > 0 && <View>{shown.map(renderCommand)}</View>}
      {list === 'saved' && (
        <FormField
          control={form.control}
          name="command"
          label={t('terminal.commands.new')}
          mono
          multiline
          button={{ icon: 'plus', label: t('common.save'), onPress: form.submit }}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  command: {
    flex: 1,
    minHeight: TOUCH_TARGET + space.xs,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
});
