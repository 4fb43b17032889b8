import {spawn} from 'node:child_process';
import {EventEmitter, once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';

type RehearseEvent = {event: string} & Record<string, unknown>;

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs the rehearse entry point on a temporary file that holds `showFileText`. */
export function startRehearse(
  showFileText: string,
  nodeOptions: string[] = [],
) {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'limecue-rehearse-'));
  const showFilePath = path.join(directory, 'show.json');
  writeFileSync(showFilePath, showFileText);
  const child = spawn(
    process.execPath,
    [...nodeOptions, '--import', 'tsx', 'dev/rehearse/main.ts', showFilePath],
    {cwd: PROJECT_DIRECTORY},
  );

  const events: RehearseEvent[] = [];
  const emitter = new EventEmitter();
  createInterface({input: child.stdout}).on('line', line => {
    const event: RehearseEvent = JSON.parse(line);
    events.push(event);
    emitter.emit(event.event, event);
  });
  const exited = Promise.all([text(child.stderr), once(child, 'close')]).then(
    ([errorOutput]) => {
      rmSync(directory, {recursive: true});
      return {exitCode: child.exitCode, errorOutput};
    },
  );

  return {
    process: child,
    events,
    exited,
    sendCommand(line: string): void {
      child.stdin.write(`${line}\n`);
    },
    /** Resolves to the next event called `name`, and rejects if the process exits first. */
    waitForEvent: (name: string) =>
      new Promise<RehearseEvent>((resolve, reject) => {
        emitter.once(name, resolve);
        exited.then(({errorOutput}) =>
          reject(new Error(`rehearse exited before "${name}": ${errorOutput}`)),
        );
      }),
    async kill(): Promise<void> {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
