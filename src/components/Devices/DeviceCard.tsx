import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {AppText} from '@/components/AppText';
import {ListCard} from '@/components/ListCard';
import {DEVICE_KIND_INFO} from '@/config/deviceKinds';
import {countCuesUsingDevice, deleteDevice} from '@/document/edits';
import {useApp, useConnectionStore} from '@/hooks/useApp';
import {useDialogs} from '@/hooks/useDialogs';
import {useEdits} from '@/hooks/useEdits';
import {
  deviceKindIcons,
  layoutStyles,
  radii,
  toneColors,
  type Tone,
} from '@/theme';
import type {Device, DeviceHealth, DeviceStatus, SendResult} from '@/types';
import {formatNumberRanges} from '@/utils/numberRanges';
import {formatQuantity} from '@/utils/quantityText';
import {DeviceDialog} from './DeviceDialog';
import {PairBridgeDialog} from './PairBridgeDialog';
import {RemoteButtonsDialog} from './RemoteButtonsDialog';

const UNKNOWN_HEALTH: DeviceHealth = {status: 'unknown', message: ''};
const STATUS_FACES: Record<DeviceStatus, {label: string; tone: Tone}> = {
  unknown: {label: 'Not confirmed', tone: 'muted'},
  online: {label: 'Online', tone: 'running'},
  offline: {label: 'Offline', tone: 'failed'},
  error: {label: 'Error', tone: 'failed'},
};

function describeDevice({kind, host, port, universes}: Device): string {
  return [
    DEVICE_KIND_INFO[kind].label,
    host && `${host}:${port}`,
    universes.length > 0 && `Universes ${formatNumberRanges(universes)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function StatusLine({device}: {device: Device}) {
  const health = useConnectionStore(
    state => state.healthByDeviceId[device.id] ?? UNKNOWN_HEALTH,
  );
  const {label, tone} = STATUS_FACES[health.status];
  const isUnansweringOsc = device.kind === 'osc' && health.status === 'unknown';
  const message = isUnansweringOsc
    ? 'OSC targets do not reply'
    : health.message;
  return (
    <View style={layoutStyles.row}>
      <View style={[styles.dot, {backgroundColor: toneColors[tone]}]} />
      <AppText variant="detail" tone={tone} style={layoutStyles.shrink}>
        {message ? `${label} · ${message}` : label}
      </AppText>
    </View>
  );
}

export function DeviceCard({device}: {device: Device}) {
  const {deviceController, stores} = useApp();
  const {openDialog} = useDialogs();
  const {applyEdit} = useEdits();
  const [testResult, setTestResult] = useState<SendResult | null>(null);
  const [isTesting, setTesting] = useState(false);
  const openContent = (content: ReactNode) =>
    openDialog({type: 'custom', content});

  async function testDevice(): Promise<void> {
    setTesting(true);
    setTestResult(await deviceController.testDevice(device.id));
    setTesting(false);
  }

  function confirmRemove(): void {
    const references = stores.document.getState().listShowReferences();
    const cueCount = countCuesUsingDevice(device, references);
    openDialog({
      type: 'confirm',
      title: `Remove “${device.name}”?`,
      message: `It is used by ${formatQuantity(
        cueCount,
        'cue',
      )} across your shows.`,
      choices: [
        {
          label: 'Remove',
          isDestructive: true,
          onSelect: () => applyEdit(deleteDevice({deviceId: device.id})),
        },
      ],
    });
  }

  const testingLabel = device.kind === 'remote' ? 'Press it now' : 'Testing…';
  return (
    <ListCard
      accessibleName={`Edit ${device.name}`}
      icon={deviceKindIcons[device.kind]}
      title={device.name}
      detail={describeDevice(device)}
      footer={
        <>
          <StatusLine device={device} />
          {testResult && !isTesting && (
            <AppText
              role="alert"
              variant="detail"
              tone={testResult.ok ? 'soft' : 'failed'}>
              Last test: {testResult.message}
            </AppText>
          )}
        </>
      }
      onPress={() =>
        openContent(<DeviceDialog kind={device.kind} device={device} />)
      }>
      {device.kind === 'bulb' && (
        <AppButton
          label={device.credential ? 'Pair again' : 'Pair'}
          variant={device.credential ? 'regular' : 'engaged'}
          onPress={() => openContent(<PairBridgeDialog deviceId={device.id} />)}
        />
      )}
      {device.kind === 'remote' && (
        <AppButton
          label="Buttons"
          onPress={() =>
            openContent(<RemoteButtonsDialog deviceId={device.id} />)
          }
        />
      )}
      <AppButton
        label={isTesting ? testingLabel : 'Test'}
        disabled={isTesting}
        onPress={testDevice}
      />
      <AppButton
        label={`Remove ${device.name}`}
        icon="trash-2"
        isIconOnly
        onPress={confirmRemove}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  dot: {width: 10, height: 10, borderRadius: radii.round},
});
