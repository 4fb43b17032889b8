export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: event => [...listeners].forEach(listener => listener(event)),
  };
}

/**
 * Settles a fake driver's promises. A behaviour is `{outcome, delayMs}`, where
 * `outcome` is 'succeed' (the default), 'fail' or 'silent'.
 */
export function createResponder(scheduler) {
  let behavior = {};

  async function respond(getValue, errorMessage = 'Simulated failure') {
    const {outcome, delayMs} = behavior;
    if (outcome === 'silent') {
      await new Promise(() => {});
    }
    if (delayMs) {
      await new Promise(resolve => scheduler.scheduleAfter(delayMs, resolve));
    }
    if (outcome === 'fail') {
      throw new Error(errorMessage);
    }
    return getValue();
  }

  return {
    respond,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
  };
}
