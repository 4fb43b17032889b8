// The counterpart of a tablet's native socket thread: once the page has handed
// over a packet, a long render on the page's thread cannot delay it.
import {RELAY_PATH, type RelayCommand, type RelayEvent} from './messages';

const UNREACHABLE_MESSAGE = 'The development server is not running.';

const sessionUrl = `${RELAY_PATH}?session=${crypto.randomUUID()}`;
const queuedCommands: RelayCommand[] = [];
let isPosting = false;

function emitEvents(events: RelayEvent[]): void {
  self.postMessage(events);
}

async function postCommands(commands: RelayCommand[]): Promise<void> {
  const isAccepted = await fetch(sessionUrl, {
    method: 'POST',
    body: JSON.stringify(commands),
    cache: 'no-store',
  }).then(
    response => response.ok,
    () => false,
  );
  if (!isAccepted) {
    emitEvents(
      commands.map(({commandId}) => ({
        type: 'result',
        commandId,
        error: UNREACHABLE_MESSAGE,
      })),
    );
  }
}

/** One request is in flight at a time, which keeps packets in order. */
async function drainQueue(): Promise<void> {
  isPosting = true;
  while (queuedCommands.length > 0) {
    await postCommands(queuedCommands.splice(0));
  }
  isPosting = false;
}

self.onmessage = ({data}: MessageEvent<RelayCommand>) => {
  queuedCommands.push(data);
  if (!isPosting) {
    drainQueue();
  }
};

const eventSource = new EventSource(sessionUrl);
eventSource.onmessage = ({data}) => emitEvents(JSON.parse(data));
eventSource.onerror = () => emitEvents([{type: 'disconnected'}]);
