import { registerRootComponent, requireNativeModule } from 'expo';

import { createApp } from './src/App';
import { createNativeTransport } from './src/device/nativeTransport';
import { PANEL_LINK, type PanelLink } from './src/device/panelLink';
import { createPhoneServices } from './src/device/phoneServices';

const transport = createNativeTransport(requireNativeModule<PanelLink>(PANEL_LINK));

registerRootComponent(createApp(createPhoneServices(transport)));
