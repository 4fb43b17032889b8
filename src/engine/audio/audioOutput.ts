import {createDeadlineTimer} from '@/engine/deadlineTimer';
import type {ActiveCue} from '@/engine/types';
import type {
  AudioDriver,
  AudioFade,
  Clock,
  OutputRouter,
  Scheduler,
  ShowDocument,
} from '@/types';
import {
  applyEditedGain,
  applyFadeCue,
  createActiveSound,
  getMusicRemaining,
  MIN_REJOIN_LEAD_MS,
  moveJoinPoint,
} from './activeSound';
import type {ActiveSound} from './activeSound';
import {createRamp, multiplyEnvelopes} from './envelope';
import {
  createSoundPlayback,
  createVoiceRequests,
  isInPointPlayable,
} from './soundPlayback';
import type {SoundPlayback, SoundTiming} from './soundPlayback';
import {createVoicePool, START_LEAD_MS} from './voicePool';
import type {VoiceRequest, VoiceStatus} from './voicePool';

const MAX_ACTIVE_SOUND_COUNT = 32;

interface AudioOutputOptions {
  clock: Clock;
  scheduler: Scheduler;
  outputs: OutputRouter;
  audio: AudioDriver;
}

/** A voice that is fading out after its cue was stopped. */
interface FadingVoice {
  request: VoiceRequest;
  endAtMs: number;
}

