import { useState } from 'react';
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
import { useHasHelper } from '../../hooks/panel/useHelperSocket';
import { useText } from '../../locales/useText';
import { nameOf } from '../../panel/files/paths';
import { printable } from '../../panel/helper';
import { layout } from '../../styles/layout';
import type { ServerScreenProps } from '../routes';
import { CodeSkeleton } from './CodeSkeleton';
import { EditorKeys } from './EditorKeys';
import { EditorMenu } from './EditorMenu';
import { EditorNotice } from './EditorNotice';
import { EncodingQuestion } from './EncodingQuestion';
import { FileConflictDialog } from './FileConflictDialog';
import { FileGoneDialog } from './FileGoneDialog';
import { FileLine } from './FileLine';
import { FindBar } from './FindBar';
import { NotTextDetails } from './NotTextDetails';
import { TemplateDialog } from './TemplateDialog';

function Editor({
  path,
  line,
  title,
  templates = [],
  ...context
}: ServerScreenProps<'Editor'>['route']['params']) {
  const t = useText();
  const dialog = useDialog();
  const confirm = useConfirm();
  const { editing, loading, file, isDirty } = useEditing(path);
  const { PageHost, hostKey, hostProps, post, matches } = useEditorPage(editing, line);
  const { save, isSaving, fault, dismissFault } = useSaving(editing, {
    ...context,
    onConflict: (conflict) => dialog.open(<FileConflictDialog {...conflict} />),
    onGone: (createAgain) => dialog.open(<FileGoneDialog editing={editing} onCreateAgain={createAgain} />),
  });
  const isNarrow = useWindowDimensions().width < 360;
  const finding = useToggle();
  const goToLine = (number: number) => post({ kind: 'goToLine', line: number, focus: true });
  const rewrite = (text: string) => post({ kind: 'rewrite', text });
  const isEditable = useHasHelper() && file?.isLocked === false;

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
    dismissFault();
  }

  const find = { icon: 'magnify', label: t('editor.find.open'), onPress: finding.turnOn } as const;
  const actions = file && (
    <>
      {!isNarrow && <IconButton {...find} />}
      {isEditable && (
        <Button label={t('common.save')} writes disabled={!isDirty} loading={isSaving} onPress={saveEdits} />
      )}
      <EditorMenu
        editing={editing}
        file={file}
        overflow={isNarrow && find}
        isDirty={isDirty}
        isSaving={isSaving}
        onGoToLine={goToLine}
        onRestore={(version) => save({ version })}
        onDiscard={discard}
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
      title={title ?? printable(nameOf(file?.path ?? path))}
      subtitle={isDirty ? t('editor.unsaved') : undefined}
      actions={actions}
      footer={footer}
    >
      {file && (
        <>
          {!isSaving && (
            <EditorNotice
              editing={editing}
              fault={fault}
              onGoToLine={goToLine}
              onDismiss={dismissFault}
              onDiscard={discard}
            />
          )}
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
            <Loaded query={loading} skeleton={<CodeSkeleton />}>
              {({ opened, draft }) =>
                opened.kind === 'undeclared' ? (
                  <EncodingQuestion {...opened} onDecoded={(decoded) => editing.start(decoded, draft)} />
                ) : (
                  opened.kind !== 'text' && <NotTextDetails {...opened} />
                )
              }
            </Loaded>
          </View>
        )}
      </View>
    </Screen>
  );
}

export function EditorScreen({ route: { params } }: ServerScreenProps<'Editor'>) {
  // The first file keeps the page that was preloaded. Any other gets an editor of its own.
  const [firstPath, setFirstPath] = useState(params.path);
  if (firstPath === '' && params.path !== '') setFirstPath(params.path);
  return <Editor key={params.path === firstPath ? '' : params.path} {...params} />;
}
