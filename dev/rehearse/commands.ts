import {RANGES} from '@/config/limits';
import type {ShowDocument, ShowPosition, TransportCommand} from '@/types';
import {UserError} from '@/utils/errors';

const COMMAND_LIST =
  'go, play, pause, stop, panic, standby NUMBER, seek MS, item N, status or quit';

/** Numbers can repeat across sequences, so the current sequence is searched first. */
function parseStandby(
  cueNumber: string,
  document: ShowDocument,
  {sequenceId}: ShowPosition,
): TransportCommand {
  const cue = [sequenceId ?? [], document.show.sequenceIds]
    .flat()
    .flatMap(id => document.cuesBySequenceId[id])
    .find(({number}) => number === cueNumber);
  if (!cue) {
    throw new UserError(`There is no cue numbered “${cueNumber}”.`);
  }
  return {type: 'set-standby', cueId: cue.id};
}

function parseSeek(positionText: string): TransportCommand {
  const positionMs = Number(positionText);
  if (!/^\d+$/.test(positionText) || positionMs > RANGES.timeMs.max) {
    throw new UserError(
      `seek takes whole milliseconds from 0 to ${RANGES.timeMs.max}, not “${positionText}”.`,
    );
  }
  return {type: 'seek', positionMs};
}

function parseItem(
  itemNumber: string,
  document: ShowDocument,
  {setlistId}: ShowPosition,
): TransportCommand {
  if (setlistId === null) {
    throw new UserError('This show has no setlist.');
  }
  const item = document.setlists[setlistId].items[Number(itemNumber) - 1];
  if (!item) {
    throw new UserError(`The setlist has no item “${itemNumber}”.`);
  }
  return {type: 'jump-to-item', setlistId, itemId: item.id};
}

/** Parses one trimmed line of input. Throws `UserError` if it is not a valid command. */
export function parseCommand(
  line: string,
  document: ShowDocument,
  position: ShowPosition,
): TransportCommand {
  switch (line) {
    case 'go':
    case 'play':
    case 'pause':
    case 'stop':
    case 'panic':
      return {type: line};
  }
  const [name] = line.split(/\s/);
  const argument = line.slice(name.length).trim();
  switch (name) {
    case 'standby':
      return parseStandby(argument, document, position);
    case 'seek':
      return parseSeek(argument);
    case 'item':
      return parseItem(argument, document, position);
    default:
      throw new UserError(`“${line}” is not a command. Use ${COMMAND_LIST}.`);
  }
}
