import type {Unsubscribe} from '@/types/result';
import type {Alarm, Clock} from '@/types/time';
import type {AudioDriver} from './audio';
import type {HttpClient, LinkMonitor, UdpTransport} from './network';
import type {BleDriver, KeyEventSource, MidiDriver} from './peripherals';
import type {
  FileAccess,
  KeyValueStore,
  KeyValueStoreName,
  SecretStore,
} from './storage';

export * from './audio';
export * from './network';
export * from './peripherals';
export * from './storage';

export interface PermissionGateway {
  /** Prompts if the user has not decided yet. Resolves to whether access is granted. */
  requestBluetooth(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
}

/** Every platform dependency of the app. Each entry point provides its own. */
export interface Rig {
  clock: Clock;
  alarm: Alarm;
  openKeyValueStore(name: KeyValueStoreName): KeyValueStore;
  secrets: SecretStore;
  files: FileAccess;
  udp: UdpTransport;
  http: HttpClient;
  link: LinkMonitor;
  audio: AudioDriver;
  midi: MidiDriver;
  ble: BleDriver;
  keys: KeyEventSource;
  permissions: PermissionGateway;
  lifecycle: AppLifecycle;
}
