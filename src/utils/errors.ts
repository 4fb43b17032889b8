import type {Result} from '@/types';

/** An expected refusal whose message is shown to the user as it is. */
export class UserError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Converts a thrown `UserError` to a failed `Result`. Other errors propagate. */
export function catchUserError<Value>(action: () => Value): Result<Value> {
  try {
    return {ok: true, value: action()};
  } catch (error) {
    if (error instanceof UserError) {
      return {ok: false, message: error.message};
    }
    throw error;
  }
}
