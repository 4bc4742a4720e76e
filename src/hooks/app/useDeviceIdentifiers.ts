import Constants from 'expo-constants';
import { useEffect } from 'react';

import { installationRecords } from '../../storage/installation';
import { useRecords, useStored } from './useRecords';
import { useServices } from './useRuntime';
import { useToast } from './useToast';

export function useDeviceIdentifiers() {
  const { crypto } = useServices();
  const toast = useToast();
  const records = useRecords(installationRecords);
  useEffect(
    () => void records.update('id', (id) => id ?? crypto.uuid()).catch(toast.failure),
    [records, crypto, toast],
  );

  return {
    version: Constants.expoConfig?.version,
    deviceName: Constants.deviceName,
    installationId: useStored(installationRecords, ({ id }) => id),
    launchId: Constants.sessionId,
  };
}
