import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {BackButton} from '@/components/BackButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {describePayload} from '@/document/cueSummary';
import type {PointRange} from '@/document/curves';
import {useCurveEditor} from '@/hooks/curve/useCurveEditor';
import {useMeasuredSize} from '@/hooks/useMeasuredSize';
import {useOpenShow} from '@/hooks/useOpenShow';
import {layoutStyles} from '@/theme';
import type {Cue} from '@/types';
import {formatQuantity} from '@/utils/quantityText';
import {CurveCanvas} from './CurveCanvas';
import {CurveToolbar} from './CurveToolbar';
import {SimplifyBar} from './SimplifyBar';

export function CurvePanel({cue}: {cue: Cue}) {
  const navigation = useNavigation();
  const show = useOpenShow();
  const editor = useCurveEditor(cue);
  const [isMultiSelecting, setMultiSelecting] = useState(false);
  const [simplifyRange, setSimplifyRange] = useState<PointRange | null>(null);
  const {size, onLayout} = useMeasuredSize();

  return (
    <>
      <ScreenHeader
        title={`${cue.number} · ${cue.name}`}
        subtitle={`${formatQuantity(
          editor.points.length,
          'point',
        )} · ${describePayload(cue, show)}`}
        leadingButton={<BackButton />}>
        <AppButton
          label="Record another"
          icon="circle"
          onPress={() => navigation.navigate('CurveEditor', {cueId: null})}
        />
      </ScreenHeader>
      <View style={layoutStyles.panel}>
        {simplifyRange ? (
          <SimplifyBar
            editor={editor}
            pointRange={simplifyRange}
            onClose={() => setSimplifyRange(null)}
          />
        ) : (
          <CurveToolbar
            editor={editor}
            originMs={cue.startMs}
            isMultiSelecting={isMultiSelecting}
            onToggleMultiSelect={() => setMultiSelecting(!isMultiSelecting)}
            onSimplify={setSimplifyRange}
          />
        )}
        <View style={layoutStyles.fill} onLayout={onLayout}>
          {size && (
            <CurveCanvas
              cue={cue}
              editor={editor}
              size={size}
              isMultiSelecting={isMultiSelecting}
            />
          )}
        </View>
      </View>
    </>
  );
}
