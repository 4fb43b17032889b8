import clamp from 'lodash/clamp';
import {RANGES} from '@/config/limits';
import {sampleCurve} from '@/document/curves/sampleCurve';
import type {
  CurveShape,
  FiredCue,
  Id,
  OscArgument,
  OscCurveDestination,
  OutputRouter,
} from '@/types';
import {readAnchor} from '@/utils/clock';
import type {ActiveCue} from './types';

const MAX_FLOAT32 = 3.4028234663852886e38;
const BOOLEAN_THRESHOLD = 0.5;

/** The active curves that share one OSC message. */
interface CurveGroup {
  destination: OscCurveDestination;
  /** A curve that has ended leaves its last value here. */
  args: OscArgument[];
  curveByCue: Map<ActiveCue, CurveShape>;
  unsentCues: FiredCue[];
  isChanged: boolean;
}

/** Converts `value` to the type of `argument`. */
export function replaceArgumentValue(
  argument: OscArgument,
  value: number,
): OscArgument {
  switch (argument.type) {
    case 'i':
      return {
        type: 'i',
        value: clamp(
          Math.round(value),
          RANGES.oscInteger.min,
          RANGES.oscInteger.max,
        ),
      };
    case 'f':
      return {type: 'f', value: clamp(value, -MAX_FLOAT32, MAX_FLOAT32)};
    case 'T':
    case 'F':
      return value >= BOOLEAN_THRESHOLD
        ? {type: 'T', value: true}
        : {type: 'F', value: false};
    case 's':
      return argument;
  }
}

function sampleGroup({args, curveByCue}: CurveGroup, atMs: number): void {
  curveByCue.forEach(({argIndex, points}, {elapsed, endMs}) => {
    const value = sampleCurve(
      points,
      Math.min(readAnchor(elapsed, atMs), endMs),
    );
    args[argIndex] = replaceArgumentValue(args[argIndex], value);
  });
}

/** Samples the curve cues that drive OSC arguments. */
export function createOscCurveOutput(outputs: OutputRouter) {
  const groupById = new Map<Id, CurveGroup>();

  function sendSample(group: CurveGroup, nowMs: number): void {
    const {groupId, targetId, address} = group.destination;
    sampleGroup(group, nowMs);
    outputs.sendOscSample(
      {targetId, address, args: [...group.args]},
      group.unsentCues,
    );
    group.unsentCues = [];
    group.isChanged = false;
    if (group.curveByCue.size === 0) {
      groupById.delete(groupId);
    }
  }

  return {
    isLive: () => groupById.size > 0,

    startCue(
      activeCue: ActiveCue,
      destination: OscCurveDestination,
      curve: CurveShape,
    ): void {
      const group: CurveGroup = groupById.get(destination.groupId) ?? {
        destination,
        args: [...destination.args],
        curveByCue: new Map(),
        unsentCues: [],
        isChanged: false,
      };
      groupById.set(destination.groupId, group);
      group.curveByCue.set(activeCue, curve);
      group.unsentCues.push(activeCue);
      group.isChanged = true;
    },

    /** The curve's last value goes out with the next `sendChangedSamples`. */
    finishCue(activeCue: ActiveCue, atMs: number): void {
      groupById.forEach(group => {
        if (group.curveByCue.has(activeCue)) {
          sampleGroup(group, atMs);
          group.curveByCue.delete(activeCue);
          group.isChanged = true;
        }
      });
    },

    cancelCue(activeCue: ActiveCue): void {
      groupById.forEach((group, groupId) => {
        if (group.curveByCue.delete(activeCue) && group.curveByCue.size === 0) {
          groupById.delete(groupId);
        }
      });
    },

    sendChangedSamples(nowMs: number): void {
      groupById.forEach(group => {
        if (group.isChanged) {
          sendSample(group, nowMs);
        }
      });
    },

    sendRunningSamples(nowMs: number): void {
      groupById.forEach(group => {
        if (
          [...group.curveByCue.keys()].some(({elapsed}) => elapsed.rate !== 0)
        ) {
          sendSample(group, nowMs);
        }
      });
    },
  };
}
