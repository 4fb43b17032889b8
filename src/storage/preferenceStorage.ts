import {z} from 'zod';
import {RANGES, type NumberRange} from '@/config/limits';
import type {Id, KeyValueStore, Result, ShowPosition} from '@/types';
import {getErrorMessage} from '@/utils/errors';

const PREFERENCES_KEY = 'preferences';
const SHOW_KEY_PREFIX = 'show/';

function createRangeSchema({min, max}: NumberRange) {
  return z.number().min(min).max(max);
}

/** A missing or invalid stored value reads as its `catch` default. */
export const preferenceSchemas = {
  timerScale: createRangeSchema(RANGES.displayScalePercent).catch(100),
  nameScale: createRangeSchema(RANGES.displayScalePercent).catch(100),
  goDebounceMs: createRangeSchema(RANGES.goDebounceMs).catch(250),
  recorderPort: createRangeSchema(RANGES.networkPort).catch(9000),
  editorView: z.enum(['timeline', 'cue-list', 'multiview']).catch('multiview'),
  splitRatio: z.number().min(0).max(1).catch(0.5),
  isSnapEnabled: z.boolean().catch(true),
};
const preferencesSchema = z.object(preferenceSchemas);

const positionSchema = z.object({
  sequenceId: z.string().nullable(),
  standbyCueId: z.string().nullable(),
  setlistId: z.string().nullable(),
  setlistItemId: z.string().nullable(),
}) satisfies z.ZodType<ShowPosition>;

const viewportSchema = z.object({
  startMs: z.number(),
  spanMs: z.number().positive(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type StoredViewport = z.infer<typeof viewportSchema>;
export type PreferenceStorage = ReturnType<typeof createPreferenceStorage>;

/** Device-only state that is outside the document and its undo history. */
export function createPreferenceStorage(keyValueStore: KeyValueStore) {
  function readValue<Value>(key: string, schema: z.ZodType<Value>) {
    try {
      return schema.parse(JSON.parse(keyValueStore.getString(key) ?? ''));
    } catch {
      return null;
    }
  }

  function writeValue(key: string, value: unknown): Result {
    try {
      keyValueStore.setString(key, JSON.stringify(value));
      return {ok: true, value: undefined};
    } catch (error) {
      const cause = getErrorMessage(error);
      return {ok: false, message: `The setting was not saved: ${cause}`};
    }
  }

  const getPositionKey = (showId: Id) => `${SHOW_KEY_PREFIX}${showId}/position`;
  const getViewportKey = (showId: Id, sequenceId: Id) =>
    `${SHOW_KEY_PREFIX}${showId}/viewport/${sequenceId}`;

  return {
    readPreferences: () =>
      readValue(PREFERENCES_KEY, preferencesSchema) ??
      preferencesSchema.parse({}),
    writePreferences: (preferences: Preferences) =>
      writeValue(PREFERENCES_KEY, preferences),
    readPosition: (showId: Id) =>
      readValue(getPositionKey(showId), positionSchema),
    writePosition: (showId: Id, position: ShowPosition) =>
      writeValue(getPositionKey(showId), position),
    readViewport: (showId: Id, sequenceId: Id) =>
      readValue(getViewportKey(showId, sequenceId), viewportSchema),
    writeViewport: (showId: Id, sequenceId: Id, viewport: StoredViewport) =>
      writeValue(getViewportKey(showId, sequenceId), viewport),
    deleteShowPreferences(showId: Id): void {
      keyValueStore
        .listKeys()
        .filter(key => key.startsWith(`${SHOW_KEY_PREFIX}${showId}/`))
        .forEach(key => keyValueStore.removeKey(key));
    },
  };
}
