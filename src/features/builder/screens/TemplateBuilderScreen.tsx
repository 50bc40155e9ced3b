import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Template } from '@/api/types';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import type { HeaderAction } from '@/components/layout/ScreenHeader';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { joinDetails } from '@/domain/text';
import { useInternshipSetup, type InternshipSetup } from '@/features/setup/hooks/useSetup';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/types';
import { useIsWideLayout } from '@/theme';

import { FieldList } from '../components/FieldList';
import { RuleList } from '../components/RuleList';
import { TemplateDetails } from '../components/TemplateDetails';
import { TemplatePreview } from '../components/TemplatePreview';
import { createDraft, hasContentChanges, type TemplateDraft } from '../draft';
import { useTemplateSave } from '../hooks/useTemplateSave';
import { findDraftError, isFieldValid } from '../validation';

const VIEWS = ['edit', 'preview'] as const;

interface TemplateBuilderProps {
  setup: InternshipSetup;
  template?: Template;
}

function TemplateBuilder({ setup, template }: TemplateBuilderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const showSnackbar = useSnackbar();
  const isWide = useIsWideLayout();
  const saving = useTemplateSave(setup.internship.id, template);
  const [initialDraft] = useState(() =>
    createDraft(template, (value) => formatter.formatPlainNumber(value)),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [view, setView] = useState<(typeof VIEWS)[number]>('edit');
  const [shouldShowErrors, setShouldShowErrors] = useState(false);
  const preview = <TemplatePreview draft={useDeferredValue(draft)} />;
  const isContentChanged = hasContentChanges(draft, initialDraft);
  const isChanged = isContentChanged || draft.active !== initialDraft.active;
  const allowLeaving = useUnsavedChangesGuard(isChanged);
  const changeDraft = (changes: Partial<TemplateDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }));

  function leaveAfterSaving(isSaved: boolean): void {
    if (!isSaved) return;
    showSnackbar(t('validation.saved'));
    allowLeaving();
    navigation.goBack();
  }

  function saveDraft(): void {
    const error = findDraftError(draft);
    if (!error) return saving.mutate({ draft, initialDraft }, { onSuccess: leaveAfterSaving });
    setShouldShowErrors(true);
    setView('edit');
    setOpenKey(draft.fields.find((field) => !isFieldValid(field))?.key ?? null);
    showSnackbar(t(`builder.errors.${error}`), 'error');
  }

  const saveAction: HeaderAction = {
    icon: 'checkmark',
    label:
      template && isContentChanged
        ? t('builder.saveVersion', { version: template.version + 1 })
        : t('common.save'),
    isLoading: saving.isPending,
    isDisabled: template && !isChanged,
    onPress: saveDraft,
  };
  const editor = (
    <>
      <TemplateDetails
        {...{ draft, shouldShowErrors }}
        isStored={Boolean(template)}
        onChange={changeDraft}
      />
      <FieldList
        {...{ openKey, shouldShowErrors }}
        fields={draft.fields}
        rules={draft.rules}
        onOpen={setOpenKey}
        onChange={(fields) => changeDraft({ fields })}
      />
      <RuleList setup={setup} draft={draft} onChange={(rules) => changeDraft({ rules })} />
    </>
  );

  return (
    <Screen
      title={template?.title ?? t('builder.newForm')}
      subtitle={joinDetails(
        setup.internship.code,
        template && t('builder.keepsVersion', { version: template.version }),
      )}
      primaryAction={isWide ? saveAction : undefined}
      footer={!isWide && <Button {...saveAction} />}
      isFullWidth
    >
      {isWide ? (
        <Row gap="none" align="stretch" shouldFill>
          <Column shouldFill>
            <ScrollBody>{editor}</ScrollBody>
          </Column>
          <View style={styles.previewPane}>
            <ScrollBody>{preview}</ScrollBody>
          </View>
        </Row>
      ) : (
        <ScrollBody>
          <SegmentedControl
            label={t('builder.view')}
            options={VIEWS.map((value) => ({ value, label: t(`builder.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view === 'edit' ? editor : preview}
        </ScrollBody>
      )}
    </Screen>
  );
}

export function TemplateBuilderScreen({ route }: ScreenProps<'TemplateBuilder'>): ReactElement {
  const { internshipId, templateId } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('setup.forms')} query={useInternshipSetup(internshipId)}>
      {(setup) => (
        <TemplateBuilder
          setup={setup}
          template={setup.templates.find(({ id }) => id === templateId)}
        />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ previewPane: { width: '38%', maxWidth: 440 } });
