import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { StatusPill } from '@/components/composite/StatusPill';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnswerText } from '@/features/fields/hooks/useAnswerText';
import type { StudentForm } from '@/offline/forms';

import { useOpenForm } from '../hooks/useFormNavigation';

export function FormRow({ form }: { form: StudentForm }): ReactElement {
  const { t } = useTranslation();
  const { summarizeAnswers } = useAnswerText();
  const openForm = useOpenForm();
  return (
    <ListRow
      leading={<IconTile name={form.template.icon} />}
      title={form.template.title}
      subtitle={summarizeAnswers(form.template.fields, form.values)}
      footnote={
        (form.localCopy?.notice || form.hasConflict) && (
          <Text variant="caption" tone="warning">
            {t('forms.notice.refused')}
          </Text>
        )
      }
      trailing={<StatusPill status={form.status} />}
      onPress={() => openForm(form)}
    />
  );
}
