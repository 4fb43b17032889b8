import {useEffect, useState} from 'react';
import {Feather} from '@react-native-vector-icons/feather/static';
import {useStore} from 'zustand';
import type {AssembledApp} from '@/assemble';
import {colors} from '@/theme';
import type {Rig} from '@/types';
import {loadSampleShow} from '../../sample/loadSampleShow';
import type {PeripheralStore} from '../page/peripheralStore';
import {subscribeToSnapshots} from '../page/stageClient';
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
  rig: Rig;
  settings: StageSettingsStore;
  peripherals: PeripheralStore;
  bluetooth: VirtualBluetooth;
}

export function StagePanel({
  app,
  rig,
  settings,
  peripherals,
  bluetooth,
}: StagePanelProps) {
  const {recorderPort} = useStore(app.stores.preferences);
  const [snapshot, setSnapshot] = useState(IDLE_SNAPSHOT);
  useEffect(() => subscribeToSnapshots(setSnapshot), []);

  function handleLoadSample(): Promise<void> {
    settings.setState({isListening: true});
    return loadSampleShow(app, rig.secrets);
  }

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
        <SampleShowButton onLoad={handleLoadSample} />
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
        <BridgeCard bridge={snapshot.bridge} />
        <MidiCard peripherals={peripherals} />
        <BleCard peripherals={peripherals} />
        <ButtonCard onPress={bluetooth.pressButton} />
        <OscPadCard udp={rig.udp} port={recorderPort} />
      </div>
    </div>
  );
}
