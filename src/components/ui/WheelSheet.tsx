import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface WheelSheetProps extends PropsWithChildren {
  title: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Holds an iOS wheel. It cannot be dragged, so that a drag always turns the wheel. */
export function WheelSheet({ title, onConfirm, onClose, children }: WheelSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog label={title} position="bottom" onClose={onClose}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
      <Button label={t('common.done')} onPress={onConfirm} />
    </Dialog>
  );
}
