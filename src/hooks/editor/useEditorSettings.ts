import {
  defaultEditorSettings,
  editorSettingsRecords,
  type EditorSettings,
} from '../../storage/editorSettings';
import { SETTINGS_ID } from '../../storage/settings';
import { useRecords, useStored } from '../app/useRecords';
import { useToast } from '../app/useToast';

/** Wrapping and text size, which hold for every file. */
export function useEditorSettings() {
  const records = useRecords(editorSettingsRecords);
  const settings = useStored(editorSettingsRecords, (stored) => stored[SETTINGS_ID] ?? defaultEditorSettings);
  const toast = useToast();
  const change = (news: Partial<EditorSettings>) =>
    records.put(SETTINGS_ID, { ...settings, ...news }).catch(toast.failure);
  return { ...settings, change };
}
