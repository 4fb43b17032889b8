const SOUND_URI_PATTERN = /^[\w-]+\.[a-z0-9]+$/;

/** A FileAccess whose pickers return queued files, and cancel when none is queued. */
export function createFakeFiles() {
  const queuedTextFiles = [];
  const queuedSoundFiles = [];
  const savedTextFiles = [];
  const soundUris = new Set();
  let isDiskFull = false;
  let isSaveCancelled = false;

  function assertDiskSpace() {
    if (isDiskFull) {
      throw new Error('No space left on device');
    }
  }

  async function saveSoundAs(fileUri) {
    if (!SOUND_URI_PATTERN.test(fileUri)) {
      throw new Error(`fileUri "${fileUri}" must be ASCII with an extension`);
    }
    // A failed copy leaves a partial file.
    soundUris.add(fileUri);
    assertDiskSpace();
  }

  return {
    pickTextFile: async () => queuedTextFiles.shift() ?? null,
    async saveTextFile(fileName, text) {
      if (isSaveCancelled) {
        return false;
      }
      assertDiskSpace();
      savedTextFiles.push({fileName, text});
      return true;
    },
    pickSoundFile: async () => queuedSoundFiles.shift() ?? null,
    listSoundUris: async () => Array.from(soundUris),
    async deleteSound(fileUri) {
      if (!soundUris.delete(fileUri)) {
        throw new Error(`ENOENT: no such file "${fileUri}"`);
      }
    },

    savedTextFiles,
    /** The live contents of the sound directory. */
    soundUris,
    queueTextFile({
      name = 'show.json',
      text = '',
      byteCount = Buffer.byteLength(text),
      readText = async () => text,
    }) {
      queuedTextFiles.push({name, byteCount, readText});
    },
    queueSoundFile(name) {
      queuedSoundFiles.push({name, saveAs: saveSoundAs});
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    setSaveCancelled(isCancelled) {
      isSaveCancelled = isCancelled;
    },
  };
}
