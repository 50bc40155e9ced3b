import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AnswerFields } from '@/features/fields/components/AnswerFields';
import { useAnswerForm } from '@/features/fields/hooks/useAnswerForm';
import { defineStyles, radii, spacing } from '@/theme';

import { toFieldDefinition, type TemplateDraft } from '../draft';

/** The student's own inputs and validation. Nothing that is entered here is stored. */
export const TemplatePreview = memo(function TemplatePreview({
  draft,
}: {
  draft: TemplateDraft;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const fields = draft.fields.map((field) => {
    const label = field.label.trim() || t('builder.untitledField');
    const options = field.options.filter((option) => option.label.trim());
    return toFieldDefinition({ ...field, label, options }, draft.rules);
  });
  const { control, handleSubmit } = useAnswerForm(fields, {});
  return (
    <Column style={styles.frame}>
      <Text variant="label" role="heading">
        {t('builder.preview.title')}
      </Text>
      <AnswerFields control={control} fields={fields} />
      {fields.length === 0 ? (
        <Text>{t('builder.preview.empty')}</Text>
      ) : (
        <Button
          variant="outline"
          label={t('builder.preview.check')}
          onPress={handleSubmit(() => showSnackbar(t('builder.preview.valid')))}
        />
      )}
    </Column>
  );
});

const useStyles = defineStyles((palette) => ({
  frame: { padding: spacing.md, borderRadius: radii.card, backgroundColor: palette.track },
}));
