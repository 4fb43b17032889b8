import {View} from 'react-native';
import {AppText} from '@/components/AppText';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {NumberField} from '@/components/Fields/TextField';
import {RANGES} from '@/config/limits';
import {layoutStyles} from '@/theme';
import {DeviceField} from './DeviceField';
import type {PayloadFieldProps} from './payloadFieldProps';

const TYPE_CHOICES = [
  {value: 'note', label: 'Note'},
  {value: 'cc', label: 'Control change'},
  {value: 'pc', label: 'Program change'},
] as const;
const DATA1_LABELS = {note: 'Note number', cc: 'Controller', pc: 'Program'};

export function MidiFields({
  payload,
  updatePayload,
}: PayloadFieldProps<'midi'>) {
  return (
    <>
      <View style={layoutStyles.fieldRow}>
        <DeviceField
          kind="midi"
          deviceId={payload.portId}
          onChange={portId => updatePayload(() => ({portId}))}
        />
        <NumberField
          label="Channel"
          range={RANGES.midiChannel}
          value={payload.channel}
          style={layoutStyles.fill}
          onCommit={channel => updatePayload(() => ({channel}))}
        />
      </View>
      <ChoiceGroup
        label="Message"
        choices={TYPE_CHOICES}
        value={payload.type}
        onChange={type => updatePayload(() => ({type}))}
      />
      <View style={layoutStyles.fieldRow}>
        <NumberField
          label={DATA1_LABELS[payload.type]}
          range={RANGES.midiData}
          value={payload.data1}
          style={layoutStyles.fill}
          onCommit={data1 => updatePayload(() => ({data1}))}
        />
        {payload.type !== 'pc' && (
          <NumberField
            label={payload.type === 'note' ? 'Velocity' : 'Value'}
            range={RANGES.midiData}
            value={payload.data2}
            style={layoutStyles.fill}
            onCommit={data2 => updatePayload(() => ({data2}))}
          />
        )}
      </View>
      <AppText variant="detail" tone="muted">
        {payload.type === 'note' &&
          'Middle C is 60. The note lasts as long as its block.'}
        {payload.type === 'pc' &&
          `A panel that counts from 1 shows this as program ${
            payload.data1 + 1
          }.`}
      </AppText>
    </>
  );
}
