import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {Playhead} from '@/components/Timeline/Playhead';
import {RULER_HEIGHT, RulerTile} from '@/components/Timeline/RulerTile';
import {TOOLBAR_HEIGHT} from '@/components/Timeline/TimelineToolbar';
import {ZoomButtons} from '@/components/Timeline/ZoomButtons';
import {getCueEndMs} from '@/document/chains';
import {createCurveScale, VALUE_MARGIN_PX} from '@/hooks/curve/curveGeometry';
import type {CurveEditor} from '@/hooks/curve/useCurveEditor';
import {useCurveGestures} from '@/hooks/curve/useCurveGestures';
import {fitViewport, useTimeViewport} from '@/hooks/timeline/useTimeViewport';
import {getTileKey, useVisibleTiles} from '@/hooks/timeline/useVisibleTiles';
import {useEditorReader} from '@/hooks/useEditorReader';
import type {Size} from '@/hooks/useMeasuredSize';
import {useSequence} from '@/hooks/useOpenShow';
import {colors, layoutStyles, spacing} from '@/theme';
import type {Cue} from '@/types';
import {formatQuantity} from '@/utils/quantityText';
import {formatExactClock} from '@/utils/timeText';
import {CurveTile} from './CurveTile';

interface CurveCanvasProps {
  cue: Cue;
  editor: CurveEditor;
  size: Size;
  isMultiSelecting: boolean;
}

function formatValue(value: number): string {
  return String(Number(value.toPrecision(4)));
}

function describeSelection({
  cue,
  editor,
  isMultiSelecting,
}: CurveCanvasProps): string {
  const {selectedIndexes, shownPoints} = editor;
  if (selectedIndexes.length === 1) {
    const {tMs, v} = shownPoints[selectedIndexes[0]];
    return `Value ${formatValue(v)} at ${formatExactClock(
      Math.round(cue.startMs + tMs),
    )}`;
  }
  if (selectedIndexes.length > 1) {
    return `${formatQuantity(
      selectedIndexes.length,
      'point',
    )} selected. Drag one to move them all.`;
  }
  return isMultiSelecting
    ? 'Drag across the curve to select a range.'
    : 'Tap a point, then drag it.';
}

export function CurveCanvas(props: CurveCanvasProps) {
  const {cue, editor, size, isMultiSelecting} = props;
  const {sequence} = useSequence();
  const {getPlayheadMs} = useEditorReader();
  const height = Math.max(0, size.height - RULER_HEIGHT - TOOLBAR_HEIGHT);
  const scale = useMemo(
    () => createCurveScale(editor.points, cue.startMs, height),
    [editor.points, cue.startMs, height],
  );
  const viewport = useTimeViewport({
    width: size.width,
    visibleHeight: height,
    contentHeight: height,
    contentEndMs: sequence.durationMs,
    getInitialViewport: () =>
      fitViewport(cue.startMs, getCueEndMs(cue), size.width),
  });
  const {tiles} = useVisibleTiles(viewport, height);
  const gesture = useCurveGestures({viewport, editor, scale, isMultiSelecting});
  const getFocusMs = () =>
    editor.selectedIndexes.length > 0
      ? cue.startMs + editor.shownPoints[editor.selectedIndexes[0]].tMs
      : getPlayheadMs();

  return (
    <>
      <View style={styles.canvas}>
        {tiles.map(tile => (
          <RulerTile
            key={getTileKey(tile)}
            {...tile}
            viewport={viewport}
            tempo={sequence.tempo}
            height={RULER_HEIGHT + height}
          />
        ))}
        <GestureDetector gesture={gesture}>
          <View testID="curve" collapsable={false} style={styles.plot}>
            <View style={styles.valueRange}>
              <AppText variant="detail" tone="muted">
                {formatValue(scale.maxValue)}
              </AppText>
              <AppText variant="detail" tone="muted">
                {formatValue(scale.minValue)}
              </AppText>
            </View>
            {tiles.map(tile => (
              <CurveTile
                key={getTileKey(tile)}
                {...tile}
                viewport={viewport}
                height={height}
                scale={scale}
                points={editor.shownPoints}
                selectedIndexes={editor.selectedIndexes}
                handles={editor.handles}
              />
            ))}
          </View>
        </GestureDetector>
        <Playhead viewport={viewport} />
      </View>
      <View style={layoutStyles.toolbar}>
        <AppText tone="muted" style={[layoutStyles.fill, styles.status]}>
          {describeSelection(props)}
        </AppText>
        <ZoomButtons viewport={viewport} getFocusMs={getFocusMs} />
        <AppButton
          label="Zoom to sequence"
          icon="maximize-2"
          onPress={() => viewport.zoomToSpan(0, sequence.durationMs)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1, overflow: 'hidden'},
  plot: {
    flex: 1,
    marginTop: RULER_HEIGHT,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  valueRange: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: VALUE_MARGIN_PX,
    padding: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.gridLine,
  },
  status: {paddingLeft: spacing.sm},
});
