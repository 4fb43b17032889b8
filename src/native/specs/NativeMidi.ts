import {TurboModuleRegistry} from 'react-native';
import type {CodegenTypes, TurboModule} from 'react-native';

type NativeMidiPort = {id: string; name: string};

export interface Spec extends TurboModule {
  listPorts(): Promise<NativeMidiPort[]>;
  openPort(portId: string): Promise<void>;
  sendBytes(portId: string, bytes: number[]): Promise<void>;
  /** Starts `onPortsChanged` events. Call once. */
  startObservingPorts(): void;
  readonly onPortsChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LimecueMidi');
