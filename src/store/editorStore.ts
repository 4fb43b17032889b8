import {createStore} from 'zustand/vanilla';
import {getChainIndex} from '@/document/chains';
import type {CueClipboard} from '@/document/edits';
import type {Cue, Id, ShowDocument} from '@/types';

export type TimeColumn = 'start' | 'preWait' | 'duration';
export type CueColumn = 'name' | TimeColumn;

/** Reset whenever the editor shows another sequence. */
interface SequenceViewState {
  selectedCueIds: ReadonlySet<Id>;
  /** Each new object asks both views to scroll that cue into view. */
  revealRequest: {cueId: Id} | null;
  /** While true, a tap adds to the selection instead of replacing it. */
  isMultiSelecting: boolean;
  isInspectorOpen: boolean;
  editedCell: {cueId: Id; column: CueColumn} | null;
  /** The cues that the drag in progress would change, as they would become. */
  previewCuesById: ReadonlyMap<Id, Cue> | null;
  foldedHeadIds: ReadonlySet<Id>;
  searchQuery: string;
  isProblemFilterOn: boolean;
}

export interface EditorState extends SequenceViewState {
  /** The sequence on screen, which can differ from the one that is playing. */
  sequenceId: Id | null;
  clipboard: CueClipboard | null;
  showSequence(sequenceId: Id | null): void;
  /** Drops ids that `show` no longer contains. */
  syncWithShow(show: ShowDocument | null): void;
  /** Replaces the selection and reveals its first cue. */
  selectCues(cueIds: readonly Id[]): void;
  inspectCue(cueId: Id): void;
  /** Handles a tap on a block or a row. */
  pressCue(cueId: Id): void;
  /** Selects every row from the most recently selected cue to `cueId`. */
  extendSelection(cueId: Id, visibleCues: readonly Cue[]): void;
  clearSelection(): void;
  toggleChainFold(headId: Id): void;
}

const INITIAL_VIEW_STATE: SequenceViewState = {
  selectedCueIds: new Set(),
  revealRequest: null,
  isMultiSelecting: false,
  isInspectorOpen: false,
  editedCell: null,
  previewCuesById: null,
  foldedHeadIds: new Set(),
  searchQuery: '',
  isProblemFilterOn: false,
};

function toggleMember(ids: ReadonlySet<Id>, id: Id): Set<Id> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) {
    toggledIds.add(id);
  }
  return toggledIds;
}

export function createEditorStore() {
  return createStore<EditorState>((set, get) => ({
    ...INITIAL_VIEW_STATE,
    sequenceId: null,
    clipboard: null,

    showSequence(sequenceId) {
      if (sequenceId !== get().sequenceId) {
        set({...INITIAL_VIEW_STATE, sequenceId});
      }
    },

    syncWithShow(show) {
      const {sequenceId, selectedCueIds, showSequence} = get();
      const cues = sequenceId && show?.cuesBySequenceId[sequenceId];
      if (!cues) {
        showSequence(show?.show.sequenceIds[0] ?? null);
        return;
      }
      const {rowIndexByCueId} = getChainIndex(cues);
      const keptIds = [...selectedCueIds].filter(id => rowIndexByCueId.has(id));
      if (keptIds.length < selectedCueIds.size) {
        set({selectedCueIds: new Set(keptIds), isInspectorOpen: false});
      }
    },

    selectCues(cueIds) {
      set({
        selectedCueIds: new Set(cueIds),
        revealRequest: cueIds.length > 0 ? {cueId: cueIds[0]} : null,
        isInspectorOpen: get().isInspectorOpen && cueIds.length === 1,
        editedCell: null,
      });
    },

    inspectCue(cueId) {
      get().selectCues([cueId]);
      set({isInspectorOpen: true, isMultiSelecting: false});
    },

    pressCue(cueId) {
      if (get().isMultiSelecting) {
        const selectedCueIds = toggleMember(get().selectedCueIds, cueId);
        set({selectedCueIds, revealRequest: {cueId}});
      } else {
        get().inspectCue(cueId);
      }
    },

    extendSelection(cueId, visibleCues) {
      const selectedIds = [...get().selectedCueIds];
      const endpointIndexes = [selectedIds.at(-1), cueId]
        .map(id => visibleCues.findIndex(cue => cue.id === id))
        .filter(rowIndex => rowIndex >= 0);
      const rangeIds = visibleCues
        .slice(Math.min(...endpointIndexes), Math.max(...endpointIndexes) + 1)
        .map(cue => cue.id);
      set({
        selectedCueIds: new Set([...selectedIds, ...rangeIds]),
        isMultiSelecting: true,
        isInspectorOpen: false,
      });
    },

    clearSelection() {
      get().selectCues([]);
      set({isMultiSelecting: false});
    },

    toggleChainFold(headId) {
      set({foldedHeadIds: toggleMember(get().foldedHeadIds, headId)});
    },
  }));
}
