import noop from 'lodash/noop';
import {getDeviceAddress} from '@/services/deviceAddress';
import {type Failure, NO_ADDRESS, NO_LINK} from '@/services/outcomes';
import type {DeviceContext, SendOutcome} from '@/services/session';
import {createBackoff} from '@/services/timers';
import type {SendResult, UdpPacket} from '@/types';
import {
  type MonitoredSocket,
  openMonitoredSocket,
  SEND_BLOCKED,
} from './monitoredSocket';
import {createRepeatLog} from './repeatLog';
import {
  createSendQueue,
  type PacketExpiry,
  type PacketKind,
  type QueuedPacket,
  type SendQueue,
} from './sendQueue';

const REOPEN_DELAYS_MS = [0, 250, 500, 1000];

/** Packets of one stream keep their order. Streams do not wait for each other. */
export interface UdpStream {
  /** Is tried even during the back-off. The caller logs the outcome. */
  sendCue(
    kind: PacketKind,
    bytes: Uint8Array,
    expiry?: PacketExpiry,
  ): Promise<SendOutcome>;
  /** Is logged only when such packets begin to fail and when they recover. */
  sendRepeat(kind: PacketKind, bytes: Uint8Array): void;
  /** Affects only the device's health. */
  sendUnlogged(kind: PacketKind, bytes: Uint8Array): void;
  expireQueuedPackets(expiry: PacketExpiry): void;
}

interface UdpChannelOptions {
  context: DeviceContext;
  /** Called for packets from the device's own host. */
  onPacket?(bytes: Uint8Array): void;
  /** `failure` is null once sending works again. */
  onFailureChange(failure: SendResult | null): void;
}

/** One device's socket, reopened whenever it breaks. Call `reconnect` to start. */
export function createUdpChannel(options: UdpChannelOptions) {
  const {context} = options;
  const {rig, scheduler} = context;
  const destination = getDeviceAddress(context.device);
  const queues: SendQueue[] = [];
  const backoff = createBackoff(scheduler, REOPEN_DELAYS_MS, openSocket);
  const repeatLog = createRepeatLog(context);
  let socket: MonitoredSocket | null = null;
  let currentFailure: SendResult | null = null;
  let isClosing = false;

  function setFailure(failure: SendResult | null): void {
    if (failure !== currentFailure) {
      currentFailure = failure;
      options.onFailureChange(failure);
    }
  }

  function failQueuedPackets(failure: Failure): void {
    queues.forEach(queue => queue.failAll(failure));
  }

  function handleBrokenSocket(failure: Failure): void {
    socket = null;
    if (!isClosing) {
      backoff.scheduleRetry();
    }
    if (failure === SEND_BLOCKED) {
      context.setNetworkBlocked(true);
    }
    setFailure(failure);
    failQueuedPackets(failure);
  }

  function handlePacket({bytes, sender}: UdpPacket): void {
    if (!isClosing && sender.host === destination?.host) {
      options.onPacket?.(bytes);
    }
  }

  function openSocket(): void {
    backoff.cancelRetry();
    if (!destination || !rig.link.getState().isConnected) {
      const failure = destination ? NO_LINK : NO_ADDRESS;
      setFailure(failure);
      failQueuedPackets(failure);
      return;
    }
    socket = openMonitoredSocket({
      rig,
      scheduler,
      destination,
      onReady: () => queues.forEach(queue => queue.flush()),
      onPacket: handlePacket,
      onBroken: handleBrokenSocket,
      onSendResult: recordOutcome,
    });
  }

  function recordOutcome(outcome: SendOutcome): void {
    if (outcome.ok) {
      backoff.resetDelay();
      context.setNetworkBlocked(false);
    }
    setFailure(outcome.ok ? null : outcome);
    if (isClosing) {
      close();
    }
  }

  function closeSocket(): void {
    socket?.close();
    socket = null;
  }

  /** Closes the socket once the queued packets have been sent. */
  function close(): void {
    isClosing = true;
    backoff.cancelRetry();
    if (queues.every(queue => queue.isEmpty())) {
      closeSocket();
    }
  }

  function reconnect(): void {
    closeSocket();
    backoff.resetDelay();
    openSocket();
    if (socket) {
      setFailure(null);
    }
  }

  function createStream(): UdpStream {
    const queue = createSendQueue({rig, scheduler, getSocket: () => socket});
    queues.push(queue);

    function submit(packet: QueuedPacket): void {
      if (!socket && currentFailure) {
        packet.onResult(currentFailure);
      } else {
        queue.enqueue(packet);
      }
    }

    return {
      sendCue(kind, bytes, expiry) {
        if (!socket) {
          openSocket();
        }
        return new Promise(resolve => {
          function onResult(outcome: SendOutcome): void {
            repeatLog.recordCueResult(outcome);
            resolve(outcome);
          }
          submit({kind, bytes, expiry, onResult});
        });
      },
      sendRepeat: (kind, bytes) =>
        submit({kind, bytes, onResult: repeatLog.recordRepeatResult}),
      sendUnlogged: (kind, bytes) => submit({kind, bytes, onResult: noop}),
      expireQueuedPackets: queue.expireAll,
    };
  }

  return {createStream, failQueuedPackets, reconnect, close};
}
