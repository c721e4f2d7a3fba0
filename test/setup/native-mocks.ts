jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-symbols', () => ({ SymbolView: () => null }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `rosemary://${path}`,
  getLinkingURL: () => null,
  addEventListener: (_eventName, listener) =>
    jest.requireActual('react-native').DeviceEventEmitter.addListener('url', listener),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual('@test/mocks/app-state.mock').appStateMock,
}));

// The test renderer creates no native views, so they have no handles.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: () => 1,
  sendAccessibilityEvent: jest.fn(),
}));
