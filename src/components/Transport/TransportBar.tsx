import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {useApp, useDispatch, useTransport} from '@/hooks/useApp';
import {useFrameLayout} from '@/hooks/useFrameLayout';
import {useWidthClass} from '@/hooks/useWidthClass';
import {
  colors,
  layoutStyles,
  spacing,
  transportHeights,
  type GlyphName,
  type TransportSize,
} from '@/theme';
import {formatElapsed} from '@/utils/timeText';
import {GoButton} from './GoButton';
import {StandbyReadout} from './StandbyReadout';
import {TimeReadouts} from './TimeReadouts';
import {TouchDownTarget} from './TouchDownTarget';

type ButtonCommand = 'panic' | 'stop' | 'play' | 'pause';

interface TransportButtonProps {
  command: ButtonCommand;
  size: TransportSize;
  isNarrow: boolean;
}

const NARROW_SCALE = 0.8;
const BUTTON_WIDTHS = {compact: 76, regular: 76, large: 132};
const EDITOR_LAYOUTS = {
  narrow: {timerFontSize: 19, nameVariant: 'row', goWidth: 160},
  medium: {timerFontSize: 22, nameVariant: 'heading', goWidth: 204},
  wide: {timerFontSize: 28, nameVariant: 'title', goWidth: 220},
} as const;
const BUTTON_FACES: Record<ButtonCommand, {label: string; icon: GlyphName}> = {
  panic: {label: 'Panic', icon: 'alert-octagon'},
  stop: {label: 'Stop', icon: 'square'},
  play: {label: 'Play', icon: 'play'},
  pause: {label: 'Pause', icon: 'pause'},
};

/** Display mode draws no playhead, so Play says where it will start. */
function PlayPosition() {
  const positionMs = useTransport(transport => transport.playhead.valueMs);
  const isAtEnd = useTransport(transport => transport.isAtEnd);
  return (
    positionMs > 0 &&
    !isAtEnd && (
      <AppText variant="detail" tone="muted">
        from {formatElapsed(positionMs)}
      </AppText>
    )
  );
}

function TransportButton({command, size, isNarrow}: TransportButtonProps) {
  const dispatch = useDispatch();
  const editorStore = useApp().stores.editor;
  const {label, icon} = BUTTON_FACES[command];
  const tone = command === 'panic' ? 'failed' : 'default';
  const isLarge = size === 'large';
  const dimensions = {
    width: BUTTON_WIDTHS[size] * (isNarrow ? NARROW_SCALE : 1),
    height: transportHeights[size],
  };
  function sendCommand(): void {
    const {sequenceId} = editorStore.getState();
    // Play means the sequence on screen, which can have been opened during a run.
    if (command === 'play' && size !== 'large' && sequenceId) {
      dispatch({type: 'open-sequence', sequenceId});
    }
    dispatch({type: command});
  }

  return (
    <TouchDownTarget
      label={label}
      style={[styles.button, dimensions, command === 'panic' && styles.panic]}
      onTouchDown={sendCommand}>
      <AppIcon name={icon} tone={tone} size={isLarge ? 34 : 24} />
      {size !== 'compact' && (
        <AppText variant={isLarge ? 'heading' : 'detailStrong'} tone={tone}>
          {label}
        </AppText>
      )}
      {command === 'play' && isLarge && <PlayPosition />}
    </TouchDownTarget>
  );
}

export const TransportBar = memo(function TransportBarView({
  frameKind,
}: {
  frameKind: 'editor' | 'live';
}) {
  const frame = useFrameLayout(frameKind);
  const widthClass = useWidthClass();
  const isNarrow = widthClass === 'narrow';
  const isRunning = useTransport(transport => transport.state === 'running');
  const size = frame.transportSize;
  const isCompact = size === 'compact';
  const {timerFontSize, nameVariant, goWidth} =
    EDITOR_LAYOUTS[isCompact ? 'narrow' : widthClass];
  const bounds = {
    left: frame.contentBounds.left,
    right: frame.contentBounds.right,
    bottom: frame.transportBottom,
    paddingHorizontal: frame.gutter,
    paddingBottom: frame.gutter,
  };

  return (
    <View role="toolbar" aria-label="Transport" style={[styles.bar, bounds]}>
      <TransportButton command="panic" size={size} isNarrow={isNarrow} />
      <TransportButton command="stop" size={size} isNarrow={isNarrow} />
      <TransportButton
        command={isRunning ? 'pause' : 'play'}
        size={size}
        isNarrow={isNarrow}
      />
      {frameKind === 'editor' && (
        <View style={[layoutStyles.fill, layoutStyles.row, styles.readouts]}>
          <TimeReadouts
            fontSize={timerFontSize}
            isStacked={isNarrow && !isCompact}
          />
          <StandbyReadout nameVariant={nameVariant} />
        </View>
      )}
      <GoButton
        size={size}
        style={[
          styles.button,
          {height: transportHeights[size]},
          frameKind === 'live' ? styles.liveGo : {width: goWidth},
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    // Above the dialog backdrop, whose z-index is 2.
    zIndex: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    backgroundColor: colors.page,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: 20,
    backgroundColor: colors.active,
  },
  panic: {
    marginRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.failed,
    backgroundColor: colors.failedFill,
  },
  readouts: {paddingLeft: spacing.sm},
  liveGo: {flex: 1, marginLeft: spacing.xl},
});
