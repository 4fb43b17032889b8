import type {LinkState, Rig} from '@/types';
import type {RelayClient} from '../../relay/relayClient';
import type {PeripheralStore} from './peripheralStore';

const UNREACHABLE_MESSAGE = 'ENETUNREACH (Network is unreachable)';

/** Passes traffic to and from the relay while the stage's Wi-Fi switch is on. */
export function createVirtualWifi(
  relay: RelayClient,
  store: PeripheralStore,
): Pick<Rig, 'udp' | 'http' | 'link'> {
  const isWifiOn = () => store.getState().isWifiOn;
  const getLinkState = (): LinkState => ({
    isConnected: isWifiOn(),
    address: isWifiOn() ? relay.localHost : null,
  });

  return {
    udp: {
      async openSocket(options) {
        const socket = await relay.udp.openSocket({
          ...options,
          onPacket(packet) {
            if (isWifiOn()) {
              options.onPacket(packet);
            }
          },
        });
        return {
          send(bytes, destination, onSent) {
            if (isWifiOn()) {
              socket.send(bytes, destination, onSent);
            } else {
              queueMicrotask(() => onSent(new Error(UNREACHABLE_MESSAGE)));
            }
          },
          close: socket.close,
        };
      },
    },
    http: {
      sendRequest: request =>
        isWifiOn()
          ? relay.http.sendRequest(request)
          : {
              response: Promise.reject(new Error(UNREACHABLE_MESSAGE)),
              abort() {},
            },
    },
    link: {
      getState: getLinkState,
      subscribe: listener =>
        store.subscribe((state, previousState) => {
          if (state.isWifiOn !== previousState.isWifiOn) {
            listener(getLinkState());
          }
        }),
    },
  };
}
