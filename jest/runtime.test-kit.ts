// Gives the app the globals that a phone has, in place of Node's fuller ones.
import { WebSocket } from 'ws';
import './network.test-kit';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: jest.requireActual('./network.test-kit').nativeNetworking,
}));

// Native views become plain host components, without the warning that Metro has not generated them.
jest.mock('react-native/Libraries/Utilities/codegenNativeComponent', () => ({
  __esModule: true,
  default: name => jest.requireActual('react-native').requireNativeComponent(name),
}));

// React Native's preset has a stand-in only for the other of its two animation modules.
jest.mock('react-native/Libraries/Animated/shouldUseTurboAnimatedModule', () => () => false);

export const sockets = [];

const fromReactNative = path => jest.requireActual(`react-native/Libraries/${path}`);
const { URL, URLSearchParams } = fromReactNative('Blob/URL');

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$registerCallableModule() {},
  URL,
  URLSearchParams,
  FormData: fromReactNative('Network/FormData').default,
  XMLHttpRequest: fromReactNative('Network/XMLHttpRequest').default,
  WebSocket: class extends WebSocket {
    constructor(url) {
      super(url);
      sockets.push(this.on('error', () => {}));
    }
  },
});
delete globalThis.crypto;
delete Intl.Segmenter;
delete Array.prototype.toSorted;
