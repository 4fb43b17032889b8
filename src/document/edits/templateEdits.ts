import {type BlockFields, reviseBlock} from '@/document/blockContent';
import {replaceCues} from '@/document/chainOrder';
import {mergeOscDestination} from '@/document/cueReferences';
import {createDefaultCue} from '@/document/defaults';
import {mergeFields, omitRecords} from '@/document/immutable';
import {
  getTemplateCurve,
  reconcileTemplates,
  toSnapshot,
  toTemplateContent,
} from '@/document/templates';
import {validateName} from '@/document/validation';
import type {
  Cue,
  CueContent,
  Edit,
  EditContext,
  Id,
  Template,
  Workspace,
} from '@/types';

import {type CuePosition, placeCue} from './cuePlacement';
import {
  createCueListEdit,
  createShowEdit,
  type CueTarget,
  setOpenShow,
} from './editFactories';
import {
  requireCue,
  requireCues,
  requireOpenShow,
  requireRecord,
} from './lookups';

function getContent({kind, payload}: CueContent): CueContent {
  return {kind, payload} as CueContent;
}

function reconcileOpenShow(workspace: Workspace): Workspace {
  const {openShow} = workspace;
  return openShow
    ? setOpenShow(workspace, reconcileTemplates(openShow, workspace))
    : workspace;
}

/** Stores `revised` as the next version, and updates the open show's linked cues. */
export function storeTemplateRevision(
  workspace: Workspace,
  revised: Template,
  context: EditContext,
): Workspace {
  const previous = workspace.templates[revised.id];
  const merged = mergeFields(previous, toTemplateContent(revised));
  if (merged === previous) {
    return workspace;
  }
  const template = {
    ...merged,
    version: previous.version + 1,
    updatedAt: context.timestamp,
  };
  const templates = {...workspace.templates, [template.id]: template};
  return reconcileOpenShow({...workspace, templates});
}

/** The cue itself is left as it is. */
export function saveCueAsTemplate({
  sequenceId,
  cueId,
  name,
}: CueTarget & {name: string}): Edit {
  return {
    label: 'Save as template',
    apply(workspace, context) {
      const show = requireOpenShow(workspace);
      const cue = requireCue(requireCues(show, sequenceId), cueId);
      const curve = show.curvesByTrackId[cue.trackId];
      const template: Template = {
        id: context.createId(),
        name: validateName(name),
        ...toTemplateContent(getContent(cue)),
        durationMs: cue.durationMs,
        version: 1,
        updatedAt: context.timestamp,
        ...(curve
          ? {points: curve.points, argIndex: curve.argIndex}
          : {points: null}),
      };
      const templates = {...workspace.templates, [template.id]: template};
      return {workspace: {...workspace, templates}, createdIds: [template.id]};
    },
  };
}

interface InsertTemplateOptions {
  sequenceId: Id;
  templateId: Id;
  linkMode: 'linked' | 'snapshot';
  position: CuePosition;
  trackId?: Id;
}

export function insertTemplate({
  templateId,
  linkMode,
  ...placement
}: InsertTemplateOptions): Edit {
  return createShowEdit('Insert template', (show, context, {templates}) => {
    const template = requireRecord(templates, templateId, 'template');
    const id = context.createId();
    const content = mergeOscDestination(getContent(template), {groupId: id});
    const cue: Cue = {
      ...createDefaultCue(content, id),
      name: template.name,
      durationMs: template.durationMs,
      templateId: linkMode === 'linked' ? templateId : null,
      linkMode,
    };
    const curve = getTemplateCurve(template);
    return placeCue(show, {...placement, cue, curve}, context);
  });
}

export function updateTemplate({
  templateId,
  fields,
}: {
  templateId: Id;
  fields: BlockFields & {name?: string};
}): Edit {
  return {
    label: 'Edit template',
    apply(workspace, context) {
      const template = requireRecord(
        workspace.templates,
        templateId,
        'template',
      );
      const revised = {
        ...reviseBlock(template, fields),
        name: validateName(fields.name ?? template.name),
      };
      return {workspace: storeTemplateRevision(workspace, revised, context)};
    },
  };
}

/** Linked cues become snapshots: in closed shows, when those are next loaded. */
export function deleteTemplate({templateId}: {templateId: Id}): Edit {
  return {
    label: 'Delete template',
    apply(workspace) {
      const template = requireRecord(
        workspace.templates,
        templateId,
        'template',
      );
      return {
        workspace: reconcileOpenShow({
          ...workspace,
          templates: omitRecords(workspace.templates, [templateId]),
          deletedTemplates: {
            ...workspace.deletedTemplates,
            [templateId]: template,
          },
        }),
      };
    },
  };
}

export function detachCue({sequenceId, cueId}: CueTarget): Edit {
  return createCueListEdit('Detach cue', sequenceId, cues => {
    const cue = requireCue(cues, cueId);
    return cue.templateId === null
      ? cues
      : replaceCues(cues, [toSnapshot(cue)]);
  });
}
