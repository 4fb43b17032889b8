import uniqueId from 'lodash/uniqueId';
import {useMemo, useRef, useState, type ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {
  DialogContext,
  type DialogRequest,
  type Dialogs,
} from '@/hooks/useDialogs';
import {useFrameLayout, type FrameKind} from '@/hooks/useFrameLayout';
import {animation, colors, radii, sizes, spacing} from '@/theme';
import {ConfirmDialog, MenuDialog, PromptDialog} from './StandardDialogs';

interface DialogProviderProps {
  frameKind: FrameKind;
  children: ReactNode;
}

interface OpenDialog {
  key: string;
  request: DialogRequest;
}

function renderRequest(request: DialogRequest): ReactNode {
  switch (request.type) {
    case 'confirm':
      return <ConfirmDialog {...request} />;
    case 'menu':
      return <MenuDialog {...request} />;
    case 'prompt':
      return <PromptDialog {...request} />;
    case 'custom':
      return request.content;
  }
}

/** Ignores the release of a long press that opened the dialog. */
function Backdrop({onPress}: {onPress(): void}) {
  const wasPressedRef = useRef(false);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={styles.backdrop}
      onPressIn={() => {
        wasPressedRef.current = true;
      }}
      onPress={() => wasPressedRef.current && onPress()}
    />
  );
}

/** Hosts the app's one dialog. */
export function DialogProvider({frameKind, children}: DialogProviderProps) {
  const {top, bottom} = useFrameLayout(frameKind).contentBounds;
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const dialogs = useMemo<Dialogs>(
    () => ({
      openDialog: request => setDialog({key: uniqueId(), request}),
      closeDialog: () => setDialog(null),
    }),
    [],
  );
  // A dialog closes only itself, never one that its submit handler has opened.
  const scopedDialogs = useMemo<Dialogs>(
    () => ({
      ...dialogs,
      closeDialog: () =>
        setDialog(current => (current === dialog ? null : current)),
    }),
    [dialog, dialogs],
  );

  /** A stray tap must not discard typed text. */
  function dismissUnlessForm(): void {
    if (dialog?.request.type === 'menu' || dialog?.request.type === 'confirm') {
      dialogs.closeDialog();
    }
  }

  return (
    <DialogContext value={dialogs}>
      {/* Never flattened, or each dialog would re-parent the navigator. */}
      <View
        collapsable={false}
        aria-hidden={dialog !== null}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {dialog && (
        // A native modal would cover the transport bar and swallow pedal keys.
        <Modal
          isVisible
          coverScreen={false}
          animationIn="fadeIn"
          animationInTiming={animation.fadeMs}
          backdropTransitionInTiming={animation.fadeMs}
          useNativeDriver
          style={[styles.modal, {marginTop: top, marginBottom: bottom}]}
          customBackdrop={<Backdrop onPress={dismissUnlessForm} />}
          onBackButtonPress={dialogs.closeDialog}>
          <View key={dialog.key} style={styles.card}>
            <DialogContext value={scopedDialogs}>
              {renderRequest(dialog.request)}
            </DialogContext>
          </View>
        </Modal>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.page},
  modal: {alignItems: 'center', paddingVertical: spacing.sm},
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    flexShrink: 1,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.badge,
    backgroundColor: colors.row,
  },
});
