import { requireOptionalNativeModule } from 'expo';

import { createNativeTransport } from '../src/device/nativeTransport';
import { PANEL_LINK, type PanelLink } from '../src/device/panelLink';
import { createPhoneServices } from '../src/device/phoneServices';
import { expoFetchTransport } from './transport/expoFetchTransport';

/** A development build has our native module; Expo Go does not. */
export function createDevPhoneServices() {
  const link = requireOptionalNativeModule<PanelLink>(PANEL_LINK);
  return createPhoneServices(link ? createNativeTransport(link) : expoFetchTransport);
}
