import type {Failure} from '@/services/outcomes';
import type {SendOutcome} from '@/services/session';
import type {BulbPayload, Scheduler} from '@/types';
import {createTimer} from '@/utils/timer';

// A bridge takes about ten commands a second.
const COMMAND_INTERVAL_MS = 100;
const REPLACED: SendOutcome = {
  ok: true,
  message: 'Replaced by a later cue for the same bulb.',
};

interface QueuedCommand {
  payload: BulbPayload;
  resolve(outcome: SendOutcome): void;
}

interface CommandQueueOptions {
  scheduler: Scheduler;
  sendCommand(payload: BulbPayload): Promise<SendOutcome>;
}

/** Rate-limits one bridge's commands, keeping only the newest for each light. */
export function createCommandQueue({
  scheduler,
  sendCommand,
}: CommandQueueOptions) {
  const commandByLightId = new Map<string, QueuedCommand>();
  // Concurrent requests for one light could be applied in either order.
  const busyLightIds = new Set<string>();
  const intervalTimer = createTimer(scheduler, sendNextCommand);

  async function sendNextCommand(): Promise<void> {
    const command = [...commandByLightId.values()].find(
      ({payload}) => !busyLightIds.has(payload.lightId),
    );
    if (!command || intervalTimer.isRunning()) {
      return;
    }
    const {lightId} = command.payload;
    commandByLightId.delete(lightId);
    busyLightIds.add(lightId);
    const pendingOutcome = sendCommand(command.payload);
    intervalTimer.start(COMMAND_INTERVAL_MS);
    command.resolve(await pendingOutcome);
    busyLightIds.delete(lightId);
    sendNextCommand();
  }

  function enqueue(payload: BulbPayload): Promise<SendOutcome> {
    return new Promise(resolve => {
      commandByLightId.get(payload.lightId)?.resolve(REPLACED);
      commandByLightId.set(payload.lightId, {payload, resolve});
      sendNextCommand();
    });
  }

  function failAll(failure: Failure): void {
    intervalTimer.stop();
    commandByLightId.forEach(command => command.resolve(failure));
    commandByLightId.clear();
  }

  return {enqueue, failAll};
}
