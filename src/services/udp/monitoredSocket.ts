import {SEND_TIMEOUT_MS} from '@/config/limits';
import {
  createFailure,
  createSentOutcome,
  describeError,
  type Failure,
} from '@/services/outcomes';
import type {SendOutcome, ServiceContext} from '@/services/session';
import {scheduleTimeout} from '@/services/timers';
import type {CancelTimer, UdpAddress, UdpPacket, UdpSocket} from '@/types';

/** iOS reports neither cause: the send's callback just never comes. */
export const SEND_BLOCKED = createFailure(
  'Timed out after 1 s. There is no route to it, or local network access is turned off.',
);
const SEND_REFUSED = createFailure(
  'The network refused the message. Check the address.',
);
const SOCKET_FAILED = createFailure('The network connection failed.');

interface MonitoredSocketOptions extends ServiceContext {
  destination: UdpAddress;
  onReady(): void;
  onPacket(packet: UdpPacket): void;
  /** The socket has closed itself. Not called after `close`. */
  onBroken(failure: Failure): void;
  /** Follows each send's own callback. Not called after `close`. */
  onSendResult(outcome: SendOutcome): void;
}

interface InFlightSend {
  sentAtMs: number;
  onResult(outcome: SendOutcome): void;
}

/** A socket on which the bind and every send get a result within the timeout. */
export function openMonitoredSocket(options: MonitoredSocketOptions) {
  const {rig, destination} = options;
  // Ordered oldest first, so that one timer covers every send.
  const inFlightSends = new Set<InFlightSend>();
  const onError = () => fail(SOCKET_FAILED);
  const cancelBindTimeout = scheduleTimeout(
    options,
    rig.clock.now() + SEND_TIMEOUT_MS,
    onError,
  );
  let cancelSendTimeout: CancelTimer | null = null;
  let socket: UdpSocket | null = null;
  let isClosing = false;

  function watchOldestSend(): void {
    if (cancelSendTimeout || inFlightSends.size === 0) {
      return;
    }
    const [oldestSend] = inFlightSends;
    const deadlineMs = oldestSend.sentAtMs + SEND_TIMEOUT_MS;
    cancelSendTimeout = scheduleTimeout(options, deadlineMs, () => {
      cancelSendTimeout = null;
      if (inFlightSends.has(oldestSend)) {
        fail(SEND_BLOCKED);
      } else {
        watchOldestSend();
      }
    });
  }

  function settleSend(inFlightSend: InFlightSend, outcome: SendOutcome): void {
    if (inFlightSends.delete(inFlightSend)) {
      inFlightSend.onResult(outcome);
      if (isClosing) {
        close();
      } else {
        options.onSendResult(outcome);
      }
    }
  }

  function fail(failure: Failure): void {
    if (!isClosing) {
      close();
      options.onBroken(failure);
    }
    inFlightSends.forEach(inFlightSend => settleSend(inFlightSend, failure));
  }

  /** Closes the socket once no send is in flight. */
  function close(): void {
    isClosing = true;
    cancelBindTimeout();
    if (inFlightSends.size === 0) {
      cancelSendTimeout?.();
      socket?.close();
      socket = null;
    }
  }

  /** Requires `isReady()`. */
  function send(bytes: Uint8Array, onResult: InFlightSend['onResult']): void {
    const inFlightSend = {sentAtMs: rig.clock.now(), onResult};
    inFlightSends.add(inFlightSend);
    try {
      socket?.send(bytes, destination, error =>
        settleSend(
          inFlightSend,
          error
            ? describeError(error, SEND_REFUSED)
            : createSentOutcome(inFlightSend.sentAtMs),
        ),
      );
    } catch {
      fail(SOCKET_FAILED);
    }
    watchOldestSend();
  }

  function handleBind(boundSocket: UdpSocket): void {
    socket = boundSocket;
    cancelBindTimeout();
    if (isClosing) {
      close();
    } else {
      options.onReady();
    }
  }

  rig.udp
    .openSocket({port: 0, onPacket: options.onPacket, onError})
    .then(handleBind, onError);

  return {send, close, isReady: () => socket !== null};
}

export type MonitoredSocket = ReturnType<typeof openMonitoredSocket>;
