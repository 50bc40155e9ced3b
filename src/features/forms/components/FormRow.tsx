import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusPill } from '@/components/composite/StatusPill';
import { IconTile } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/PressableRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnswerText } from '@/features/fields/hooks/useAnswerText';
import { isUndelivered, type StudentForm } from '@/offline/forms';
import { spacing } from '@/theme';

import { useOpenForm } from '../hooks/useFormNavigation';

/** The status shares the title's line, so that the summary has the whole width on a phone. */
export function FormRow({ form }: { form: StudentForm }): ReactElement {
  const { t } = useTranslation();
  const { summarizeAnswers } = useAnswerText();
  const openForm = useOpenForm();
  const summary = summarizeAnswers(form.template.fields, form.values);
  return (
    <PressableRow style={styles.row} onPress={() => openForm(form)}>
      <Row>
        <IconTile name={form.template.icon} />
        <Column gap="none" shouldFill>
          <Row gap="xs" shouldWrap>
            <Text variant="strong" style={styles.title}>
              {form.template.title}
            </Text>
            <StatusPill status={form.status} />
          </Row>
          {summary ? (
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          ) : null}
          {isUndelivered(form) && (
            <Text variant="caption" tone="warning">
              {t('forms.notice.refused')}
            </Text>
          )}
        </Column>
      </Row>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, outlineOffset: -2 },
  title: { flexGrow: 1, flexBasis: '50%' },
});
