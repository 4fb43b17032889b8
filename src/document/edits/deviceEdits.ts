import {getDeviceIds, setDeviceIds} from '@/document/cueReferences';
import {getBindingKey, getTargetDeviceKind} from '@/document/devices';
import {
  mergeFields,
  omitRecords,
  reuseArray,
  setField,
} from '@/document/immutable';
import {collectShowReferences} from '@/document/shows';
import {setSequenceCues} from '@/document/showUpdates';
import {
  deviceSchema,
  remoteBindingSchema,
  validateInput,
} from '@/document/validation';
import type {
  CueContent,
  Device,
  Edit,
  EditContext,
  Id,
  RemoteBinding,
  Workspace,
} from '@/types';
import {UserError} from '@/utils/errors';

import {setOpenShow} from './editFactories';
import {requireRecord} from './lookups';
import {storeTemplateRevision} from './templateEdits';

/**
 * Points at `device` the open show's cues of its kind that have no device, or
 * only a deleted one. A linked cue is assigned it together with its template.
 */
function assignDeviceToCues(
  workspace: Workspace,
  device: Device,
  context: EditContext,
): Workspace {
  const {openShow, devices, templates} = workspace;
  if (!openShow) {
    return workspace;
  }

  function assignDevice<Content extends CueContent>(content: Content): Content {
    const needsDevice =
      getTargetDeviceKind(content) === device.kind &&
      !getDeviceIds(content).some(id => id in devices);
    return needsDevice ? setDeviceIds(content, [device.id]) : content;
  }

  const show = Object.entries(openShow.cuesBySequenceId).reduce(
    (edited, [sequenceId, cues]) =>
      setSequenceCues(
        edited,
        sequenceId,
        reuseArray(cues, cues.map(assignDevice)),
      ),
    openShow,
  );
  return collectShowReferences(show).templateIds.reduce(
    (edited, id) =>
      storeTemplateRevision(edited, assignDevice(templates[id]), context),
    setOpenShow(workspace, show),
  );
}

export function addDevice({
  device: fields,
}: {
  device: Omit<Device, 'id'>;
}): Edit {
  return {
    label: 'Add device',
    apply(workspace, context) {
      const id = context.createId();
      const device = validateInput(deviceSchema, {...fields, id}, 'The device');
      const devices = {...workspace.devices, [id]: device};
      return {
        workspace: assignDeviceToCues({...workspace, devices}, device, context),
        createdIds: [id],
      };
    },
  };
}

export function updateDevice({
  deviceId,
  fields,
}: {
  deviceId: Id;
  fields: Partial<Omit<Device, 'id' | 'kind'>>;
}): Edit {
  return {
    label: 'Edit device',
    apply(workspace) {
      const device = requireRecord(workspace.devices, deviceId, 'device');
      const validFields = validateInput(
        deviceSchema,
        {...mergeFields(device, fields), id: deviceId, kind: device.kind},
        'The device',
      );
      const devices = setField(
        workspace.devices,
        deviceId,
        mergeFields(device, validFields),
      );
      return {workspace: setField(workspace, 'devices', devices)};
    },
  };
}

/** Cues keep the id, which every reader treats as no device. */
export function deleteDevice({deviceId}: {deviceId: Id}): Edit {
  return {
    label: 'Remove device',
    apply(workspace) {
      requireRecord(workspace.devices, deviceId, 'device');
      const bindingIds = Object.values(workspace.remoteBindings)
        .filter(binding => binding.deviceId === deviceId)
        .map(binding => binding.id);
      return {
        workspace: {
          ...workspace,
          devices: omitRecords(workspace.devices, [deviceId]),
          remoteBindings: omitRecords(workspace.remoteBindings, bindingIds),
        },
      };
    },
  };
}

/** Replaces the binding of the same device, button and gesture, if there is one. */
export function setRemoteBinding(fields: Omit<RemoteBinding, 'id'>): Edit {
  return {
    label: 'Set remote button',
    apply(workspace, context) {
      const device = requireRecord(
        workspace.devices,
        fields.deviceId,
        'device',
      );
      if (device.kind !== 'remote') {
        throw new UserError(`“${device.name}” is not a remote.`);
      }
      const existing = Object.values(workspace.remoteBindings).find(
        other => getBindingKey(other) === getBindingKey(fields),
      );
      const id = existing?.id ?? context.createId();
      const binding = validateInput(
        remoteBindingSchema,
        {...fields, id},
        'The button',
      );
      const remoteBindings = mergeFields(workspace.remoteBindings, {
        [id]: binding,
      });
      return {
        workspace: setField(workspace, 'remoteBindings', remoteBindings),
        createdIds: [id],
      };
    },
  };
}

export function deleteRemoteBinding({bindingId}: {bindingId: Id}): Edit {
  return {
    label: 'Remove remote button',
    apply(workspace) {
      const remoteBindings = omitRecords(workspace.remoteBindings, [bindingId]);
      return {workspace: setField(workspace, 'remoteBindings', remoteBindings)};
    },
  };
}
