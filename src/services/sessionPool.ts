import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import type {Device, DeviceKind, Id, RecordMap} from '@/types';
import type {ConnectionTracker} from './connectionState';
import type {SendLog} from './sendLog';
import type {DeviceContext, DeviceSession, ServiceContext} from './session';

export interface PoolContext extends ServiceContext {
  connection: ConnectionTracker;
  log: SendLog;
}

export interface SessionPool<Session extends DeviceSession> {
  readonly sessions: ReadonlyMap<Id, Session>;
  /** Opens, replaces and closes sessions to match `devices`. */
  syncDevices(devices: RecordMap<Device>): void;
}

/** Keeps one open session for each device of `kind`. */
export function createSessionPool<Session extends DeviceSession>(
  {rig, scheduler, connection, log}: PoolContext,
  kind: DeviceKind,
  openSession: (context: DeviceContext) => Session,
): SessionPool<Session> {
  const sessions = new Map<Id, Session>();
  const openDevices = new Map<Id, Device>();

  function createContext(device: Device): DeviceContext {
    const isOpen = () => openDevices.get(device.id) === device;
    return {
      rig,
      scheduler,
      device,
      setHealth(status, message = '') {
        if (isOpen()) {
          connection.setHealth(device.id, {status, message});
        }
      },
      setNetworkBlocked(isBlocked) {
        if (isOpen()) {
          connection.setNetworkBlocked(device.id, isBlocked);
        }
      },
      logResult: result => log.logDeviceResult(device.id, result),
    };
  }

  function syncDevices(devices: RecordMap<Device>): void {
    for (const [deviceId, openDevice] of openDevices) {
      if (!isEqual(omit(openDevice, 'name'), omit(devices[deviceId], 'name'))) {
        openDevices.delete(deviceId);
        sessions.get(deviceId)?.close();
        sessions.delete(deviceId);
        connection.removeDevice(deviceId);
      }
    }
    for (const device of Object.values(devices)) {
      if (device.kind === kind && !openDevices.has(device.id)) {
        // A copy, so that its identity tells this session from an earlier one.
        const openDevice = {...device};
        openDevices.set(device.id, openDevice);
        sessions.set(device.id, openSession(createContext(openDevice)));
      }
    }
  }

  return {sessions, syncDevices};
}
