import type {MpvProcess} from './mpvProcess';

// An ASS drawing of a black rectangle that is larger than any window.
const BLACKOUT_OVERLAY =
  '{\\an7\\pos(0,0)\\bord0\\1c&H000000&\\1a&H00&\\p1}m 0 0 l 9999 0 9999 9999 0 9999';

/** What the synchronizer needs from a video output. */
export interface Screen {
  /** Resolves to the duration in milliseconds, which is 0 for a still image. */
  loadFile(path: string): Promise<number>;
  seekTo(positionMs: number): Promise<void>;
  getPositionMs(): Promise<number>;
  setPaused(isPaused: boolean): Promise<unknown>;
  setSpeed(speed: number): Promise<unknown>;
  setBlackout(isBlack: boolean): Promise<unknown>;
}

export function createMpvScreen({
  sendCommand,
  waitForMessage,
}: MpvProcess): Screen {
  async function getTimeMs(property: string): Promise<number> {
    const {data} = await sendCommand(['get_property', property]);
    return typeof data === 'number' ? data * 1000 : 0;
  }

  /** `loadfile` succeeds even for an unreadable file: only an event tells. */
  async function runUntilFrameReady(command: unknown[]): Promise<void> {
    const [outcome] = await Promise.all([
      waitForMessage(
        ({event, reason}) =>
          event === 'playback-restart' ||
          (event === 'end-file' && reason !== 'stop'),
      ),
      sendCommand(command),
    ]);
    if (outcome.event === 'end-file') {
      throw new Error(`mpv: ${outcome.file_error ?? outcome.reason}`);
    }
  }

  return {
    async loadFile(path) {
      await runUntilFrameReady(['loadfile', path]);
      return getTimeMs('duration');
    },
    seekTo: positionMs =>
      runUntilFrameReady(['seek', positionMs / 1000, 'absolute+exact']),
    getPositionMs: () => getTimeMs('time-pos'),
    setPaused: isPaused => sendCommand(['set_property', 'pause', isPaused]),
    setSpeed: speed => sendCommand(['set_property', 'speed', speed]),
    setBlackout: isBlack =>
      sendCommand({
        name: 'osd-overlay',
        id: 1,
        format: isBlack ? 'ass-events' : 'none',
        data: BLACKOUT_OVERLAY,
      }),
  };
}
