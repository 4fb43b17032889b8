import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {NumberField, TimeField} from '@/components/Fields/TextField';
import {ToggleField} from '@/components/Fields/ToggleField';
import {RANGES} from '@/config/limits';
import {useDevicesOfKind} from '@/hooks/useDevices';
import {layoutStyles} from '@/theme';
import {AddDeviceButton} from './DeviceField';
import {DmxColorFields} from './DmxColorFields';
import {DmxFaders} from './DmxFaders';
import {DmxRangeFields} from './DmxRangeFields';
import type {PayloadFieldProps} from './payloadFieldProps';

const EDITORS = {
  faders: DmxFaders,
  ranges: DmxRangeFields,
  color: DmxColorFields,
};
const EDITOR_CHOICES = [
  {value: 'faders', label: 'Faders'},
  {value: 'ranges', label: 'Ranges'},
  {value: 'color', label: 'Colour'},
] as const;

const UNIVERSE_HINT = '0–32767; many desks call universe 0 “1”';

export function DmxFields(props: PayloadFieldProps<'dmx'>) {
  const {payload, updatePayload} = props;
  const hasNode = useDevicesOfKind('artnet').length > 0;
  const [editorName, setEditorName] = useState<keyof typeof EDITORS>(
    payload.rgbStartChannels.length > 0 ? 'color' : 'faders',
  );
  const LevelEditor = EDITORS[editorName];

  return (
    <>
      {!hasNode && <AddDeviceButton kind="artnet" />}
      <View style={layoutStyles.fieldRow}>
        <View style={[layoutStyles.fill, layoutStyles.besideField]}>
          <ChoiceGroup
            label="Set levels by"
            choices={EDITOR_CHOICES}
            value={editorName}
            onChange={setEditorName}
          />
        </View>
        <TimeField
          label="Fade"
          valueMs={payload.fadeMs}
          style={styles.fade}
          onCommit={fadeMs => updatePayload(() => ({fadeMs}))}
        />
      </View>
      <LevelEditor {...props} />
      <NumberField
        label="Universe"
        hint={UNIVERSE_HINT}
        range={RANGES.dmxUniverse}
        value={payload.universe}
        onCommit={universe => updatePayload(() => ({universe}))}
      />
      <ToggleField
        label="Release at end"
        help="These channels go back to what they were when the block ends."
        isOn={payload.releaseAtEnd}
        onChange={releaseAtEnd => updatePayload(() => ({releaseAtEnd}))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fade: {width: 112},
});
