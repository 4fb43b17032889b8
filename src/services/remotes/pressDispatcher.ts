import type {
  Id,
  RecordMap,
  RemoteAction,
  RemoteBinding,
  RemotePress,
  Unsubscribe,
} from '@/types';

interface Learner {
  deviceId: Id;
  onPress(press: RemotePress): void;
}

/**
 * Maps presses to actions, or hands them to a learner. Keyboards cannot be told
 * apart, so a press comes with the ids of every device that may have made it.
 */
export function createPressDispatcher(
  onAction: (action: RemoteAction) => void,
) {
  const learners = new Set<Learner>();
  let bindings: readonly RemoteBinding[] = [];

  function findBinding(deviceIds: readonly Id[], press: RemotePress) {
    const candidates = bindings.filter(
      ({deviceId, gesture}) =>
        gesture === press.gesture && deviceIds.includes(deviceId),
    );
    return (
      candidates.find(({button}) => button === press.button) ??
      candidates.find(({button}) => button === null)
    );
  }

  function findAction(deviceIds: readonly Id[], press: RemotePress) {
    const isDefaultGo = press.button === 'Space' && press.gesture === 'click';
    return findBinding(deviceIds, press)?.action ?? (isDefaultGo ? 'go' : null);
  }

  /** Returns the id of the device to which the press was attributed. */
  function dispatchPress(
    deviceIds: readonly Id[],
    press: RemotePress,
  ): Id | undefined {
    if (learners.size > 0) {
      const recipients = [...learners].filter(({deviceId}) =>
        deviceIds.includes(deviceId),
      );
      recipients.forEach(learner => learner.onPress(press));
      return recipients[0]?.deviceId;
    }
    const action = findAction(deviceIds, press);
    if (action) {
      onAction(action);
    }
    return findBinding(deviceIds, press)?.deviceId;
  }

  return {
    dispatchPress,
    isLearning: () => learners.size > 0,
    hasAction: (deviceIds: readonly Id[], press: RemotePress) =>
      findAction(deviceIds, press) !== null,
    setBindings(bindingById: RecordMap<RemoteBinding>) {
      bindings = Object.values(bindingById);
    },
    learnPress(deviceId: Id, onPress: Learner['onPress']): Unsubscribe {
      const learner = {deviceId, onPress};
      learners.add(learner);
      return () => {
        learners.delete(learner);
      };
    },
  };
}

export type PressDispatcher = ReturnType<typeof createPressDispatcher>;
