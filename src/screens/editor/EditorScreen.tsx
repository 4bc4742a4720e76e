import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/list/Loaded';
import { Screen } from '../../components/screen/Screen';
import { useToggle } from '../../components/useToggle';
import { useConfirm } from '../../hooks/app/useConfirm';
import { useEditing } from '../../hooks/editor/useEditing';
import { useEditorPage } from '../../hooks/editor/useEditorPage';
import { useSaving } from '../../hooks/editor/useSaving';
import { useText } from '../../locales/useText';
import { nameOf } from '../../panel/files/paths';
import { layout } from '../../styles/layout';
import type { ServerScreenProps } from '../routes';
import { CodeSkeleton } from './CodeSkeleton';
import { EditorKeys } from './EditorKeys';
import { EditorMenu } from './EditorMenu';
import { EditorNotice } from './EditorNotice';
import { FileConflictDialog } from './FileConflictDialog';
import { FileLine } from './FileLine';
import { FindBar } from './FindBar';
import { GoToLineDialog } from './GoToLineDialog';
import { NotTextDetails } from './NotTextDetails';
import { TemplateDialog } from './TemplateDialog';

function Editor({ path, title, templates = [] }: ServerScreenProps<'Editor'>['route']['params']) {
  const t = useText();
  const dialog = useDialog();
  const confirm = useConfirm();
  const { editing, opening, file, isDirty, isRestored } = useEditing(path);
  const { PageHost, hostKey, hostProps, post, matches } = useEditorPage(editing);
  const { save, isSaving, fault, dismiss } = useSaving(editing, (conflict) =>
    dialog.open(<FileConflictDialog {...conflict} />),
  );
  const isNarrow = useWindowDimensions().width < 360;
  const finding = useToggle();
  const goToLine = (line: number) => post({ kind: 'goToLine', line });
  const rewrite = (text: string) => post({ kind: 'rewrite', text });
  const isEditable = file?.readOnly === null;

  function saveEdits() {
    post({ kind: 'run', command: 'hideKeyboard' });
    save();
  }

  async function discard() {
    const agreed = await confirm({
      title: t('common.unsavedTitle'),
      message: t('editor.discardMessage'),
      action: t('common.discard'),
      decline: t('common.keepEditing'),
      destructive: true,
    });
    if (!agreed) return;
    editing.discard();
    dismiss();
  }

  const find = { icon: 'magnify', label: t('editor.find.open'), onPress: finding.turnOn } as const;
  const actions = file && (
    <>
      {!isNarrow && <IconButton {...find} />}
      {isEditable && (
        <Button label={t('common.save')} writes disabled={!isDirty} loading={isSaving} onPress={saveEdits} />
      )}
      <EditorMenu
        overflow={isNarrow && find}
        onGoToLine={() => dialog.open(<GoToLineDialog onGo={goToLine} />)}
        onDiscard={discard}
        canDiscard={isDirty && !isSaving}
      />
    </>
  );
  const footer = finding.isOn ? (
    <FindBar key={hostKey} post={post} matches={matches} canReplace={isEditable} onClose={finding.turnOff} />
  ) : (
    isEditable && <EditorKeys post={post} />
  );

  return (
    <Screen
      wide
      title={title ?? nameOf(path)}
      subtitle={isDirty ? t('editor.unsaved') : undefined}
      actions={actions}
      footer={footer}
    >
      {file && (
        <>
          <EditorNotice
            file={file}
            failure={fault}
            isRestored={isRestored && !isSaving}
            onGoToLine={goToLine}
            onDismiss={dismiss}
            onDiscard={discard}
          />
          <FileLine file={file}>
            {isEditable && templates.length > 0 && (
              <Button
                variant="text"
                label={t('editor.templates.title')}
                onPress={() => dialog.open(<TemplateDialog templates={templates} onChosen={rewrite} />)}
              />
            )}
          </FileLine>
        </>
      )}
      <View style={layout.fill}>
        {/* The page starts while the file is on its way. */}
        <PageHost key={hostKey} {...hostProps} />
        {!file && (
          <View style={StyleSheet.absoluteFill}>
            <Loaded query={opening} skeleton={<CodeSkeleton />}>
              {(opened) => opened.kind !== 'text' && <NotTextDetails {...opened} />}
            </Loaded>
          </View>
        )}
      </View>
    </Screen>
  );
}

export function EditorScreen({ route: { params } }: ServerScreenProps<'Editor'>) {
  return <Editor key={params.path} {...params} />;
}
