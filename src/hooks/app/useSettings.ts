import { defaultSettings, SETTINGS_ID, settingsRecords, type Settings } from '../../storage/settings';
import { useRecords, useStored } from './useRecords';
import { useToast } from './useToast';

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useStored(settingsRecords, (records) => (records[SETTINGS_ID] ?? defaultSettings)[name]);

export function useSaveSettings() {
  const settings = useRecords(settingsRecords);
  const toast = useToast();
  return (news: Partial<Settings>) =>
    settings
      .update(SETTINGS_ID, (current = defaultSettings) => ({ ...current, ...news }))
      .catch(toast.failure);
}
