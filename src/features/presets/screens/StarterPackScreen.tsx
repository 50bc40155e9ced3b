import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/types';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { Banner } from '@/components/feedback/Banner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { FieldError, FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { isCount } from '@/features/graduation/inputRules';
import { MAX_GOAL_TARGET } from '@/features/setup/limits';
import { LANGUAGE_OPTIONS } from '@/locales';
import type { ScreenProps } from '@/navigation/types';

import { PresetFormRow } from '../components/PresetFormRow';
import { usePresetApplication, usePreset } from '../hooks/usePreset';

export function StarterPackScreen({ route, navigation }: ScreenProps<'StarterPack'>): ReactElement {
  const { internshipId } = route.params;
  const { t } = useTranslation();
  const [language, setLanguage] = useState<Language>();
  const [isSelectedByKey, setIsSelectedByKey] = useState<Record<string, boolean>>({});
  const [typedTargets, setTypedTargets] = useState<Record<string, string>>({});
  const query = usePreset(internshipId, language);
  const application = usePresetApplication(t('starterPack.applied'));

  const forms =
    query.data?.forms.filter((form) => isSelectedByKey[form.key] && !form.is_added) ?? [];
  const linkedKeys = forms.flatMap((form) => form.requirement_keys);
  const newGoals = (query.data?.requirements ?? [])
    .filter(({ key, has_goal }) => !has_goal && linkedKeys.includes(key))
    .map((item) => ({ ...item, text: typedTargets[item.key] ?? String(item.goal_target_count) }));
  const invalidGoals = newGoals.filter(({ text }) => !isCount(text, MAX_GOAL_TARGET));
  const targetError = t('validation.integerRange', { min: 1, max: MAX_GOAL_TARGET });

  const addableKeys =
    query.data?.forms.filter((form) => !form.is_added).map(({ key }) => key) ?? [];
  const selectAllAction = {
    label: t('starterPack.selectAll'),
    onPress: () => setIsSelectedByKey(Object.fromEntries(addableKeys.map((key) => [key, true]))),
  };

  function addForms(): void {
    const body = {
      internship_id: internshipId,
      language,
      form_keys: forms.map(({ key }) => key),
      goal_targets: Object.fromEntries(newGoals.map(({ key, text }) => [key, Number(text)])),
    };
    application.mutate(body, { onSuccess: () => navigation.goBack() });
  }

  const footer = (
    <>
      {invalidGoals[0] && <FieldError message={`${invalidGoals[0].title}: ${targetError}`} />}
      <Button
        label={
          forms.length > 0 ? t('starterPack.add', { count: forms.length }) : t('starterPack.choose')
        }
        isDisabled={forms.length === 0 || invalidGoals.length > 0}
        isLoading={application.isPending}
        onPress={addForms}
      />
    </>
  );

  return (
    <Screen
      title={t('starterPack.title')}
      subtitle={t('starterPack.subtitle')}
      footer={query.data && footer}
    >
      <QueryBoundary query={query}>
        {(preset) => (
          <ScrollBody>
            <Banner
              tone="info"
              icon="information-circle"
              title={t('starterPack.review.title')}
              message={t('starterPack.review.message')}
            />
            <FieldFrame label={t('starterPack.language')}>
              <SegmentedControl
                label={t('starterPack.language')}
                options={LANGUAGE_OPTIONS}
                value={language ?? preset.language}
                onChange={setLanguage}
              />
            </FieldFrame>
            <SectionHeading
              title={t('starterPack.forms')}
              action={forms.length < addableKeys.length ? selectAllAction : undefined}
            />
            <RowCard>
              {preset.forms.map((form) => (
                <PresetFormRow
                  key={form.key}
                  form={form}
                  isSelected={forms.includes(form)}
                  onToggle={() =>
                    setIsSelectedByKey({ ...isSelectedByKey, [form.key]: !forms.includes(form) })
                  }
                />
              ))}
            </RowCard>
            {newGoals.length > 0 && (
              <>
                <SectionHeading title={t('starterPack.targets')} />
                <Card>
                  {newGoals.map((goal) => (
                    <TextField
                      key={goal.key}
                      label={goal.title}
                      unit={t('starterPack.degreeTarget', { target: goal.target_count })}
                      inputMode="numeric"
                      value={goal.text}
                      error={invalidGoals.includes(goal) ? targetError : null}
                      onChangeText={(text) =>
                        setTypedTargets({ ...typedTargets, [goal.key]: text })
                      }
                    />
                  ))}
                </Card>
              </>
            )}
            {preset.requirements.some(({ is_added }) => !is_added) && (
              <Banner tone="neutral" icon="school" title={t('starterPack.includesRequirements')} />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
