import {useState} from 'react';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {PickerField} from '@/components/Fields/PickerField';
import {SliderField} from '@/components/Fields/SliderField';
import {TimeField} from '@/components/Fields/TextField';
import {ToggleField} from '@/components/Fields/ToggleField';
import {RANGES} from '@/config/limits';
import {reportFailure} from '@/hooks/notices';
import {useSoundStore} from '@/hooks/useApp';
import {useDialogs} from '@/hooks/useDialogs';
import {useEditorReader} from '@/hooks/useEditorReader';
import {useCue, useSequenceId} from '@/hooks/useOpenShow';
import {layoutStyles} from '@/theme';
import type {AudioFade, Id, Result, Sound} from '@/types';
import {formatExactClock} from '@/utils/timeText';
import type {PayloadFieldProps} from './payloadFieldProps';

type AudioFieldProps = PayloadFieldProps<'audio'>;

const ALL_SOUNDS_LABEL = 'Every sound';

function GainField({payload, updatePayload}: AudioFieldProps) {
  return (
    <SliderField
      label={payload.fade ? 'Fade to' : 'Gain'}
      unit="dB"
      range={RANGES.gainDb}
      step={1}
      value={payload.gainDb}
      onCommit={gainDb => updatePayload(() => ({gainDb}))}
    />
  );
}

function FadeFields({fade, ...props}: AudioFieldProps & {fade: AudioFade}) {
  const {openDialog} = useDialogs();
  const {getCues} = useEditorReader();
  const targetCue = useCue(useSequenceId(), fade.targetCueId);
  const updateFade = (fields: Partial<AudioFade>) =>
    props.updatePayload(() => ({fade: {...fade, ...fields}}));
  const createChoice = (targetCueId: Id | null, label: string) => ({
    label,
    isChecked: targetCueId === fade.targetCueId,
    onSelect: () => reportFailure(updateFade({targetCueId})),
  });

  function openTargetMenu(): void {
    const cueChoices = getCues()
      .filter(cue => cue.kind === 'audio' && !cue.payload.fade)
      .map(cue => createChoice(cue.id, `${cue.number} ${cue.name}`));
    const choices = [createChoice(null, ALL_SOUNDS_LABEL), ...cueChoices];
    openDialog({type: 'menu', title: 'Sound to fade', choices});
  }

  const cueText = targetCue ? `${targetCue.number} ${targetCue.name}` : '';
  return (
    <>
      {props.cueId !== null && (
        <PickerField
          label="Sound to fade"
          hint="over this cue's duration"
          valueText={fade.targetCueId === null ? ALL_SOUNDS_LABEL : cueText}
          onPress={openTargetMenu}
        />
      )}
      <ToggleField
        label="Fade out and stop"
        help="Turn off to fade to a level and keep playing."
        isOn={fade.stop}
        onChange={stop => updateFade({stop})}
      />
      {!fade.stop && <GainField {...props} />}
    </>
  );
}

function SoundFields(props: AudioFieldProps) {
  const {payload, durationMs, updatePayload} = props;
  const importSound = useSoundStore(state => state.importSound);
  const sound: Sound | undefined = useSoundStore(
    state => state.soundsByUri[payload.fileUri],
  );
  const [isImporting, setImporting] = useState(false);
  const isMissing = payload.fileUri !== '' && !sound;

  const endsInSilence =
    !payload.loop &&
    payload.inPointMs + durationMs > (sound?.durationMs ?? Infinity);

  async function pickSound(): Promise<void> {
    setImporting(true);
    const result = await importSound();
    setImporting(false);
    reportFailure(result);
    if (result.ok && result.value) {
      const {fileUri, fileName} = result.value;
      // Relinking a missing sound keeps the cue's trim.
      reportFailure(
        isMissing
          ? updatePayload(() => ({fileUri, fileName}))
          : updatePayload(
              () => ({fileUri, fileName, inPointMs: 0}),
              result.value.durationMs,
            ),
      );
    }
  }

  function commitInPoint(inPointMs: number): Result<unknown> {
    const remainingMs = (sound?.durationMs ?? Infinity) - inPointMs;
    if (remainingMs <= 0) {
      return {ok: false, message: 'That is past the end of the sound.'};
    }
    const playsToEnd = payload.inPointMs + durationMs === sound?.durationMs;
    const playedMs = playsToEnd
      ? remainingMs
      : Math.min(durationMs, remainingMs);
    return updatePayload(
      () => ({inPointMs}),
      payload.loop ? durationMs : playedMs,
    );
  }

  return (
    <>
      <View style={layoutStyles.fieldRow}>
        <PickerField
          label="Sound"
          hint={sound && formatExactClock(sound.durationMs)}
          valueText={payload.fileName || payload.fileUri}
          errorMessage={isMissing ? 'Not on this tablet. Pick it again.' : ''}
          isLoading={isImporting}
          style={layoutStyles.fill}
          onPress={pickSound}
        />
        <AppButton
          label="Loop"
          icon="repeat"
          isOn={payload.loop}
          style={layoutStyles.besideField}
          onPress={() =>
            reportFailure(updatePayload(({loop}) => ({loop: !loop})))
          }
        />
      </View>
      <View style={layoutStyles.fieldRow}>
        <TimeField
          label="In-point"
          valueMs={payload.inPointMs}
          style={layoutStyles.fill}
          onCommit={commitInPoint}
        />
        <TimeField
          label="Fade in"
          valueMs={payload.fadeInMs}
          style={layoutStyles.fill}
          onCommit={fadeInMs => updatePayload(() => ({fadeInMs}))}
        />
        <TimeField
          label="Fade out"
          valueMs={payload.fadeOutMs}
          style={layoutStyles.fill}
          onCommit={fadeOutMs => updatePayload(() => ({fadeOutMs}))}
        />
      </View>
      {endsInSilence && (
        <AppText variant="detail" tone="standby">
          The block outlasts its sound, and Music left counts that silence.
        </AppText>
      )}
      <GainField {...props} />
    </>
  );
}

export function AudioFields(props: AudioFieldProps) {
  const {fade} = props.payload;
  return fade ? (
    <FadeFields {...props} fade={fade} />
  ) : (
    <SoundFields {...props} />
  );
}
