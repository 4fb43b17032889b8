import {useEffect, useState} from 'react';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {DialogBody} from '@/components/Dialogs/DialogBody';
import {useApp} from '@/hooks/useApp';
import {useEdits} from '@/hooks/useEdits';
import {updateDevice} from '@/document/edits';
import type {Id, Result} from '@/types';

export function PairBridgeDialog({deviceId}: {deviceId: Id}) {
  const {deviceController} = useApp();
  const {tryEdit} = useEdits();
  // Null while waiting for the link button.
  const [outcome, setOutcome] = useState<Result<unknown> | null>(null);
  const isWaiting = outcome === null;

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const pairing = deviceController.pairBridge(deviceId);
    pairing.result.then(result =>
      setOutcome(
        result.ok
          ? tryEdit(
              updateDevice({deviceId, fields: {credential: result.value}}),
            )
          : result,
      ),
    );
    return pairing.cancel;
  }, [deviceController, deviceId, isWaiting, tryEdit]);

  return (
    <DialogBody
      title="Pair with the bridge"
      dismissLabel={outcome?.ok ? 'Done' : 'Cancel'}
      actions={
        outcome?.ok === false && (
          <AppButton
            label="Try again"
            variant="primary"
            onPress={() => setOutcome(null)}
          />
        )
      }>
      {outcome ? (
        <AppText role="alert" tone={outcome.ok ? 'running' : 'failed'}>
          {outcome.ok
            ? 'Paired. Bulb cues can now use its lights.'
            : outcome.message}
        </AppText>
      ) : (
        <AppText tone="soft">
          Press the round link button on top of the bridge. Limecue is waiting
          for it.
        </AppText>
      )}
    </DialogBody>
  );
}
