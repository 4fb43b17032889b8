import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import {DEVICE_KIND_INFO, DEVICE_KINDS} from '@/config/deviceKinds';
import type {
  ConnectionState,
  Device,
  DeviceController,
  Id,
  LinkState,
  LogEvent,
  OutputRouter,
  RecordMap,
  RemoteAction,
  RemoteBinding,
  Unsubscribe,
} from '@/types';
import {createBleConnector} from './ble/connector';
import {createBluetoothPermission} from './ble/permission';
import {createBleScanner} from './ble/scanner';
import {createConnectionTracker} from './connectionState';
import {createDeviceController} from './deviceController';
import {createDevicePools, listSessions} from './devicePools';
import {listenToKeyboards} from './remotes/keyboardInput';
import {createPressDispatcher} from './remotes/pressDispatcher';
import {createOutputRouter} from './router';
import {createSendLog} from './sendLog';
import type {ServiceContext} from './session';
import {createArtnetListener} from './udp/artnetListener';

const [NETWORK_KINDS, LOCAL_KINDS] = partition(
  DEVICE_KINDS,
  kind => DEVICE_KIND_INFO[kind].defaultPort !== null,
);

interface ServicesOptions extends ServiceContext {
  onLogEvent(event: LogEvent): void;
  onConnectionChange(state: ConnectionState): void;
  onRemoteAction(action: RemoteAction): void;
  /** An Art-Net node's Test also starts DMX output, which the engine owns. */
  onArtnetTest(): void;
}

export interface Services {
  outputs: OutputRouter;
  devices: DeviceController;
  setDevices(
    devices: RecordMap<Device>,
    remoteBindings: RecordMap<RemoteBinding>,
  ): void;
  /** Devices are opened, polled and listened to only while a show is open. */
  setActive(isShowOpen: boolean): void;
}

export function createServices(options: ServicesOptions): Services {
  const {rig, scheduler} = options;
  let devices: RecordMap<Device> = {};
  let linkState: LinkState | null = null;
  let subscriptions: Unsubscribe[] = [];
  let isActive = false;

  const connection = createConnectionTracker(options.onConnectionChange);
  const log = createSendLog({
    clock: rig.clock,
    getDeviceName: deviceId => devices[deviceId]?.name,
    onLogEvent: options.onLogEvent,
  });
  const permission = createBluetoothPermission({
    permissions: rig.permissions,
    onDeniedChange: connection.setBluetoothDenied,
  });
  const scanner = createBleScanner({rig, scheduler, permission});
  const connector = createBleConnector({rig, scheduler, permission});
  const artnetListener = createArtnetListener(rig.udp);
  const dispatcher = createPressDispatcher(options.onRemoteAction);
  const context = {rig, scheduler, connection, log, scanner, dispatcher};
  const pools = createDevicePools({...context, artnetListener, connector});
  const controller = createDeviceController({
    ...context,
    pools,
    recheckPermissions: reconnectAllDevices,
    onArtnetTest: options.onArtnetTest,
  });

  function syncSessions(): void {
    for (const pool of Object.values(pools)) {
      pool.syncDevices(isActive ? devices : {});
    }
  }

  function getKeyboardDeviceIds(): Id[] {
    return [...pools.remote.sessions.keys()].filter(
      deviceId => devices[deviceId].bleId === null,
    );
  }

  /** iOS sockets stop receiving after a screen lock or a change of network. */
  function reconnectNetworkDevices(): void {
    linkState = rig.link.getState();
    connection.resetNetwork(linkState.isConnected);
    artnetListener.reconnect();
    listSessions(pools, NETWORK_KINDS).forEach(session =>
      session.reconnect?.(),
    );
  }

  function reconnectAllDevices(): void {
    permission.recheck();
    scanner.ensureScanning();
    reconnectNetworkDevices();
    listSessions(pools, LOCAL_KINDS).forEach(session => session.reconnect?.());
  }

  function handleLinkChange(state: LinkState): void {
    if (!isEqual(state, linkState)) {
      reconnectNetworkDevices();
    }
  }

  return {
    outputs: createOutputRouter({clock: rig.clock, pools, log}),
    devices: controller,
    setDevices(nextDevices, remoteBindings) {
      dispatcher.setBindings(remoteBindings);
      if (nextDevices !== devices) {
        devices = nextDevices;
        syncSessions();
      }
    },
    setActive(isShowOpen) {
      if (isShowOpen === isActive) {
        return;
      }
      isActive = isShowOpen;
      if (isActive) {
        reconnectNetworkDevices();
        subscriptions = [
          rig.link.subscribe(handleLinkChange),
          rig.lifecycle.subscribeToForeground(reconnectAllDevices),
          listenToKeyboards({...context, getKeyboardDeviceIds}),
        ];
      } else {
        subscriptions.forEach(unsubscribe => unsubscribe());
      }
      syncSessions();
    },
  };
}
