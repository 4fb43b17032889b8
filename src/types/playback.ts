import type {Id} from './payloads';
import type {Cue} from './records';
import type {TimeAnchor} from './time';
import type {ShowDocument} from './workspace';

/** Persisted, so that a show reopens where it was after a restart. */
export interface ShowPosition {
  /** The sequence that GO and Play act on. The editor may show another. */
  sequenceId: Id | null;
  /** The cue that the next GO fires, also while idle. Null when there is none. */
  standbyCueId: Id | null;
  setlistId: Id | null;
  setlistItemId: Id | null;
}

export type TransportState = 'idle' | 'standby' | 'running' | 'paused';

/** Object-valued fields keep their identity while they are unchanged. */
export interface TransportSnapshot extends ShowPosition {
  state: TransportState;
  /** True under Play, also while it is paused. */
  isPlayMode: boolean;
  /** The final chain has fired and no setlist item follows: GO reads END. */
  isAtEnd: boolean;
  /** Cues are running, or DMX frames are being repeated. */
  isOutputLive: boolean;
  /** The most recently fired cue. */
  currentCueId: Id | null;
  playhead: TimeAnchor;
  elapsed: TimeAnchor;
  musicRemaining: TimeAnchor | 'loop' | null;
  /** Increments each time a GO is ignored by the debounce. */
  ignoredGoCount: number;
}

export type CueRunState =
  /** Its pre-wait is counting down. */
  | {phase: 'waiting'; remaining: TimeAnchor}
  | {phase: 'running'; elapsed: TimeAnchor; isLooping: boolean}
  | {phase: 'done'};

export interface PlaybackUpdate {
  transport: TransportSnapshot;
  /** Only the cues whose state changed. A null state means not fired in this run. */
  cueChanges: ReadonlyArray<{cueId: Id; state: CueRunState | null}>;
}

export type TransportCommand =
  | {type: 'go'}
  | {type: 'play'}
  | {type: 'pause'}
  | {type: 'stop'}
  | {type: 'panic'}
  | {type: 'back-to-top'}
  /** `cueId` may belong to any sequence of the open show. */
  | {type: 'set-standby'; cueId: Id}
  /** Dispatched once, when a playhead drag ends. */
  | {type: 'seek'; positionMs: number}
  /** Ignored during a run. */
  | {type: 'open-sequence'; sequenceId: Id}
  | {type: 'open-setlist'; setlistId: Id}
  | {type: 'jump-to-item'; setlistId: Id; itemId: Id}
  | {type: 'next-item'}
  | {type: 'prev-item'}
  /** Sends one cue without moving standby or triggering its follow. */
  | {type: 'send-now'; cue: Cue}
  /** Starts repeating DMX frames, for an Art-Net node's Test. */
  | {type: 'start-dmx-output'};

export type EngineCommand =
  | TransportCommand
  /** Sends nothing. Ids in `position` that no longer exist are ignored. */
  | {type: 'open-show'; show: ShowDocument; position: ShowPosition | null}
  | {type: 'update-show'; show: ShowDocument}
  | {type: 'close-show'}
  | {type: 'set-go-debounce'; durationMs: number};

export interface Engine {
  dispatch(command: EngineCommand): void;
}

export interface ReceivedAddress {
  address: string;
  /** The numeric arguments of the newest message. */
  lastValues: number[];
}

export interface RecorderState {
  phase: 'idle' | 'armed' | 'recording';
  /** Null while idle. */
  port: number | null;
  /** Null records every address. */
  addressFilter: string | null;
  /** In order of first arrival, whether or not they pass `addressFilter`. */
  receivedAddresses: readonly ReceivedAddress[];
  pointCount: number;
  durationMs: number;
  /** The take has reached a limit and no longer grows. */
  isFull: boolean;
  droppedPacketCount: number;
}
