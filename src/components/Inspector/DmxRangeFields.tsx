import groupBy from 'lodash/groupBy';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {InputField} from '@/components/Fields/InputField';
import {RANGES} from '@/config/limits';
import {reportFailure} from '@/hooks/notices';
import {useFormField} from '@/hooks/useFormField';
import {layoutStyles} from '@/theme';
import type {DmxPayload} from '@/types';
import {UserError} from '@/utils/errors';
import {formatNumberRanges, parseNumberRanges} from '@/utils/numberRanges';
import {parseDmxLevel} from '@/utils/parseText';
import type {PayloadFieldProps} from './payloadFieldProps';

function parseChannels(text: string): number[] {
  const channels = parseNumberRanges(text, RANGES.dmxChannel);
  if (channels.length === 0) {
    throw new UserError('Type channels such as 1-6, 12.');
  }
  return channels;
}

function describeLevels(channels: DmxPayload['channels']): string {
  const groups = groupBy(
    Object.keys(channels).map(Number),
    channel => channels[channel],
  );
  return sortBy(Object.values(groups), group => group[0])
    .map(group => `${formatNumberRanges(group)} at ${channels[group[0]]}`)
    .join('  ·  ');
}

export function DmxRangeFields({
  payload,
  updatePayload,
}: PayloadFieldProps<'dmx'>) {
  const channelField = useFormField('', parseChannels);
  const levelField = useFormField('255', parseDmxLevel);

  function setChannels(): void {
    const [typed, level] = [channelField.readValue(), levelField.readValue()];
    if (typed.ok && level.ok) {
      const levels = Object.fromEntries(
        typed.value.map(channel => [channel, level.value]),
      );
      reportFailure(
        updatePayload(({channels}) => ({channels: {...channels, ...levels}})),
      );
    }
  }

  function removeChannels(): void {
    const typed = channelField.readValue();
    if (typed.ok) {
      reportFailure(
        updatePayload(({channels}) => ({
          channels: omit(channels, typed.value),
        })),
      );
    }
  }

  return (
    <>
      <View style={layoutStyles.fieldRow}>
        <InputField
          label="Channels"
          hint="1–512"
          placeholder="1-6, 12"
          keyboardType="numbers-and-punctuation"
          style={layoutStyles.fill}
          onSubmitEditing={setChannels}
          {...channelField.inputProps}
        />
        <InputField
          label="Level"
          hint="0–255, %"
          keyboardType="numbers-and-punctuation"
          style={styles.level}
          onBlur={setChannels}
          {...levelField.inputProps}
        />
        <AppButton
          label="Set"
          variant="primary"
          style={layoutStyles.besideField}
          onPress={setChannels}
        />
        <AppButton
          label="Leave out"
          style={layoutStyles.besideField}
          onPress={removeChannels}
        />
      </View>
      <AppText tone="soft">
        {describeLevels(payload.channels) || 'This cue sets no channels yet.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  level: {width: 104},
});
