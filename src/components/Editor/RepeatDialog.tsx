import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import {useState} from 'react';
import {View} from 'react-native';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {FormDialog} from '@/components/Dialogs/DialogBody';
import {InputField} from '@/components/Fields/InputField';
import {MAX_CUES_PER_SEQUENCE} from '@/config/limits';
import {repeatCues} from '@/document/edits';
import {getBeatMs} from '@/hooks/timeline/geometry/timeGrid';
import {useApp} from '@/hooks/useApp';
import {useEdits} from '@/hooks/useEdits';
import {useFormField} from '@/hooks/useFormField';
import {layoutStyles} from '@/theme';
import type {Cue, Sequence} from '@/types';
import {parseNumberInRange, parseTimeText} from '@/utils/parseText';

interface RepeatDialogProps {
  sequence: Sequence;
  cues: readonly Cue[];
}

const UNIT_CHOICES = [
  {value: 'beats', label: 'Beats'},
  {value: 'seconds', label: 'Seconds'},
] as const;
const BEAT_RANGE = {min: 0.0625, max: 4096, isInteger: false};
const TOTAL_RANGE = {min: 2, max: MAX_CUES_PER_SEQUENCE, isInteger: true};

/** The fewest whole units after which the pattern can start again. */
function suggestInterval(cues: readonly Cue[], unitMs: number): number {
  const firstMs = minBy(cues, cue => cue.startMs)?.startMs ?? 0;
  const lastMs = maxBy(cues, cue => cue.startMs)?.startMs ?? 0;
  return Math.round((lastMs - firstMs) / unitMs) + 1;
}

export function RepeatDialog({sequence, cues}: RepeatDialogProps) {
  const {selectCues} = useApp().stores.editor.getState();
  const {tryEdit} = useEdits();
  const beatMs = sequence.tempo && getBeatMs(sequence.tempo);
  const [unit, setUnit] = useState<'beats' | 'seconds'>(
    beatMs ? 'beats' : 'seconds',
  );
  const interval = useFormField(
    String(suggestInterval(cues, beatMs ?? 1000)),
    text =>
      unit === 'beats' && beatMs
        ? parseNumberInRange(text, BEAT_RANGE) * beatMs
        : parseTimeText(text),
  );
  const total = useFormField('4', text =>
    parseNumberInRange(text, TOTAL_RANGE),
  );

  function submitRepeat() {
    const [intervalMs, totalCount] = [interval.readValue(), total.readValue()];
    if (!intervalMs.ok || !totalCount.ok) {
      return null;
    }
    const cueIds = cues.map(cue => cue.id);
    const edit = repeatCues({
      sequenceId: sequence.id,
      cueIds,
      intervalMs: intervalMs.value,
      repeatCount: totalCount.value - 1,
    });
    return tryEdit(edit, copyIds => selectCues([...cueIds, ...copyIds]));
  }

  return (
    <FormDialog
      title="Repeat the selection"
      submitLabel="Repeat"
      onSubmit={submitRepeat}>
      {beatMs !== null && (
        <ChoiceGroup
          label="Unit"
          choices={UNIT_CHOICES}
          value={unit}
          onChange={setUnit}
        />
      )}
      <View style={layoutStyles.fieldRow}>
        <InputField
          label="Every"
          hint={unit}
          keyboardType="numbers-and-punctuation"
          style={layoutStyles.fill}
          {...interval.inputProps}
        />
        <InputField
          label="Times"
          hint="with the original"
          keyboardType="number-pad"
          style={layoutStyles.fill}
          {...total.inputProps}
        />
      </View>
    </FormDialog>
  );
}
