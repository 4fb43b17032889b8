import range from 'lodash/range';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {
  deleteCurvePoints,
  findPointIndex,
  insertCurvePoint,
  sampleCurve,
  setCurveInterpolation,
  smoothCurveRange,
  type PointRange,
} from '@/document/curves';
import type {CurveEditor} from '@/hooks/curve/useCurveEditor';
import {reportFailure} from '@/hooks/notices';
import {useEditorReader} from '@/hooks/useEditorReader';
import {layoutStyles} from '@/theme';

interface CurveToolbarProps {
  editor: CurveEditor;
  originMs: number;
  isMultiSelecting: boolean;
  onToggleMultiSelect(): void;
  onSimplify(pointRange: PointRange): void;
}

const INTERPOLATION_CHOICES = [
  {value: 'linear', label: 'Linear'},
  {value: 'step', label: 'Step'},
  {value: 'bezier', label: 'Bézier'},
] as const;

export function CurveToolbar({
  editor,
  originMs,
  isMultiSelecting,
  onToggleMultiSelect,
  onSimplify,
}: CurveToolbarProps) {
  const {points, selectedIndexes, commitPoints, selectPoints} = editor;
  const {getPlayheadMs} = useEditorReader();
  const hasSelection = selectedIndexes.length > 0;
  const pointRange =
    selectedIndexes.length > 1
      ? {
          firstIndex: selectedIndexes[0],
          lastIndex: selectedIndexes[selectedIndexes.length - 1],
        }
      : {firstIndex: 0, lastIndex: points.length - 1};

  function addPointAtPlayhead(): void {
    const tMs = Math.max(0, getPlayheadMs() - originMs);
    const editedPoints = insertCurvePoint(points, {
      tMs,
      v: sampleCurve(points, tMs),
    });
    reportFailure(commitPoints('Add point', editedPoints));
    selectPoints([findPointIndex(editedPoints, tMs)], editedPoints.length);
  }

  return (
    <View style={[layoutStyles.toolbar, layoutStyles.wrap]}>
      <AppButton
        label="Select"
        icon="check-square"
        isOn={isMultiSelecting}
        onPress={onToggleMultiSelect}
      />
      <AppButton
        label="All"
        aria-label="Select all"
        onPress={() => selectPoints(range(points.length))}
      />
      <ChoiceGroup
        label="Interpolation"
        isInline
        choices={INTERPOLATION_CHOICES}
        value={hasSelection ? points[selectedIndexes[0]].interp : null}
        onChange={interp =>
          interp && hasSelection
            ? commitPoints(
                'Set interpolation',
                setCurveInterpolation(points, selectedIndexes, interp),
              )
            : {ok: false, message: 'Select a point first.'}
        }
      />
      <AppButton
        label="Add point at playhead"
        icon="plus"
        isIconOnly
        onPress={addPointAtPlayhead}
      />
      <AppButton
        label="Delete points"
        icon="trash-2"
        isIconOnly
        disabled={!hasSelection}
        onPress={() =>
          reportFailure(
            commitPoints(
              'Delete points',
              deleteCurvePoints(points, selectedIndexes),
            ),
          )
        }
      />
      <View style={layoutStyles.fill} />
      <View style={layoutStyles.row}>
        <AppButton
          label="Smooth range"
          onPress={() =>
            reportFailure(
              commitPoints(
                'Smooth range',
                smoothCurveRange(points, pointRange),
              ),
            )
          }
        />
        <AppButton label="Simplify" onPress={() => onSimplify(pointRange)} />
      </View>
    </View>
  );
}
