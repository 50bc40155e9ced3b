import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/composite/ListRow';
import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';

import type { FieldType } from '../draft';
import { FIELD_TYPES, ICON_BY_FIELD_TYPE } from '../fieldTypes';

interface FieldTypeSheetProps {
  onSelect: (type: FieldType) => void;
  onClose: () => void;
}

export function FieldTypeSheet({ onSelect, onClose }: FieldTypeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('builder.addField')} isOpen onClose={onClose}>
      <RowCard>
        {FIELD_TYPES.map((type) => (
          <ListRow
            key={type}
            leading={<IconTile name={ICON_BY_FIELD_TYPE[type]} />}
            title={t(`builder.types.${type}.name`)}
            subtitle={t(`builder.types.${type}.example`)}
            onPress={() => onSelect(type)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
