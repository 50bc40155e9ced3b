import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { SectionHeading } from '@/components/composite/SectionHeading';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { isAnswered } from '@/domain/answers';
import { useOpenForm } from '@/features/forms/hooks/useFormNavigation';
import { isUndelivered, type StudentForm } from '@/offline/forms';

const MAX_ROW_COUNT = 4;

/** The rejected forms and drafts that wait for the student. Each opens in the editor if it can. */
export function OpenWork({ forms }: { forms: StudentForm[] }): ReactElement | null {
  const { t } = useTranslation();
  const openForm = useOpenForm({ shouldEditRejected: true });
  if (forms.length === 0) return null;

  function describeForm(form: StudentForm): string {
    if (form.status === 'rejected') return `“${form.serverCopy?.review_comment}”`;
    if (isUndelivered(form)) return t('forms.notice.refused');
    const { fields } = form.template;
    const answeredCount = fields.filter(({ key }) => isAnswered(form.values[key])).length;
    return t('home.draftProgress', { answeredCount, fieldCount: fields.length });
  }

  return (
    <>
      <SectionHeading title={t('common.needsYou')} />
      <RowCard>
        {forms.slice(0, MAX_ROW_COUNT).map((form) => (
          <ListRow
            key={form.id}
            leading={
              form.status === 'rejected' ? (
                <IconTile name={form.template.icon} tone="danger" />
              ) : (
                <IconTile name="pencil" tone="neutral" />
              )
            }
            title={form.template.title}
            subtitle={describeForm(form)}
            onPress={() => openForm(form)}
          />
        ))}
      </RowCard>
    </>
  );
}
