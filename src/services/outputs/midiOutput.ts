import {getExpiryAtMs} from '@/document/lateCues';
import {
  encodeMidiMessage,
  encodeMidiNoteOff,
  encodeMidiPanic,
} from '@/protocols/midi';
import {CANCELLED_BY_PANIC} from '@/services/outcomes';
import type {DeviceContext, Output, SendOutcome} from '@/services/session';
import type {FiredCue, MidiPayload} from '@/types';
import {openMidiPort} from './midiPort';

interface MidiOutput extends Output<'midi'> {
  releaseNote(note: MidiPayload): void;
}

interface HeldNote {
  note: MidiPayload;
  noteOnOutcome: Promise<SendOutcome>;
  /** How many running cues hold this pitch. */
  cueCount: number;
}

function getNoteKey({channel, data1}: MidiPayload): string {
  return `${channel}:${data1}`;
}

export function openMidiOutput(context: DeviceContext): MidiOutput {
  const port = openMidiPort(context);
  const heldNotes = new Map<string, HeldNote>();

  async function sendNoteOff({note, noteOnOutcome}: HeldNote): Promise<void> {
    const {ok, message} = await port.sendBytes(encodeMidiNoteOff(note));
    // A note-on that failed has its own log entry.
    if (!ok && (await noteOnOutcome).ok) {
      context.logResult({ok, message: `A note may be stuck. ${message}`});
    }
  }

  function sendMessage(firedCue: FiredCue<'midi'>): Promise<SendOutcome> {
    const bytes = encodeMidiMessage(firedCue.cue.payload);
    return port.sendBytes(bytes, getExpiryAtMs(firedCue));
  }

  function startNote(firedCue: FiredCue<'midi'>): Promise<SendOutcome> {
    const note = firedCue.cue.payload;
    const heldNote = heldNotes.get(getNoteKey(note));
    if (heldNote) {
      // Some instruments need one note-off for each note-on of a pitch.
      sendNoteOff(heldNote);
    }
    const noteOnOutcome = sendMessage(firedCue);
    const cueCount = (heldNote?.cueCount ?? 0) + 1;
    heldNotes.set(getNoteKey(note), {note, noteOnOutcome, cueCount});
    return noteOnOutcome;
  }

  function releaseNote(note: MidiPayload): void {
    const heldNote = heldNotes.get(getNoteKey(note));
    if (!heldNote) {
      return;
    }
    heldNote.cueCount -= 1;
    if (heldNote.cueCount === 0) {
      heldNotes.delete(getNoteKey(note));
      sendNoteOff(heldNote);
    }
  }

  function releaseAllNotes(): void {
    heldNotes.forEach(sendNoteOff);
    heldNotes.clear();
  }

  return {
    send: firedCue =>
      firedCue.cue.payload.type === 'note'
        ? startNote(firedCue)
        : sendMessage(firedCue),
    releaseNote,
    test: port.test,
    reconnect: port.reconnect,
    panic() {
      port.failPendingSends(CANCELLED_BY_PANIC);
      releaseAllNotes();
      port.sendBytes(encodeMidiPanic());
    },
    close() {
      releaseAllNotes();
      port.close();
    },
  };
}
