import {createRoot} from 'react-dom/client';
import {assembleApp} from '@/assemble';
import App from '../../App';
import iconUrl from '../../assets/icon.svg';
import {connectRelay} from '../relay/relayClient';
import {createPeripheralStore} from '../stage/page/peripheralStore';
import {maintainPortLease} from '../stage/page/stageClient';
import {createStageSettings} from '../stage/page/stageSettings';
import {createVirtualBluetooth} from '../stage/page/virtualBluetooth';
import {VirtualStage} from '../stage/panel/VirtualStage';
import {createBrowserRig} from './rig/browserRig';
import {acquireTabLock} from './tabLock';

async function main(): Promise<void> {
  document.querySelector('link[rel=icon]')!.setAttribute('href', iconUrl);
  const appRoot = createRoot(document.getElementById('app')!);
  await acquireTabLock(() =>
    appRoot.render(
      <p>Limecue is open in another tab. Close that tab to continue here.</p>,
    ),
  );

  const [relay] = await Promise.all([
    connectRelay(),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  const peripherals = createPeripheralStore();
  const bluetooth = createVirtualBluetooth(peripherals);
  const rig = await createBrowserRig({relay, peripherals, bluetooth});
  // The launch benchmark separates the app's time from loading browser storage.
  performance.mark('rig-ready');
  const app = assembleApp(rig);
  appRoot.render(<App app={app} />);

  const settings = createStageSettings();
  maintainPortLease(settings);
  createRoot(document.getElementById('stage')!).render(
    <VirtualStage
      app={app}
      rig={rig}
      settings={settings}
      peripherals={peripherals}
      bluetooth={bluetooth}
    />,
  );
}

main();
