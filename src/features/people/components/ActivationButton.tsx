import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/feedback/Confirmation';
import { Button } from '@/components/ui/Button';

import type { Person } from '../directory';
import { useUserActivation } from '../hooks/usePeopleMutations';

interface ActivationButtonProps {
  person: Person;
  /** Replaces the confirmation dialog and the request. */
  onDeactivate?: () => void;
}

export function ActivationButton({ person, onDeactivate }: ActivationButtonProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const activation = useUserActivation(person.id);

  async function deactivatePerson(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('people.deactivate.title', { name: person.full_name }),
      message: t('people.deactivate.message'),
      confirmLabel: t('people.deactivate.action'),
      isDestructive: true,
    });
    if (isConfirmed) activation.mutate(false);
  }

  return (
    <Button
      variant={person.active ? 'dangerOutline' : 'primary'}
      label={t(person.active ? 'people.deactivate.action' : 'people.deactivate.undo')}
      isLoading={activation.isPending}
      onPress={person.active ? (onDeactivate ?? deactivatePerson) : () => activation.mutate(true)}
    />
  );
}
