import keyBy from 'lodash/keyBy';
import {createServices} from '@/services';
import {createScheduler} from '@/utils/scheduler';
import {createFakeRig} from '../fakes/fakeRig';
import {flushPromises} from '../fakes/fakeTime';
import {attachDevices, buildSendableCue} from './fakeDevices';

export function buildLevels(firstLevel) {
  return new Uint8Array(512).fill(firstLevel, 0, 1);
}

export function createRigWithDevices() {
  const rig = createFakeRig();
  attachDevices(rig);
  return rig;
}

/** Starts the services without an engine, and records what they report. */
export async function startServices(
  deviceRecords,
  {bindings = [], rig = createRigWithDevices(), isActive = true} = {},
) {
  const logEvents = [];
  const connectionStates = [];
  const actions = [];
  const onArtnetTest = jest.fn();
  const services = createServices({
    rig,
    scheduler: createScheduler(rig.clock, rig.alarm),
    onLogEvent: event => logEvents.push(event),
    onConnectionChange: state => connectionStates.push(state),
    onRemoteAction: action => actions.push(action),
    onArtnetTest,
  });
  let cueCount = 0;

  /** Fires a cue as the engine does. Cues are numbered from "1". */
  function fireCue(kind, payload = {}, timing = {}) {
    const cue = buildSendableCue(kind, `${++cueCount}`, {name: 'Cue', payload});
    const firedCue = {
      cue,
      dueAtMs: rig.clock.now(),
      offsetMs: 0,
      reason: 'playback',
      ...timing,
    };
    if (kind === 'dmx') {
      const levels = buildLevels(cue.payload.channels[1]);
      services.outputs.sendDmxFrame(cue.payload.universe, levels, [firedCue]);
    } else {
      services.outputs.sendCue(firedCue);
    }
    return cue;
  }

  services.setDevices(keyBy(deviceRecords, 'id'), keyBy(bindings, 'id'));
  services.setActive(isActive);
  await (rig.time?.advanceByAsync(0) ?? flushPromises());
  return {
    ...services,
    rig,
    logEvents,
    connectionStates,
    actions,
    onArtnetTest,
    fireCue,
    advanceBy: durationMs => rig.time.advanceByAsync(durationMs),
    getFailures: () => logEvents.filter(event => !event.ok),
    getStatus: (deviceId = deviceRecords[0].id) =>
      connectionStates.at(-1)?.healthByDeviceId[deviceId]?.status ?? 'unknown',
  };
}

/** Matches a failed result or log event whose message names `cause`. */
export function matchFailure(cause) {
  return expect.objectContaining({
    ok: false,
    message: expect.stringContaining(cause),
  });
}
