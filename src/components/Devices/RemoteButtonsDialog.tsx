import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {DialogBody} from '@/components/Dialogs/DialogBody';
import {deleteRemoteBinding, setRemoteBinding} from '@/document/edits';
import {useApp, useDocumentStore} from '@/hooks/useApp';
import {useEdits} from '@/hooks/useEdits';
import {layoutStyles} from '@/theme';
import type {Id, RemoteAction, RemoteBinding} from '@/types';

const ACTION_LABELS: Record<RemoteAction, string> = {
  go: 'GO',
  stop: 'Stop',
  'next-item': 'Next item',
  'prev-item': 'Previous item',
};
const ACTIONS = Object.keys(ACTION_LABELS) as RemoteAction[];
const GESTURE_LABELS = {click: 'Click', double: 'Double click', hold: 'Hold'};

function describeBinding({gesture, button}: RemoteBinding): string {
  const isNumbered = button !== null && /^\d+$/.test(button);
  const buttonName = isNumbered ? `button ${button}` : button ?? 'any button';
  return `${GESTURE_LABELS[gesture]} ${buttonName}`;
}

export function RemoteButtonsDialog({deviceId}: {deviceId: Id}) {
  const {deviceController} = useApp();
  const {applyEdit} = useEdits();
  const allBindings = useDocumentStore(state => state.workspace.remoteBindings);
  const [learningAction, setLearningAction] = useState<RemoteAction | null>(
    null,
  );

  useEffect(() => {
    if (learningAction) {
      return deviceController.learnRemotePress(deviceId, press => {
        setLearningAction(null);
        applyEdit(
          setRemoteBinding({deviceId, ...press, action: learningAction}),
        );
      });
    }
  }, [applyEdit, deviceController, deviceId, learningAction]);

  function renderAction(action: RemoteAction) {
    const label = ACTION_LABELS[action];
    const isLearning = action === learningAction;
    const bindings = Object.values(allBindings).filter(
      binding => binding.deviceId === deviceId && binding.action === action,
    );
    const lastBinding = bindings.at(-1);
    return (
      <View key={action} style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText variant="control">{label}</AppText>
          <AppText variant="detail" tone={isLearning ? 'standby' : 'muted'}>
            {isLearning
              ? 'Click, double click or hold now'
              : bindings.map(describeBinding).join(', ') || 'Not set'}
          </AppText>
        </View>
        {lastBinding && (
          <AppButton
            label={`Forget ${describeBinding(lastBinding)}`}
            icon="x"
            isIconOnly
            onPress={() =>
              applyEdit(deleteRemoteBinding({bindingId: lastBinding.id}))
            }
          />
        )}
        <AppButton
          label="Learn"
          aria-label={`Learn ${label}`}
          isOn={isLearning}
          onPress={() => setLearningAction(isLearning ? null : action)}
        />
      </View>
    );
  }

  return (
    <DialogBody title="Remote buttons" dismissLabel="Done">
      {ACTIONS.map(renderAction)}
    </DialogBody>
  );
}
