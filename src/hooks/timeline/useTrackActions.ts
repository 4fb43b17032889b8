import {addTrack, deleteTrack, moveTrack, updateTrack} from '@/document/edits';
import {createKindChoices, useAddCue} from '@/hooks/useAddCue';
import {
  createDeleteRequest,
  createMoveChoices,
  createRenameRequest,
  useDialogs,
} from '@/hooks/useDialogs';
import {useEditorReader} from '@/hooks/useEditorReader';
import {useEdits} from '@/hooks/useEdits';
import type {Track} from '@/types';

export function useTrackActions() {
  const {openDialog} = useDialogs();
  const {applyEdit, tryEdit} = useEdits();
  const {getPlayheadMs, getSequence} = useEditorReader();
  const {addCueOfKind} = useAddCue();

  function openTrackMenu(track: Track): void {
    const trackId = track.id;
    const toggleFlag = (flag: 'muted' | 'skipRestore') =>
      applyEdit(updateTrack({trackId, fields: {[flag]: !track[flag]}}));
    const renameRequest = createRenameRequest('track', track.name, name =>
      tryEdit(updateTrack({trackId, fields: {name}})),
    );
    const deleteRequest = createDeleteRequest(
      track.name,
      'Every cue on this track goes with it. Undo brings them back.',
      () => applyEdit(deleteTrack({trackId})),
    );
    openDialog({
      type: 'menu',
      title: track.name,
      choices: [
        {
          label: 'Add a cue at the playhead',
          icon: 'plus',
          onSelect: () =>
            addCueOfKind(track.kind, {startMs: getPlayheadMs()}, trackId),
        },
        {
          label: track.muted ? 'Unmute' : 'Mute',
          icon: track.muted ? 'volume-2' : 'volume-x',
          onSelect: () => toggleFlag('muted'),
        },
        {
          label: 'Leave out of restore',
          detail: 'Skipped cues on this track are never caught up, as for fog.',
          icon: 'skip-forward',
          isChecked: track.skipRestore,
          onSelect: () => toggleFlag('skipRestore'),
        },
        {
          label: 'Rename',
          icon: 'edit-2',
          onSelect: () => openDialog(renameRequest),
        },
        ...createMoveChoices(
          track.order,
          getSequence().trackIds.length,
          toIndex => applyEdit(moveTrack({trackId, toIndex})),
        ),
        {
          label: 'Delete',
          icon: 'trash-2',
          isDestructive: true,
          onSelect: () => openDialog(deleteRequest),
        },
      ],
    });
  }

  function openAddTrackMenu(): void {
    openDialog({
      type: 'menu',
      title: 'Add a track',
      choices: createKindChoices(kind =>
        applyEdit(addTrack({sequenceId: getSequence().id, kind})),
      ),
    });
  }

  return {openTrackMenu, openAddTrackMenu};
}
