import {DEVICE_KINDS} from '@/config/deviceKinds';
import type {Clock, FiredCue, Id, MessageCueKind, OutputRouter} from '@/types';
import {type DevicePools, listSessions} from './devicePools';
import {createFailure, NO_DEVICE} from './outcomes';
import type {DeviceSend, SendLog} from './sendLog';
import type {DeviceSession, Output} from './session';
import type {SessionPool} from './sessionPool';

interface OutputRouterOptions {
  clock: Clock;
  pools: DevicePools;
  log: SendLog;
}

function findSession<Session extends DeviceSession>(
  pool: SessionPool<Session>,
  deviceId: Id | null,
): Session | undefined {
  return deviceId === null ? undefined : pool.sessions.get(deviceId);
}

function sendToDevice<Kind extends MessageCueKind>(
  pool: SessionPool<Output<Kind>>,
  deviceId: Id | null,
  firedCue: FiredCue<Kind>,
): DeviceSend {
  const outcome = findSession(pool, deviceId)?.send(firedCue) ?? NO_DEVICE;
  return {deviceId, outcome};
}

/** Picks the devices for each send, and logs the outcome when it is known. */
export function createOutputRouter({
  clock,
  pools,
  log,
}: OutputRouterOptions): OutputRouter {
  function routeCue({cue, ...timing}: FiredCue<MessageCueKind>): DeviceSend[] {
    switch (cue.kind) {
      case 'osc':
        return [
          sendToDevice(pools.osc, cue.payload.targetId, {cue, ...timing}),
        ];
      case 'midi':
        return [sendToDevice(pools.midi, cue.payload.portId, {cue, ...timing})];
      case 'bulb':
        return [
          sendToDevice(pools.bulb, cue.payload.bridgeId, {cue, ...timing}),
        ];
      case 'ble':
        return [
          sendToDevice(pools.ble, cue.payload.deviceId, {cue, ...timing}),
        ];
      case 'video': {
        const {playerIds} = cue.payload;
        return (playerIds.length > 0 ? playerIds : [null]).map(playerId =>
          sendToDevice(pools.video, playerId, {cue, ...timing}),
        );
      }
    }
  }

  function routeDmxFrame(universe: number, levels: Uint8Array): DeviceSend[] {
    const sends: DeviceSend[] = [];
    pools.artnet.sessions.forEach((node, deviceId) => {
      if (node.takesUniverse(universe)) {
        sends.push({deviceId, outcome: node.sendFrame(universe, levels)});
      }
    });
    if (sends.length === 0) {
      const message = `No Art-Net node takes universe ${universe}.`;
      sends.push({deviceId: null, outcome: createFailure(message)});
    }
    return sends;
  }

  function setVideoPaused(isPaused: boolean): void {
    const nowMs = clock.now();
    pools.video.sessions.forEach(player => player.setPaused(isPaused, nowMs));
  }

  return {
    sendCue(firedCue) {
      log.logCueSends([firedCue], routeCue(firedCue));
    },
    sendDmxFrame(universe, levels, firedCues) {
      if (firedCues.length > 0) {
        log.logCueSends(firedCues, routeDmxFrame(universe, levels));
        return;
      }
      pools.artnet.sessions.forEach(node => {
        if (node.takesUniverse(universe)) {
          node.repeatFrame(universe, levels);
        }
      });
    },
    sendOscSample(sample, firedCues) {
      const target = findSession(pools.osc, sample.targetId);
      if (firedCues.length > 0) {
        const outcome = target?.sendFirstSample(sample) ?? NO_DEVICE;
        log.logCueSends(firedCues, [{deviceId: sample.targetId, outcome}]);
      } else {
        target?.sendNextSample(sample);
      }
    },
    releaseMidiNote(note) {
      findSession(pools.midi, note.portId)?.releaseNote(note);
    },
    preloadVideo({payload: {action, clip, atMs, playerIds}}) {
      if (action !== 'play' || clip === '') {
        return;
      }
      for (const playerId of playerIds) {
        const player = findSession(pools.video, playerId);
        player?.preloadClip({clip, positionMs: atMs});
      }
    },
    pauseVideo: () => setVideoPaused(true),
    resumeVideo: () => setVideoPaused(false),
    stopVideo() {
      pools.video.sessions.forEach(player => player.stopPlayback());
    },
    cancelBacklog() {
      pools.osc.sessions.forEach(target => target.cancelBacklog());
    },
    panic() {
      listSessions(pools, DEVICE_KINDS).forEach(session => session.panic?.());
    },
    logCueResult: log.logCueResult,
  };
}
