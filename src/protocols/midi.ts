import range from 'lodash/range';
import {RANGES} from '@/config/limits';
import type {MidiPayload} from '@/types';

type MidiMessage = Omit<MidiPayload, 'portId'>;

const NOTE_OFF_STATUS = 0x80;
const STATUS_BY_TYPE = {note: 0x90, cc: 0xb0, pc: 0xc0};
const SUSTAIN_CONTROLLER = 64;
const ALL_NOTES_OFF_CONTROLLER = 123;
const ALL_SOUND_OFF_CONTROLLER = 120;

export function encodeMidiMessage(message: MidiMessage): Uint8Array {
  const status = STATUS_BY_TYPE[message.type] | (message.channel - 1);
  return message.type === 'pc'
    ? Uint8Array.of(status, message.data1)
    : Uint8Array.of(status, message.data1, message.data2);
}

export function encodeMidiNoteOff(note: MidiMessage): Uint8Array {
  return Uint8Array.of(NOTE_OFF_STATUS | (note.channel - 1), note.data1, 0);
}

/** Sustain is released first, because sustained notes outlast all-notes-off. */
export function encodeMidiPanic(): Uint8Array {
  const controllers = [
    SUSTAIN_CONTROLLER,
    ALL_NOTES_OFF_CONTROLLER,
    ALL_SOUND_OFF_CONTROLLER,
  ];
  return Uint8Array.from(
    range(RANGES.midiChannel.max).flatMap(channelIndex =>
      controllers.flatMap(controller => [
        STATUS_BY_TYPE.cc | channelIndex,
        controller,
        0,
      ]),
    ),
  );
}
