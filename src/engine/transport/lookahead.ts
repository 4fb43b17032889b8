import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import {findRowIndex, getCueEndMs} from '@/document/chains';
import {
  createFrozenAnchor,
  createRunningAnchor,
  getDeadlineMs,
} from '@/engine/anchors';
import type {SoundTiming} from '@/engine/audio/soundPlayback';
import {getGoPositionMs, isCueEnabled, isSoundCue} from '@/engine/showQueries';
import type {Cue, Id, ShowDocument, TimeAnchor} from '@/types';
import {getPlayedDurationMs} from './runs';
import {findRun, getActiveCues} from './session';
import type {Session} from './session';

/** Bounds the open voices: this many scheduled cues are prepared, and as many from standby on. */
const LOOKAHEAD_CUE_COUNT = 8;
const LOOKAHEAD_ROW_COUNT = 16;

/** Rows that fire on `playhead`, which is frozen for those that wait for a GO. */
interface RowRange {
  cues: readonly Cue[];
  firstIndex: number;
  lastIndex: number;
  playhead: TimeAnchor;
  isPlayMode: boolean;
}

/** Ascending indexes of the enabled rows that need preparation. */
interface MediaRows {
  tracks: ShowDocument['tracks'];
  sound: number[];
  video: number[];
}

const mediaRowsCache = new WeakMap<readonly Cue[], MediaRows>();

function getMediaRows(show: ShowDocument, cues: readonly Cue[]): MediaRows {
  const cachedRows = mediaRowsCache.get(cues);
  if (cachedRows?.tracks === show.tracks) {
    return cachedRows;
  }
  const rows: MediaRows = {tracks: show.tracks, sound: [], video: []};
  cues.forEach((cue, rowIndex) => {
    if (
      cue.kind === 'video' &&
      cue.payload.action === 'play' &&
      isCueEnabled(show, cue)
    ) {
      rows.video.push(rowIndex);
    } else if (isSoundCue(cue) && isCueEnabled(show, cue)) {
      rows.sound.push(rowIndex);
    }
  });
  mediaRowsCache.set(cues, rows);
  return rows;
}

function findNextCues(
  show: ShowDocument,
  range: RowRange,
  medium: 'sound' | 'video',
): Cue[] {
  const rowIndexes = getMediaRows(show, range.cues)[medium];
  const startIndex = sortedIndex(rowIndexes, range.firstIndex);
  return rowIndexes
    .slice(startIndex, startIndex + LOOKAHEAD_CUE_COUNT)
    .filter(rowIndex => rowIndex <= range.lastIndex)
    .map(rowIndex => range.cues[rowIndex]);
}

/** The chains that have not started: those ahead of Play, or from standby on. */
function getUnstartedRange(session: Session): RowRange {
  const {play, position} = session;
  const cues = getActiveCues(session);
  return {
    cues,
    firstIndex: findRowIndex(cues, position.standbyCueId) ?? cues.length,
    lastIndex: cues.length - 1,
    playhead: play?.playhead ?? createFrozenAnchor(0),
    isPlayMode: play !== null,
  };
}

function getPendingRanges(session: Session): RowRange[] {
  return session.pendingRuns.map(
    ({cues, nextRowIndex, chain, playhead, isPlayMode}) => ({
      cues,
      firstIndex: nextRowIndex,
      lastIndex: chain.lastIndex,
      playhead,
      isPlayMode,
    }),
  );
}

function getUpcomingRanges(session: Session): RowRange[] {
  return [...getPendingRanges(session), getUnstartedRange(session)];
}

function findNextSounds(
  show: ShowDocument,
  ranges: readonly RowRange[],
): SoundTiming[] {
  const timings = ranges.flatMap(range =>
    findNextCues(show, range, 'sound')
      .filter(isSoundCue)
      .map((cue): SoundTiming => {
        const dueAtMs = getDeadlineMs(range.playhead, cue.startMs);
        return {
          cue,
          elapsed:
            dueAtMs === Infinity
              ? createFrozenAnchor(0)
              : createRunningAnchor(0, dueAtMs),
          endMs: getPlayedDurationMs(cue, range.isPlayMode),
          offsetMs: 0,
          reason: 'playback',
        };
      }),
  );
  return sortBy(timings, timing => getDeadlineMs(timing.elapsed, 0)).slice(
    0,
    LOOKAHEAD_CUE_COUNT,
  );
}

/** The sounds that a GO on the standby cue, or Play from the playhead, would join part-way. */
function findJoiningSounds(
  session: Session,
  {cues, firstIndex}: RowRange,
): SoundTiming[] {
  const sounds = getMediaRows(session.show, cues)
    .sound.map(rowIndex => cues[rowIndex])
    .filter(isSoundCue);
  const positions = new Set([session.stoppedPlayheadMs]);
  if (firstIndex < cues.length) {
    positions.add(getGoPositionMs(cues, firstIndex));
  }
  return [...positions].flatMap(positionMs =>
    sounds
      .filter(cue => cue.startMs < positionMs && positionMs < getCueEndMs(cue))
      .slice(0, LOOKAHEAD_CUE_COUNT)
      .map(cue => ({
        cue,
        elapsed: createFrozenAnchor(positionMs - cue.startMs),
        endMs: cue.durationMs,
        offsetMs: positionMs - cue.startMs,
        reason: 'playback',
      })),
  );
}

/** The sounds whose voices should be open before they are due. */
export function findUpcomingSounds(session: Session): SoundTiming[] {
  const unstartedRange = getUnstartedRange(session);
  const canJoin = session.isRestorePending || session.phase !== 'started';
  return [
    ...findNextSounds(session.show, getPendingRanges(session)),
    ...findNextSounds(session.show, [unstartedRange]).filter(
      ({cue}) => !isStartedUnderPlay(session, cue.id),
    ),
    ...(canJoin ? findJoiningSounds(session, unstartedRange) : []),
  ];
}

/** An edit can move a fired cue, or a chain that GO started early, ahead of Play. */
function isStartedUnderPlay(session: Session, cueId: Id): boolean {
  return (
    session.play !== null &&
    (session.firedCueIds.has(cueId) || findRun(session, cueId) !== null)
  );
}

/** The next rows of each running chain, and from standby on. */
export function findUpcomingRows(session: Session): Cue[] {
  return getUpcomingRanges(session).flatMap(({cues, firstIndex}) =>
    cues.slice(firstIndex, firstIndex + LOOKAHEAD_ROW_COUNT),
  );
}

/** The next clip that each video player will be asked to play. */
export function findUpcomingClips(session: Session): Map<Id, Cue<'video'>> {
  const cueByPlayerId = new Map<Id, Cue<'video'>>();
  const cues = getUpcomingRanges(session)
    .flatMap(range => findNextCues(session.show, range, 'video'))
    .filter(cue => cue.kind === 'video');
  for (const cue of cues.reverse()) {
    cue.payload.playerIds.forEach(playerId => cueByPlayerId.set(playerId, cue));
  }
  return cueByPlayerId;
}
