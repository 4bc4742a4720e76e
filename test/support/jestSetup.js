const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 30_000 });

// Replies come over real sockets at any moment, so React must not expect each update inside act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

// FlashList's set-up gives lists a size, but also swaps the list for an export that this release lacks.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

// Phones have no Buffer. Where it finds one, this library takes Expo's UTF-8-only TextDecoder for Node's.
const { Buffer: nodeBuffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/utf16.js');
require('@exodus/bytes/base64.js');
globalThis.Buffer = nodeBuffer;
