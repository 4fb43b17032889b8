import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {Result} from '@/types';
import {catchUserError} from '@/utils/errors';
import {showErrorNotice} from './notices';
import {useStableCallback} from './useStableCallback';

/** Refuses `text` by returning a failed result or by throwing `UserError`. */
export type CommitText = (text: string) => Result<unknown> | void;

/** The keyboard hides for less than this when focus moves between inputs. */
const KEYBOARD_REOPEN_MS = 700;

// At most one input has uncommitted text, because only one can have focus.
let commitActiveDraft: (() => void) | null = null;

/**
 * Commits and blurs the focused input. A tap elsewhere does not blur a native
 * input, and a pedal's keys are ignored for as long as one has focus.
 */
export function finishTyping(): void {
  commitActiveDraft?.();
  Keyboard.dismiss();
}

/** Android's hide-keyboard key leaves the input focused. */
export function useFinishTypingOnKeyboardHide(): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setTimeout(() => {
        if (!Keyboard.isVisible()) {
          finishTyping();
        }
      }, KEYBOARD_REOPEN_MS),
    );
    return () => subscription.remove();
  }, []);
}

/** Runs `action` and returns its refusal message, or null if it succeeded. */
export function captureRefusal(
  action: () => Result<unknown> | void,
): string | null {
  const outcome = catchUserError(action);
  const result = outcome.ok ? outcome.value : outcome;
  return result && !result.ok ? result.message : null;
}

/** Holds typed text until blur, submit or unmount, then commits it if it changed. */
export function useDraftText(committedText: string, onCommit: CommitText) {
  const [draftText, setDraftText] = useState<string | null>(null);
  const [refusal, setRefusal] = useState({committedText, message: ''});
  // Blur and submit can both arrive before the next render.
  const draftRef = useRef<string | null>(null);

  const commitDraft = useStableCallback((): string | null => {
    const text = draftRef.current;
    if (text === null) {
      return null;
    }
    draftRef.current = null;
    commitActiveDraft = null;
    const message =
      text === committedText ? null : captureRefusal(() => onCommit(text));
    setDraftText(null);
    setRefusal({committedText, message: message ?? ''});
    return message;
  });

  /** The tap that leaves a field can also close its form, so a refusal is a notice too. */
  const leaveField = useStableCallback(() => {
    const message = commitDraft();
    if (message) {
      showErrorNotice(`Not changed. ${message}`);
    }
  });

  function changeDraft(text: string): void {
    draftRef.current = text;
    commitActiveDraft = leaveField;
    setDraftText(text);
  }

  useEffect(() => leaveField, [leaveField]);

  return {
    text: draftText ?? committedText,
    // A refusal no longer applies once the value has changed by other means.
    errorMessage:
      refusal.committedText === committedText ? refusal.message : '',
    changeDraft,
    commitDraft,
    leaveField,
  };
}
