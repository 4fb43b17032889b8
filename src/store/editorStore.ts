import difference from 'lodash/difference';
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
  /** How many open dialogs and screens depend on `sequenceId`. */
  pinCount: number;
  showSequence(sequenceId: Id | null): void;
  /** Drops ids that `show` no longer contains. */
  syncWithShow(show: ShowDocument | null, fallbackSequenceId: Id | null): void;
  /** Replaces the selection and reveals its first cue. */
  selectCues(cueIds: readonly Id[]): void;
  inspectCue(cueId: Id): void;
  /** Handles a tap on a block, a row or a folded chain. */
  pressCues(cueIds: readonly Id[]): void;
  /** Selects each of `listedCues` from the most recently selected one through `endCues`. */
  extendSelection(endCues: readonly Cue[], listedCues: readonly Cue[]): void;
  clearSelection(): void;
  clearFilters(): void;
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

/** Removes `members` if `ids` has the first of them, and otherwise adds them. */
function toggleMembers(ids: ReadonlySet<Id>, members: readonly Id[]): Set<Id> {
  return new Set(
    ids.has(members[0]) ? difference([...ids], members) : [...ids, ...members],
  );
}

/** True while showing another sequence would interrupt the user. */
export function isEditorInUse(state: EditorState): boolean {
  return (
    state.pinCount > 0 ||
    state.selectedCueIds.size > 0 ||
    state.searchQuery !== ''
  );
}

export function createEditorStore() {
  return createStore<EditorState>((set, get) => ({
    ...INITIAL_VIEW_STATE,
    sequenceId: null,
    clipboard: null,
    pinCount: 0,

    showSequence(sequenceId) {
      if (sequenceId !== get().sequenceId) {
        set({...INITIAL_VIEW_STATE, sequenceId});
      }
    },

    syncWithShow(show, fallbackSequenceId) {
      const {sequenceId, selectedCueIds, showSequence} = get();
      const cues = sequenceId && show?.cuesBySequenceId[sequenceId];
      if (!cues) {
        showSequence(fallbackSequenceId);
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

    pressCues(cueIds) {
      if (get().isMultiSelecting) {
        const selectedCueIds = toggleMembers(get().selectedCueIds, cueIds);
        set({selectedCueIds, revealRequest: {cueId: cueIds[0]}});
      } else if (cueIds.length === 1) {
        get().inspectCue(cueIds[0]);
      } else {
        get().selectCues(cueIds);
      }
    },

    extendSelection(endCues, listedCues) {
      const selectedIds = [...get().selectedCueIds];
      const endpointIndexes = [
        selectedIds.at(-1),
        endCues[0].id,
        endCues.at(-1)?.id,
      ]
        .map(id => listedCues.findIndex(cue => cue.id === id))
        .filter(rowIndex => rowIndex >= 0);
      const rangeIds = listedCues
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

    clearFilters() {
      set({searchQuery: '', isProblemFilterOn: false});
    },

    toggleChainFold(headId) {
      set({foldedHeadIds: toggleMembers(get().foldedHeadIds, [headId])});
    },
  }));
}
