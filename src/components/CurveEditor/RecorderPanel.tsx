import {useNavigation} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {BackButton} from '@/components/BackButton';
import {ErrorText} from '@/components/Fields/FieldFrame';
import {NumberField} from '@/components/Fields/TextField';
import {FormScrollView} from '@/components/FormScrollView';
import {OptionRow} from '@/components/OptionRow';
import {ScreenHeader} from '@/components/ScreenHeader';
import {RANGES} from '@/config/limits';
import {useCurveRecording} from '@/hooks/curve/useCurveRecording';
import {useApp, useRecorderStore} from '@/hooks/useApp';
import {layoutStyles, spacing} from '@/theme';
import type {RecorderState} from '@/types';
import {formatQuantity} from '@/utils/quantityText';
import {formatTenths} from '@/utils/timeText';

const PHASE_TONES = {
  idle: 'muted',
  armed: 'standby',
  recording: 'running',
} as const;

function describeRecorder({
  phase,
  durationMs,
  pointCount,
}: RecorderState): string {
  switch (phase) {
    case 'idle':
      return 'Not listening';
    case 'armed':
      return 'Armed: starts on the first value';
    case 'recording':
      return `Recording ${formatTenths(durationMs)} · ${formatQuantity(
        pointCount,
        'point',
      )}`;
  }
}

function ReceivedAddresses() {
  const {receivedAddresses, addressFilter, setAddressFilter} = useRecorderStore(
    state => state,
  );
  return (
    <View>
      <AppText tone="muted">
        {receivedAddresses.length === 0
          ? 'Nothing heard yet.'
          : 'Each argument gets its own track. Tap an address to keep only that one.'}
      </AppText>
      {receivedAddresses.map(({address, lastValues}) => (
        <OptionRow
          key={address}
          label={address}
          detail={lastValues.map(value => value.toFixed(3)).join('   ')}
          icon="radio"
          iconTone="osc"
          isChecked={addressFilter === null || addressFilter === address}
          onSelect={() =>
            setAddressFilter(addressFilter === address ? null : address)
          }
        />
      ))}
    </View>
  );
}

export function RecorderPanel() {
  const navigation = useNavigation();
  const {link, stores} = useApp();
  const {port, errorMessage, finishRecording, restartRecording} =
    useCurveRecording();
  const recorder = useRecorderStore(state => state);
  const address = useSyncExternalStore(
    link.subscribe,
    () => link.getState().address,
  );
  const isRecording = recorder.phase === 'recording';

  return (
    <>
      <ScreenHeader
        title="Record a curve"
        subtitle="From a fader, a sensor or any app that sends OSC"
        leadingButton={<BackButton />}>
        <AppButton
          label="Start over"
          icon="rotate-ccw"
          disabled={recorder.phase === 'armed'}
          onPress={restartRecording}
        />
        <AppButton
          label="Finish"
          icon="check"
          variant="primary"
          disabled={!isRecording}
          onPress={() =>
            finishRecording(([cueId]) =>
              navigation.navigate('CurveEditor', {cueId}),
            )
          }
        />
      </ScreenHeader>
      <FormScrollView style={layoutStyles.panel} contentStyle={styles.content}>
        <AppText variant="readout" tone={PHASE_TONES[recorder.phase]}>
          {describeRecorder(recorder)}
        </AppText>
        <AppText variant="heading">
          {address
            ? `Send OSC to ${address}, port ${port}`
            : 'Join a Wi-Fi network to receive OSC.'}
        </AppText>
        <ErrorText message={errorMessage} />
        {recorder.isFull && (
          <ErrorText message="The take is full. Tap Finish to keep it." />
        )}
        {recorder.droppedPacketCount > 0 && (
          <ErrorText
            message={`${formatQuantity(
              recorder.droppedPacketCount,
              'malformed packet',
            )} dropped`}
          />
        )}
        <NumberField
          label="Port"
          range={RANGES.networkPort}
          readOnly={isRecording}
          value={port}
          style={styles.port}
          onCommit={value =>
            stores.preferences.getState().setPreference('recorderPort', value)
          }
        />
        <ReceivedAddresses />
      </FormScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {maxWidth: 680, gap: spacing.lg, padding: spacing.xl},
  port: {width: 148},
});
