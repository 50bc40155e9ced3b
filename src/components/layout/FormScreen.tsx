import { useNavigation } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import { Banner } from '@/components/feedback/Banner';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface FormScreenProps<Values extends FieldValues, Output, Result> extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  submitLabel?: string;
  successMessage?: string;
  form: UseFormReturn<Values, unknown, Output>;
  save: (values: Output) => Promise<Result>;
  /** Leaves the screen. Goes back by default. */
  onSaved?: (result: Result) => void;
  /** The field that shows each error code. Any other error is shown above the button. */
  fieldByErrorCode?: Record<string, Path<Values>>;
}

/** A screen that is one form. It keeps the input after a failed save, and asks before Back. */
export function FormScreen<Values extends FieldValues, Output, Result>(
  props: FormScreenProps<Values, Output, Result>,
): ReactElement {
  const { title, subtitle, form, save, fieldByErrorCode = {}, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  // Several presses can arrive before the button renders as disabled.
  const hasStartedSaving = useRef(false);
  const { onSaved = navigation.goBack } = props;

  async function saveValues(values: Output): Promise<void> {
    if (hasStartedSaving.current) return;
    hasStartedSaving.current = true;
    try {
      const result = await save(values);
      showSnackbar(props.successMessage ?? t('validation.saved'));
      allowLeaving();
      onSaved(result);
    } catch (error) {
      hasStartedSaving.current = false;
      const fieldName = fieldByErrorCode[toApiError(error).code] ?? 'root.save';
      form.setError(fieldName, { message: describeError(error) }, { shouldFocus: true });
    }
  }

  const saveError = errors.root?.save?.message;
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {saveError && <Banner tone="danger" icon="alert-circle" title={saveError} />}
          <Button
            label={props.submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            onPress={() => void form.handleSubmit(saveValues)()}
          />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
