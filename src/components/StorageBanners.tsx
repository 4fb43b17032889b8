import {useApp, useDocumentStore} from '@/hooks/useApp';
import {AppButton} from './AppButton';
import {WarningBanner} from './WarningBanner';

export function StorageBanners() {
  const {retrySave, dismissRecoveryNotice} =
    useApp().stores.document.getState();
  const saveError = useDocumentStore(state => state.saveError);
  const recoveryNotice = useDocumentStore(state => state.recoveryNotice);
  return (
    <>
      {saveError !== null && (
        <WarningBanner title="Not saved" message={saveError}>
          <AppButton label="Try again" onPress={retrySave} />
        </WarningBanner>
      )}
      {recoveryNotice !== null && (
        <WarningBanner title="Stored data problem" message={recoveryNotice}>
          <AppButton label="Dismiss" onPress={dismissRecoveryNotice} />
        </WarningBanner>
      )}
    </>
  );
}
