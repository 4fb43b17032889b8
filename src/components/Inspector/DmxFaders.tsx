import omit from 'lodash/omit';
import range from 'lodash/range';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {DMX_CHANNEL_COUNT} from '@/config/limits';
import {reportFailure} from '@/hooks/notices';
import {useDialogs} from '@/hooks/useDialogs';
import {layoutStyles, spacing} from '@/theme';
import {parseDmxLevel} from '@/utils/parseText';
import {Fader} from './Fader';
import type {PayloadFieldProps} from './payloadFieldProps';

const BANK_SIZE = 8;

export function DmxFaders({payload, updatePayload}: PayloadFieldProps<'dmx'>) {
  const {openDialog} = useDialogs();
  const [firstChannel, setFirstChannel] = useState(() => {
    const lowestChannel = Number(Object.keys(payload.channels)[0] ?? 1);
    return lowestChannel - ((lowestChannel - 1) % BANK_SIZE);
  });

  const setLevel = (channel: number, level: number | null) =>
    updatePayload(({channels}) => ({
      channels:
        level === null
          ? omit(channels, channel)
          : {...channels, [channel]: level},
    }));

  function promptForLevel(channel: number): void {
    openDialog({
      type: 'prompt',
      title: `Channel ${channel}`,
      fieldLabel: 'Level',
      hint: '0–255 or a percentage; empty leaves it out',
      initialText: String(payload.channels[channel] ?? ''),
      submitLabel: 'Set',
      onSubmit: text =>
        setLevel(channel, text.trim() === '' ? null : parseDmxLevel(text)),
    });
  }

  return (
    <View style={styles.bank}>
      {range(firstChannel, firstChannel + BANK_SIZE).map(channel => (
        <Fader
          key={channel}
          channel={channel}
          level={payload.channels[channel]}
          onCommit={level => reportFailure(setLevel(channel, level))}
          onPressValue={() => promptForLevel(channel)}
        />
      ))}
      <View style={layoutStyles.stack}>
        <AppButton
          label="Next channels"
          icon="chevron-right"
          isIconOnly
          disabled={firstChannel + BANK_SIZE > DMX_CHANNEL_COUNT}
          onPress={() => setFirstChannel(firstChannel + BANK_SIZE)}
        />
        <AppButton
          label="Previous channels"
          icon="chevron-left"
          isIconOnly
          disabled={firstChannel === 1}
          onPress={() => setFirstChannel(firstChannel - BANK_SIZE)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bank: {flexDirection: 'row', gap: spacing.xs},
});
