import isMatch from 'lodash/isMatch';
import {View} from 'react-native';
import {PickerField} from '@/components/Fields/PickerField';
import {SliderField} from '@/components/Fields/SliderField';
import {TimeField} from '@/components/Fields/TextField';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {RANGES} from '@/config/limits';
import {reportFailure} from '@/hooks/notices';
import {useApp} from '@/hooks/useApp';
import {useAsyncMenu} from '@/hooks/useAsyncMenu';
import {layoutStyles} from '@/theme';
import {convertToRgb, formatRgb, type HueSaturation} from '@/utils/color';
import {ColorPalette, ColorPreview} from './ColorPalette';
import {DeviceField} from './DeviceField';
import type {PayloadFieldProps} from './payloadFieldProps';

const HUE_PER_DEGREE = RANGES.bulbHue.max / 360;
const POWER_CHOICES = [
  {value: 'on', label: 'On'},
  {value: 'off', label: 'Off'},
] as const;

function toBulbColor({hue, saturation}: HueSaturation) {
  return {
    hue: Math.round(hue * HUE_PER_DEGREE),
    sat: Math.round(saturation * RANGES.bulbSaturation.max),
  };
}

function BulbColorFields({payload, updatePayload}: PayloadFieldProps<'bulb'>) {
  const rgb = convertToRgb({
    hue: payload.hue / HUE_PER_DEGREE,
    saturation: payload.sat / RANGES.bulbSaturation.max,
  });
  return (
    <>
      <ColorPalette
        isSelected={color => isMatch(payload, toBulbColor(color))}
        onSelect={color => updatePayload(() => toBulbColor(color))}
      />
      <View style={layoutStyles.fieldRow}>
        <View style={layoutStyles.fill}>
          <SliderField
            label="Hue"
            range={RANGES.bulbHue}
            step={1}
            value={payload.hue}
            onCommit={hue => updatePayload(() => ({hue}))}
          />
        </View>
        <ColorPreview color={formatRgb(rgb)} />
      </View>
      <SliderField
        label="Saturation"
        range={RANGES.bulbSaturation}
        step={1}
        value={payload.sat}
        onCommit={sat => updatePayload(() => ({sat}))}
      />
    </>
  );
}

export function BulbFields(props: PayloadFieldProps<'bulb'>) {
  const {payload, updatePayload} = props;
  const {deviceController} = useApp();
  const lightMenu = useAsyncMenu({
    title: 'Light',
    emptyMessage: 'This bridge has no lights.',
    loadItems: () => deviceController.listBulbs(payload.bridgeId ?? ''),
    toChoice: ({lightId, name, whiteOnly}) => ({
      label: name,
      isChecked: lightId === payload.lightId,
      onSelect: () =>
        reportFailure(
          updatePayload(() => ({lightId, lightName: name, whiteOnly})),
        ),
    }),
  });

  return (
    <>
      <View style={layoutStyles.fieldRow}>
        <DeviceField
          kind="bulb"
          deviceId={payload.bridgeId}
          onChange={bridgeId => updatePayload(() => ({bridgeId}))}
        />
        <PickerField
          label="Light"
          valueText={payload.lightName || payload.lightId}
          style={layoutStyles.fill}
          {...lightMenu}
        />
      </View>
      <View style={layoutStyles.fieldRow}>
        <View style={[layoutStyles.fill, layoutStyles.besideField]}>
          <ChoiceGroup
            label="Power"
            choices={POWER_CHOICES}
            value={payload.on ? 'on' : 'off'}
            onChange={power => updatePayload(() => ({on: power === 'on'}))}
          />
        </View>
        <TimeField
          label="Fade"
          valueMs={payload.transitionMs}
          style={layoutStyles.fill}
          onCommit={transitionMs => updatePayload(() => ({transitionMs}))}
        />
      </View>
      {payload.on && (
        <SliderField
          label="Brightness"
          range={RANGES.bulbBrightness}
          step={1}
          value={payload.bri}
          onCommit={bri => updatePayload(() => ({bri}))}
        />
      )}
      {payload.on && !payload.whiteOnly && <BulbColorFields {...props} />}
    </>
  );
}
