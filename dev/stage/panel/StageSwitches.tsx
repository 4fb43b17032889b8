import {useStore} from 'zustand';
import type {PeripheralStore} from '../page/peripheralStore';
import type {StageSettingsStore} from '../page/stageSettings';

interface StageSwitchesProps {
  settings: StageSettingsStore;
  peripherals: PeripheralStore;
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function SwitchRow({label, hint, isOn, onChange}: SwitchRowProps) {
  return (
    <label className="stage-switch">
      <span>
        {label}
        {hint && <span className="stage-detail">{hint}</span>}
      </span>
      <button
        role="switch"
        aria-checked={isOn}
        onClick={() => onChange(!isOn)}
      />
    </label>
  );
}

export function StageSwitches({settings, peripherals}: StageSwitchesProps) {
  const {isListening} = useStore(settings);
  const {isWifiOn, isBluetoothAllowed} = useStore(peripherals);
  return (
    <div className="stage-switches">
      <SwitchRow
        label="Wi-Fi"
        isOn={isWifiOn}
        onChange={isOn => peripherals.setState({isWifiOn: isOn})}
      />
      <SwitchRow
        label="Bluetooth allowed"
        isOn={isBluetoothAllowed}
        onChange={isOn => peripherals.setState({isBluetoothAllowed: isOn})}
      />
      <SwitchRow
        label="Stage uses its ports"
        hint="Turn off to run your own listener"
        isOn={isListening}
        onChange={isOn => settings.setState({isListening: isOn})}
      />
    </div>
  );
}
