import differenceBy from 'lodash/differenceBy';

import {lengthenToFade} from '@/document/blockContent';
import {createIdMapper, type IdMapper} from '@/document/cloneRecords';
import {
  getFadeTargetId,
  getOscDestination,
  mergeOscDestination,
  setFadeTargetId,
} from '@/document/cueReferences';
import {getCurveEndMs} from '@/document/curves/curveExtent';
import {createDefaultCue} from '@/document/defaults';
import {createCurve, EMPTY_CURVE} from '@/document/tracks';
import type {Cue, CueContent, Curve, EditContext} from '@/types';

import {copyPoints} from './copyPoints';
import type {ImportedShared} from './importShared';
import {readContent} from './readContent';
import {refuseRecord, resolveReference} from './readRecords';
import type {ShowRecords} from './readShowRecords';

interface ImportCuesOptions {
  records: ShowRecords;
  imported: ImportedShared;
  mapTrackId: IdMapper;
  context: EditContext;
}

/** A cue whose template is not in the file becomes a snapshot. */
function readCues({
  records,
  imported,
  mapTrackId,
  context,
}: ImportCuesOptions): Cue[] {
  const mapCueId = createIdMapper(context);
  const mapGroupId = createIdMapper(context);

  function mapCueReferences(content: CueContent): CueContent {
    const destination = getOscDestination(content);
    if (destination) {
      return mergeOscDestination(content, {
        groupId: mapGroupId(destination.groupId),
      });
    }
    const targetCueId = getFadeTargetId(content);
    return targetCueId === null
      ? content
      : setFadeTargetId(content, mapCueId(targetCueId));
  }

  return Array.from(records.cues.values(), record => {
    const {id, trackId, templateId, linkMode} = record.fields;
    const {kind} = resolveReference(record, 'trackId', records.tracks);
    const isLinked = linkMode === 'linked';
    const template = isLinked
      ? imported.templateByFileId.get(templateId ?? '')
      : undefined;
    if (template && template.kind !== kind) {
      refuseRecord(record, 'templateId names a template of another kind');
    }
    return lengthenToFade({
      ...record.fields,
      ...mapCueReferences(readContent(record, kind, imported.deviceByFileId)),
      id: mapCueId(id),
      trackId: mapTrackId(trackId),
      templateId: template?.id ?? null,
      linkMode: isLinked && !template ? 'snapshot' : linkMode,
    });
  });
}

function createCueForCurve(curve: Curve, context: EditContext): Cue {
  const content = {kind: 'curve', payload: {destination: null}} as const;
  return {
    ...createDefaultCue(content, context.createId()),
    trackId: curve.trackId,
    durationMs: getCurveEndMs(curve.points),
  };
}

/**
 * Cues keep the file's order. A curve cue without a curve gets an empty one, and
 * a curve without a cue gets one at the top, where no follow can reach it.
 */
export function importCuesAndCurves(options: ImportCuesOptions): {
  cues: Cue[];
  curves: Curve[];
} {
  const {records, mapTrackId, context} = options;
  const cues = readCues(options);
  const curves = Array.from(records.curves.values(), ({fields}) =>
    createCurve(context.createId(), mapTrackId(fields.trackId), {
      argIndex: fields.argIndex,
      points: copyPoints(fields.points),
    }),
  );
  const curveCues = cues.filter(cue => cue.kind === 'curve');
  const missingCurves = differenceBy(curveCues, curves, 'trackId').map(cue =>
    createCurve(context.createId(), cue.trackId, EMPTY_CURVE),
  );
  const missingCues = differenceBy(curves, curveCues, 'trackId').map(curve =>
    createCueForCurve(curve, context),
  );
  return {cues: missingCues.concat(cues), curves: curves.concat(missingCurves)};
}
