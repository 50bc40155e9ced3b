import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { CheckboxIcon, IconTile } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { joinDetails } from '@/domain/text';

import type { Preset } from '../hooks/usePreset';

interface PresetFormRowProps {
  form: Preset['forms'][number];
  isSelected: boolean;
  onToggle: () => void;
}

export function PresetFormRow({ form, isSelected, onToggle }: PresetFormRowProps): ReactElement {
  const { t } = useTranslation();
  const content = {
    leading: <IconTile name={form.icon} />,
    title: form.title,
    subtitle: joinDetails(
      t('setup.fieldCount', { count: form.field_count }),
      t('starterPack.goalCount', { count: form.requirement_keys.length }),
    ),
  };
  if (form.is_added) {
    const pill = <Pill tone="success" icon="checkmark" label={t('starterPack.added')} />;
    return <ListRow {...content} trailing={pill} />;
  }
  return (
    <ListRow
      {...content}
      isChecked={isSelected}
      trailing={<CheckboxIcon isChecked={isSelected} />}
      onPress={onToggle}
    />
  );
}
