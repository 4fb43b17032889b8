import takeRightWhile from 'lodash/takeRightWhile';
import {findRowIndex, getChainIndex, isHeadRow} from '@/document/chains';
import type {Cue} from '@/types';
import {getActiveCues} from './session';
import type {Session} from './session';
import {setStandbyCue, standByNextHead} from './standby';

/** After the final GO, a chain that is added at the bottom becomes standby. */
function standByAppendedChain(
  session: Session,
  previousCues: readonly Cue[],
): void {
  const cues = getActiveCues(session);
  const [firstNewChain] = takeRightWhile(getChainIndex(cues).chains, chain => {
    const previousIndex = findRowIndex(previousCues, cues[chain.headIndex].id);
    return (
      previousIndex === undefined || !isHeadRow(previousCues, previousIndex)
    );
  });
  if (firstNewChain) {
    standByNextHead(session, firstNewChain.headIndex);
  }
}

function standByNextRemainingHead(
  session: Session,
  laterCues: readonly Cue[],
): void {
  const cues = getActiveCues(session);
  const headIndex = laterCues
    .map(cue => findRowIndex(cues, cue.id))
    .find(rowIndex => rowIndex !== undefined && isHeadRow(cues, rowIndex));
  if (session.phase === 'started') {
    standByNextHead(session, headIndex ?? cues.length);
  } else {
    setStandbyCue(session, cues[headIndex ?? 0]?.id ?? null);
  }
}

/** Standby keeps its cue unless the edit linked that cue into another chain. */
function standByOwnChain(session: Session, rowIndex: number): void {
  const cues = getActiveCues(session);
  const chain = getChainIndex(cues).chainByRowIndex[rowIndex];
  const headId = cues[chain.headIndex].id;
  if (session.runByChain.has(chain)) {
    standByNextHead(session, chain.headIndex);
  } else if (session.phase !== 'started' || !session.firedCueIds.has(headId)) {
    setStandbyCue(session, headId);
  }
}

/** Moves standby after the active sequence's cues changed from `previousCues`. */
export function updateStandby(
  session: Session,
  previousCues: readonly Cue[],
): void {
  const cues = getActiveCues(session);
  const {play, phase, position} = session;
  const previousIndex = findRowIndex(previousCues, position.standbyCueId);
  const rowIndex = findRowIndex(cues, position.standbyCueId);
  const wasAtTop =
    phase !== 'started' && (previousIndex === 0 || previousCues.length === 0);
  if (play && !session.isSeekPending) {
    standByNextHead(session, play.nextHeadIndex);
  } else if (wasAtTop) {
    setStandbyCue(session, cues[0]?.id ?? null);
  } else if (previousIndex === undefined) {
    standByAppendedChain(session, previousCues);
  } else if (rowIndex === undefined) {
    standByNextRemainingHead(session, previousCues.slice(previousIndex + 1));
  } else if (
    isHeadRow(previousCues, previousIndex) &&
    !isHeadRow(cues, rowIndex)
  ) {
    standByOwnChain(session, rowIndex);
  }
}
