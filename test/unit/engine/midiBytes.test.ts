import {createEngine} from '@/engine/engine';
import {createScheduler} from '@/utils/scheduler';
import {FAKE_MIDI_PORT} from '../../fakes/fakeMidi';
import {createFakeTime} from '../../fakes/fakeTime';
import {startServices} from '../../support/servicesHarness';
import {buildDevice, buildShow} from '../../support/builders';
import {buildNoteCue, buildProgramCue} from './cues';

/** Plays `cues` through the real router for 1 s, then dispatches `finalCommand`. */
async function playMidiMessages(cues, finalCommand = 'stop') {
  const {rig, outputs, advanceBy} = await startServices([
    buildDevice('midi', {midiPortId: FAKE_MIDI_PORT.id}),
  ]);
  const {clock, alarm, advanceToAsync} = createFakeTime();
  const scheduler = createScheduler(clock, alarm);
  const {dispatch} = createEngine({
    clock,
    scheduler,
    outputs,
    audio: rig.audio,
    onUpdate: jest.fn(),
  });
  dispatch({type: 'open-show', show: buildShow({cues}), position: null});
  dispatch({type: 'play'});
  await advanceToAsync(1000);
  dispatch({type: finalCommand});
  await advanceBy(0);
  return rig.midi.sentMessages.map(({hex}) => hex);
}

test('Stop sends the note-off of a held note', async () => {
  const messages = await playMidiMessages([buildNoteCue('1', 0, 4000)]);
  expect(messages).toEqual(['903c64', '803c00']);
});

test('a note ends before the same note starts at that instant', async () => {
  const messages = await playMidiMessages([
    buildNoteCue('1', 0, 300),
    buildNoteCue('2', 300, 300),
  ]);
  expect(messages).toEqual(['903c64', '803c00', '903c64', '803c00']);
});

test('Panic sends one note-off for a held note', async () => {
  const messages = await playMidiMessages(
    [buildNoteCue('1', 0, 4000)],
    'panic',
  );
  expect(messages.join(' ').match(/803c00/g)).toHaveLength(1);
});

test('a program change is two bytes on any channel', async () => {
  const messages = await playMidiMessages([
    buildProgramCue('1', 0, 5, 1),
    buildProgramCue('2', 0, 5, 16),
  ]);
  expect(messages).toEqual(['c005', 'cf05']);
});
