import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Api } from '@/api/Api';
import { createTemplate, createTemplateVersion, previewRules, updateTemplate } from '@/api/setup';
import type { Schemas, Template } from '@/api/types';
import { useConfirmation } from '@/components/feedback/Confirmation';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';

import { hasContentChanges, toFieldDefinition, type TemplateDraft } from '../draft';

interface SaveRequest {
  draft: TemplateDraft;
  initialDraft: TemplateDraft;
}

/** Resolves to false when the head declines the way in which the counts would move. */
export function useTemplateSave(
  internshipId: string,
  template: Template | undefined,
): ApiMutation<SaveRequest, boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [baseVersion, setBaseVersion] = useState(template?.version);

  function describeChange(change: Schemas['GoalCountChange']): string {
    return t('builder.countChange.line', { replace: change });
  }

  async function confirmCounts(api: Api, id: string, draft: TemplateDraft): Promise<boolean> {
    const changes = await previewRules(api, id, draft.rules);
    if (changes.length === 0) return true;
    return requestConfirmation({
      title: t('builder.countChange.title'),
      message: [t('builder.countChange.message'), ...changes.map(describeChange)].join('\n\n'),
      confirmLabel: t('builder.countChange.confirm'),
    });
  }

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('builder.conflict.title'),
      message: t('builder.conflict.message'),
      confirmLabel: t('builder.conflict.confirm'),
      isDestructive: true,
    });
  }

  return useApiMutation(async (api, { draft, initialDraft }) => {
    const body = {
      internship_id: internshipId,
      title: draft.title,
      icon: draft.icon,
      fields: draft.fields.map((field) => toFieldDefinition(field, draft.rules)),
      goal_rules: draft.rules,
    };
    if (!template) return Boolean(await createTemplate(api, body));
    if (hasContentChanges(draft, initialDraft)) {
      if (template.version !== baseVersion && !(await confirmReplacement())) return false;
      if (!(await confirmCounts(api, template.id, draft))) return false;
      const request = { ...body, base_version: template.version };
      setBaseVersion((await createTemplateVersion(api, template.id, request)).version);
    }
    if (draft.active !== initialDraft.active) {
      await updateTemplate(api, template.id, { active: draft.active });
    }
    return true;
  });
}
