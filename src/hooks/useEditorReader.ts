import {useMemo} from 'react';
import {createProblemFinder} from '@/document/cueProblems';
import {searchCues} from '@/document/cueSearch';
import type {CuePosition} from '@/document/edits';
import type {Cue} from '@/types';
import {readAnchor} from '@/utils/clock';
import {useApp} from './useApp';

/** Reads the editor's latest state from event handlers, without subscribing to it. */
export function useEditorReader() {
  const {stores, clock} = useApp();
  return useMemo(() => {
    function getShownSequence() {
      const show = stores.document.getState().workspace.openShow;
      const {sequenceId} = stores.editor.getState();
      if (!show || !sequenceId) {
        throw new Error('useEditorReader requires workspace.openShow');
      }
      return {
        show,
        sequence: show.sequences[sequenceId],
        cues: show.cuesBySequenceId[sequenceId],
      };
    }

    /** In cue list order. */
    function getSelectedCues(): Cue[] {
      const {selectedCueIds} = stores.editor.getState();
      return getShownSequence().cues.filter(cue => selectedCueIds.has(cue.id));
    }

    /** The cues that pass the list's search and problem filter. */
    function getMatchingCues(): readonly Cue[] {
      const {show, cues} = getShownSequence();
      const {searchQuery, isProblemFilterOn} = stores.editor.getState();
      const findProblem = createProblemFinder(
        stores.document.getState().workspace.devices,
        stores.connection.getState().healthByDeviceId,
        stores.sounds.getState().soundsByUri,
      );
      return searchCues(cues, searchQuery).filter(
        cue => !isProblemFilterOn || findProblem(cue, show),
      );
    }

    /** The playhead `agoMs` ago, or 0 while the transport is in another sequence. */
    function getPlayheadMs(agoMs = 0): number {
      const {sequenceId, playhead} = stores.playback.getState().transport;
      return sequenceId === getShownSequence().sequence.id
        ? Math.max(0, Math.round(readAnchor(playhead, clock.now() - agoMs)))
        : 0;
    }

    /** After the selection or the last row; at the playhead when the list is hidden. */
    function getInsertPosition(): CuePosition {
      if (stores.preferences.getState().editorView === 'timeline') {
        return {startMs: getPlayheadMs()};
      }
      const previousCue =
        getSelectedCues().at(-1) ?? getShownSequence().cues.at(-1);
      return {afterCueId: previousCue?.id ?? null};
    }

    return {
      getShow: () => getShownSequence().show,
      getSequence: () => getShownSequence().sequence,
      getCues: () => getShownSequence().cues,
      getMatchingCues,
      getSelectedCues,
      getPlayheadMs,
      getInsertPosition,
    };
  }, [stores, clock]);
}
