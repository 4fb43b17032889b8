/** Longer than nearly every uninterruptible render. */
const MAX_LEAD_MS = 60;
/** The lead is this multiple of the longest recent delay of the alarm. */
const LEAD_PER_DELAY = 2;
const LEAD_HALF_LIFE_MS = 3000;
/** Spinning takes at most this share of the thread, so that Stop and Panic get through. */
const MAX_DUTY_CYCLE = 0.5;
const MAX_CREDIT_MS = 60;

/**
 * Decides how early to wake for a cue. A wake cannot interrupt a render, so on
 * a busy thread the only way to be on time is to take the thread beforehand.
 */
export function createSpinBudget(minLeadMs: number) {
  let peak = {leadMs: 0, atMs: 0};
  let credit = {remainingMs: MAX_CREDIT_MS, atMs: 0};

  function getPeakLeadMs(atMs: number): number {
    return peak.leadMs * 2 ** ((peak.atMs - atMs) / LEAD_HALF_LIFE_MS);
  }

  function getCreditMs(atMs: number): number {
    const earnedMs = (atMs - credit.atMs) * MAX_DUTY_CYCLE;
    return Math.min(MAX_CREDIT_MS, credit.remainingMs + earnedMs);
  }

  return {
    getLeadMs(deadlineMs: number): number {
      const desiredMs = Math.max(minLeadMs, getPeakLeadMs(deadlineMs));
      return Math.max(0, Math.min(desiredMs, getCreditMs(deadlineMs)));
    },
    recordDelay(delayMs: number, nowMs: number): void {
      const leadMs = Math.min(MAX_LEAD_MS, delayMs * LEAD_PER_DELAY);
      if (leadMs > getPeakLeadMs(nowMs)) {
        peak = {leadMs, atMs: nowMs};
      }
    },
    recordThreadUse(startMs: number, endMs: number): void {
      const spentMs = (endMs - startMs) * (1 - MAX_DUTY_CYCLE);
      const remainingMs = Math.max(0, getCreditMs(startMs) - spentMs);
      credit = {remainingMs, atMs: endMs};
    },
  };
}
