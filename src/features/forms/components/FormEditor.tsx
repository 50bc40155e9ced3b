import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { DateField } from '@/components/composite/DateField';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ButtonRow, Column } from '@/components/ui/Stack';
import { AnswerFields } from '@/features/fields/components/AnswerFields';
import { useAnswerForm } from '@/features/fields/hooks/useAnswerForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { findCareDateKey, findCareTimeKey } from '@/offline/forms';
import { acceptsNewRevision } from '@/offline/reconciliation';
import type { LocalSubmission } from '@/offline/types';
import { playHaptic } from '@/platform/haptics';
import { useStudentData } from '@/providers/studentDataContext';

import { useAutosave } from '../hooks/useAutosave';
import { useConfirmAndClose } from '../hooks/useConfirmAndClose';
import { useDeleteDraft } from '../hooks/useDeleteDraft';
import { usePlacement } from '../hooks/useLogbook';
import { useScrollToField } from '../hooks/useScrollToField';
import { FormNotice } from './FormNotice';
import { FutureTimeWarning } from './FutureTimeWarning';
import { MatchedGoals } from './MatchedGoals';

export function FormEditor({ draft }: { draft: LocalSubmission }): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const { logbook, syncEngine } = useStudentData();
  const serverCopy = useStore(logbook.state, (state) => state.serverCopies.get(draft.id));
  const placement = usePlacement(draft.enrollmentId);
  const fields = useStore(
    logbook.state,
    useShallow(({ serverCopies }) => {
      const redactedKeys = serverCopies.get(draft.id)?.redacted_keys ?? [];
      return draft.template.fields.filter(({ key }) => !redactedKeys.includes(key));
    }),
  );
  const { control, subscribe, setError, setValue, validateAnswers } = useAnswerForm(
    fields,
    draft.values,
  );
  const { writer, saveState } = useAutosave(draft);
  const { scrollRef, contentRef, registerField, scrollToField } = useScrollToField();
  const deleteDraft = useDeleteDraft(draft.id);
  const [startedOn, setStartedOn] = useState<string | null>(draft.startedOn);
  const needsStartDate =
    draft.notice?.code === 'started_on_out_of_range' || draft.startedOn > today;
  const allowLeaving = useUnsavedChangesGuard(saveState === 'failed');
  const confirmAndClose = useConfirmAndClose(allowLeaving);

  useEffect(() => {
    const serverErrors = Object.entries(draft.notice?.fieldErrors ?? {});
    serverErrors.forEach(([key, type]) => setError(key, { type }));
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => writer.update({ values: { ...values } }),
    });
  }, [draft.notice, setError, subscribe, writer]);

  const dateKey = findCareDateKey(draft.template);
  const timeKey = findCareTimeKey(draft.template);
  const renderTimeWarning = useCallback(
    (key: string) =>
      dateKey && key === timeKey ? (
        <FutureTimeWarning {...{ control, setValue, dateKey, timeKey }} />
      ) : null,
    [control, setValue, dateKey, timeKey],
  );

  async function saveDraft(): Promise<void> {
    writer.update({});
    if (await writer.flush()) confirmAndClose(t('editor.saved'));
  }

  async function submit(): Promise<void> {
    const [firstInvalidKey] = await validateAnswers();
    if (firstInvalidKey) {
      playHaptic('error');
      scrollToField(firstInvalidKey);
    } else if (await writer.submit()) {
      confirmAndClose(t('editor.submitted'));
      void syncEngine.synchronize();
    }
  }

  const deleteAction = {
    icon: 'trash-outline' as const,
    label: t('forms.delete.action'),
    onPress: () => void deleteDraft(() => writer.close()),
  };
  const rules =
    placement?.templates.find(({ id }) => id === draft.template.id)?.goal_rules ??
    draft.template.goal_rules;

  return (
    <Screen
      title={draft.template.title}
      subtitle={t(`editor.saveState.${saveState}`)}
      actions={saveState === 'saved' ? [deleteAction] : []}
      footer={
        <>
          {saveState === 'failed' && (
            <Banner tone="danger" icon="alert-circle" title={t('editor.saveFailed')} />
          )}
          {placement && <MatchedGoals control={control} placement={placement} rules={rules} />}
          <ButtonRow>
            <Button variant="outline" label={t('editor.save')} onPress={() => void saveDraft()} />
            <Button
              shouldGrow
              label={t(serverCopy ? 'editor.resubmit' : 'editor.submit')}
              isDisabled={!acceptsNewRevision(serverCopy)}
              onPress={() => void submit()}
            />
          </ButtonRow>
        </>
      }
    >
      <ScrollBody ref={scrollRef}>
        <Column ref={contentRef} collapsable={false}>
          <FormNotice localCopy={draft} serverCopy={serverCopy} />
          {needsStartDate && (
            <Card>
              <DateField
                label={t('editor.startedOn')}
                hint={t('editor.startedOnHint')}
                value={startedOn}
                onChange={(date) => {
                  setStartedOn(date);
                  if (date) writer.update({ startedOn: date });
                }}
              />
            </Card>
          )}
          <AnswerFields
            control={control}
            fields={fields}
            onFieldMount={registerField}
            renderAfterField={renderTimeWarning}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}
