import clamp from 'lodash/clamp';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppSheet} from '@/components/AppSheet';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {FormScrollView} from '@/components/FormScrollView';
import {CUE_KIND_INFO} from '@/config/cueKinds';
import {useProblemFinder} from '@/hooks/useProblemFinder';
import {useApp, useEditorStore} from '@/hooks/useApp';
import {useCueEdits} from '@/hooks/useCueEdits';
import {findShowCue, useSequence} from '@/hooks/useOpenShow';
import {layoutStyles, spacing} from '@/theme';
import type {Cue, Curve} from '@/types';
import {formatExactSeconds} from '@/utils/timeText';
import {GeneralFields} from './GeneralFields';
import {InspectorHeader, type InspectorHeaderProps} from './InspectorHeader';
import {PayloadFields} from './PayloadFields';

interface InspectorSheetProps {
  width: number;
  height: number;
}

type InspectorTab = 'general' | 'payload';

interface CueFormProps extends InspectorHeaderProps {
  curve: Curve | undefined;
  /** Null shows both side by side. A rotation then keeps the one last touched. */
  tab: InspectorTab | null;
  onChangeTab(tab: InspectorTab): void;
}

const HEIGHT_RATIO = 0.56;
const MIN_HEIGHT = 336;
const MAX_HEIGHT = 440;
const MIN_TWO_COLUMN_WIDTH = 840;

export function getInspectorHeight(workAreaHeight: number): number {
  const height = clamp(workAreaHeight * HEIGHT_RATIO, MIN_HEIGHT, MAX_HEIGHT);
  return Math.round(Math.min(height, workAreaHeight));
}

function describeTrigger(cue: Cue, previousCue: Cue | undefined): string {
  const unit = cue.preWaitMs < 60_000 ? ' s' : '';
  const delayText = `${formatExactSeconds(cue.preWaitMs)}${unit}`;
  if (!previousCue || previousCue.follow === 'none') {
    return cue.preWaitMs > 0
      ? `Waits for GO, then ${delayText}`
      : 'Waits for GO';
  }
  const event = previousCue.follow === 'auto-continue' ? 'starts' : 'ends';
  const lead = cue.preWaitMs > 0 ? `${delayText} after` : 'When';
  return `${lead} cue ${previousCue.number} ${event}`;
}

const CueForm = memo(function CueFormView({
  tab,
  onChangeTab,
  curve,
  ...headerProps
}: CueFormProps) {
  const {cue} = headerProps;
  const {updatePayload} = useCueEdits(cue.id);
  const payloadFields = (
    <PayloadFields
      kind={cue.kind}
      payload={cue.payload}
      durationMs={cue.durationMs}
      curve={curve}
      cueId={cue.id}
      updatePayload={updatePayload}
    />
  );
  return (
    <>
      <InspectorHeader {...headerProps} />
      {tab && (
        <ChoiceGroup
          label="Fields"
          choices={[
            {value: 'general', label: 'Name and timing'},
            {
              value: 'payload',
              label: `${CUE_KIND_INFO[cue.kind].label} settings`,
            },
          ]}
          value={tab}
          onChange={onChangeTab}
        />
      )}
      <View style={styles.columns}>
        {tab !== 'payload' && (
          <FormScrollView
            style={tab ? layoutStyles.fill : styles.generalColumn}
            onTouchStart={() => onChangeTab('general')}
            contentStyle={styles.fields}>
            <GeneralFields cue={cue} />
          </FormScrollView>
        )}
        {tab !== 'general' && (
          <FormScrollView
            style={layoutStyles.fill}
            onTouchStart={() => onChangeTab('payload')}
            contentStyle={styles.fields}>
            {payloadFields}
          </FormScrollView>
        )}
      </View>
    </>
  );
});

function SelectedCueForm({
  isTwoColumn,
  onClose,
}: {
  isTwoColumn: boolean;
  onClose(): void;
}) {
  const {show, sequence, cues} = useSequence();
  const [cueId] = useEditorStore(state => state.selectedCueIds);
  const [tab, setTab] = useState<InspectorTab>('payload');
  const findProblem = useProblemFinder();
  const cue = findShowCue(show, sequence.id, cueId);
  return (
    cue && (
      // Keyed, so that text typed for one cue is never committed to the next.
      <CueForm
        key={cue.id}
        cue={cue}
        curve={show.curvesByTrackId[cue.trackId]}
        triggerText={describeTrigger(cue, cues[cues.indexOf(cue) - 1])}
        problem={findProblem(cue)}
        tab={isTwoColumn ? null : tab}
        onChangeTab={setTab}
        onClose={onClose}
      />
    )
  );
}

export const InspectorSheet = memo(function InspectorSheetView({
  width,
  height,
}: InspectorSheetProps) {
  const {clearSelection} = useApp().stores.editor.getState();
  return (
    <AppSheet label="Inspector" height={height} onClose={clearSelection}>
      <SelectedCueForm
        isTwoColumn={width >= MIN_TWO_COLUMN_WIDTH}
        onClose={clearSelection}
      />
    </AppSheet>
  );
});

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', gap: spacing.xl},
  generalColumn: {width: 340, flexGrow: 0},
  fields: {gap: spacing.sm, paddingBottom: spacing.lg},
});
