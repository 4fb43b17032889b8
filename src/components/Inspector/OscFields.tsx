import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {PickerField} from '@/components/Fields/PickerField';
import {NumberField, TextField} from '@/components/Fields/TextField';
import {RANGES} from '@/config/limits';
import {reportFailure} from '@/hooks/notices';
import {useDialogs} from '@/hooks/useDialogs';
import {layoutStyles} from '@/theme';
import type {OscArgument, Result} from '@/types';
import {parseDecimal} from '@/utils/parseText';
import {DeviceField} from './DeviceField';
import type {PayloadFieldProps} from './payloadFieldProps';

type ArgumentType = OscArgument['type'];

interface ArgumentProps {
  argument: OscArgument;
  position: number;
  /** Null removes the argument. */
  onChange(argument: OscArgument | null): Result<unknown>;
}

const TYPE_LABELS: Record<ArgumentType, string> = {
  i: 'Integer (i)',
  f: 'Float (f)',
  s: 'String (s)',
  T: 'True (T)',
  F: 'False (F)',
};

/** Keeps `previousValue` where the new type can hold it. */
function createArgument(
  type: ArgumentType,
  previousValue: OscArgument['value'],
): OscArgument {
  const number = Number(previousValue) || 0;
  switch (type) {
    case 'i':
      return {type, value: Math.round(number)};
    case 'f':
      return {type, value: number};
    case 's':
      return {type, value: String(previousValue)};
    case 'T':
      return {type, value: true};
    case 'F':
      return {type, value: false};
  }
}

function useTypeMenu() {
  const {openDialog} = useDialogs();
  return (onSelect: (type: ArgumentType) => Result<unknown>) =>
    openDialog({
      type: 'menu',
      title: 'Argument type',
      choices: (Object.keys(TYPE_LABELS) as ArgumentType[]).map(type => ({
        label: TYPE_LABELS[type],
        onSelect: () => reportFailure(onSelect(type)),
      })),
    });
}

function ValueField({argument, position, onChange}: ArgumentProps) {
  const fieldProps = {label: `Value ${position}`, style: layoutStyles.fill};
  switch (argument.type) {
    case 'i':
      return (
        <NumberField
          {...fieldProps}
          hint="32-bit whole number"
          range={RANGES.oscInteger}
          value={argument.value}
          onCommit={value => onChange({type: 'i', value})}
        />
      );
    case 'f':
      return (
        <TextField
          {...fieldProps}
          hint="32-bit decimal"
          keyboardType="numbers-and-punctuation"
          value={String(argument.value)}
          onCommit={text => onChange({type: 'f', value: parseDecimal(text)})}
        />
      );
    case 's':
      return (
        <TextField
          {...fieldProps}
          value={argument.value}
          onCommit={value => onChange({type: 's', value})}
        />
      );
    default:
      return <View style={layoutStyles.fill} />;
  }
}

function ArgumentRow(props: ArgumentProps) {
  const {argument, position, onChange} = props;
  const openTypeMenu = useTypeMenu();
  return (
    <View style={layoutStyles.fieldRow}>
      <PickerField
        label={`Type ${position}`}
        valueText={TYPE_LABELS[argument.type]}
        style={styles.type}
        onPress={() =>
          openTypeMenu(type => onChange(createArgument(type, argument.value)))
        }
      />
      <ValueField {...props} />
      <AppButton
        label={`Remove argument ${position}`}
        icon="minus"
        isIconOnly
        style={layoutStyles.besideField}
        onPress={() => reportFailure(onChange(null))}
      />
    </View>
  );
}

export function OscFields({
  payload,
  updatePayload,
}: Pick<PayloadFieldProps<'osc'>, 'payload' | 'updatePayload'>) {
  const openTypeMenu = useTypeMenu();
  const addArgument = (type: ArgumentType) =>
    updatePayload(({args}) => ({args: [...args, createArgument(type, '')]}));
  const replaceArgument = (argIndex: number, argument: OscArgument | null) =>
    updatePayload(({args}) => ({
      args: args.flatMap((old, index) =>
        index === argIndex ? argument ?? [] : old,
      ),
    }));

  return (
    <>
      <View style={layoutStyles.fieldRow}>
        <TextField
          label="Address"
          hint="starts with /"
          value={payload.address}
          style={styles.address}
          onCommit={text => updatePayload(() => ({address: text.trim()}))}
        />
        <DeviceField
          kind="osc"
          deviceId={payload.targetId}
          onChange={targetId => updatePayload(() => ({targetId}))}
        />
      </View>
      {payload.args.map((argument, argIndex) => (
        <ArgumentRow
          key={argIndex}
          argument={argument}
          position={argIndex + 1}
          onChange={changed => replaceArgument(argIndex, changed)}
        />
      ))}
      <AppButton
        label="Add argument"
        icon="plus"
        onPress={() => openTypeMenu(addArgument)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  address: {flex: 1.4},
  type: {width: 148},
});
