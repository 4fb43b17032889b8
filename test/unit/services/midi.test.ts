import {encodeMidiPanic} from '@/protocols/midi';
import {FAKE_MIDI_PORT} from '../../fakes/fakeMidi';
import {createFakeRig} from '../../fakes/fakeRig';
import {DEVICES} from '../../support/fakeDevices';
import {formatHex} from '../../support/hex';
import {matchFailure, startServices} from '../../support/servicesHarness';

const NOTE_ON = '903c64';
const NOTE_OFF = '803c00';
const PANIC = formatHex(encodeMidiPanic());

async function startMidi(behavior = {}) {
  const rig = createFakeRig();
  rig.midi.setBehavior(behavior);
  const services = await startServices([DEVICES.midi], {rig});
  const getMessages = () => rig.midi.sentMessages.map(({hex}) => hex);
  return {...services, getMessages};
}

test('a note is released once', async () => {
  const {outputs, fireCue, getMessages} = await startMidi();
  const {payload} = fireCue('midi');
  outputs.releaseMidiNote(payload);
  outputs.releaseMidiNote(payload);
  expect(getMessages()).toEqual([NOTE_ON, NOTE_OFF]);
});

test('overlapping notes of one pitch sound until the last ends', async () => {
  const {outputs, fireCue, getMessages} = await startMidi();
  const notes = [fireCue('midi'), fireCue('midi')];
  outputs.releaseMidiNote(notes[0].payload);
  expect(getMessages()).toEqual([NOTE_ON, NOTE_OFF, NOTE_ON]);
  outputs.releaseMidiNote(notes[1].payload);
  expect(getMessages().at(-1)).toBe(NOTE_OFF);
});

test('Panic releases held notes before it clears every channel', async () => {
  const {outputs, fireCue, getMessages} = await startMidi();
  fireCue('midi');
  outputs.panic();
  expect(getMessages()).toEqual([NOTE_ON, NOTE_OFF, PANIC]);
});

test('removing the device releases its held notes', async () => {
  const {setDevices, fireCue, getMessages} = await startMidi();
  fireCue('midi');
  setDevices({}, {});
  expect(getMessages()).toEqual([NOTE_ON, NOTE_OFF]);
});

test('cues fired while the port is opening keep their order', async () => {
  const {fireCue, advanceBy, getMessages} = await startMidi({delayMs: 50});
  fireCue('midi', {type: 'cc', data1: 0, data2: 2});
  fireCue('midi', {type: 'pc', data1: 5});
  await advanceBy(50);
  expect(getMessages()).toEqual(['b00002', 'c005']);
});

test('Panic drops a note that is waiting for the port', async () => {
  const services = await startMidi({delayMs: 50});
  services.fireCue('midi');
  services.outputs.panic();
  await services.advanceBy(50);
  expect(services.getMessages()).toEqual([NOTE_OFF, PANIC]);
});

test('the status follows unplugging and replugging', async () => {
  const {rig, advanceBy, getStatus} = await startMidi();
  rig.midi.setPluggedIn(false);
  await advanceBy(0);
  expect(getStatus()).toBe('offline');
  rig.midi.setPluggedIn(true);
  await advanceBy(0);
  expect(getStatus()).toBe('online');
});

test('a note to an unplugged port is one red entry, with its release', async () => {
  const {rig, outputs, fireCue, advanceBy, getFailures} = await startMidi();
  fireCue('midi', {type: 'pc'});
  await advanceBy(0);
  rig.midi.setPluggedIn(false);
  outputs.releaseMidiNote(fireCue('midi').payload);
  await advanceBy(2000);
  expect(getFailures()).toEqual([matchFailure('unplugged')]);
});

test('a failed release of a sounding note is logged', async () => {
  const {rig, outputs, fireCue, advanceBy, getFailures} = await startMidi();
  const {payload} = fireCue('midi');
  await advanceBy(0);
  rig.midi.setPluggedIn(false);
  outputs.releaseMidiNote(payload);
  await advanceBy(0);
  expect(getFailures()).toEqual([matchFailure('may be stuck')]);
});

test('the ports are listed', async () => {
  const {devices} = await startMidi();
  expect(await devices.listMidiPorts()).toEqual({
    ok: true,
    value: [FAKE_MIDI_PORT],
  });
});
