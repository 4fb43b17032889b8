import {once} from 'node:events';
import sortBy from 'lodash/sortBy';
import {decodeOscPacket, type ReceivedOscMessage} from '@/protocols/osc';
import {getPlaybackPositionMs} from '@/protocols/video';
import {createVideoReceiver, type VideoTarget} from '../../../player/receiver';
import {LOOPBACK_HOST} from '../../addresses';
import {bindUdpSocket} from '../../node/nodeUdp';
import type {PlayerSnapshot, UniverseSnapshot} from '../stageApi';
import {decodeArtDmx, encodeArtPollReply, isArtPoll} from './artnetPackets';

const MAX_OSC_MESSAGE_COUNT = 4;

/** Sends the return value of `handlePacket`, if any, back to the packet's source. */
async function startUdpDevice<Snapshot>(
  port: number,
  handlePacket: (packet: Buffer) => Uint8Array | null,
  getSnapshot: () => Snapshot,
) {
  const socket = await bindUdpSocket({host: LOOPBACK_HOST, port});
  socket.on('message', (packet, sender) => {
    const reply = handlePacket(packet);
    if (reply) {
      socket.send(reply, sender.port, sender.address);
    }
  });
  return {
    getSnapshot,
    async close() {
      await once(socket.close(), 'close');
    },
  };
}

export function startArtnetNode(port: number) {
  const node = {name: 'Virtual stage', host: LOOPBACK_HOST, port};
  const universes = new Map<number, UniverseSnapshot>();

  function handlePacket(packet: Buffer): Buffer | null {
    const frame = decodeArtDmx(packet);
    if (frame) {
      const channelCount = Math.max(
        frame.levels.findLastIndex(level => level > 0) + 1,
        universes.get(frame.universe)?.levels.length ?? 0,
      );
      universes.set(frame.universe, {
        universe: frame.universe,
        levels: Array.from(frame.levels.subarray(0, channelCount)),
      });
    }
    return isArtPoll(packet) ? encodeArtPollReply(node) : null;
  }

  return startUdpDevice(port, handlePacket, () =>
    sortBy([...universes.values()], 'universe'),
  );
}

/** Keeps the latest message of each address, so that a curve does not hide the rest. */
export function startOscMonitor(port: number) {
  let messages: ReceivedOscMessage[] = [];

  function handlePacket(packet: Buffer): null {
    for (const message of decodeOscPacket(packet) ?? []) {
      messages = [
        message,
        ...messages.filter(({address}) => address !== message.address),
      ].slice(0, MAX_OSC_MESSAGE_COUNT);
    }
    return null;
  }

  return startUdpDevice(port, handlePacket, () => messages);
}

export function startVideoPlayer(port: number) {
  let target: VideoTarget = {playback: null, preload: null};
  const {handlePacket} = createVideoReceiver({
    clock: performance,
    onTarget(nextTarget) {
      target = nextTarget;
    },
    getFailedClip: () => null,
  });

  function getSnapshot(): PlayerSnapshot {
    const {playback, preload} = target;
    if (playback) {
      return {
        phase: playback.isPaused ? 'paused' : 'playing',
        clip: playback.clip,
        positionMs: getPlaybackPositionMs(playback, performance.now()),
      };
    }
    return preload
      ? {phase: 'ready', ...preload}
      : {phase: 'stopped', clip: '', positionMs: 0};
  }

  return startUdpDevice(port, handlePacket, getSnapshot);
}
