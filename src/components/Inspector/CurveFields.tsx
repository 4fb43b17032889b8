import {useNavigation} from '@react-navigation/native';
import times from 'lodash/times';
import {View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {NumberField, TextField} from '@/components/Fields/TextField';
import {RANGES} from '@/config/limits';
import {getCurveValueRange} from '@/document/curves';
import {layoutStyles} from '@/theme';
import type {
  CurveShape,
  DmxCurveDestination,
  OscCurveDestination,
  Result,
} from '@/types';
import {parseDecimal} from '@/utils/parseText';
import {OscFields} from './OscFields';
import type {PayloadFieldProps} from './payloadFieldProps';

interface DmxDestinationProps {
  destination: DmxCurveDestination;
  onChange(fields: Partial<DmxCurveDestination>): Result<unknown>;
}

const DESTINATION_CHOICES = [
  {value: 'osc', label: 'To OSC'},
  {value: 'dmx', label: 'To DMX'},
] as const;

function createOscDestination({argIndex}: CurveShape): OscCurveDestination {
  const args = times(argIndex + 1, () => ({type: 'f', value: 0} as const));
  return {
    type: 'osc',
    targetId: null,
    address: '/curve',
    args,
    groupId: createUuid(),
  };
}

function createDmxDestination({points}: CurveShape): DmxCurveDestination {
  const {min, max} = getCurveValueRange(points);
  const maxValue = max > min ? max : min + 1;
  return {type: 'dmx', universe: 0, channel: 1, minValue: min, maxValue};
}

function DmxDestinationFields({destination, onChange}: DmxDestinationProps) {
  const valueProps = {
    keyboardType: 'numbers-and-punctuation',
    style: layoutStyles.fill,
  } as const;
  return (
    <>
      <View style={layoutStyles.fieldRow}>
        <NumberField
          label="Universe"
          range={RANGES.dmxUniverse}
          value={destination.universe}
          style={layoutStyles.fill}
          onCommit={universe => onChange({universe})}
        />
        <NumberField
          label="Channel"
          range={RANGES.dmxChannel}
          value={destination.channel}
          style={layoutStyles.fill}
          onCommit={channel => onChange({channel})}
        />
      </View>
      <View style={layoutStyles.fieldRow}>
        <TextField
          {...valueProps}
          label="Value at level 0"
          value={String(destination.minValue)}
          onCommit={text => onChange({minValue: parseDecimal(text)})}
        />
        <TextField
          {...valueProps}
          label="Value at level 255"
          value={String(destination.maxValue)}
          onCommit={text => onChange({maxValue: parseDecimal(text)})}
        />
      </View>
    </>
  );
}

export function CurveFields({
  payload,
  curve,
  cueId,
  updatePayload,
}: PayloadFieldProps<'curve'>) {
  const navigation = useNavigation();
  const {destination} = payload;
  if (!curve) {
    return null;
  }

  const setDestinationType = (type: 'osc' | 'dmx' | null) =>
    type === destination?.type
      ? undefined
      : updatePayload(() => ({
          destination:
            type === 'osc'
              ? createOscDestination(curve)
              : createDmxDestination(curve),
        }));

  return (
    <>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <ChoiceGroup
            label="Destination"
            choices={DESTINATION_CHOICES}
            value={destination?.type ?? null}
            onChange={setDestinationType}
          />
        </View>
        {cueId !== null && (
          <AppButton
            label="Edit curve"
            icon="edit-2"
            variant="primary"
            onPress={() => navigation.navigate('CurveEditor', {cueId})}
          />
        )}
      </View>
      {destination?.type === 'dmx' && (
        <DmxDestinationFields
          destination={destination}
          onChange={fields =>
            updatePayload(() => ({destination: {...destination, ...fields}}))
          }
        />
      )}
      {destination?.type === 'osc' && (
        <>
          <AppText variant="detail" tone="muted">
            The curve supplies value {curve.argIndex + 1} of this message.
          </AppText>
          <OscFields
            payload={destination}
            updatePayload={getChanges =>
              updatePayload(({destination: latest}) =>
                latest?.type === 'osc'
                  ? {destination: {...latest, ...getChanges(latest)}}
                  : {},
              )
            }
          />
        </>
      )}
    </>
  );
}
