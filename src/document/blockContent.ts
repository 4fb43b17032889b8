import type {CueContent} from '@/types';

import {mergeFields} from './immutable';
import {validatePayload, validateTimeMs} from './validation';

/** What a cue and a template have in common. */
type Block = CueContent & {durationMs: number};

export interface BlockFields {
  /** Fields that are left out keep their values. */
  payload?: Partial<CueContent['payload']>;
  durationMs?: number;
}

function getFadeMs(block: Block): number {
  if (block.kind === 'dmx') {
    return block.payload.fadeMs;
  }
  return block.kind === 'bulb' ? block.payload.transitionMs : 0;
}

export function lengthenToFade<Value extends Block>(block: Value): Value {
  const fadeMs = getFadeMs(block);
  return fadeMs > block.durationMs ? {...block, durationMs: fadeMs} : block;
}

/** A fade that filled the block still fills it, and none outlasts it. */
export function resizeBlock<Value extends Block>(
  block: Value,
  durationMs: number,
): Value {
  if (durationMs === block.durationMs) {
    return block;
  }
  const fadeMs = getFadeMs(block);
  const wasFilled = fadeMs > 0 && fadeMs === block.durationMs;
  if (!wasFilled && fadeMs <= durationMs) {
    return {...block, durationMs};
  }
  const fadeField = block.kind === 'dmx' ? 'fadeMs' : 'transitionMs';
  const payload = {...block.payload, [fadeField]: durationMs};
  return {...block, durationMs, payload};
}

/** Validates and applies `fields`. Returns `block` itself if none differs. */
export function reviseBlock<Value extends Block>(
  block: Value,
  fields: BlockFields,
): Value {
  const durationMs = validateTimeMs(
    fields.durationMs ?? block.durationMs,
    'The duration',
  );
  const payload = validatePayload(block.kind, {
    ...block.payload,
    ...fields.payload,
  });
  const revised = mergeFields(block, {payload} as Partial<Value>);
  return getFadeMs(revised) === getFadeMs(block)
    ? resizeBlock(revised, durationMs)
    : lengthenToFade({...revised, durationMs});
}
