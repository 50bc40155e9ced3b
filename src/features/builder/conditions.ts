import type { TFunction } from 'i18next';

import type { GoalRule } from '@/api/types';

import { hasOptions, type DraftField } from './draft';

export type Conditions = NonNullable<GoalRule['conditions']>;
export type ConditionAnswer = string | boolean;

export function canBeCondition(field: DraftField): boolean {
  return hasOptions(field) || field.type === 'checkbox';
}

export function listAnswers(
  t: TFunction,
  field: DraftField,
): { value: ConditionAnswer; label: string }[] {
  if (hasOptions(field)) return field.options;
  return [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
}

export function includesAnswer(
  conditions: Conditions,
  key: string,
  answer: ConditionAnswer,
): boolean {
  return [conditions[key]].flat().includes(answer);
}

/** Selects or deselects `answer`. A field with no selected answer has no condition. */
export function toggleAnswer(
  conditions: Conditions,
  { key, type }: DraftField,
  answer: ConditionAnswer,
): Conditions {
  const { [key]: current, ...otherConditions } = conditions;
  const wasSelected = includesAnswer(conditions, key, answer);
  if (type !== 'multi_choice') {
    return wasSelected ? otherConditions : { ...conditions, [key]: answer };
  }
  const others = (Array.isArray(current) ? current : []).filter((option) => option !== answer);
  const options = wasSelected ? others : [...others, String(answer)];
  return options.length > 0 ? { ...conditions, [key]: options } : otherConditions;
}

export function describeConditions(
  t: TFunction,
  fields: DraftField[],
  conditions: Conditions = {},
): string {
  const parts = fields
    .filter(({ key }) => conditions[key] !== undefined)
    .map((field) =>
      t(field.type === 'multi_choice' ? 'builder.rule.includes' : 'builder.rule.equals', {
        label: field.label,
        answer: listAnswers(t, field)
          .filter(({ value }) => includesAnswer(conditions, field.key, value))
          .map(({ label }) => label)
          .join(t('builder.rule.and')),
      }),
    );
  return parts.length > 0
    ? t('builder.rule.when', { conditions: parts.join(t('builder.rule.and')) })
    : t('builder.rule.always');
}
