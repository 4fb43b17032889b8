import clamp from 'lodash/clamp';
import type {ViewProps} from 'react-native';

interface AdjustableOptions {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** Lets a screen reader adjust a control that is otherwise dragged. */
export function createAdjustableProps(options: AdjustableOptions): ViewProps {
  const {label, value, min, max, step, onChange} = options;
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': Math.round(min),
    'aria-valuemax': Math.round(max),
    'aria-valuenow': Math.round(value),
    accessibilityActions: [{name: 'increment'}, {name: 'decrement'}],
    onAccessibilityAction({nativeEvent}) {
      const delta = nativeEvent.actionName === 'increment' ? step : -step;
      onChange(clamp(value + delta, min, max));
    },
  };
}
