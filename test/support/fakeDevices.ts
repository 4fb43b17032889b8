import {createVideoReceiver} from '../../player/receiver';
import {
  encodeArtPollReply,
  isArtPoll,
} from '../../dev/stage/devices/artnetPackets';
import {FAKE_CHARACTERISTIC} from '../fakes/fakeBle';
import {FAKE_BRIDGE_KEY} from '../fakes/fakeHttp';
import {FAKE_MIDI_PORT} from '../fakes/fakeMidi';
import {buildCue, buildDevice} from './builders';

/** One working Device record of each output kind, for a fake Rig. */
export const DEVICES = {
  artnet: buildDevice('artnet'),
  osc: buildDevice('osc'),
  midi: buildDevice('midi', {midiPortId: FAKE_MIDI_PORT.id}),
  bulb: buildDevice('bulb', {credential: 'bridge-credential'}),
  ble: buildDevice('ble', {bleId: 'prop'}),
  video: buildDevice('video'),
};

export const ART_POLL_REPLY = encodeArtPollReply({
  ...DEVICES.artnet,
  name: 'Truss',
});

const SENDABLE_PAYLOADS = {
  dmx: {channels: {1: 255}},
  osc: {address: '/go'},
  midi: {type: 'note', channel: 1, data1: 60, data2: 100},
  bulb: {lightId: '1'},
  ble: {...FAKE_CHARACTERISTIC, bytesHex: '0A FF'},
  video: {clip: 'intro.mp4'},
};

export const OUTPUT_CUE_KINDS = Object.keys(SENDABLE_PAYLOADS);
export const FAULTS = [{outcome: 'fail'}, {outcome: 'silent'}, {delayMs: 1500}];

export function setAllBehaviors({udp, http, midi, ble}, behavior) {
  [udp, http, midi, ble].forEach(driver => driver.setBehavior(behavior));
}

/** A cue that the device of its kind in `DEVICES` accepts. */
export function buildSendableCue(kind, id, {payload, ...fields} = {}) {
  return buildCue(kind, id, {
    ...fields,
    payload: {...SENDABLE_PAYLOADS[kind], ...payload},
  });
}

/** A binding of the remote that `buildDevice('remote')` makes. */
export function buildBinding(gesture, action, button = null) {
  const id = `${button}-${gesture}`;
  return {id, deviceId: 'remote-device', button, gesture, action};
}

/** Answers the app's packets with the real player's protocol code. */
export function attachVideoPlayer(rig, {port, clockOffsetMs = 0}) {
  const player = {target: null, failedClip: null};
  const receiver = createVideoReceiver({
    clock: {now: () => rig.clock.now() + clockOffsetMs},
    onTarget: target => Object.assign(player, {target}),
    getFailedClip: () => player.failedClip,
  });
  rig.udp.setPeer(port, receiver.handlePacket);
  return player;
}

/** Pairs the bridge, and makes the Art-Net node and the video player answer. */
export function attachDevices(rig) {
  rig.secrets.values.set(DEVICES.bulb.credential, FAKE_BRIDGE_KEY);
  rig.udp.setPeer(DEVICES.artnet.port, bytes =>
    isArtPoll(Buffer.from(bytes)) ? ART_POLL_REPLY : null,
  );
  attachVideoPlayer(rig, DEVICES.video);
}
