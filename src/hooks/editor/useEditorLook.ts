import { defaultEditorLook, editorLookRecords, type EditorLook } from '../../storage/editorLook';
import { SETTINGS_ID } from '../../storage/settings';
import { useRecords, useStored } from '../app/useRecords';
import { useToast } from '../app/useToast';

/** Wrapping and text size, which hold for every file. */
export function useEditorLook() {
  const records = useRecords(editorLookRecords);
  const look = useStored(editorLookRecords, (stored) => stored[SETTINGS_ID] ?? defaultEditorLook);
  const toast = useToast();
  const change = (news: Partial<EditorLook>) =>
    records.put(SETTINGS_ID, { ...look, ...news }).catch(toast.failure);
  return { ...look, change };
}
