import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {networkInterfaces} from 'node:os';
import {ARTNET_PORT} from '@/config/deviceKinds';
import type {UdpAddress, UdpTransport} from '@/types';
import {LOOPBACK_HOST} from '../addresses';
import {getDestinationError, type NetworkScope} from './loopbackGuard';

/** The address at which devices within `scope` reach this computer. */
export function getLocalHost({allowLan}: NetworkScope): string {
  if (!allowLan) {
    return LOOPBACK_HOST;
  }
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? LOOPBACK_HOST;
}

/**
 * The app binds ARTNET_PORT for poll replies. Bound on loopback or on all
 * interfaces, that socket would block an Art-Net listener on this computer, or
 * receive the ArtDmx packets addressed to it.
 */
function getBindAddress(port: number, scope: NetworkScope): UdpAddress {
  if (port !== ARTNET_PORT) {
    return {host: scope.allowLan ? '0.0.0.0' : LOOPBACK_HOST, port};
  }
  const host = getLocalHost(scope);
  return {host, port: host === LOOPBACK_HOST ? 0 : port};
}

/** Binds without address reuse, so that a port in use is an error. */
export async function bindUdpSocket({host, port}: UdpAddress) {
  const socket = createSocket({
    type: 'udp4',
    // Hosts are IPv4 addresses. The default lookup would defer each send until the caller yields.
    lookup: (address, _options, callback) => callback(null, address, 4),
  });
  const listening = once(socket, 'listening');
  try {
    socket.bind(port, host);
    await listening;
  } catch (error) {
    socket.close();
    throw error;
  }
  return socket;
}

export function createNodeUdp(scope: NetworkScope): UdpTransport {
  return {
    async openSocket({port, onPacket, onError}) {
      const socket = await bindUdpSocket(getBindAddress(port, scope));
      let isClosed = false;
      socket.on('error', onError);
      socket.on('message', (buffer, sender) =>
        onPacket({
          bytes: new Uint8Array(buffer),
          sender: {host: sender.address, port: sender.port},
          timestampMs: performance.now(),
        }),
      );
      return {
        send(bytes, destination, onSent) {
          const error = isClosed
            ? new Error('UDP socket is closed')
            : getDestinationError(destination.host, scope);
          if (error) {
            queueMicrotask(() => onSent(error));
            return;
          }
          // dgram can read the buffer asynchronously, so `bytes` is copied.
          const buffer = Buffer.from(bytes);
          socket.send(buffer, destination.port, destination.host, onSent);
        },
        close() {
          if (!isClosed) {
            isClosed = true;
            socket.close();
          }
        },
      };
    },
  };
}
