import {View} from 'react-native';
import {AppText} from '@/components/AppText';
import {DialogBody} from '@/components/Dialogs/DialogBody';
import {
  describeRange,
  NumberField,
  TextField,
  TimeField,
} from '@/components/Fields/TextField';
import {RANGES} from '@/config/limits';
import {updateSequence} from '@/document/edits';
import {useDocumentStore} from '@/hooks/useApp';
import {useEdits} from '@/hooks/useEdits';
import {layoutStyles} from '@/theme';
import type {Id, Sequence} from '@/types';
import {parseNumberInRange} from '@/utils/parseText';

type SequenceFields = Partial<
  Pick<Sequence, 'name' | 'outputRateHz' | 'tempo'>
>;

const DMX_LINE_RATE_HZ = 44;
const DEFAULT_METER = {beatsPerBar: 4, firstBeatMs: 0};

export function SequenceSettingsDialog({sequenceId}: {sequenceId: Id}) {
  const {tryEdit} = useEdits();
  const sequence = useDocumentStore(
    state => state.workspace.openShow?.sequences[sequenceId],
  );
  if (!sequence) {
    return null;
  }
  const {tempo} = sequence;
  const updateFields = (fields: SequenceFields) =>
    tryEdit(updateSequence({sequenceId, fields}));

  function commitTempo(text: string) {
    if (text.trim() === '') {
      return updateFields({tempo: null});
    }
    const bpm = parseNumberInRange(text, RANGES.tempoBpm, 'BPM');
    return updateFields({tempo: {...DEFAULT_METER, ...tempo, bpm}});
  }

  return (
    <DialogBody title="Sequence settings" dismissLabel="Done">
      <TextField
        label="Name"
        value={sequence.name}
        onCommit={name => updateFields({name})}
      />
      <NumberField
        label="Output rate"
        unit="Hz"
        range={RANGES.outputRateHz}
        value={sequence.outputRateHz}
        onCommit={outputRateHz => updateFields({outputRateHz})}
      />
      {sequence.outputRateHz > DMX_LINE_RATE_HZ && (
        <AppText variant="detail" tone="standby">
          A DMX line carries about {DMX_LINE_RATE_HZ} full frames a second, so
          fixtures will not get every frame.
        </AppText>
      )}
      <TextField
        label="Tempo"
        hint={describeRange(RANGES.tempoBpm, 'BPM')}
        placeholder="None: the grid is in seconds"
        keyboardType="numeric"
        value={tempo ? String(tempo.bpm) : ''}
        onCommit={commitTempo}
      />
      <View style={layoutStyles.fieldRow}>
        <NumberField
          label="Beats per bar"
          range={RANGES.beatsPerBar}
          readOnly={!tempo}
          value={(tempo ?? DEFAULT_METER).beatsPerBar}
          style={layoutStyles.fill}
          onCommit={beatsPerBar =>
            updateFields({tempo: tempo && {...tempo, beatsPerBar}})
          }
        />
        <TimeField
          label="First beat"
          readOnly={!tempo}
          valueMs={(tempo ?? DEFAULT_METER).firstBeatMs}
          style={layoutStyles.fill}
          onCommit={firstBeatMs =>
            updateFields({tempo: tempo && {...tempo, firstBeatMs}})
          }
        />
      </View>
    </DialogBody>
  );
}
