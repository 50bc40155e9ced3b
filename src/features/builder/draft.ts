/** The template as the builder edits it, and its conversion from and to the API's form. */
import { randomUUID } from 'expo-crypto';

import type { FieldDefinition, GoalRule, Template } from '@/api/types';
import { getOptionLabel, parseDecimal } from '@/domain/answers';

export const MAX_FIELD_COUNT = 100;
export const MAX_OPTION_COUNT = 100;

export type FieldType = FieldDefinition['type'];

export interface DraftOption {
  /** Permanent: answers and goal rules store it. */
  value: string;
  label: string;
}

export interface DraftField extends Omit<
  FieldDefinition,
  'options' | 'option_labels' | 'min' | 'max'
> {
  options: DraftOption[];
  /** The typed text of each bound. */
  min: string;
  max: string;
}

export interface TemplateDraft {
  title: string;
  icon: Template['icon'];
  active: boolean;
  fields: DraftField[];
  rules: GoalRule[];
}

/** Random, so that it never repeats an identifier that an earlier version has used. */
function createIdentifier(prefix: string): string {
  return `${prefix}_${randomUUID().slice(0, 8)}`;
}

export function hasOptions({ type }: Pick<FieldDefinition, 'type'>): boolean {
  return type === 'choice' || type === 'multi_choice';
}

export function createOption(): DraftOption {
  return { value: createIdentifier('option'), label: '' };
}

export function createField(type: FieldType, section?: string | null): DraftField {
  const options = hasOptions({ type }) ? [createOption(), createOption()] : [];
  return { key: createIdentifier(type), type, label: '', section, options, min: '', max: '' };
}

export function createDraft(
  template: Template | undefined,
  formatNumber: (value: number) => string,
): TemplateDraft {
  const formatBound = (bound?: number | null): string =>
    typeof bound === 'number' ? formatNumber(bound) : '';
  return {
    title: template?.title ?? '',
    icon: template?.icon ?? 'document-text',
    active: template?.active ?? true,
    rules: template?.goal_rules ?? [],
    fields: (template?.fields ?? []).map((field) => ({
      ...field,
      options: (field.options ?? []).map((value) => ({
        value,
        label: getOptionLabel(field, value),
      })),
      min: formatBound(field.min),
      max: formatBound(field.max),
    })),
  };
}

/** Ignores `active`, which is stored without a new version. */
export function hasContentChanges(draft: TemplateDraft, initialDraft: TemplateDraft): boolean {
  return JSON.stringify({ ...draft, active: initialDraft.active }) !== JSON.stringify(initialDraft);
}

/** Returns null for blank text, and NaN for text that is not clearly one number. */
export function parseBound(text: string): number | null {
  if (!text.trim()) return null;
  const value = parseDecimal({ key: 'bound', label: '', type: 'number' }, text);
  return typeof value === 'number' ? value : NaN;
}

export function toFieldDefinition(field: DraftField, rules: GoalRule[]): FieldDefinition {
  const { options } = field;
  const renamedOptions = options.filter(({ value, label }) => label.trim() !== value);
  return {
    ...field,
    required: field.required || isUsedByRules(rules, field.key),
    section: field.section?.trim() || null,
    hint: field.hint?.trim() || null,
    unit: field.unit?.trim() || null,
    min: parseBound(field.min),
    max: parseBound(field.max),
    options: hasOptions(field) ? options.map(({ value }) => value) : null,
    option_labels: renamedOptions.length
      ? Object.fromEntries(renamedOptions.map(({ value, label }) => [value, label.trim()]))
      : null,
  };
}

/** Whether a rule names the field, or with `option`, that option of the field. */
export function isUsedByRules(rules: GoalRule[], key: string, option?: string): boolean {
  return rules.some(({ conditions }) => {
    const condition = conditions?.[key];
    return condition !== undefined && (!option || [condition].flat().includes(option));
  });
}

export function moveItem<Item>(items: Item[], index: number, offset: -1 | 1): Item[] {
  const moved = [...items];
  moved.splice(index + offset, 0, ...moved.splice(index, 1));
  return moved;
}
