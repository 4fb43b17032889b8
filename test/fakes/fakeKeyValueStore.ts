/**
 * Named stores that outlive the app under test, with the faults of MMKV.
 * `initialContents` has the shape that `exportContents` returns.
 */
export function createFakeKeyValueStores(initialContents = {}) {
  const valuesByStoreName = new Map(
    Object.entries(initialContents).map(([storeName, values]) => [
      storeName,
      new Map(Object.entries(values)),
    ]),
  );
  let accessListener = null;
  let writesUntilDiskFull = Infinity;
  let writesUntilKill = Infinity;
  let killEffect = 'drop-write';

  function getValues(storeName) {
    if (!valuesByStoreName.has(storeName)) {
      valuesByStoreName.set(storeName, new Map());
    }
    return valuesByStoreName.get(storeName);
  }

  function applyKillEffect(values, key, value) {
    if (killEffect === 'empty-store') {
      values.clear();
    } else if (killEffect === 'truncate-value' && value !== undefined) {
      values.set(key, value.slice(0, value.length / 2));
    }
  }

  /** An undefined `value` removes `key`. */
  function writeValue(storeName, key, value) {
    const values = getValues(storeName);
    if (writesUntilKill === 0) {
      applyKillEffect(values, key, value);
    }
    writesUntilKill -= 1;
    if (writesUntilKill < 0) {
      return;
    }
    if (value === undefined) {
      values.delete(key);
    } else {
      values.set(key, value);
    }
    accessListener?.({type: 'write', storeName, key, value});
  }

  function openKeyValueStore(storeName) {
    return {
      getString(key) {
        const value = getValues(storeName).get(key);
        accessListener?.({type: 'read', storeName, key, value});
        return value;
      },
      setString(key, value) {
        if (writesUntilDiskFull === 0) {
          throw new Error(`Failed to set value for key "${key}"`);
        }
        writesUntilDiskFull -= 1;
        writeValue(storeName, key, value);
      },
      removeKey: key => writeValue(storeName, key, undefined),
      // MMKV does not list keys in insertion order.
      listKeys: () => Array.from(getValues(storeName).keys()).reverse(),
    };
  }

  return {
    openKeyValueStore,
    /** The live Map of one store, for inspecting or damaging it. */
    getValues,
    exportContents: () =>
      Object.fromEntries(
        Array.from(valuesByStoreName, ([storeName, values]) => [
          storeName,
          Object.fromEntries(values),
        ]),
      ),
    setDiskFull(isFull) {
      writesUntilDiskFull = isFull ? 0 : Infinity;
    },
    fillDiskAfterWrites(writeCount) {
      writesUntilDiskFull = writeCount;
    },
    /**
     * Simulates a process kill during the write that follows `writeCount` more
     * writes. Later writes are dropped; relaunch from `exportContents()`.
     * `effect` is 'drop-write', 'truncate-value' or 'empty-store'.
     */
    killAfterWrites(writeCount, effect) {
      writesUntilKill = writeCount;
      killEffect = effect;
    },
    /** Returns the reads and writes that `action` makes. */
    recordAccesses(action) {
      const accesses = [];
      accessListener = access => accesses.push(access);
      action();
      accessListener = null;
      return {
        reads: accesses.filter(access => access.type === 'read'),
        writes: accesses.filter(access => access.type === 'write'),
      };
    },
  };
}
