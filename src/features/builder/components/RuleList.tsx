import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalRule } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import type { InternshipSetup } from '@/features/setup/hooks/useSetup';

import { describeConditions } from '../conditions';
import type { TemplateDraft } from '../draft';
import { RuleSheet } from './RuleSheet';

interface RuleListProps {
  setup: InternshipSetup;
  draft: TemplateDraft;
  onChange: (rules: GoalRule[]) => void;
}

export function RuleList({ setup, draft, onChange }: RuleListProps): ReactElement {
  const { goals, internship } = setup;
  const { rules, fields } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  // `rules.length` is the index of a new rule.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const linkAction = { label: t('builder.rule.add'), onPress: () => setOpenIndex(rules.length) };

  function saveRule(index: number, rule: GoalRule | null): void {
    onChange([...rules.slice(0, index), ...(rule ? [rule] : []), ...rules.slice(index + 1)]);
    setOpenIndex(null);
  }

  return (
    <>
      <SectionHeading
        title={t('builder.rule.title')}
        action={goals.some(({ active }) => active) ? linkAction : undefined}
      />
      <RowCard>
        {rules.map((rule, index) => (
          <ListRow
            key={index}
            leading={<IconTile name="flag" tone="success" />}
            title={goals.find(({ id }) => id === rule.goal_id)?.title ?? ''}
            subtitle={describeConditions(t, fields, rule.conditions)}
            onPress={() => setOpenIndex(index)}
          />
        ))}
        {rules.length === 0 && (
          <ListRow
            leading={<IconTile name="flag-outline" tone="warning" />}
            title={t('builder.rule.empty')}
            subtitle={t('builder.rule.emptyMessage')}
          />
        )}
        <ListRow
          leading={<IconTile name="add" />}
          title={t('setup.goal.add')}
          onPress={() => navigation.navigate('GoalForm', { internshipId: internship.id })}
        />
      </RowCard>
      {openIndex !== null && (
        <RuleSheet
          rule={rules[openIndex]}
          goals={goals}
          fields={fields}
          onSave={(rule) => saveRule(openIndex, rule)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
