import uniq from 'lodash/uniq';

import {getDeviceIds, setDeviceIds} from '@/document/cueReferences';
import {getTargetDeviceKind} from '@/document/devices';
import {PAYLOAD_SCHEMAS} from '@/document/validation';
import type {CueContent, CueKind, Device, Id} from '@/types';

import {describeIssue, type FileRecord, refuseRecord} from './readRecords';

/**
 * Validates a record's payload and points it at this tablet's devices. A device
 * that is not in the file becomes no device, as after it was removed.
 */
export function readContent(
  record: FileRecord<{payload?: unknown}>,
  kind: CueKind,
  deviceByFileId: ReadonlyMap<Id, Device>,
): CueContent {
  const result = PAYLOAD_SCHEMAS[kind].safeParse(record.fields.payload);
  if (!result.success) {
    refuseRecord(record, describeIssue(result.error, ['payload']));
  }
  const content = {kind, payload: result.data} as CueContent;
  const devices = getDeviceIds(content).flatMap(
    id => deviceByFileId.get(id) ?? [],
  );
  if (devices.some(device => device.kind !== getTargetDeviceKind(content))) {
    refuseRecord(record, 'payload names a device of the wrong kind');
  }
  return setDeviceIds(content, uniq(devices.map(device => device.id)));
}