/** Tracks the active sounds, logs their results, and tells the voice pool what they need. */
export function createAudioOutput({
  clock,
  scheduler,
  outputs,
  audio,
}: AudioOutputOptions) {
  const soundByCue = new Map<ActiveCue, ActiveSound>();
  const pool = createVoicePool({audio, onVoiceSettled: updateVoices});
  const timer = createDeadlineTimer({
    schedule: scheduler.scheduleAt,
    onDeadline: updateVoices,
  });
  const unsubscribe = audio.subscribeToInterruptions(handleInterruption);
  let fadingVoices: FadingVoice[] = [];
  let upcomingSounds: SoundPlayback[] = [];

  function getRequests(sound: SoundPlayback, nowMs: number): VoiceRequest[] {
    const {fileUri} = sound.timing.cue.payload;
    return createVoiceRequests(sound, pool.getFileDurationMs(fileUri), nowMs);
  }

  function getPlayableSounds(): ActiveSound[] {
    return [...soundByCue.values()].filter(sound => sound.phase !== 'failed');
  }

  function failSound(sound: ActiveSound, message: string): void {
    sound.phase = 'failed';
    outputs.logCueResult(sound.timing, {ok: false, message});
  }

  function markSoundStarted(sound: ActiveSound): void {
    sound.rejoinLeadMs = MIN_REJOIN_LEAD_MS;
    if (sound.phase === 'opening') {
      sound.phase = 'started';
      outputs.logCueResult(sound.timing, {ok: true, message: 'Playing.'});
    }
  }

  function applyVoiceStatus(
    sound: ActiveSound,
    status: VoiceStatus | undefined,
    nowMs: number,
  ): void {
    const {payload} = sound.timing.cue;
    if (
      !isInPointPlayable(
        payload,
        pool.getFileDurationMs(payload.fileUri) ?? Infinity,
      )
    ) {
      failSound(sound, 'The in-point leaves too little of the sound to play.');
    } else if (status?.phase === 'failed') {
      failSound(sound, `The sound could not be played: ${status.message}`);
    } else if (status?.phase === 'late') {
      moveJoinPoint(sound, nowMs + sound.rejoinLeadMs);
      sound.rejoinLeadMs *= 2;
    } else if (status?.phase === 'started') {
      markSoundStarted(sound);
    }
  }

  function scheduleNextUpdate(
    requests: readonly VoiceRequest[],
    nowMs: number,
  ): void {
    const deadlines = [
      ...requests.flatMap(({startAtMs}) => [
        startAtMs - START_LEAD_MS,
        startAtMs,
      ]),
      ...fadingVoices.map(({endAtMs}) => endAtMs),
    ];
    timer.setDeadline(Math.min(...deadlines.filter(atMs => atMs > nowMs)));
  }

  function updateVoices(): void {
    const nowMs = clock.now();
    const sounds = getPlayableSounds();
    const requestsBySound = sounds.map(sound => getRequests(sound, nowMs));
    fadingVoices = fadingVoices.filter(({endAtMs}) => endAtMs > nowMs);
    const requests = [
      ...fadingVoices.map(({request}) => request),
      ...requestsBySound.flat(),
      ...upcomingSounds.flatMap(sound => getRequests(sound, nowMs)),
    ];
    const statusByRequest = pool.reconcile(requests, nowMs);
    scheduleNextUpdate(requests, nowMs);

    const statuses = requestsBySound.map(([current]) =>
      statusByRequest.get(current),
    );
    sounds.forEach((sound, index) =>
      applyVoiceStatus(sound, statuses[index], nowMs),
    );
    if (statuses.some(status => status?.phase === 'late')) {
      updateVoices();
    }
  }

  function handleInterruption(phase: 'began' | 'ended'): void {
    const sounds = getPlayableSounds().filter(
      ({timing}) => timing.elapsed.rate !== 0,
    );
    if (phase === 'began') {
      const result = {ok: false, message: 'The tablet interrupted the sound.'};
      sounds.forEach(sound =>
        outputs.logCueResult({...sound.timing, dueAtMs: clock.now()}, result),
      );
      return;
    }
    // The driver's clock stood still, so every started voice is out of step.
    pool.reconcile([], clock.now());
    fadingVoices = [];
    sounds.forEach(sound => moveJoinPoint(sound, clock.now()));
    updateVoices();
  }

  function startSound(activeCue: ActiveCue<'audio'>): void {
    const sound = createActiveSound(activeCue);
    // The sound takes over the voice that was opened for it.
    upcomingSounds = upcomingSounds.filter(
      ({timing}) => timing.cue.id !== activeCue.cue.id,
    );
    if (activeCue.cue.payload.fileUri === '') {
      failSound(sound, 'No sound is chosen.');
    } else if (activeCue.endMs === 0) {
      failSound(sound, 'The duration is 0, so there is nothing to play.');
    } else if (soundByCue.size >= MAX_ACTIVE_SOUND_COUNT) {
      failSound(sound, `${MAX_ACTIVE_SOUND_COUNT} sounds are already playing.`);
    } else {
      soundByCue.set(activeCue, sound);
    }
  }

  function startFade(fadeCue: ActiveCue<'audio'>, fade: AudioFade): void {
    const targets = [...soundByCue.values()].filter(
      ({timing}) =>
        fade.targetCueId === null || timing.cue.id === fade.targetCueId,
    );
    targets.forEach(sound => applyFadeCue(sound, fadeCue, fade));
    if (fadeCue.reason !== 'restore') {
      const message = targets.length > 0 ? 'Fading.' : 'No sound to fade.';
      outputs.logCueResult(fadeCue, {ok: true, message});
    }
  }

  return {
    updateVoices,

    /** A fade cue that stops a sound lowers that sound's `endMs`. */
    startCue(activeCue: ActiveCue<'audio'>): void {
      const {fade} = activeCue.cue.payload;
      if (fade) {
        startFade(activeCue, fade);
      } else {
        startSound(activeCue);
      }
    },

    finishCue(activeCue: ActiveCue): void {
      const sound = soundByCue.get(activeCue);
      soundByCue.delete(activeCue);
      const {offsetMs, endMs} = activeCue;
      const hasEndedBeforeJoin = offsetMs > 0 && endMs <= offsetMs;
      if (sound?.phase !== 'opening' || hasEndedBeforeJoin) {
        return;
      }
      // A voice that was started ahead of time can play entirely within a stall.
      if (getRequests(sound, activeCue.dueAtMs).some(pool.isStarted)) {
        markSoundStarted(sound);
      } else {
        failSound(sound, 'The cue ended before its sound could start.');
      }
    },

    cancelCue(activeCue: ActiveCue, fadeMs: number, nowMs: number): void {
      const sound = soundByCue.get(activeCue);
      soundByCue.delete(activeCue);
      const fadeOut = createRamp([{atMs: nowMs, gain: 1}], nowMs, fadeMs, 0);
      const requests = sound ? getRequests(sound, nowMs) : [];
      for (const request of requests.filter(pool.isStarted)) {
        const envelope = multiplyEnvelopes(request.envelope, fadeOut);
        fadingVoices.push({
          request: {...request, envelope},
          endAtMs: nowMs + fadeMs,
        });
      }
    },

    applyEditedGains(show: ShowDocument, nowMs: number): void {
      soundByCue.forEach(sound => applyEditedGain(sound, show, nowMs));
    },

    closeFadingVoices(): void {
      fadingVoices = [];
    },

    pauseSounds(nowMs: number): void {
      soundByCue.forEach(sound => moveJoinPoint(sound, nowMs));
    },

    /** Their voices are opened by the next `updateVoices`, and started ahead of time. */
    setUpcomingSounds(timings: readonly SoundTiming[]): void {
      upcomingSounds = timings
        .filter(({cue, endMs}) => cue.payload.fileUri !== '' && endMs > 0)
        .map(createSoundPlayback);
    },

    getMusicRemaining: (nowMs: number) =>
      getMusicRemaining([...soundByCue.values()], nowMs),

    close(): void {
      unsubscribe();
      soundByCue.clear();
      fadingVoices = [];
      upcomingSounds = [];
      updateVoices();
    },
  };
}
