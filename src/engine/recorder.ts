import {decodeOscPacket} from '@/protocols/osc';
import type {ReceivedOscMessage} from '@/protocols/osc';
import type {
  RecordedTake,
  RecorderState,
  Result,
  Scheduler,
  UdpPacket,
  UdpSocket,
  UdpTransport,
} from '@/types';
import {createTimer} from '@/utils/timer';
import {createTakeBuffer, readNumericValue} from './takeBuffer';

const PUBLISH_INTERVAL_MS = 100;
const MAX_LISTED_ADDRESS_COUNT = 64;
const MAX_LISTED_VALUE_COUNT = 16;

export const IDLE_RECORDER_STATE: RecorderState = {
  phase: 'idle',
  port: null,
  addressFilter: null,
  receivedAddresses: [],
  pointCount: 0,
  durationMs: 0,
  isFull: false,
  droppedPacketCount: 0,
};

interface CurveRecorderOptions {
  udp: UdpTransport;
  scheduler: Scheduler;
  /** Called after each method, and at most every `PUBLISH_INTERVAL_MS` for packets. */
  onChange(state: RecorderState): void;
}

interface ArmOptions {
  port: number;
  addressFilter: string | null;
}

export interface CurveRecorder {
  /** Listens on `port`. Recording starts on the first value. */
  arm(options: ArmOptions): Promise<Result>;
  setAddressFilter(address: string | null): void;
  /** Stops listening, and returns one take for each recorded address. */
  finish(): RecordedTake[];
  cancel(): void;
}

interface Recording extends ArmOptions {
  /** Null until the port is bound. */
  socket: UdpSocket | null;
  buffer: ReturnType<typeof createTakeBuffer>;
  lastMessageByAddress: Map<string, ReceivedOscMessage>;
  droppedPacketCount: number;
}

function readState(recording: Recording): RecorderState {
  const {
    port,
    addressFilter,
    buffer,
    lastMessageByAddress,
    droppedPacketCount,
  } = recording;
  const summary = buffer.getSummary(addressFilter);
  const receivedAddresses = [...lastMessageByAddress.values()].map(
    ({address, args}) => ({
      address,
      lastValues: args
        .flatMap(argument => readNumericValue(argument) ?? [])
        .slice(0, MAX_LISTED_VALUE_COUNT),
    }),
  );
  const phase = summary.pointCount > 0 ? 'recording' : 'armed';
  return {
    ...summary,
    phase,
    port,
    addressFilter,
    receivedAddresses,
    droppedPacketCount,
  };
}

function recordPacket(
  recording: Recording,
  {bytes, timestampMs}: UdpPacket,
): void {
  const {buffer, lastMessageByAddress, addressFilter} = recording;
  const messages = decodeOscPacket(bytes);
  if (!messages) {
    recording.droppedPacketCount += 1;
    return;
  }
  for (const message of messages) {
    if (
      lastMessageByAddress.size < MAX_LISTED_ADDRESS_COUNT ||
      lastMessageByAddress.has(message.address)
    ) {
      lastMessageByAddress.set(message.address, message);
    }
    buffer.addMessage(message, timestampMs, addressFilter);
  }
}

export function createCurveRecorder({
  udp,
  scheduler,
  onChange,
}: CurveRecorderOptions): CurveRecorder {
  let activeRecording: Recording | null = null;
  const publishTimer = createTimer(scheduler, publishState);

  function publishState(): void {
    publishTimer.stop();
    onChange(
      activeRecording?.socket
        ? readState(activeRecording)
        : IDLE_RECORDER_STATE,
    );
  }

  function schedulePublish(): void {
    publishTimer.startIfStopped(PUBLISH_INTERVAL_MS);
  }

  function cancel(): void {
    activeRecording?.socket?.close();
    activeRecording = null;
    publishState();
  }

  function openSocket(recording: Recording): Promise<UdpSocket> {
    return udp.openSocket({
      port: recording.port,
      onPacket(packet) {
        recordPacket(recording, packet);
        schedulePublish();
      },
      onError() {
        recording.droppedPacketCount += 1;
        schedulePublish();
      },
    });
  }

  async function arm(options: ArmOptions): Promise<Result> {
    if (
      activeRecording &&
      activeRecording.buffer.getSummary(null).pointCount > 0
    ) {
      return {ok: false, message: 'Finish or cancel the recording first.'};
    }
    cancel();
    const recording: Recording = {
      ...options,
      socket: null,
      buffer: createTakeBuffer(),
      lastMessageByAddress: new Map(),
      droppedPacketCount: 0,
    };
    activeRecording = recording;
    try {
      recording.socket = await openSocket(recording);
    } catch {
      return {
        ok: false,
        message: `Could not listen on port ${options.port}. Another app may be using it: try another port.`,
      };
    }
    if (activeRecording !== recording) {
      recording.socket.close();
      return {ok: false, message: 'The recording was cancelled.'};
    }
    publishState();
    return {ok: true, value: undefined};
  }

  return {
    arm,
    cancel,
    setAddressFilter(address) {
      if (activeRecording) {
        activeRecording.addressFilter = address;
        publishState();
      }
    },
    finish() {
      const takes =
        activeRecording?.buffer.getTakes(activeRecording.addressFilter) ?? [];
      cancel();
      return takes;
    },
  };
}
