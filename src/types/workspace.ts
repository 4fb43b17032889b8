import type {Id} from './payloads';
import type {
  Cue,
  Curve,
  Device,
  RemoteBinding,
  Sequence,
  Setlist,
  Show,
  Template,
  Track,
} from './records';

export type RecordMap<Value> = Readonly<Record<Id, Value>>;

/** Immutable. An edit keeps the identity of every part that it does not change. */
export interface ShowDocument {
  show: Show;
  sequences: RecordMap<Sequence>;
  tracks: RecordMap<Track>;
  /** Each array is in cue list order: chains by GO point, members under their head. */
  cuesBySequenceId: RecordMap<readonly Cue[]>;
  setlists: RecordMap<Setlist>;
  curvesByTrackId: RecordMap<Curve>;
}

/** Records that all shows share. */
export interface SharedRecords {
  templates: RecordMap<Template>;
  /**
   * Closed shows take template changes when they are next loaded, so a deleted
   * template is retained until no closed show links to it.
   */
  deletedTemplates: RecordMap<Template>;
  devices: RecordMap<Device>;
  remoteBindings: RecordMap<RemoteBinding>;
}

/** Everything that undo covers. Closed shows stay in storage. */
export interface Workspace extends SharedRecords {
  openShow: ShowDocument | null;
}

export interface EditContext {
  createId(): Id;
  /** ISO 8601 time of the edit. */
  timestamp: string;
}

export interface EditResult {
  workspace: Workspace;
  /** Ids of the records that the caller asked to create, in order. */
  createdIds?: readonly Id[];
  /** User-facing description of a side effect. */
  notice?: string;
}

/** One undo step. `apply` is pure, and throws `UserError` to refuse. */
export interface Edit {
  /** User-facing name of the step, e.g. "Move cue". */
  label: string;
  apply(workspace: Workspace, context: EditContext): EditResult;
}

/** What a show's cues refer to outside the show. */
export interface ShowReferences {
  templateIds: readonly Id[];
  soundUris: readonly string[];
  cueCountByDeviceId: RecordMap<number>;
  cueCountByUniverse: Readonly<Record<number, number>>;
}

export interface ShowSummary {
  id: Id;
  name: string;
  updatedAt: string;
  sequenceCount: number;
  cueCount: number;
}
