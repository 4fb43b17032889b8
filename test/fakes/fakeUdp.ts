/**
 * A UdpTransport with the faults of react-native-udp. The 'silent' outcome is
 * iOS's send error: no callback, and the socket is dead from then on. A
 * `delayMs` that varies reorders concurrent sends, as Android does.
 */
export function createFakeUdp({clock, scheduler}) {
  const sockets = new Set();
  const sentPackets = [];
  const deliveredPackets = [];
  const peerByPort = new Map();
  const behaviorByPort = new Map();
  const busyPorts = new Set();

  function receivePacket(socket, bytes, sender) {
    if (sockets.has(socket) && !socket.isDead) {
      socket.onPacket({bytes, sender, timestampMs: clock.now()});
    }
  }

  function deliverPacket(socket, packet) {
    const {bytes, host, port} = packet;
    deliveredPackets.push({...packet, atMs: clock.now()});
    const reply = peerByPort.get(port)?.(bytes);
    if (reply) {
      receivePacket(socket, reply, {host, port});
    }
  }

  function sendPacket(socket, bytes, destination, onSent) {
    if (!sockets.has(socket)) {
      throw new Error('Socket is closed');
    }
    const {outcome, delayMs = 0} =
      behaviorByPort.get(destination.port) ?? behaviorByPort.get('any') ?? {};
    const packet = {bytes: bytes.slice(), ...destination, atMs: clock.now()};
    sentPackets.push(packet);
    socket.isDead ||= outcome === 'silent';
    if (socket.isDead) {
      return;
    }
    scheduler.scheduleAfter(
      typeof delayMs === 'function' ? delayMs() : delayMs,
      () => {
        if (!sockets.has(socket)) {
          return;
        }
        if (outcome === 'fail') {
          onSent(new Error('sendto failed: ENETUNREACH'));
        } else {
          deliverPacket(socket, packet);
          onSent(null);
        }
      },
    );
  }

  return {
    async openSocket({port, onPacket}) {
      if (busyPorts.has(port)) {
        throw new Error(`bind failed: EADDRINUSE, port ${port}`);
      }
      const socket = {port, onPacket, isDead: false};
      sockets.add(socket);
      return {
        send: (...args) => sendPacket(socket, ...args),
        close: () => sockets.delete(socket),
      };
    },

    /** `{bytes, host, port, atMs}` for each call of `send`. */
    sentPackets,
    /** The packets that reached the network, in the order of arrival. */
    deliveredPackets,
    busyPorts,
    getOpenSocketCount: () => sockets.size,
    /** See `createResponder`. `delayMs` may also be a function. */
    setBehavior(behavior, port = 'any') {
      behaviorByPort.set(port, behavior);
    },
    /** `handlePacket(bytes)` may return a reply. */
    setPeer: (port, handlePacket) => peerByPort.set(port, handlePacket),
    /** Delivers `bytes` to the app's sockets that are bound to `port`. */
    emitPacket(port, bytes, sender = {host: '127.0.0.1', port: 50000}) {
      [...sockets]
        .filter(socket => socket.port === port)
        .forEach(socket => receivePacket(socket, bytes, sender));
    },
    /** What a screen lock does on iOS. */
    invalidateSockets() {
      sockets.forEach(socket => Object.assign(socket, {isDead: true}));
    },
  };
}
