import {replaceCues, transformChains} from '@/document/chainOrder';
import {derivePreWaits} from '@/document/chainTiming';
import {getFadeTargetId, getOscDestination} from '@/document/cueReferences';
import {mergeFields} from '@/document/immutable';
import {setCurveFields, setSequenceCues} from '@/document/showUpdates';
import {toSnapshot} from '@/document/templates';
import type {
  Cue,
  CurveShape,
  EditContext,
  EditResult,
  Id,
  Template,
  Workspace,
} from '@/types';
import {UserError} from '@/utils/errors';

import {describeLostAutoFollow, setOpenShow} from './editFactories';
import {
  requireCue,
  requireCues,
  requireOpenShow,
  requireRecord,
} from './lookups';
import {storeTemplateRevision} from './templateEdits';

/** What a change to a linked cue's payload, duration or curve applies to. */
export type LinkResolution = 'edit-template' | 'detach';

interface CueRevision {
  sequenceId: Id;
  /** Replaces the cue with the same id. */
  revised: Cue;
  curve?: CurveShape;
  linkResolution?: LinkResolution;
}

/** Curves of one group are one message, so they share one destination. */
function reviseGroupMembers(cues: readonly Cue[], revised: Cue): Cue[] {
  const destination = getOscDestination(revised);
  if (!destination) {
    return [];
  }
  return cues.flatMap(cue =>
    cue.kind === 'curve' &&
    cue.id !== revised.id &&
    cue.templateId === null &&
    getOscDestination(cue)?.groupId === destination.groupId
      ? [mergeFields(cue, {payload: {destination}})]
      : [],
  );
}

/** A new start moves no other cue. A new duration shifts an auto-follow. */
function substituteCue(
  cues: readonly Cue[],
  previous: Cue,
  revised: Cue,
): readonly Cue[] {
  if (revised.startMs === previous.startMs) {
    return replaceCues(cues, [revised, ...reviseGroupMembers(cues, revised)]);
  }
  return transformChains(cues, [revised.id], members => [
    derivePreWaits(
      members.map(cue => (cue === previous ? revised : cue)),
      members,
    ),
  ]);
}

function toRevisedTemplate(
  template: Template,
  {revised, curve}: CueRevision,
): Template {
  if (getFadeTargetId(revised) !== null) {
    throw new UserError(
      'A fade in a template fades every sound. Detach this cue to fade only one.',
    );
  }
  const {payload, durationMs} = revised;
  return {...template, payload, durationMs, ...curve} as Template;
}

export function applyCueRevision(
  workspace: Workspace,
  revision: CueRevision,
  context: EditContext,
): EditResult {
  const {sequenceId, revised, curve, linkResolution} = revision;
  const previousShow = requireOpenShow(workspace);
  const previousCues = requireCues(previousShow, sequenceId);
  const previous = requireCue(previousCues, revised.id);
  const show = curve
    ? setCurveFields(previousShow, revised.trackId, curve)
    : previousShow;
  const hasNewContent =
    show !== previousShow ||
    revised.payload !== previous.payload ||
    revised.durationMs !== previous.durationMs;
  const affectedTemplateId = hasNewContent ? previous.templateId : null;
  if (affectedTemplateId !== null && !linkResolution) {
    throw new UserError(
      'This cue is linked to a template. Edit the template, or detach the cue.',
    );
  }

  const isDetached = affectedTemplateId !== null && linkResolution === 'detach';
  const cues = substituteCue(
    previousCues,
    previous,
    isDetached ? toSnapshot(revised) : revised,
  );
  const edited = setOpenShow(
    workspace,
    setSequenceCues(show, sequenceId, cues),
  );
  const notice = describeLostAutoFollow(previousCues, cues);
  if (affectedTemplateId === null || isDetached) {
    return {workspace: edited, notice};
  }
  const template = toRevisedTemplate(
    requireRecord(workspace.templates, affectedTemplateId, 'template'),
    revision,
  );
  return {workspace: storeTemplateRevision(edited, template, context), notice};
}
