import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/feedback/Confirmation';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { useStudentData } from '@/providers/studentDataContext';

/** Returns a function that asks, runs `beforeDelete`, deletes the draft and leaves the screen. */
export function useDeleteDraft(formId: string): (beforeDelete?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logbook } = useStudentData();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  return async (beforeDelete) => {
    const hasServerCopy = logbook.state.getState().serverCopies.has(formId);
    const isConfirmed = await requestConfirmation({
      title: t('forms.delete.title'),
      message: t(hasServerCopy ? 'forms.delete.keepsSent' : 'forms.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    beforeDelete?.();
    try {
      await logbook.deleteDraft(formId);
      navigation.goBack();
    } catch {
      showSnackbar(t('editor.saveFailed'), 'error');
    }
  };
}
