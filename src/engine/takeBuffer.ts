import last from 'lodash/last';
import sumBy from 'lodash/sumBy';
import {MAX_POINTS_PER_CURVE, MAX_SEQUENCE_DURATION_MS} from '@/config/limits';
import {createLinearPoint} from '@/document/curves/handles';
import type {ReceivedOscArgument, ReceivedOscMessage} from '@/protocols/osc';
import type {CurveShape, OscArgument, RecordedTake} from '@/types';
import {replaceArgumentValue} from './oscCurves';

const MAX_CURVE_COUNT = 64;

interface CurveBuffer {
  argIndex: number;
  timestampsMs: number[];
  values: number[];
}

interface AddressBuffer {
  address: string;
  args: OscArgument[];
  curves: CurveBuffer[];
}

function isNumericArgument({type}: ReceivedOscArgument): boolean {
  return type !== 's' && type !== 'other';
}

/** Null unless `argument` is a boolean, or a number that is finite as a 32-bit float. */
export function readNumericValue(
  argument: ReceivedOscArgument | undefined,
): number | null {
  const value =
    argument && isNumericArgument(argument) ? Number(argument.value) : NaN;
  return Number.isFinite(Math.fround(value)) ? value : null;
}

/** A type that cannot be sent becomes an empty string, so that later arguments keep their positions. */
function convertToSendableArgument(argument: ReceivedOscArgument): OscArgument {
  const value = readNumericValue(argument) ?? 0;
  switch (argument.type) {
    case 'f':
    case 'd':
      return {type: 'f', value};
    case 'h':
      return replaceArgumentValue({type: 'i', value: 0}, value);
    case 'other':
      return {type: 's', value: ''};
    default:
      return argument;
  }
}

function appendValue(
  {timestampsMs, values}: CurveBuffer,
  timestampMs: number,
  value: number,
): void {
  if (timestampMs > (last(timestampsMs) ?? -Infinity)) {
    timestampsMs.push(timestampMs);
    values.push(value);
  } else {
    // Packets that arrive in a burst share a timestamp, and the newest value wins.
    values[values.length - 1] = value;
  }
}

function createCurveShape(
  {argIndex, timestampsMs, values}: CurveBuffer,
  args: OscArgument[],
  originMs: number,
): CurveShape {
  const interp = typeof args[argIndex].value === 'boolean' ? 'step' : 'linear';
  return {
    argIndex,
    points: values.map((value, index) => ({
      ...createLinearPoint(timestampsMs[index] - originMs, value),
      interp,
    })),
  };
}

function getTimeSpan(curves: readonly CurveBuffer[]) {
  const timestampsMs = curves.flatMap(curve => [
    ...curve.timestampsMs.slice(0, 1),
    ...curve.timestampsMs.slice(-1),
  ]);
  const originMs = Math.min(...timestampsMs);
  return {
    originMs,
    durationMs: Math.max(0, Math.max(...timestampsMs) - originMs),
  };
}

/** Collects the numeric arguments of OSC messages. An `addressFilter` of null means every address. */
export function createTakeBuffer() {
  const bufferByAddress = new Map<string, AddressBuffer>();
  let firstTimestampMs = Infinity;
  let isFull = false;

  function getBuffers(addressFilter: string | null): AddressBuffer[] {
    return [...bufferByAddress.values()].filter(
      ({address}) => addressFilter === null || address === addressFilter,
    );
  }

  function getCurves(addressFilter: string | null): CurveBuffer[] {
    return getBuffers(addressFilter).flatMap(buffer => buffer.curves);
  }

  function addAddress(
    {address, args}: ReceivedOscMessage,
    addressFilter: string | null,
  ): AddressBuffer | undefined {
    const freeCurveCount = MAX_CURVE_COUNT - getCurves(addressFilter).length;
    if (
      freeCurveCount <= 0 ||
      args.every(argument => readNumericValue(argument) === null)
    ) {
      return undefined;
    }
    const curves = args
      .flatMap((argument, argIndex) =>
        isNumericArgument(argument)
          ? {argIndex, timestampsMs: [], values: []}
          : [],
      )
      .slice(0, freeCurveCount);
    const buffer = {address, args: args.map(convertToSendableArgument), curves};
    bufferByAddress.set(address, buffer);
    return buffer;
  }

  return {
    addMessage(
      message: ReceivedOscMessage,
      timestampMs: number,
      addressFilter: string | null,
    ): void {
      isFull ||= timestampMs - firstTimestampMs > MAX_SEQUENCE_DURATION_MS;
      if (
        isFull ||
        (addressFilter !== null && message.address !== addressFilter)
      ) {
        return;
      }
      const buffer =
        bufferByAddress.get(message.address) ??
        addAddress(message, addressFilter);
      for (const curve of buffer?.curves ?? []) {
        const value = readNumericValue(message.args[curve.argIndex]);
        if (value !== null) {
          appendValue(curve, timestampMs, value);
          firstTimestampMs = Math.min(firstTimestampMs, timestampMs);
          isFull ||= curve.values.length >= MAX_POINTS_PER_CURVE;
        }
      }
    },

    getSummary(addressFilter: string | null) {
      const curves = getCurves(addressFilter);
      return {
        pointCount: sumBy(curves, curve => curve.values.length),
        durationMs: getTimeSpan(curves).durationMs,
        isFull,
      };
    },

    /** Times count from the first value that passes `addressFilter`. */
    getTakes(addressFilter: string | null): RecordedTake[] {
      const {originMs} = getTimeSpan(getCurves(addressFilter));
      return getBuffers(addressFilter).map(({address, args, curves}) => ({
        address,
        args,
        curves: curves
          .filter(curve => curve.values.length > 0)
          .map(curve => createCurveShape(curve, args, originMs)),
      }));
    },
  };
}
