import {
  encodeMidiMessage,
  encodeMidiNoteOff,
  encodeMidiPanic,
} from '@/protocols/midi';
import {CANCELLED_BY_PANIC} from '@/services/outcomes';
import type {DeviceContext, Output} from '@/services/session';
import type {MidiPayload} from '@/types';
import {openMidiPort} from './midiPort';

interface MidiOutput extends Output<'midi'> {
  releaseNote(note: MidiPayload): void;
}

interface HeldNote {
  noteOff: Uint8Array;
  /** How many running cues hold this pitch. */
  cueCount: number;
}

function getNoteKey({channel, data1}: MidiPayload): string {
  return `${channel}:${data1}`;
}

export function openMidiOutput(context: DeviceContext): MidiOutput {
  const port = openMidiPort(context);
  const heldNotes = new Map<string, HeldNote>();

  function holdNote(note: MidiPayload): void {
    const heldNote = heldNotes.get(getNoteKey(note));
    if (heldNote) {
      // Some instruments need one note-off for each note-on of a pitch.
      port.sendRelease(heldNote.noteOff);
      heldNote.cueCount += 1;
    } else {
      const noteOff = encodeMidiNoteOff(note);
      heldNotes.set(getNoteKey(note), {noteOff, cueCount: 1});
    }
  }

  function releaseNote(note: MidiPayload): void {
    const heldNote = heldNotes.get(getNoteKey(note));
    if (!heldNote) {
      return;
    }
    heldNote.cueCount -= 1;
    if (heldNote.cueCount === 0) {
      heldNotes.delete(getNoteKey(note));
      port.sendRelease(heldNote.noteOff);
    }
  }

  function releaseAllNotes(): void {
    heldNotes.forEach(({noteOff}) => port.sendRelease(noteOff));
    heldNotes.clear();
  }

  return {
    send({cue: {payload}}) {
      if (payload.type === 'note') {
        holdNote(payload);
      }
      return port.sendBytes(encodeMidiMessage(payload));
    },
    releaseNote,
    test: port.test,
    reconnect: port.reconnect,
    panic() {
      port.failPendingSends(CANCELLED_BY_PANIC);
      releaseAllNotes();
      port.sendRelease(encodeMidiPanic());
    },
    close() {
      releaseAllNotes();
      port.close();
    },
  };
}
