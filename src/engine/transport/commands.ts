import {getUsedUniverses} from '@/engine/showQueries';
import type {TransportCommand} from '@/types';
import type {Session} from './session';
import {getActiveCues, isAnythingRunning} from './session';
import {openSequence, openSetlist, pickStandbyCue} from './standby';
import {
  fireStandbyChain,
  pausePlayback,
  resumePlayback,
  seekPlayhead,
  sendCueNow,
  startPlay,
} from './start';
import {
  jumpToAdjacentItem,
  jumpToItem,
  panicPlayback,
  stopPlayback,
} from './stop';

/** What a node's Test sends when the show has no DMX cue yet. */
const DEFAULT_UNIVERSES = [0];

function returnToTop(session: Session, nowMs: number): void {
  const [firstCue] = getActiveCues(session);
  if (firstCue) {
    pickStandbyCue(session, firstCue.id, nowMs);
  }
}

function resumeOrStartPlay(session: Session, nowMs: number): void {
  const wasPaused = session.isPaused;
  if (wasPaused) {
    resumePlayback(session, nowMs);
  }
  // A pick while paused can leave nothing to resume.
  if (!wasPaused || !isAnythingRunning(session)) {
    startPlay(session, nowMs);
  }
}

function startDmxOutput({show, player}: Session): void {
  const universes = getUsedUniverses(show);
  player.dmx.startUniverses(
    universes.length > 0 ? universes : DEFAULT_UNIVERSES,
  );
}

/** Changes the session only. `runDueEvents` then fires and sends what has become due. */
export function applyTransportCommand(
  session: Session,
  command: TransportCommand,
  nowMs: number,
): void {
  switch (command.type) {
    case 'go':
      return session.isPaused
        ? resumePlayback(session, nowMs)
        : fireStandbyChain(session, nowMs);
    case 'play':
      return resumeOrStartPlay(session, nowMs);
    case 'pause':
      return pausePlayback(session, nowMs);
    case 'stop':
      return stopPlayback(session, nowMs);
    case 'panic':
      return panicPlayback(session, nowMs);
    case 'back-to-top':
      return returnToTop(session, nowMs);
    case 'set-standby':
      return pickStandbyCue(session, command.cueId, nowMs);
    case 'seek':
      return seekPlayhead(
        session,
        Math.max(0, Math.round(command.positionMs)),
        nowMs,
      );
    case 'open-sequence':
      return openSequence(session, command.sequenceId);
    case 'open-setlist':
      return openSetlist(session, command.setlistId);
    case 'jump-to-item':
      return jumpToItem(session, command.setlistId, command.itemId, nowMs);
    case 'next-item':
      return jumpToAdjacentItem(session, 1, nowMs);
    case 'prev-item':
      return jumpToAdjacentItem(session, -1, nowMs);
    case 'send-now':
      return sendCueNow(session, command.cue, nowMs);
    case 'start-dmx-output':
      return startDmxOutput(session);
  }
}
