import type {ServerResponse} from 'node:http';

const RECONNECT_DELAY_MS = 500;

/** Starts a server-sent event stream. The returned function sends one JSON value. */
export function openEventStream<Value>(
  response: ServerResponse,
): (value: Value) => void {
  response.writeHead(200, {
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-store',
  });
  response.write(`retry: ${RECONNECT_DELAY_MS}\n\n`);
  return value => response.write(`data: ${JSON.stringify(value)}\n\n`);
}
