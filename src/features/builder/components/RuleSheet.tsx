import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalRule } from '@/api/types';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { ButtonRow } from '@/components/ui/Stack';
import type { Goal } from '@/features/setup/types';

import {
  canBeCondition,
  describeConditions,
  includesAnswer,
  listAnswers,
  toggleAnswer,
} from '../conditions';
import type { DraftField } from '../draft';
import { isFieldValid } from '../validation';

interface RuleSheetProps {
  /** Undefined for a new rule. */
  rule?: GoalRule;
  goals: Goal[];
  fields: DraftField[];
  /** Null removes the rule. */
  onSave: (rule: GoalRule | null) => void;
  onClose: () => void;
}

export function RuleSheet({ rule, goals, fields, onSave, onClose }: RuleSheetProps): ReactElement {
  const { t } = useTranslation();
  const goalOptions = goals
    .filter(({ id, active }) => active || id === rule?.goal_id)
    .map(({ id, title }) => ({ value: id, label: title }));
  const onlyGoalId = goalOptions.length === 1 ? goalOptions[0]?.value : null;
  const [goalId, setGoalId] = useState(rule?.goal_id ?? onlyGoalId ?? null);
  const [conditions, setConditions] = useState(rule?.conditions ?? {});
  const [shownKeys, setShownKeys] = useState(Object.keys(conditions));
  const shownFields = fields.filter(({ key }) => shownKeys.includes(key));
  const otherFields = fields.filter(
    (field) => canBeCondition(field) && isFieldValid(field) && !shownKeys.includes(field.key),
  );

  return (
    <Sheet title={t('builder.rule.title')} isOpen onClose={onClose}>
      <SelectField
        label={t('builder.rule.goal')}
        options={goalOptions}
        value={goalId}
        onChange={setGoalId}
      />
      {shownFields.map((field) => (
        <FieldFrame key={field.key} label={field.label}>
          <ChipGroup>
            {listAnswers(t, field).map(({ value, label }) => (
              <Chip
                key={String(value)}
                role="checkbox"
                label={label}
                isSelected={includesAnswer(conditions, field.key, value)}
                onPress={() => setConditions(toggleAnswer(conditions, field, value))}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      ))}
      {otherFields.length > 0 && (
        <FieldFrame label={t('builder.rule.onlyWhen')}>
          <ChipGroup>
            {otherFields.map(({ key, label }) => (
              <Chip
                key={key}
                role="button"
                icon="add"
                label={label}
                onPress={() => setShownKeys([...shownKeys, key])}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
      <Banner tone="info" icon="flag" title={describeConditions(t, fields, conditions)} />
      <ButtonRow>
        {rule && (
          <Button
            variant="dangerOutline"
            label={t('builder.removeField.confirm')}
            onPress={() => onSave(null)}
          />
        )}
        <Button
          label={t('common.done')}
          shouldGrow
          isDisabled={!goalId}
          onPress={() => goalId && onSave({ goal_id: goalId, conditions })}
        />
      </ButtonRow>
    </Sheet>
  );
}
