import type {Unsubscribe} from '@/types/result';

export interface MidiPort {
  /** Stable across replugging. */
  id: string;
  name: string;
}

export interface MidiDriver {
  listPorts(): Promise<MidiPort[]>;
  /** Idempotent. A port must be opened again after it is replugged. */
  openPort(portId: string): Promise<void>;
  /** Keeps call order per port. Rejects if the port is not open. */
  sendBytes(portId: string, bytes: Uint8Array): Promise<void>;
  subscribeToPortChanges(listener: () => void): Unsubscribe;
}

export interface BleAdvertisement {
  bleId: string;
  name: string | null;
  rssi: number | null;
  /** Keyed by lower-case 128-bit service UUID. */
  serviceData: Readonly<Record<string, Uint8Array>>;
}

/** UUIDs are lower-case and 128-bit. */
export interface BleCharacteristic {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface BleConnection {
  readonly writableCharacteristics: readonly BleCharacteristic[];
  readonly maxWriteByteCount: number;
  writeBytes(target: BleCharacteristic, bytes: Uint8Array): Promise<void>;
  disconnect(): void;
}

export interface BleConnectOptions {
  bleId: string;
  timeoutMs: number;
  onDisconnect(): void;
}

export interface BleDriver {
  /** A second scan replaces the first. The scan is unfiltered and reports duplicates. */
  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: Error) => void,
  ): void;
  stopScan(): void;
  /** Connects and discovers services. Callers connect one device at a time. */
  connect(options: BleConnectOptions): Promise<BleConnection>;
}

export interface KeyEvent {
  /** A W3C `KeyboardEvent.code` name, e.g. "Space", "PageDown" or "KeyB". */
  key: string;
  action: 'down' | 'up';
  isRepeat: boolean;
  isTextInputFocused: boolean;
}

export interface KeyEventSource {
  subscribe(listener: (event: KeyEvent) => void): Unsubscribe;
  /** Reports that a keyboard has connected. It may then deliver buffered presses. */
  subscribeToConnections(listener: () => void): Unsubscribe;
}
