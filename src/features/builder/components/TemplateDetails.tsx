import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { MAX_TITLE_LENGTH } from '@/domain/inputSchemas';

import type { TemplateDraft } from '../draft';
import { IconPicker } from './IconPicker';

interface TemplateDetailsProps {
  draft: TemplateDraft;
  isStored: boolean;
  shouldShowErrors: boolean;
  onChange: (changes: Partial<TemplateDraft>) => void;
}

export function TemplateDetails(props: TemplateDetailsProps): ReactElement {
  const { draft, isStored, shouldShowErrors, onChange } = props;
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        label={t('builder.formTitle')}
        placeholder={t('builder.formTitleExample')}
        value={draft.title}
        maxLength={MAX_TITLE_LENGTH}
        error={shouldShowErrors && !draft.title.trim() ? t('validation.required') : null}
        onChangeText={(title) => onChange({ title })}
      />
      <IconPicker value={draft.icon} onChange={(icon) => onChange({ icon })} />
      {isStored && (
        <SwitchRow
          label={t('setup.active')}
          hint={t('builder.activeHint')}
          value={draft.active}
          onChange={(active) => onChange({ active })}
        />
      )}
    </Card>
  );
}
