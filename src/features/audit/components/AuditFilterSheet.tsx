import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/composite/DateField';
import { FieldRow } from '@/components/composite/FieldRow';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useDirectoryUsers } from '@/features/people/hooks/useDirectory';
import { useFormatter } from '@/hooks/useFormatter';

import type { AuditFilter } from '../hooks/useAuditEvents';

interface AuditFilterSheetProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
  onClose: () => void;
}

export function AuditFilterSheet(props: AuditFilterSheetProps): ReactElement {
  const { filter, onChange, onClose } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const users = useDirectoryUsers().data ?? [];

  function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
    const options = (Object.keys(labels) as Value[]).map((value) => ({
      value,
      label: labels[value],
    }));
    return formatter.sortByText(options, ({ label }) => label);
  }

  return (
    <Sheet title={t('audit.filter.title')} isOpen onClose={onClose}>
      <SelectField
        label={t('audit.who')}
        emptyLabel={t('common.all')}
        options={listOptions(Object.fromEntries(users.map((user) => [user.id, user.full_name])))}
        value={filter.actor_id ?? null}
        onChange={(actor_id) => onChange({ ...filter, actor_id })}
      />
      <SelectField
        label={t('audit.record')}
        emptyLabel={t('common.all')}
        options={listOptions(t('audit.entities', { returnObjects: true }))}
        value={filter.entity ?? null}
        onChange={(entity) => onChange({ ...filter, entity })}
      />
      <SelectField<string>
        label={t('audit.action')}
        emptyLabel={t('common.all')}
        options={listOptions(t('audit.actions', { returnObjects: true }))}
        value={filter.action ?? null}
        onChange={(action) => onChange({ ...filter, action })}
      />
      <FieldRow minFieldWidth={150}>
        <DateField
          label={t('audit.filter.from')}
          value={filter.from_date ?? null}
          onChange={(from_date) => onChange({ ...filter, from_date })}
        />
        <DateField
          label={t('audit.filter.to')}
          value={filter.to_date ?? null}
          onChange={(to_date) => onChange({ ...filter, to_date })}
        />
      </FieldRow>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
