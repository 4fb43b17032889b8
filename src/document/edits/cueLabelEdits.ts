import {RANGES} from '@/config/limits';
import {formatCueNumber} from '@/document/cueNumbers';
import {mergeFields, reuseArray, setField} from '@/document/immutable';
import {cueLabelsSchema, validateInput} from '@/document/validation';
import {createNumberSchema} from '@/document/validation/fieldSchemas';
import type {Cue, Edit, Id} from '@/types';

import {
  createCueListEdit,
  type CueSelection,
  formatCueLabel,
} from './editFactories';

type CueLabelFields = Partial<
  Pick<Cue, 'number' | 'name' | 'notes' | 'disarmed'>
>;

const labelFieldsSchema = cueLabelsSchema.partial();
const firstNumberSchema = createNumberSchema(RANGES.firstCueNumber);
const stepSchema = createNumberSchema(RANGES.cueNumberStep);

/** `transform` is given each selected cue's index within the selection. */
function mapSelection(
  cues: readonly Cue[],
  cueIds: readonly Id[],
  transform: (cue: Cue, selectionIndex: number) => Cue,
): readonly Cue[] {
  const selectedIds = new Set(cueIds);
  let selectionIndex = 0;
  const mapped = cues.map(cue =>
    selectedIds.has(cue.id) ? transform(cue, selectionIndex++) : cue,
  );
  return reuseArray(cues, mapped);
}

function chooseVerb({name, number, disarmed}: CueLabelFields): string {
  if (disarmed !== undefined) {
    return disarmed ? 'Disarm' : 'Arm';
  }
  if (name !== undefined) {
    return 'Rename';
  }
  return number === undefined ? 'Edit' : 'Renumber';
}

export function updateCues({
  sequenceId,
  cueIds,
  fields,
}: CueSelection & {fields: CueLabelFields}): Edit {
  const label = formatCueLabel(chooseVerb(fields), cueIds.length);
  return createCueListEdit(label, sequenceId, cues => {
    const validFields = validateInput(labelFieldsSchema, fields, 'The cue');
    return mapSelection(cues, cueIds, cue => mergeFields(cue, validFields));
  });
}

/** Numbers the selection in list order. */
export function renumberCues({
  sequenceId,
  cueIds,
  firstNumber,
  step,
}: CueSelection & {firstNumber: number; step: number}): Edit {
  const label = formatCueLabel('Renumber', cueIds.length);
  return createCueListEdit(label, sequenceId, cues => {
    validateInput(firstNumberSchema, firstNumber, 'The first number');
    validateInput(stepSchema, step, 'The step');
    return mapSelection(cues, cueIds, (cue, index) =>
      setField(cue, 'number', formatCueNumber(firstNumber + index * step)),
    );
  });
}
