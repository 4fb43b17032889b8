import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** IPv4 addresses of the broadcast interfaces that are up: Wi-Fi, hotspot and Ethernet. */
  listAddresses(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LimecueLocalNetwork');
