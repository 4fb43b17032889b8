import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import {lengthenToFade} from '@/document/blockContent';
import {getBindingKey} from '@/document/devices';
import {addRecords} from '@/document/immutable';
import {getTemplateCurve, toTemplateContent} from '@/document/templates';
import {
  deviceSchema,
  remoteBindingSchema,
  templateSchema,
} from '@/document/validation';
import type {
  Device,
  EditContext,
  Id,
  RemoteBinding,
  SharedRecords,
  Template,
} from '@/types';

import {copyPoints} from './copyPoints';
import type {ShowFileJson} from './format';
import {readContent} from './readContent';
import {readRecords, refuseRecord} from './readRecords';

export interface ImportedShared {
  shared: SharedRecords;
  deviceByFileId: ReadonlyMap<Id, Device>;
  templateByFileId: ReadonlyMap<Id, Template>;
}

interface ImportSource {
  file: ShowFileJson;
  shared: SharedRecords;
  context: EditContext;
}

/** A device with no address is known by name. All keyboard remotes are one. */
function getAddressKey(device: Device): string {
  const {kind, host, port, bleId, midiPortId} = device;
  const fallback = kind === 'remote' ? 'keyboard' : device.name;
  return JSON.stringify([kind, host ?? bleId ?? midiPortId ?? fallback, port]);
}

function readDevices({file, shared, context}: ImportSource): Map<Id, Device> {
  const existingByAddress = groupBy(shared.devices, getAddressKey);
  const deviceByFileId = new Map<Id, Device>();
  readRecords(file, 'devices', deviceSchema).forEach(({fields}, fileId) => {
    const matches = existingByAddress[getAddressKey(fields)] ?? [];
    const existing =
      matches.find(({name}) => name === fields.name) ?? matches[0];
    deviceByFileId.set(
      fileId,
      existing ?? {...fields, id: context.createId(), credential: null},
    );
  });
  return deviceByFileId;
}

function isSameTemplate(a: Template, b: Template): boolean {
  return (
    a.name === b.name &&
    a.kind === b.kind &&
    a.durationMs === b.durationMs &&
    isEqual(a.payload, b.payload) &&
    isEqual(getTemplateCurve(a), getTemplateCurve(b))
  );
}

function readTemplates(
  {file, shared, context}: ImportSource,
  deviceByFileId: ReadonlyMap<Id, Device>,
): Map<Id, Template> {
  const existingTemplates = Object.values(shared.templates);
  const templateByFileId = new Map<Id, Template>();
  readRecords(file, 'templates', templateSchema).forEach((record, fileId) => {
    const {kind, points} = record.fields;
    const template: Template = lengthenToFade({
      ...record.fields,
      ...toTemplateContent(readContent(record, kind, deviceByFileId)),
      id: context.createId(),
      points: kind === 'curve' ? copyPoints(points ?? []) : null,
    });
    const matches = existingTemplates.filter(other =>
      isSameTemplate(other, template),
    );
    const existing = matches.find(({id}) => id === fileId) ?? matches[0];
    templateByFileId.set(fileId, existing ?? template);
  });
  return templateByFileId;
}

/** Skips a binding for a press that this tablet has bound already. */
function readNewBindings(
  {file, shared, context}: ImportSource,
  deviceByFileId: ReadonlyMap<Id, Device>,
): RemoteBinding[] {
  const boundKeys = new Set(
    Object.values(shared.remoteBindings).map(getBindingKey),
  );
  const bindings: RemoteBinding[] = [];
  readRecords(file, 'remoteBindings', remoteBindingSchema).forEach(record => {
    const device = deviceByFileId.get(record.fields.deviceId);
    if (device?.kind !== 'remote') {
      refuseRecord(record, 'deviceId must name a remote in the file');
    }
    const binding = {
      ...record.fields,
      id: context.createId(),
      deviceId: device.id,
    };
    if (!boundKeys.has(getBindingKey(binding))) {
      boundKeys.add(getBindingKey(binding));
      bindings.push(binding);
    }
  });
  return bindings;
}

/** Adds what `shared` lacks, and changes no record that it has. */
export function importSharedRecords(source: ImportSource): ImportedShared {
  const {devices, templates, deletedTemplates, remoteBindings} = source.shared;
  const deviceByFileId = readDevices(source);
  const templateByFileId = readTemplates(source, deviceByFileId);
  return {
    deviceByFileId,
    templateByFileId,
    shared: {
      devices: addRecords(devices, Array.from(deviceByFileId.values())),
      templates: addRecords(templates, Array.from(templateByFileId.values())),
      deletedTemplates,
      remoteBindings: addRecords(
        remoteBindings,
        readNewBindings(source, deviceByFileId),
      ),
    },
  };
}
