import type {CueContent, Id, OscCurveDestination} from '@/types';

export function getOscDestination(
  content: CueContent,
): OscCurveDestination | null {
  return content.kind === 'curve' && content.payload.destination?.type === 'osc'
    ? content.payload.destination
    : null;
}

export function getFadeTargetId(content: CueContent): Id | null {
  return content.kind === 'audio'
    ? content.payload.fade?.targetCueId ?? null
    : null;
}

/** The universe of a DMX cue, or of a curve that drives a DMX channel. */
export function getDmxUniverse(content: CueContent): number | null {
  if (content.kind === 'curve' && content.payload.destination?.type === 'dmx') {
    return content.payload.destination.universe;
  }
  return content.kind === 'dmx' ? content.payload.universe : null;
}

function toIdList(id: Id | null | undefined): Id[] {
  return id ? [id] : [];
}

/** DMX is addressed by universe, so it names no device. */
export function getDeviceIds(content: CueContent): readonly Id[] {
  switch (content.kind) {
    case 'osc':
      return toIdList(content.payload.targetId);
    case 'midi':
      return toIdList(content.payload.portId);
    case 'bulb':
      return toIdList(content.payload.bridgeId);
    case 'ble':
      return toIdList(content.payload.deviceId);
    case 'video':
      return content.payload.playerIds;
    case 'curve':
      return toIdList(getOscDestination(content)?.targetId);
    case 'audio':
    case 'dmx':
      return [];
  }
}

function mergePayload<Content extends CueContent>(
  content: Content,
  fields: Partial<CueContent['payload']>,
): Content {
  return {...content, payload: {...content.payload, ...fields}};
}

/** Has no effect on content other than a curve that is sent as OSC. */
export function mergeOscDestination<Content extends CueContent>(
  content: Content,
  fields: Partial<OscCurveDestination>,
): Content {
  const destination = getOscDestination(content);
  return destination
    ? mergePayload(content, {destination: {...destination, ...fields}})
    : content;
}

/** The inverse of `getDeviceIds`. */
export function setDeviceIds<Content extends CueContent>(
  content: Content,
  deviceIds: readonly Id[],
): Content {
  const deviceId = deviceIds[0] ?? null;
  switch (content.kind) {
    case 'osc':
      return mergePayload(content, {targetId: deviceId});
    case 'midi':
      return mergePayload(content, {portId: deviceId});
    case 'bulb':
      return mergePayload(content, {bridgeId: deviceId});
    case 'ble':
      return mergePayload(content, {deviceId});
    case 'video':
      return mergePayload(content, {playerIds: deviceIds});
    case 'curve':
      return mergeOscDestination(content, {targetId: deviceId});
    case 'audio':
    case 'dmx':
      return content;
  }
}

/** Has no effect on content other than a fade cue. */
export function setFadeTargetId<Content extends CueContent>(
  content: Content,
  targetCueId: Id | null,
): Content {
  return content.kind === 'audio' && content.payload.fade
    ? mergePayload(content, {fade: {...content.payload.fade, targetCueId}})
    : content;
}
