import noop from 'lodash/noop';
import {ARTNET_PORT} from '@/config/deviceKinds';
import type {UdpPacket, UdpSocket, UdpTransport, Unsubscribe} from '@/types';

/** The receive-only socket for poll replies broadcast to the Art-Net port. */
export function createArtnetListener(udp: UdpTransport) {
  const listeners = new Set<(packet: UdpPacket) => void>();
  let pendingSocket: Promise<UdpSocket | null> = Promise.resolve(null);

  async function replaceSocket(previousSocket: UdpSocket | null) {
    previousSocket?.close();
    if (listeners.size === 0) {
      return null;
    }
    const onPacket = (packet: UdpPacket) =>
      listeners.forEach(listener => listener(packet));
    // If another app holds the port, DMX is still sent, without node status.
    return udp
      .openSocket({port: ARTNET_PORT, onPacket, onError: noop})
      .catch(() => null);
  }

  function reconnect(): void {
    pendingSocket = pendingSocket.then(replaceSocket);
  }

  function subscribe(listener: (packet: UdpPacket) => void): Unsubscribe {
    listeners.add(listener);
    if (listeners.size === 1) {
      reconnect();
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        reconnect();
      }
    };
  }

  return {subscribe, reconnect};
}

export type ArtnetListener = ReturnType<typeof createArtnetListener>;
