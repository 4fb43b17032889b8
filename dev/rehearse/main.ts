import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {parseArgs} from 'node:util';
import {assembleApp, type AssembledApp} from '@/assemble';
import type {PickedTextFile} from '@/types';
import {catchUserError, getErrorMessage, UserError} from '@/utils/errors';
import {createNodeRig} from '../node/nodeRig';
import {parseCommand} from './commands';

type Stores = AssembledApp['stores'];

// Lets the last command's sends finish and reach the log before the sockets close.
const DRAIN_MS = 100;

function printEvent(event: string, fields: object): void {
  console.log(JSON.stringify({event, ...fields}));
}

async function openTextFile(filePath: string): Promise<PickedTextFile> {
  return {
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readText: () => readFile(filePath, 'utf8'),
  };
}

function printLogEntries({log}: Stores): void {
  log.subscribe(({latestBatch}) => {
    for (const {ok, message, at} of latestBatch) {
      printEvent('log', {ok, message, at});
    }
  });
}

function runCommand(line: string, stores: Stores): void {
  const {transport, dispatch} = stores.playback.getState();
  const document = stores.document.getState().workspace.openShow!;
  if (line === 'status') {
    const {state, sequenceId, standbyCueId} = transport;
    const cues = sequenceId ? document.cuesBySequenceId[sequenceId] : [];
    printEvent('status', {
      state,
      sequence: sequenceId && document.sequences[sequenceId].name,
      standby: cues.find(cue => cue.id === standbyCueId)?.number ?? null,
    });
    return;
  }
  const command = catchUserError(() => parseCommand(line, document, transport));
  if (command.ok) {
    dispatch(command.value);
  } else {
    console.error(command.message);
  }
}

async function runInputCommands(stores: Stores): Promise<void> {
  for await (const inputLine of createInterface({input: process.stdin})) {
    const line = inputLine.trim();
    if (line === 'quit') {
      return;
    }
    if (line !== '') {
      runCommand(line, stores);
    }
  }
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {lan: {type: 'boolean', default: false}},
  });
  if (positionals.length !== 1) {
    throw new UserError('Usage: npm run -s rehearse -- FILE [--lan]');
  }
  // npm runs scripts in the project's root. INIT_CWD is where the user ran npm.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);

  const rig = createNodeRig({allowLan: values.lan});
  const files = {...rig.files, pickTextFile: () => openTextFile(filePath)};
  const {stores} = assembleApp({...rig, files});
  const imported = await stores.document.getState().importShowFile();
  if (!imported.ok) {
    throw new UserError(imported.message);
  }

  printEvent('ready', {pid: process.pid});
  printLogEntries(stores);
  await runInputCommands(stores);
  await sleep(DRAIN_MS);
  stores.document.getState().closeShow();
  stores.log.getState().flush();
}

main().then(
  () => process.stdout.write('', () => process.exit(0)),
  error => {
    console.error(getErrorMessage(error));
    process.exit(1);
  },
);
