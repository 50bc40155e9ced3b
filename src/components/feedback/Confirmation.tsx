import { createContext, use, useCallback, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ButtonRow } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;
type OpenRequest = ConfirmationRequest & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation>(() => Promise.resolve(false));

/** Returns a function that asks the user, and resolves to whether she confirmed. */
export function useConfirmation(): RequestConfirmation {
  return use(ConfirmationContext);
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [openRequest, setOpenRequest] = useState<OpenRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (request) => new Promise((resolve) => setOpenRequest({ ...request, resolve })),
    [],
  );

  function settle(isConfirmed: boolean): void {
    openRequest?.resolve(isConfirmed);
    setOpenRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {openRequest && (
        <Dialog label={openRequest.title} onClose={() => settle(false)}>
          <Text variant="heading" role="heading">
            {openRequest.title}
          </Text>
          <Text color="textSecondary">{openRequest.message}</Text>
          <ButtonRow style={styles.buttons}>
            <Button
              shouldGrow
              variant="outline"
              label={t('common.cancel')}
              onPress={() => settle(false)}
            />
            <Button
              variant={openRequest.isDestructive ? 'danger' : 'primary'}
              label={openRequest.confirmLabel}
              shouldGrow
              onPress={() => settle(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: spacing.sm } });
