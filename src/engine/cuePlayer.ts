import {getOscDestination} from '@/document/cueReferences';
import {getExpiryAtMs, TOO_LATE} from '@/document/lateCues';
import type {
  AudioDriver,
  Clock,
  CueKind,
  MessageCueKind,
  OutputRouter,
  Scheduler,
  ShowDocument,
} from '@/types';
import {createAudioOutput} from './audio/audioOutput';
import {createDeadlineTimer} from './deadlineTimer';
import {createDmxOutput} from './dmx/dmxOutput';
import {defineCueLayer} from './dmx/layers';
import {createFrameLoop} from './frameLoop';
import {createNoteTracker} from './midiNotes';
import {createOscCurveOutput} from './oscCurves';
import {getUsedUniverses} from './showQueries';
import type {ActiveCue} from './types';

const MESSAGE_CUE_KINDS: readonly MessageCueKind[] = [
  'osc',
  'midi',
  'bulb',
  'ble',
  'video',
];

export interface CuePlayerOptions {
  clock: Clock;
  scheduler: Scheduler;
  outputs: OutputRouter;
  audio: AudioDriver;
}

export type CuePlayer = ReturnType<typeof createCuePlayer>;

function hasKind<Kind extends CueKind>(
  activeCue: ActiveCue,
  kinds: readonly Kind[],
): activeCue is ActiveCue & ActiveCue<Kind> {
  return kinds.some(kind => kind === activeCue.cue.kind);
}

/**
 * Routes each cue to the output for its kind. Sends wait for `flushSends`, so
 * that cues due together share a frame and still go out in list order.
 */
export function createCuePlayer(options: CuePlayerOptions) {
  const {clock, scheduler, outputs} = options;
  const audio = createAudioOutput(options);
  const dmx = createDmxOutput(outputs);
  const oscCurves = createOscCurveOutput(outputs);
  const notes = createNoteTracker(options);
  const frameLoop = createFrameLoop({
    clock,
    scheduler,
    onFrame(nowMs) {
      dmx.sendAllFrames(nowMs);
      oscCurves.sendRunningSamples(nowMs);
    },
  });
  // At a low output rate, the next repeated frame comes long after a blackout ends.
  const blackoutTimer = createDeadlineTimer({
    schedule: scheduler.scheduleAt,
    onDeadline: () => dmx.sendAllFrames(clock.now()),
  });
  // A set, so that an output with several due cues is flushed once, in the first one's turn.
  const queuedSends = new Set<(nowMs: number) => void>();

  function flushSends(nowMs: number): void {
    queuedSends.forEach(send => send(nowMs));
    queuedSends.clear();
    dmx.sendChangedFrames(nowMs);
    oscCurves.sendChangedSamples(nowMs);
  }

  function sendMessage(
    activeCue: ActiveCue<MessageCueKind>,
    nowMs: number,
  ): void {
    const {cue} = activeCue;
    if (nowMs > getExpiryAtMs(activeCue)) {
      outputs.logCueResult(activeCue, TOO_LATE);
      return;
    }
    outputs.sendCue(activeCue);
    if (cue.kind === 'midi' && cue.payload.type === 'note') {
      notes.holdNote(activeCue, cue.payload);
    }
  }

  /** Starts a DMX cue or a curve: the kinds that are sampled on each frame. */
  function startSampledCue(activeCue: ActiveCue, show: ShowDocument): void {
    const {cue} = activeCue;
    const layer = defineCueLayer(show, cue);
    const destination = getOscDestination(cue);
    const curve = show.curvesByTrackId[cue.trackId];
    if (layer) {
      dmx.startCue(activeCue, layer);
      queuedSends.add(dmx.sendChangedFrames);
    } else if (!curve?.points.length) {
      outputs.logCueResult(activeCue, {
        ok: false,
        message: 'The curve has no points.',
      });
    } else if (destination && curve.argIndex < destination.args.length) {
      oscCurves.startCue(activeCue, destination, curve);
      queuedSends.add(oscCurves.sendChangedSamples);
    } else {
      outputs.logCueResult(activeCue, {
        ok: false,
        message: 'The curve has no destination.',
      });
    }
  }

  return {
    audio,
    dmx,
    flushSends,

    startCue(activeCue: ActiveCue, show: ShowDocument): void {
      if (hasKind(activeCue, MESSAGE_CUE_KINDS)) {
        queuedSends.add(nowMs => sendMessage(activeCue, nowMs));
      } else if (hasKind(activeCue, ['audio'])) {
        audio.startCue(activeCue);
        queuedSends.add(audio.updateVoices);
      } else {
        startSampledCue(activeCue, show);
      }
    },

    /** The cue has reached its end at `atMs`. */
    finishCue(activeCue: ActiveCue, atMs: number): void {
      audio.finishCue(activeCue);
      dmx.endCue(activeCue, atMs);
      oscCurves.finishCue(activeCue, atMs);
      if (activeCue.endMs > 0) {
        queuedSends.add(() => notes.releaseNote(activeCue));
      }
    },

    /** The cue is cut short: its sound fades, its note ends, and its levels hold or are released. */
    cancelCue(activeCue: ActiveCue, audioFadeMs: number, nowMs: number): void {
      audio.cancelCue(activeCue, audioFadeMs, nowMs);
      dmx.endCue(activeCue, nowMs);
      oscCurves.cancelCue(activeCue);
      notes.releaseNote(activeCue);
    },

    pauseOutputs(nowMs: number): void {
      notes.releaseAllNotes();
      outputs.pauseVideo();
      audio.pauseSounds(nowMs);
    },

    resumeOutputs: () => outputs.resumeVideo(),

    stopOutputs(): void {
      notes.releaseAllNotes();
      outputs.stopVideo();
      outputs.cancelBacklog();
    },

    fadeOutDmx(fadeMs: number, nowMs: number): void {
      dmx.fadeToZero(fadeMs, nowMs);
      blackoutTimer.setDeadline(nowMs + fadeMs);
    },

    panicOutputs(show: ShowDocument, nowMs: number): void {
      outputs.panic();
      notes.releaseAllNotes();
      audio.closeFadingVoices();
      dmx.fadeToZero(0, nowMs);
      dmx.startUniverses(getUsedUniverses(show));
    },

    /** Frames repeat only while there is DMX or a curve to send. */
    setOutputRate(rateHz: number, nowMs: number): void {
      frameLoop.setRate(
        dmx.isLive() || oscCurves.isLive() ? rateHz : null,
        nowMs,
      );
    },

    close(nowMs: number): void {
      flushSends(nowMs);
      audio.close();
      frameLoop.setRate(null, nowMs);
      blackoutTimer.setDeadline(Infinity);
    },
  };
}
