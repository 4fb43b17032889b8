import noop from 'lodash/noop';
import type {CancelTimer, MidiPayload, OutputRouter, Scheduler} from '@/types';
import type {ActiveCue} from './types';

const INSTANT_NOTE_DURATION_MS = 100;

interface NoteTrackerOptions {
  scheduler: Scheduler;
  outputs: OutputRouter;
}

interface HeldNote {
  note: MidiPayload;
  cancelTimer: CancelTimer;
}

/** Sends exactly one note-off for each note that was started. */
export function createNoteTracker({scheduler, outputs}: NoteTrackerOptions) {
  const heldNoteByCue = new Map<ActiveCue, HeldNote>();

  function releaseNote(activeCue: ActiveCue): void {
    const heldNote = heldNoteByCue.get(activeCue);
    if (heldNote) {
      heldNoteByCue.delete(activeCue);
      heldNote.cancelTimer();
      outputs.releaseMidiNote(heldNote.note);
    }
  }

  /** An instant note is released by a timer; any other by a call to `releaseNote`. */
  function holdNote(activeCue: ActiveCue, note: MidiPayload): void {
    const cancelTimer =
      activeCue.endMs === 0
        ? scheduler.scheduleAfter(INSTANT_NOTE_DURATION_MS, () =>
            releaseNote(activeCue),
          )
        : noop;
    heldNoteByCue.set(activeCue, {note, cancelTimer});
  }

  function releaseAllNotes(): void {
    [...heldNoteByCue.keys()].forEach(releaseNote);
  }

  return {holdNote, releaseNote, releaseAllNotes};
}
