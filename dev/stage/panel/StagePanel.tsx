import {useEffect, useState} from 'react';
import {Feather} from '@react-native-vector-icons/feather/static';
import {useStore} from 'zustand';
import type {AssembledApp} from '@/assemble';
import {colors} from '@/theme';
import type {UdpTransport} from '@/types';
import type {PeripheralStore} from '../page/peripheralStore';
import type {StageClient} from '../page/stageClient';
import type {StageSettingsStore} from '../page/stageSettings';
import type {VirtualBluetooth} from '../page/virtualBluetooth';
import {IDLE_SNAPSHOT} from '../stageApi';
import {DmxCard} from './DmxCard';
import {BridgeCard, OscCard, VideoCard} from './NetworkCards';
import {OscPadCard} from './OscPadCard';
import {BleCard, ButtonCard, MidiCard} from './PeripheralCards';
import {SampleShowButton} from './SampleShowButton';
import {StageSwitches} from './StageSwitches';

export interface StagePanelProps {
  app: AssembledApp;
  settings: StageSettingsStore;
  stageClient: StageClient;
  peripherals: PeripheralStore;
  bluetooth: VirtualBluetooth;
  udp: UdpTransport;
}

export function StagePanel({
  app,
  settings,
  stageClient,
  peripherals,
  bluetooth,
  udp,
}: StagePanelProps) {
  const {recorderPort} = useStore(app.stores.preferences);
  const [snapshot, setSnapshot] = useState(IDLE_SNAPSHOT);
  useEffect(() => stageClient.subscribeToSnapshots(setSnapshot), [stageClient]);

  return (
    <div className="stage-panel">
      <div className="stage-header">
        <div>
          <h2>Virtual stage</h2>
          <p className="stage-detail">
            Add these under Devices, or load the sample.
          </p>
        </div>
        <button
          className="stage-button"
          aria-label="Collapse virtual stage"
          onClick={() => settings.setState({isOpen: false})}>
          <Feather name="chevron-right" size={20} color={colors.text} />
        </button>
      </div>
      <div className="stage-content">
        <SampleShowButton app={app} stageClient={stageClient} />
        {snapshot.unavailablePorts.map(port => (
          <p key={port} className="stage-warning" role="status">
            Another program has port {port}. The app still sends there, but the
            stage cannot show what arrives.
          </p>
        ))}
        <DmxCard universes={snapshot.artnet} />
        <OscCard messages={snapshot.osc} />
        <StageSwitches settings={settings} peripherals={peripherals} />
        <VideoCard left={snapshot.leftPlayer} right={snapshot.rightPlayer} />
        <BridgeCard
          bridge={snapshot.bridge}
          onPressLinkButton={stageClient.pressLinkButton}
        />
        <MidiCard peripherals={peripherals} />
        <BleCard peripherals={peripherals} />
        <ButtonCard onPress={bluetooth.pressButton} />
        <OscPadCard udp={udp} port={recorderPort} />
      </div>
    </div>
  );
}
