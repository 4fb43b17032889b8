import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {findFreePort} from '../../support/findFreePort';
import {waitUntil} from '../../support/waitUntil';
import {requireTools, runTool} from './tools';

const READY_ADDRESS = '/ready';

export function sendWithLiblo(port, ...messageArguments) {
  runTool('oscsend', ['127.0.0.1', port, ...messageArguments].map(String));
}

/** `messages` collects oscdump's lines without their timestamps. */
export async function startOscdump() {
  requireTools('oscdump', 'oscsend');
  const port = await findFreePort();
  const child = spawn('oscdump', ['-L', String(port)]);
  const messages = [];
  let isReady = false;
  createInterface({input: child.stdout}).on('line', line => {
    const message = line.slice(line.indexOf(' ')).trim();
    if (message === READY_ADDRESS) {
      isReady = true;
    } else {
      messages.push(message);
    }
  });
  await waitUntil(() => {
    sendWithLiblo(port, READY_ADDRESS);
    return isReady;
  });
  return {port, messages, close: () => child.kill()};
}
