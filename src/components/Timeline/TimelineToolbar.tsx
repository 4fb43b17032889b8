import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {SelectModeButton} from '@/components/Editor/SelectModeButton';
import {
  DEFAULT_SPAN_MS,
  type TimeViewport,
} from '@/hooks/timeline/useTimeViewport';
import {useAddCue} from '@/hooks/useAddCue';
import {useApp, usePreferencesStore} from '@/hooks/useApp';
import {useEditorReader} from '@/hooks/useEditorReader';
import {layoutStyles, spacing} from '@/theme';
import {ZoomButtons} from './ZoomButtons';

interface TimelineToolbarProps {
  viewport: TimeViewport;
}

export const TOOLBAR_HEIGHT = 64;
const MIN_LABELLED_CANVAS_WIDTH = 410;

export const TimelineToolbar = memo(function TimelineToolbarView({
  viewport,
}: TimelineToolbarProps) {
  const {setPreference} = useApp().stores.preferences.getState();
  const isSnapEnabled = usePreferencesStore(state => state.isSnapEnabled);
  const isOnlyView = usePreferencesStore(
    state => state.editorView === 'timeline',
  );
  const {getPlayheadMs, getSelectedCues, getSequence} = useEditorReader();
  const {openAddCueMenu} = useAddCue();
  const isNarrow = viewport.width < MIN_LABELLED_CANVAS_WIDTH;

  return (
    <View style={[layoutStyles.toolbar, isNarrow && styles.narrow]}>
      <AppButton
        label="Snap"
        icon="grid"
        isIconOnly={isNarrow}
        isOn={isSnapEnabled}
        onPress={() => setPreference('isSnapEnabled', !isSnapEnabled)}
      />
      <SelectModeButton isIconOnly={isNarrow} />
      <View style={layoutStyles.fill} />
      <AppButton
        label="Show playhead"
        icon="crosshair"
        isIconOnly
        onPress={() => viewport.revealTime(getPlayheadMs())}
      />
      <ZoomButtons
        viewport={viewport}
        getFocusMs={() => getSelectedCues()[0]?.startMs ?? getPlayheadMs()}
      />
      <AppButton
        label="Zoom to fit"
        icon="maximize-2"
        isIconOnly
        onPress={() =>
          viewport.zoomToSpan(0, getSequence().durationMs || DEFAULT_SPAN_MS)
        }
      />
      <AppButton
        label={isOnlyView ? 'Add cue' : 'Add at playhead'}
        icon="plus"
        isIconOnly={!isOnlyView}
        variant={isOnlyView ? 'primary' : 'regular'}
        onPress={() => openAddCueMenu({startMs: getPlayheadMs()})}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  narrow: {gap: spacing.xs},
});
