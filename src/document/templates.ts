import type {
  Cue,
  CueContent,
  CurveShape,
  Id,
  SharedRecords,
  ShowDocument,
  Template,
} from '@/types';

import {replaceCues} from './chainOrder';
import {
  getOscDestination,
  mergeOscDestination,
  setFadeTargetId,
} from './cueReferences';
import {mergeFields} from './immutable';
import {setCurveFields, setSequenceCues} from './showUpdates';

const TEMPLATE_GROUP_ID = 'template';

/** Drops references to other cues: a fade fades all, and a curve is ungrouped. */
export function toTemplateContent<Content extends CueContent>(
  content: Content,
): Content {
  return mergeOscDestination(setFadeTargetId(content, null), {
    groupId: TEMPLATE_GROUP_ID,
  });
}

export function getTemplateCurve(template: Template): CurveShape {
  return {argIndex: template.argIndex ?? 0, points: template.points ?? []};
}

export function toSnapshot(cue: Cue): Cue {
  return {...cue, templateId: null, linkMode: 'snapshot'};
}

/** A curve keeps its own group, so two uses of a template send separately. */
function applyTemplate(cue: Cue, template: Template): Cue {
  const groupId = getOscDestination(cue)?.groupId ?? cue.id;
  const {payload, durationMs} = mergeOscDestination(template, {groupId});
  return mergeFields(cue, {payload, durationMs} as Partial<Cue>);
}

function reconcileSequence(
  show: ShowDocument,
  sequenceId: Id,
  {templates, deletedTemplates}: SharedRecords,
): ShowDocument {
  const cues = show.cuesBySequenceId[sequenceId];
  const replacements: Cue[] = [];
  let reconciled = show;
  cues.forEach(cue => {
    const {templateId} = cue;
    if (templateId === null) {
      return;
    }
    const template = templates[templateId] ?? deletedTemplates[templateId];
    const current = template ? applyTemplate(cue, template) : cue;
    const replacement = templateId in templates ? current : toSnapshot(current);
    if (replacement !== cue) {
      replacements.push(replacement);
    }
    if (template?.kind === 'curve') {
      const curve = getTemplateCurve(template);
      reconciled = setCurveFields(reconciled, cue.trackId, curve);
    }
  });
  return replacements.length === 0
    ? reconciled
    : setSequenceCues(reconciled, sequenceId, replaceCues(cues, replacements));
}

/**
 * Gives linked cues the current state of their templates, and turns cues whose
 * template was deleted into snapshots. Returns `show` itself if it is current.
 */
export function reconcileTemplates(
  show: ShowDocument,
  shared: SharedRecords,
): ShowDocument {
  return show.show.sequenceIds.reduce(
    (reconciled, sequenceId) =>
      reconcileSequence(reconciled, sequenceId, shared),
    show,
  );
}
