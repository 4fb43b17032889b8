import {getChainIndex} from '@/document/chains';
import type {Cue} from '@/types';
import type {TimeTile} from '@/types/timeline';
import {getTileX} from './blockPaths';

interface ChainSpan {
  startMs: number;
  endMs: number;
}

const BRACKET_HEIGHT_PX = 6;
const MIN_BRACKET_WIDTH_PX = 4;

/** From GO point to last start, for each chain of two or more cues. */
export function listChainSpans(cues: readonly Cue[]): ChainSpan[] {
  return getChainIndex(cues)
    .chains.filter(chain => chain.lastIndex > chain.headIndex)
    .map(chain => ({
      startMs: chain.goPointMs,
      endMs: cues[chain.lastIndex].startMs,
    }));
}

/** The cue list's chain brackets, laid along the ruler with their tips at `bottom`. */
export function traceChainBrackets(
  spans: readonly ChainSpan[],
  tile: TimeTile,
  bottom: number,
): string {
  return spans
    .filter(
      ({startMs, endMs}) =>
        endMs >= tile.startMs &&
        startMs <= tile.endMs &&
        (endMs - startMs) * tile.pxPerMs >= MIN_BRACKET_WIDTH_PX,
    )
    .map(({startMs, endMs}) => {
      const [left, right] = [getTileX(tile, startMs), getTileX(tile, endMs)];
      return `M${left + 1} ${bottom}v${-BRACKET_HEIGHT_PX}H${right}V${bottom}`;
    })
    .join('');
}
