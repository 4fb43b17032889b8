// The formatters are worklets, because running timers are drawn on the UI thread.

function padDigits(value: number, digitCount: number): string {
  'worklet';
  return String(value).padStart(digitCount, '0');
}

/** "1:05.3" or "1:00:05.3". Truncates to `decimalCount` (0-3) decimals. */
export function formatClock(timeMs: number, decimalCount: number): string {
  'worklet';
  const wholeMs = Math.max(0, Math.round(timeMs));
  const totalSeconds = Math.floor(wholeMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60, 2);
  const clockText =
    hours > 0
      ? `${hours}:${padDigits(minutes, 2)}:${seconds}`
      : `${minutes}:${seconds}`;
  const decimals = padDigits(wholeMs % 1000, 3).slice(0, decimalCount);
  return decimalCount > 0 ? `${clockText}.${decimals}` : clockText;
}

export function formatElapsed(timeMs: number): string {
  'worklet';
  return formatClock(timeMs, 0);
}

export function formatTenths(timeMs: number): string {
  'worklet';
  return formatClock(timeMs, 1);
}

/** Rounds up, so that it reads zero only when no time is left. */
export function formatCountdown(remainingMs: number): string {
  'worklet';
  return `−${formatClock(Math.ceil(remainingMs / 1000) * 1000, 0)}`;
}

export function formatTenthsCountdown(remainingMs: number): string {
  'worklet';
  return `−${formatClock(Math.ceil(remainingMs / 100) * 100, 1)}`;
}

export function formatSecondsCountdown(remainingMs: number): string {
  'worklet';
  return `−${(Math.ceil(Math.max(0, remainingMs) / 100) / 10).toFixed(1)}`;
}

function countSignificantDecimals(timeMs: number): number {
  'worklet';
  if (timeMs % 100 === 0) {
    return 1;
  }
  return timeMs % 10 === 0 ? 2 : 3;
}

/** "0:05.0" or "0:05.125": every millisecond is shown. */
export function formatExactClock(timeMs: number): string {
  'worklet';
  return formatClock(timeMs, countSignificantDecimals(timeMs));
}

/** "2.0" under a minute, otherwise as `formatExactClock`. */
export function formatExactSeconds(timeMs: number): string {
  'worklet';
  return timeMs < 60_000
    ? (timeMs / 1000).toFixed(countSignificantDecimals(timeMs))
    : formatExactClock(timeMs);
}
