import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {SliderField} from '@/components/Fields/SliderField';
import {RANGES} from '@/config/limits';
import {simplifyCurve, type PointRange} from '@/document/curves';
import type {CurveEditor} from '@/hooks/curve/useCurveEditor';
import {reportFailure} from '@/hooks/notices';
import {useTransport} from '@/hooks/useApp';
import {useStableCallback} from '@/hooks/useStableCallback';
import {layoutStyles} from '@/theme';

interface SimplifyBarProps {
  editor: CurveEditor;
  pointRange: PointRange;
  onClose(): void;
}

const DEFAULT_TOLERANCE_PERCENT = 2;

/** Previews the simplified curve until it is applied or cancelled. */
export function SimplifyBar({editor, pointRange, onClose}: SimplifyBarProps) {
  const {points, shownPoints} = editor;
  const [tolerance, setTolerance] = useState(DEFAULT_TOLERANCE_PERCENT);
  const showPreview = useStableCallback(editor.showPreview);
  // Fitting a long take blocks the thread for long enough to delay a cue.
  const isRunning = useTransport(transport => transport.state === 'running');

  useEffect(() => {
    showPreview(
      isRunning ? null : simplifyCurve(points, tolerance, pointRange),
    );
    return () => showPreview(null);
  }, [isRunning, pointRange, points, showPreview, tolerance]);

  function applyPreview(): void {
    reportFailure(editor.commitPoints('Simplify', shownPoints));
    onClose();
  }

  return (
    <View style={layoutStyles.toolbar}>
      <View style={layoutStyles.fill}>
        <SliderField
          label="Tolerance"
          unit="%"
          range={RANGES.simplifyTolerancePercent}
          step={0.5}
          value={tolerance}
          onCommit={setTolerance}
        />
      </View>
      <View style={[layoutStyles.row, layoutStyles.besideField]}>
        <AppText tone="soft">
          {isRunning
            ? 'Stop playback first'
            : `${points.length} to ${shownPoints.length} points`}
        </AppText>
        <AppButton label="Cancel" onPress={onClose} />
        <AppButton
          label="Apply"
          variant="primary"
          disabled={shownPoints === points}
          onPress={applyPreview}
        />
      </View>
    </View>
  );
}
