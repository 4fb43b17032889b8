import dgram from 'react-native-udp';
import type {UdpSocket, UdpSocketOptions, UdpTransport} from '@/types';

interface RemoteInfo {
  address: string;
  port: number;
  /** Native arrival time, in milliseconds. */
  ts: number;
}

/** Android reports errors as plain objects. */
interface SocketError {
  message: string;
}

/** The library's types inherit `on` from Node's, which the app does not load. */
interface EmittingSocket extends InstanceType<typeof dgram.Socket> {
  on(event: 'listening', listener: () => void): this;
  on(event: 'error', listener: (error: SocketError) => void): this;
  on(
    event: 'message',
    listener: (message: Uint8Array, remote: RemoteInfo) => void,
  ): this;
}

function openSocket({
  port,
  onPacket,
  onError,
}: UdpSocketOptions): Promise<UdpSocket> {
  // iOS enables reuse for any value, including false. Android always enables it.
  const socket = dgram.createSocket(
    port === 0 ? {type: 'udp4'} : {type: 'udp4', reusePort: true},
  ) as EmittingSocket;
  const boundSocket: UdpSocket = {
    send(bytes, destination, onSent) {
      // The library would send to loopback and report success.
      if (destination.host === '') {
        onSent(new Error('destination.host is empty'));
        return;
      }
      socket.send(
        bytes,
        0,
        bytes.length,
        destination.port,
        destination.host,
        error => onSent(error ? new Error(error.message) : null),
      );
    },
    close: () => socket.close(),
  };

  socket.on('message', (message, remote) =>
    onPacket({
      // A plain array: Buffer's slice() shares memory where Uint8Array's copies.
      bytes: new Uint8Array(message),
      sender: {host: remote.address, port: remote.port},
      timestampMs: remote.ts,
    }),
  );

  return new Promise((resolve, reject) => {
    let state: 'binding' | 'bound' | 'failed' = 'binding';
    socket.on('listening', () => {
      state = 'bound';
      resolve(boundSocket);
    });
    socket.on('error', ({message}) => {
      if (state === 'bound') {
        onError(new Error(message));
      } else if (state === 'binding') {
        state = 'failed';
        socket.close();
        reject(new Error(message));
      }
    });
    socket.bind(port);
  });
}

export function createUdpTransport(): UdpTransport {
  return {openSocket};
}
