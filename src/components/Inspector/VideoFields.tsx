import xor from 'lodash/xor';
import {View} from 'react-native';
import {AppButton} from '@/components/AppButton';
import {ChoiceGroup} from '@/components/ChoiceGroup';
import {FieldFrame} from '@/components/Fields/FieldFrame';
import {TextField, TimeField} from '@/components/Fields/TextField';
import {reportFailure} from '@/hooks/notices';
import {useDevicesOfKind} from '@/hooks/useDevices';
import {layoutStyles} from '@/theme';
import type {Id} from '@/types';
import {AddDeviceButton} from './DeviceField';
import type {PayloadFieldProps} from './payloadFieldProps';

const ACTION_CHOICES = [
  {value: 'play', label: 'Play'},
  {value: 'seek', label: 'Seek'},
  {value: 'stop', label: 'Stop'},
] as const;

export function VideoFields({
  payload,
  updatePayload,
}: PayloadFieldProps<'video'>) {
  const players = useDevicesOfKind('video');
  // Also drops the ids of removed players, which have no button.
  const togglePlayer = (playerId: Id) =>
    updatePayload(({playerIds}) => ({
      playerIds: xor(playerIds, [playerId]).filter(id =>
        players.some(player => player.id === id),
      ),
    }));

  return (
    <>
      <FieldFrame label="Players">
        <View style={layoutStyles.wrap}>
          {players.length === 0 && <AddDeviceButton kind="video" />}
          {players.map(({id, name}) => (
            <AppButton
              key={id}
              label={name}
              icon={payload.playerIds.includes(id) ? 'check-square' : 'square'}
              isOn={payload.playerIds.includes(id)}
              style={layoutStyles.shrink}
              onPress={() => reportFailure(togglePlayer(id))}
            />
          ))}
        </View>
      </FieldFrame>
      <ChoiceGroup
        label="Action"
        choices={ACTION_CHOICES}
        value={payload.action}
        onChange={action => updatePayload(() => ({action}))}
      />
      {payload.action !== 'stop' && (
        <View style={layoutStyles.fieldRow}>
          <TextField
            label="Clip"
            hint="a file on the players"
            placeholder="rain.mp4"
            value={payload.clip}
            style={layoutStyles.fill}
            onCommit={text => updatePayload(() => ({clip: text.trim()}))}
          />
          <TimeField
            label="Position"
            valueMs={payload.atMs}
            style={layoutStyles.fill}
            onCommit={atMs => updatePayload(() => ({atMs}))}
          />
        </View>
      )}
    </>
  );
}
