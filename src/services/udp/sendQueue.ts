import type {Failure} from '@/services/outcomes';
import type {SendOutcome, ServiceContext} from '@/services/session';
import {createTimer} from '@/utils/timer';
import type {MonitoredSocket} from './monitoredSocket';

const MAX_CALLBACK_WAIT_MS = 2;

/**
 * - `message`: always sent, in order.
 * - `state`: sent in order, and replaces a `state` that is still queued.
 * - `sample`: ordered against messages, but not against other samples.
 */
export type PacketKind = 'message' | 'state' | 'sample';

/** A packet that is still queued after `atMs` is not sent, and gets `failure`. */
export interface PacketExpiry {
  atMs: number;
  failure: Failure;
}

export interface QueuedPacket {
  kind: PacketKind;
  bytes: Uint8Array;
  expiry?: PacketExpiry;
  onResult(outcome: SendOutcome): void;
}

interface SendQueueOptions extends ServiceContext {
  getSocket(): MonitoredSocket | null;
}

/**
 * Android can reorder concurrent sends, so a packet waits for the previous
 * one's callback, for at most `MAX_CALLBACK_WAIT_MS`.
 */
export function createSendQueue({rig, scheduler, getSocket}: SendQueueOptions) {
  const queuedPackets: QueuedPacket[] = [];
  const waitTimer = createTimer(scheduler, () => {
    inFlightPacket = null;
    flush();
  });
  let inFlightPacket: QueuedPacket | null = null;
  let waitEndsAtMs = 0;

  function getWaitMs({kind}: QueuedPacket): number {
    const isUnordered = kind === 'sample' && inFlightPacket?.kind === 'sample';
    return !inFlightPacket || isUnordered ? 0 : waitEndsAtMs - rig.clock.now();
  }

  function transmit(socket: MonitoredSocket, packet: QueuedPacket): void {
    inFlightPacket = packet;
    waitEndsAtMs = rig.clock.now() + MAX_CALLBACK_WAIT_MS;
    socket.send(packet.bytes, outcome => {
      if (inFlightPacket === packet) {
        inFlightPacket = null;
        flush();
      }
      packet.onResult(outcome);
    });
  }

  function flush(): void {
    while (queuedPackets.length > 0) {
      const socket = getSocket();
      if (!socket?.isReady()) {
        return;
      }
      const packet = queuedPackets[0];
      const waitMs = getWaitMs(packet);
      if (waitMs > 0) {
        waitTimer.startIfStopped(waitMs);
        return;
      }
      waitTimer.stop();
      queuedPackets.shift();
      if (packet.expiry && rig.clock.now() > packet.expiry.atMs) {
        packet.onResult(packet.expiry.failure);
      } else {
        transmit(socket, packet);
      }
    }
  }

  function enqueue(packet: QueuedPacket): void {
    const replacedPacket =
      packet.kind === 'state' && queuedPackets.at(-1)?.kind === 'state'
        ? queuedPackets.pop()
        : undefined;
    if (replacedPacket) {
      queuedPackets.push({
        ...packet,
        onResult(outcome) {
          replacedPacket.onResult(outcome);
          packet.onResult(outcome);
        },
      });
    } else {
      queuedPackets.push(packet);
    }
    flush();
  }

  function failAll(failure: Failure): void {
    waitTimer.stop();
    queuedPackets.splice(0).forEach(packet => packet.onResult(failure));
  }

  /** A packet keeps its own expiry if that is earlier. */
  function expireAll(expiry: PacketExpiry): void {
    for (const packet of queuedPackets) {
      if (!packet.expiry || expiry.atMs < packet.expiry.atMs) {
        packet.expiry = expiry;
      }
    }
  }

  return {
    enqueue,
    flush,
    failAll,
    expireAll,
    isEmpty: () => queuedPackets.length === 0,
  };
}

export type SendQueue = ReturnType<typeof createSendQueue>;
