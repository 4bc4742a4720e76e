import { TurboModuleRegistry } from 'react-native';

interface SourceCode {
  getConstants(): { scriptURL: string };
}

/** The host and port that the bundle came from. Expo's `hostUri` is absent in a development build. */
export function metroAddress() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
  return new URL(scriptURL).host;
}
