import {createContext, useRef, type ReactNode} from 'react';
import {
  ScrollView,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useStableCallback} from '@/hooks/useStableCallback';
import {layoutStyles} from '@/theme';

interface FormScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  onTouchStart?(): void;
  children: ReactNode;
}

/** Space above a revealed input, which keeps its label in view. */
const LABEL_CLEARANCE = 32;

export const FocusedInputContext = createContext(
  (_input: HostInstance | null) => {},
);

/** Scrolls its focused input into view when the keyboard shrinks it. */
export function FormScrollView({
  style,
  contentStyle,
  onTouchStart,
  children,
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance | null>(null);
  const setFocusedInput = useStableCallback((input: HostInstance | null) => {
    focusedInputRef.current = input;
  });

  function revealFocusedInput(): void {
    if (contentRef.current) {
      focusedInputRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(0, y - LABEL_CLEARANCE)}),
      );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      style={style}
      keyboardShouldPersistTaps="handled"
      onTouchStart={onTouchStart}
      onLayout={revealFocusedInput}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[layoutStyles.stack, contentStyle]}>
        <FocusedInputContext value={setFocusedInput}>
          {children}
        </FocusedInputContext>
      </View>
    </ScrollView>
  );
}
