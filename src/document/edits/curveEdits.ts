import {MAX_NAME_LENGTH} from '@/config/limits';
import {derivePreWaits} from '@/document/chainTiming';
import {getCurveEndMs} from '@/document/curves/curveExtent';
import {constrainHandles} from '@/document/curves/handles';
import {createDefaultCue} from '@/document/defaults';
import {addCurves, appendTracks, createCurve} from '@/document/tracks';
import {
  curveShapeSchema,
  validateInput,
  validatePayload,
} from '@/document/validation';
import type {
  Cue,
  Curve,
  CurvePoint,
  CurveShape,
  Edit,
  EditContext,
  Id,
  RecordedTake,
} from '@/types';
import {UserError} from '@/utils/errors';

import {placeChains} from './cuePlacement';
import {applyCueRevision, type LinkResolution} from './cueRevision';
import {createShowEdit} from './editFactories';
import {requireCues, requireOpenShow, requireRecord} from './lookups';

interface CurveTarget {
  trackId: Id;
  linkResolution?: LinkResolution;
}

function validateCurveShape(shape: CurveShape): CurveShape {
  const {argIndex, points} = validateInput(
    curveShapeSchema,
    shape,
    'The curve',
  );
  return {argIndex, points: constrainHandles(points)};
}

/** The cue's block grows to cover the points. */
export function setCurvePoints({
  trackId,
  linkResolution,
  points,
  label,
}: CurveTarget & {points: readonly CurvePoint[]; label: string}): Edit {
  return {
    label,
    apply(workspace, context) {
      const show = requireOpenShow(workspace);
      const {sequenceId} = requireRecord(show.tracks, trackId, 'track');
      const cue = requireCues(show, sequenceId).find(
        row => row.trackId === trackId,
      );
      if (cue?.kind !== 'curve') {
        throw new UserError('That track has no curve.');
      }
      const previousCurve = show.curvesByTrackId[trackId];
      const curve = validateCurveShape({...previousCurve, points});
      const endMs = getCurveEndMs(curve.points);
      // A block that the user cut short stays short until the curve grows.
      const hasGrown =
        endMs > Math.max(cue.durationMs, getCurveEndMs(previousCurve.points));
      const revised = hasGrown ? {...cue, durationMs: endMs} : cue;
      return applyCueRevision(
        workspace,
        {sequenceId, revised, curve, linkResolution},
        context,
      );
    },
  };
}

function createTakeRecords(
  {address, args, curves}: RecordedTake,
  targetId: Id | null,
  context: EditContext,
): {cue: Cue; curve: Curve}[] {
  const payload = validatePayload('curve', {
    destination: {
      type: 'osc',
      targetId,
      address,
      args,
      groupId: context.createId(),
    },
  });
  const shapes = curves.map(validateCurveShape);
  const durationMs = Math.max(
    ...shapes.map(({points}) => getCurveEndMs(points)),
  );
  return shapes.map(shape => {
    const trackId = context.createId();
    const name =
      shapes.length === 1 ? address : `${address} ${shape.argIndex + 1}`;
    const cue = {
      ...createDefaultCue({kind: 'curve', payload}, context.createId()),
      trackId,
      name: name.slice(-MAX_NAME_LENGTH).trim(),
      durationMs,
    };
    return {cue, curve: createCurve(context.createId(), trackId, shape)};
  });
}

interface AddRecordedCurvesOptions {
  sequenceId: Id;
  startMs: number;
  /** The OSC device that the curves play back to. */
  targetId: Id | null;
  takes: readonly RecordedTake[];
}

/** Adds one track, cue and curve per argument. The cues share one GO. */
export function addRecordedCurves({
  sequenceId,
  startMs,
  targetId,
  takes,
}: AddRecordedCurvesOptions): Edit {
  return createShowEdit('Record curve', (show, context) => {
    requireRecord(show.sequences, sequenceId, 'sequence');
    const records = takes.flatMap(take =>
      createTakeRecords(take, targetId, context),
    );
    if (records.length === 0) {
      throw new UserError('Nothing was recorded.');
    }
    const cues = records.map(({cue}) => cue);
    const curves = records.map(({curve}) => curve);
    const tracks = cues.map(({trackId, kind, name}) => ({
      id: trackId,
      kind,
      name,
    }));
    return placeChains(
      addCurves(appendTracks(show, sequenceId, tracks), curves),
      {
        sequenceId,
        chains: [derivePreWaits(cues, cues)],
        position: {startMs},
      },
    );
  });
}
