import {StyleSheet, View} from 'react-native';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {FieldFrame} from '@/components/Fields/FieldFrame';
import {TextField, TimeField} from '@/components/Fields/TextField';
import {ToggleField} from '@/components/Fields/ToggleField';
import {FOLLOW_INFO, FOLLOWS} from '@/config/follows';
import {setCueFollow} from '@/document/edits';
import {useCueEdits} from '@/hooks/useCueEdits';
import {useEdits} from '@/hooks/useEdits';
import {useSequenceId} from '@/hooks/useOpenShow';
import {layoutStyles} from '@/theme';
import type {Cue} from '@/types';
import {formatExactClock} from '@/utils/timeText';

const FOLLOW_CHOICES = FOLLOWS.map(value => ({
  value,
  label: FOLLOW_INFO[value].label,
}));

export function GeneralFields({cue}: {cue: Cue}) {
  const sequenceId = useSequenceId();
  const {updateFields, setTime} = useCueEdits(cue.id);
  const {tryEdit} = useEdits();
  return (
    <>
      <View style={layoutStyles.fieldRow}>
        <TextField
          label="Number"
          value={cue.number}
          style={styles.number}
          onCommit={number => updateFields({number})}
        />
        <TextField
          label="Name"
          autoCapitalize="sentences"
          value={cue.name}
          style={layoutStyles.fill}
          onCommit={name => updateFields({name})}
        />
      </View>
      <View style={layoutStyles.fieldRow}>
        <TimeField
          label="Start"
          hint="m:s"
          valueMs={cue.startMs}
          formatValue={formatExactClock}
          style={layoutStyles.fill}
          onCommit={timeMs => setTime('start', timeMs)}
        />
        <TimeField
          label="Pre-wait"
          valueMs={cue.preWaitMs}
          style={layoutStyles.fill}
          onCommit={timeMs => setTime('preWait', timeMs)}
        />
        <TimeField
          label="Duration"
          valueMs={cue.durationMs}
          style={layoutStyles.fill}
          onCommit={timeMs => setTime('duration', timeMs)}
        />
      </View>
      <FieldFrame label="Follow" hint={FOLLOW_INFO[cue.follow].detail}>
        <ChoiceGroup
          label="Follow"
          choices={FOLLOW_CHOICES}
          value={cue.follow}
          onChange={follow =>
            tryEdit(setCueFollow({sequenceId, cueIds: [cue.id], follow}))
          }
        />
      </FieldFrame>
      <TextField
        label="Note"
        hint="shown at standby"
        autoCapitalize="sentences"
        selectTextOnFocus={false}
        value={cue.notes}
        onCommit={notes => updateFields({notes})}
      />
      <ToggleField
        label="Armed"
        help="Disarmed, it keeps time but sends nothing."
        isOn={!cue.disarmed}
        onChange={isArmed => updateFields({disarmed: !isArmed})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  number: {width: 84},
});
