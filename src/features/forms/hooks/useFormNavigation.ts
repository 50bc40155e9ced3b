import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '@/components/layout/ScreenHeader';
import type { StudentForm } from '@/offline/forms';

import { usePlacements } from './useLogbook';

/** Returns the "New form" action, or undefined while no internship is running. */
export function useNewFormAction(): HeaderAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!usePlacements().some(({ phase }) => phase === 'running')) return undefined;
  return {
    icon: 'add',
    label: t('forms.new'),
    onPress: () => navigation.navigate('TemplatePicker'),
  };
}

/** A draft opens in the editor, unless it conflicts with the server's copy. */
export function useOpenForm({ shouldEditRejected = false } = {}): (form: StudentForm) => void {
  const navigation = useNavigation();
  return (form) => {
    const isEditable =
      form.status === 'rejected'
        ? shouldEditRejected
        : form.status === 'draft' && !form.hasConflict;
    navigation.navigate(isEditable ? 'FormEditor' : 'FormDetail', { formId: form.id });
  };
}
