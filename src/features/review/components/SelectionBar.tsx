import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/feedback/Confirmation';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsWideLayout } from '@/theme';

import { useDecisions } from '../hooks/useDecisions';
import type { Selection } from '../hooks/useSelection';
import { MAX_SELECTION_SIZE } from '../queue';

interface SelectionBarProps {
  selection: Selection;
  onApproved: () => void;
}

export function SelectionBar({ selection, onApproved }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { decide } = useDecisions();
  const isWide = useIsWideLayout();
  const count = selection.items.length;

  async function approve(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('review.selection.confirm', { count }),
      message: t('review.selection.confirmMessage'),
      confirmLabel: t('review.approve'),
    });
    if (!isConfirmed) return;
    decide(selection.items, null);
    selection.stop();
    onApproved();
  }

  return (
    <>
      {count === MAX_SELECTION_SIZE && (
        <Text variant="caption" color="textSecondary">
          {t('review.selection.limit', { limit: MAX_SELECTION_SIZE })}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="outline"
          label={t(selection.isFull ? 'review.selection.none' : 'review.selection.all')}
          onPress={selection.toggleAll}
        />
        <Button
          shouldGrow={!isWide}
          icon="checkmark-done"
          label={t('review.selection.approve', { number: count })}
          isDisabled={count === 0}
          onPress={() => void approve()}
        />
      </ButtonRow>
    </>
  );
}
