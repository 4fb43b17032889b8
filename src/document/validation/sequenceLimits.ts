import {MAX_CUES_PER_SEQUENCE, MAX_SEQUENCE_DURATION_MS} from '@/config/limits';
import type {Sequence} from '@/types';
import {UserError} from '@/utils/errors';

import {formatCount} from './fieldSchemas';

export function checkCueCount(sequenceName: string, cueCount: number): void {
  if (cueCount > MAX_CUES_PER_SEQUENCE) {
    const limit = formatCount(MAX_CUES_PER_SEQUENCE);
    throw new UserError(
      `Sequence “${sequenceName}” cannot hold more than ${limit} cues.`,
    );
  }
}

export function checkSequenceDuration({name, durationMs}: Sequence): void {
  if (durationMs > MAX_SEQUENCE_DURATION_MS) {
    throw new UserError(`Sequence “${name}” cannot be longer than 24 hours.`);
  }
}
