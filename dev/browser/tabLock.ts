// A reloaded page can briefly wait for its predecessor's lock.
const BLOCKED_NOTICE_DELAY_MS = 1000;

/** Resolves once no other tab runs the app. Two tabs would overwrite each other's storage. */
export function acquireTabLock(onBlocked: () => void): Promise<void> {
  const timeout = setTimeout(onBlocked, BLOCKED_NOTICE_DELAY_MS);
  return new Promise(resolve => {
    navigator.locks.request('limecue', () => {
      clearTimeout(timeout);
      resolve();
      // The lock is held until this promise settles or the page unloads.
      return new Promise(() => {});
    });
  });
}
