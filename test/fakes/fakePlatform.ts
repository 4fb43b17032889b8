import {createEmitter} from './fakeSupport';

export function createFakeKeys() {
  const keyEvents = createEmitter();
  const connections = createEmitter();

  function emitKey(key, action, fields = {}) {
    const defaults = {isRepeat: false, isTextInputFocused: false};
    keyEvents.emit({key, action, ...defaults, ...fields});
  }

  return {
    subscribe: keyEvents.subscribe,
    subscribeToConnections: connections.subscribe,

    emitKey,
    emitConnection: connections.emit,
    pressKey(key, fields) {
      emitKey(key, 'down', fields);
      emitKey(key, 'up', fields);
    },
  };
}

export function createFakeLink() {
  const changes = createEmitter();
  let state = {isConnected: true, address: '127.0.0.1'};
  return {
    getState: () => state,
    subscribe: changes.subscribe,

    setConnected(isConnected) {
      state = {isConnected, address: isConnected ? '127.0.0.1' : null};
      changes.emit(state);
    },
  };
}

export function createFakeSecrets() {
  const values = new Map();
  return {
    readSecret: async key => values.get(key) ?? null,
    async writeSecret(key, secret) {
      values.set(key, secret);
    },
    async deleteSecret(key) {
      values.delete(key);
    },

    values,
  };
}

export function createFakePermissions() {
  const permissions = {
    async requestBluetooth() {
      permissions.bluetoothRequestCount += 1;
      return permissions.isBluetoothGranted;
    },
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },

    isBluetoothGranted: true,
    bluetoothRequestCount: 0,
    settingsOpenCount: 0,
  };
  return permissions;
}

export function createFakeLifecycle() {
  const foregroundEvents = createEmitter();
  const lifecycle = {
    subscribeToForeground: foregroundEvents.subscribe,
    setKeepAwake(isEnabled) {
      lifecycle.isKeptAwake = isEnabled;
    },

    isKeptAwake: false,
    emitForeground: foregroundEvents.emit,
  };
  return lifecycle;
}
