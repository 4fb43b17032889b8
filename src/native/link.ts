import NetInfo from '@react-native-community/netinfo';
import isEqual from 'lodash/isEqual';
import type {LinkMonitor, LinkState} from '@/types';
import NativeLocalNetwork from './specs/NativeLocalNetwork';

const POLL_INTERVAL_MS = 2000;
const LINK_LOCAL_PREFIX = '169.254.';
// Counts as connected, so that a cue is never refused on a guess.
const UNKNOWN_STATE: LinkState = {isConnected: true, address: null};

function toLinkState(addresses: string[]): LinkState {
  const assignedAddress = addresses.find(
    address => !address.startsWith(LINK_LOCAL_PREFIX),
  );
  return {
    isConnected: addresses.length > 0,
    address: assignedAddress ?? addresses[0] ?? null,
  };
}

/**
 * NetInfo describes only the route to the internet. It misses the tablet's own
 * hotspot and a stage network with no router, so the state comes from the
 * interface list, which is read on each NetInfo event and polled in between.
 */
export function createLinkMonitor(): LinkMonitor {
  const listeners = new Set<(state: LinkState) => void>();
  let state = UNKNOWN_STATE;

  async function refreshState(): Promise<void> {
    const nextState = await NativeLocalNetwork.listAddresses().then(
      toLinkState,
      () => UNKNOWN_STATE,
    );
    if (!isEqual(nextState, state)) {
      state = nextState;
      listeners.forEach(listener => listener(nextState));
    }
  }

  // By default NetInfo probes an internet host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(refreshState);
  setInterval(refreshState, POLL_INTERVAL_MS);

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
