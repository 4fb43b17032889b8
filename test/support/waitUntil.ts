import {setTimeout as sleep} from 'node:timers/promises';

export async function waitUntil(isDone: () => unknown, timeoutMs = 10_000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await isDone())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Still false after ${timeoutMs} ms: ${isDone}`);
    }
    await sleep(10);
  }
}
