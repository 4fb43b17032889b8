import {useNavigation} from '@react-navigation/native';
import {CUE_KIND_INFO, CUE_KINDS} from '@/config/cueKinds';
import {createDefaultPayload} from '@/document/defaults';
import {addCue, type CuePosition} from '@/document/edits';
import {cueKindIcons} from '@/theme';
import type {Cue, CueKind, Id, Sound} from '@/types';
import {reportFailure} from './notices';
import {useApp} from './useApp';
import {useDialogs, type DialogChoice} from './useDialogs';
import {useEdits} from './useEdits';
import {useSequenceId} from './useOpenShow';

type CueFields = Partial<Pick<Cue, 'name' | 'durationMs' | 'payload'>>;

const FADE_CUE_FIELDS: CueFields = {
  name: 'Fade out',
  durationMs: 3000,
  payload: {
    ...createDefaultPayload('audio', []),
    fade: {targetCueId: null, stop: true},
  },
};

/** One choice per cue kind, except curves, which are recorded. */
export function createKindChoices(
  onSelect: (kind: CueKind) => void,
): DialogChoice[] {
  return CUE_KINDS.filter(kind => kind !== 'curve').map(kind => ({
    label: CUE_KIND_INFO[kind].label,
    icon: cueKindIcons[kind],
    iconTone: kind,
    onSelect: () => onSelect(kind),
  }));
}

function createSoundFields({fileUri, fileName, durationMs}: Sound): CueFields {
  return {
    name: fileName.replace(/(.)\.[^.]+$/, '$1'),
    durationMs,
    payload: {...createDefaultPayload('audio', []), fileUri, fileName},
  };
}

export function useAddCue() {
  const {stores} = useApp();
  const navigation = useNavigation();
  const sequenceId = useSequenceId();
  const {openDialog} = useDialogs();
  const {applyEdit} = useEdits();

  function insertCue(
    kind: CueKind,
    position: CuePosition,
    options: {trackId?: Id; fields?: CueFields},
  ): void {
    applyEdit(addCue({sequenceId, kind, position, ...options}), ([cueId]) => {
      // A new cue is shown among its neighbours, not among search results.
      stores.editor.getState().clearFilters();
      stores.editor.getState().inspectCue(cueId);
    });
  }

  async function addCueOfKind(
    kind: CueKind,
    position: CuePosition,
    trackId?: Id,
  ) {
    if (kind !== 'audio') {
      insertCue(kind, position, {trackId});
      return;
    }
    const result = await stores.sounds.getState().importSound();
    reportFailure(result);
    if (result.ok && result.value) {
      insertCue(kind, position, {
        trackId,
        fields: createSoundFields(result.value),
      });
    }
  }

  function openAddCueMenu(position: CuePosition): void {
    const [audioChoice, ...deviceChoices] = createKindChoices(kind =>
      addCueOfKind(kind, position),
    );
    openDialog({
      type: 'menu',
      title: 'Add a cue',
      choices: [
        audioChoice,
        {
          label: 'Audio fade',
          icon: 'trending-down',
          iconTone: 'audio',
          onSelect: () =>
            insertCue('audio', position, {fields: FADE_CUE_FIELDS}),
        },
        ...deviceChoices,
        {
          label: 'Recorded curve',
          icon: cueKindIcons.curve,
          iconTone: 'curve',
          onSelect: () => navigation.navigate('CurveEditor', {cueId: null}),
        },
      ],
    });
  }

  return {addCueOfKind, openAddCueMenu};
}
