import type {Clock, FiredCue, Id, LogEvent, SendResult} from '@/types';
import type {SendOutcome} from './session';

export interface DeviceSend {
  deviceId: Id | null;
  outcome: SendOutcome | Promise<SendOutcome>;
}

interface SendLogOptions {
  clock: Clock;
  getDeviceName(deviceId: Id): string | undefined;
  onLogEvent(event: LogEvent): void;
}

function describeCue({cue, dueAtMs, reason}: FiredCue, sentAtMs: number) {
  const timingByReason = {
    playback: `${Math.max(0, sentAtMs - dueAtMs).toFixed(1)} ms late`,
    restore: 'restored',
    'send-now': 'Send now',
  };
  return [cue.number, cue.name, `(${timingByReason[reason]})`]
    .filter(Boolean)
    .join(' ');
}

/** Words every log entry, e.g. "3 Blue wash (0.2 ms late) · Truss: Sent." */
export function createSendLog({
  clock,
  getDeviceName,
  onLogEvent,
}: SendLogOptions) {
  function describeResult(deviceId: Id | null, {message}: SendResult): string {
    const deviceName = deviceId && getDeviceName(deviceId);
    return deviceName ? `${deviceName}: ${message}` : message;
  }

  function writeCueEntry(
    firedCue: FiredCue,
    {ok, message, sentAtMs = clock.now()}: SendOutcome,
    deviceId: Id | null,
  ): void {
    onLogEvent({
      ok,
      message: `${describeCue(firedCue, sentAtMs)} · ${message}`,
      deviceId,
      cueId: firedCue.cue.id,
    });
  }

  /** Writes one entry per cue, however many devices it was sent to. */
  async function logCueSends(
    firedCues: readonly FiredCue[],
    sends: readonly DeviceSend[],
  ): Promise<void> {
    const firedAtMs = clock.now();
    // The caller may reuse its array once this function has returned.
    const loggedCues = [...firedCues];
    const outcomes = await Promise.all(sends.map(send => send.outcome));
    const failedIndex = outcomes.findIndex(outcome => !outcome.ok);
    const combinedOutcome = {
      ok: failedIndex < 0,
      message: sends
        .map(({deviceId}, index) => describeResult(deviceId, outcomes[index]))
        .join(' '),
      sentAtMs: Math.max(
        ...outcomes.map(outcome => outcome.sentAtMs ?? firedAtMs),
      ),
    };
    const {deviceId} = sends[Math.max(0, failedIndex)];
    for (const firedCue of loggedCues) {
      writeCueEntry(firedCue, combinedOutcome, deviceId);
    }
  }

  return {
    logCueSends,
    logCueResult(firedCue: FiredCue, result: SendResult) {
      writeCueEntry(firedCue, result, null);
    },
    logDeviceResult(deviceId: Id | null, result: SendResult) {
      const message = describeResult(deviceId, result);
      onLogEvent({ok: result.ok, message, deviceId, cueId: null});
    },
  };
}

export type SendLog = ReturnType<typeof createSendLog>;
