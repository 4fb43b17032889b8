import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {
  useDispatch,
  useDocumentStore,
  useEditorStore,
  useTransport,
} from '@/hooks/useApp';
import {useTransportCue} from '@/hooks/useTransportCue';
import {layoutStyles, spacing, type TextVariant} from '@/theme';

export function BackToTopButton() {
  const dispatch = useDispatch();
  return (
    <AppButton
      label="Back to top"
      icon="chevrons-up"
      onPress={() => dispatch({type: 'back-to-top'})}
    />
  );
}

export function StandbyReadout({nameVariant}: {nameVariant: TextVariant}) {
  const cue = useTransportCue('standbyCueId');
  const isAtEnd = useTransport(transport => transport.isAtEnd);
  const sequenceId = useTransport(transport => transport.sequenceId);
  const isOnScreen = useEditorStore(state => state.sequenceId === sequenceId);
  const sequenceName = useDocumentStore(
    state =>
      sequenceId && state.workspace.openShow?.sequences[sequenceId]?.name,
  );
  if (isAtEnd) {
    return (
      <View style={[layoutStyles.fill, styles.readout]}>
        <BackToTopButton />
      </View>
    );
  }
  return (
    <View testID="standby" style={[layoutStyles.fill, styles.readout]}>
      <AppText
        variant="section"
        tone={cue ? 'standby' : 'muted'}
        numberOfLines={1}>
        Standby{!isOnScreen && sequenceName && ` in ${sequenceName}`}
      </AppText>
      <AppText
        variant={nameVariant}
        tone={cue ? 'default' : 'muted'}
        numberOfLines={1}>
        {cue ? `${cue.number} · ${cue.name}` : 'No cue'}
      </AppText>
      {cue?.notes ? (
        <AppText
          variant={nameVariant === 'row' ? 'detail' : 'body'}
          tone="muted"
          numberOfLines={1}>
          {cue.notes}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {alignItems: 'flex-end', paddingRight: spacing.sm},
});
