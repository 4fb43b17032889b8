// Fakes only the compiled side of each library, so that its JavaScript runs unchanged.
import {NativeModules} from 'react-native';
import {version as nitroVersion} from 'react-native-nitro-modules/package.json';
import {installFakeAudioBindings} from './fakeAudioBindings';

// A worker runtime is a second Hermes instance, so worklets run in this one instead.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  scheduleOnRuntime: jest.fn((runtime, worklet, ...args) => worklet(...args)),
  scheduleOnRN: (callback, ...args) => callback(...args),
}));

function createAsyncMethods(...names) {
  return Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));
}

/** A TurboModule event property, with `emit` added for tests. */
function createEventProperty() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  }
  subscribe.emit = event => listeners.forEach(listener => listener(event));
  return subscribe;
}

const EMITTER_METHODS = ['addListener', 'removeListeners'];

global.NitroModulesProxy = {
  version: nitroVersion,
  box: value => ({unbox: () => value}),
  createHybridObject: jest.fn(),
};

Object.assign(NativeModules, {
  AudioAPIModule: {
    install: installFakeAudioBindings,
    getDevicePreferredSampleRate: () => 48000,
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
  },
  BlePlx: {
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    ...createAsyncMethods(
      ...EMITTER_METHODS,
      'createClient',
      'state',
      'startDeviceScan',
      'stopDeviceScan',
      'connectToDevice',
      'cancelDeviceConnection',
      'discoverAllServicesAndCharacteristicsForDevice',
      'servicesForDevice',
      'characteristicsForService',
      'writeCharacteristic',
    ),
  },
  LimecueKeys: {
    captureKeys: jest.fn(),
    onKey: createEventProperty(),
    onKeyboardConnected: createEventProperty(),
  },
  LimecueLocalNetwork: {listAddresses: jest.fn(async () => [])},
  LimecueMidi: {
    ...createAsyncMethods('openPort', 'sendBytes'),
    listPorts: jest.fn(async () => []),
    startObservingPorts: jest.fn(),
    onPortsChanged: createEventProperty(),
  },
  PermissionsAndroid: createAsyncMethods(
    'checkPermission',
    'requestMultiplePermissions',
  ),
  ReactNativeFs: {
    getConstants: () => ({
      CachesDirectoryPath: '/app data/caches',
      DocumentDirectoryPath: '/app data/documents',
    }),
    readDir: jest.fn(async () => []),
    ...createAsyncMethods(
      'mkdir',
      'moveFile',
      'readFile',
      'unlink',
      'writeFile',
    ),
  },
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  RNCNetInfo: {
    ...createAsyncMethods(...EMITTER_METHODS, 'configure'),
    getCurrentState: jest.fn(async () => ({type: 'wifi', isConnected: true})),
  },
  RNDocumentPicker: createAsyncMethods(
    'pick',
    'keepLocalCopy',
    'writeDocuments',
  ),
  RNKeychainManager: createAsyncMethods(
    'getGenericPasswordForOptions',
    'setGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
  ),
  UdpSockets: {
    createSocket: jest.fn(),
    bind: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
  },
});
