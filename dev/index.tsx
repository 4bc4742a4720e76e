import { registerRootComponent } from 'expo';
import { useEffect, useState, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { createApp } from '../src/App';
import type { Services } from '../src/device/services';
import { createBrowserServices } from './browser/browserServices';
import { seedDemoFleet } from './demo/seedDemoFleet';
import { metroAddress } from './metroAddress';
import { createDevPhoneServices } from './phoneServices';

/** `devAddress` is the host and port that the app was loaded from; the demo panels run beside it. */
function createDemoApp(services: Services, devAddress: string) {
  const seeded = seedDemoFleet(services, devAddress).then(() => ({ App: createApp(services) }));
  return function DemoApp() {
    const [ready, setReady] = useState<{ App: ComponentType }>();
    useEffect(() => void seeded.then(setReady), []);
    return ready ? <ready.App /> : null;
  };
}

function createDevApp() {
  if (Platform.OS !== 'web') {
    return createDemoApp(createDevPhoneServices(), metroAddress());
  }
  return new URLSearchParams(location.search).has('fresh')
    ? createApp(createBrowserServices(sessionStorage))
    : createDemoApp(createBrowserServices(localStorage), `127.0.0.1:${location.port}`);
}

registerRootComponent(createDevApp());
