import { hasOptions, parseBound, type DraftField, type TemplateDraft } from './draft';

export type FieldErrorCode =
  | 'required'
  | 'notANumber'
  | 'belowLowest'
  | 'optionsMissing'
  | 'duplicateOption'
  | 'columnsMissing';

export type FieldErrors = Partial<
  Record<'label' | 'min' | 'max' | 'options' | 'columns', FieldErrorCode>
>;

function findOptionError({ options }: DraftField): FieldErrorCode | undefined {
  const labels = options.map(({ label }) => label.trim().toLowerCase());
  if (labels.length === 0 || labels.includes('')) return 'optionsMissing';
  return new Set(labels).size < labels.length ? 'duplicateOption' : undefined;
}

export function findFieldErrors(field: DraftField): FieldErrors {
  const min = parseBound(field.min);
  const max = parseBound(field.max);
  const errors: FieldErrors = {};
  if (!field.label.trim()) errors.label = 'required';
  if (Number.isNaN(min)) errors.min = 'notANumber';
  if (Number.isNaN(max)) errors.max = 'notANumber';
  if (min !== null && max !== null && max < min) errors.max = 'belowLowest';
  if (hasOptions(field)) errors.options = findOptionError(field);
  if (field.type === 'series' && !field.columns?.length) errors.columns = 'columnsMissing';
  return errors;
}

export function isFieldValid(field: DraftField): boolean {
  return !Object.values(findFieldErrors(field)).some(Boolean);
}

/** Returns the first reason why `draft` cannot be saved. */
export function findDraftError(
  draft: TemplateDraft,
): 'titleMissing' | 'fieldsMissing' | 'invalidFields' | null {
  if (!draft.title.trim()) return 'titleMissing';
  if (draft.fields.length === 0) return 'fieldsMissing';
  return draft.fields.every(isFieldValid) ? null : 'invalidFields';
}
