import type {
  Engine,
  EngineCommand,
  PlaybackUpdate,
  ShowDocument,
  ShowPosition,
} from '@/types';
import {createCuePlayer} from './cuePlayer';
import type {CuePlayerOptions} from './cuePlayer';
import {createDeadlineTimer} from './deadlineTimer';
import {prepareDmxCue} from './dmx/layers';
import {createLevelPreloader} from './dmx/levelPreloader';
import {createUpdateTracker} from './snapshot';
import {applyTransportCommand} from './transport/commands';
import {
  findUpcomingClips,
  findUpcomingRows,
  findUpcomingSounds,
} from './transport/lookahead';
import {resolveOpeningPosition} from './transport/position';
import {
  getNextEndAtMs,
  getNextStartAtMs,
  runDueEvents,
} from './transport/sequencer';
import {
  createSession,
  getActiveCues,
  getOutputRateHz,
} from './transport/session';
import type {Session} from './transport/session';
import {updateShow} from './transport/showUpdate';
import {stopPlayback} from './transport/stop';
import {createVideoPreloader} from './videoPreloader';

const DEFAULT_GO_DEBOUNCE_MS = 250;
/** These cancel overdue cues. Any other command lets them fire first. */
const CANCELLING_COMMAND_TYPES: ReadonlyArray<EngineCommand['type']> = [
  'stop',
  'panic',
  'close-show',
  'open-show',
];

interface EngineOptions extends CuePlayerOptions {
  /** Called after the sends, and only when something that the screens show has changed. */
  onUpdate(update: PlaybackUpdate): void;
}

/**
 * Each command and each timer takes the same steps: read the clock once, change
 * the session, send what is due, prepare what comes next, and publish.
 */
export function createEngine(options: EngineOptions): Engine {
  const {clock, scheduler, outputs, onUpdate} = options;
  const updateTracker = createUpdateTracker();
  const videoPreloader = createVideoPreloader(outputs);
  const levelPreloader = createLevelPreloader(options);
  const onDeadline = () => advancePlayback(clock.now());
  const startTimer = createDeadlineTimer({
    schedule: scheduler.schedulePreciseAt,
    onDeadline,
  });
  const endTimer = createDeadlineTimer({
    schedule: scheduler.scheduleAt,
    onDeadline,
  });
  let session: Session | null = null;
  let goDebounceMs = DEFAULT_GO_DEBOUNCE_MS;
  let lastGoAtMs = -Infinity;
  let ignoredGoCount = 0;

  function publishUpdate(nowMs: number): void {
    const update = updateTracker.takeUpdate(session, ignoredGoCount, nowMs);
    try {
      if (update) {
        onUpdate(update);
      }
    } catch (error) {
      // A fault in a screen must not stop the show.
      console.error('onUpdate threw while publishing a playback update', error);
    }
  }

  function advancePlayback(nowMs: number): void {
    if (session) {
      const {player} = session;
      runDueEvents(session, nowMs);
      player.audio.setUpcomingSounds(findUpcomingSounds(session));
      player.audio.updateVoices();
      findUpcomingRows(session).forEach(prepareDmxCue);
      player.setOutputRate(getOutputRateHz(session), nowMs);
    }
    levelPreloader.preloadLevels(session ? getActiveCues(session) : []);
    // A show that has only been opened sends nothing, not even a preload.
    videoPreloader.preloadClips(
      session && (session.phase !== 'stopped' || session.entry !== null)
        ? findUpcomingClips(session)
        : new Map(),
    );
    startTimer.setDeadline(session ? getNextStartAtMs(session) : Infinity);
    endTimer.setDeadline(session ? getNextEndAtMs(session) : Infinity);
    publishUpdate(nowMs);
  }

  function closeShow(nowMs: number): void {
    if (session) {
      stopPlayback(session, nowMs);
      session.player.close(nowMs);
      session = null;
    }
  }

  function openShow(
    show: ShowDocument,
    savedPosition: ShowPosition | null,
    nowMs: number,
  ): void {
    closeShow(nowMs);
    const position = resolveOpeningPosition(show, savedPosition);
    session = createSession({
      player: createCuePlayer(options),
      outputs,
      show,
      position,
    });
  }

  function applyCommand(command: EngineCommand, nowMs: number): void {
    if (command.type === 'open-show') {
      openShow(command.show, command.position, nowMs);
    } else if (command.type === 'close-show') {
      closeShow(nowMs);
    } else if (command.type === 'set-go-debounce') {
      goDebounceMs = command.durationMs;
    } else if (session && command.type === 'update-show') {
      updateShow(session, command.show, nowMs);
    } else if (session && command.type !== 'update-show') {
      applyTransportCommand(session, command, nowMs);
    }
  }

  /** An ignored GO does not extend the debounce window. */
  function acceptGo(nowMs: number): boolean {
    if (nowMs - lastGoAtMs < goDebounceMs) {
      ignoredGoCount += 1;
      return false;
    }
    lastGoAtMs = nowMs;
    return true;
  }

  function dispatch(command: EngineCommand): void {
    const nowMs = clock.now();
    if (session && !CANCELLING_COMMAND_TYPES.includes(command.type)) {
      runDueEvents(session, nowMs);
    }
    if (command.type !== 'go' || acceptGo(nowMs)) {
      applyCommand(command, nowMs);
    }
    advancePlayback(nowMs);
  }

  return {dispatch};
}
