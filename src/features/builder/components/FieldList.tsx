import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GoalRule } from '@/api/types';
import { ListRow } from '@/components/composite/ListRow';
import { useConfirmation } from '@/components/feedback/Confirmation';
import { useSnackbar } from '@/components/feedback/Snackbar';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { spacing } from '@/theme';

import {
  createField,
  hasOptions,
  isUsedByRules,
  MAX_FIELD_COUNT,
  moveItem,
  type DraftField,
  type FieldType,
} from '../draft';
import { ICON_BY_FIELD_TYPE } from '../fieldTypes';
import { isFieldValid } from '../validation';
import { FieldEditor } from './FieldEditor';
import { FieldTypeSheet } from './FieldTypeSheet';

interface FieldListProps {
  fields: DraftField[];
  rules: GoalRule[];
  openKey: string | null;
  shouldShowErrors: boolean;
  onOpen: (key: string | null) => void;
  onChange: (fields: DraftField[]) => void;
}

export function FieldList(props: FieldListProps): ReactElement {
  const { fields, rules, openKey, shouldShowErrors, onOpen, onChange } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const [isChoosingType, setIsChoosingType] = useState(false);

  function addField(type: FieldType): void {
    const field = createField(type, fields.at(-1)?.section);
    setIsChoosingType(false);
    onChange([...fields, field]);
    onOpen(field.key);
  }

  async function removeField({ key, label }: DraftField): Promise<void> {
    if (isUsedByRules(rules, key)) return showSnackbar(t('builder.usedByRule'), 'error');
    const isConfirmed =
      !label ||
      (await requestConfirmation({
        title: t('builder.removeField.title', { label }),
        message: t('builder.removeField.message'),
        confirmLabel: t('builder.removeField.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) onChange(fields.filter((field) => field.key !== key));
  }

  function renderField(field: DraftField, index: number): ReactElement {
    const isOpen = field.key === openKey;
    const label = field.label.trim() || t('builder.untitledField');
    const hasError = shouldShowErrors && !isOpen && !isFieldValid(field);
    const section = field.section?.trim();
    const isSectionStart = Boolean(section) && section !== fields[index - 1]?.section?.trim();
    const renderMoveButton = (offset: -1 | 1): ReactElement => (
      <IconButton
        icon={offset < 0 ? 'arrow-up' : 'arrow-down'}
        label={t(offset < 0 ? 'builder.moveUp' : 'builder.moveDown', { label })}
        isDisabled={!fields[index + offset]}
        onPress={() => onChange(moveItem(fields, index, offset))}
      />
    );
    return (
      <View key={field.key}>
        {isSectionStart && (
          <Text variant="label" color="primary" role="heading" style={styles.section}>
            {section}
          </Text>
        )}
        <Row gap="none" style={styles.header}>
          <Column shouldFill>
            <ListRow
              leading={<IconTile name={ICON_BY_FIELD_TYPE[field.type]} />}
              title={label}
              subtitle={joinDetails(
                t(`builder.types.${field.type}.name`),
                hasOptions(field) && t('builder.optionCount', { count: field.options.length }),
                (field.required || isUsedByRules(rules, field.key)) && t('builder.requiredMark'),
              )}
              footnote={hasError && <FieldError message={t('builder.errors.incomplete')} />}
              trailing={null}
              onPress={() => onOpen(isOpen ? null : field.key)}
            />
          </Column>
          {isOpen ? (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('builder.remove', { label })}
              onPress={() => void removeField(field)}
            />
          ) : (
            <>
              {renderMoveButton(-1)}
              {renderMoveButton(1)}
            </>
          )}
        </Row>
        {isOpen && (
          <FieldEditor
            {...{ field, rules, shouldShowErrors }}
            onChange={(changed) => onChange(fields.map((old) => (old === field ? changed : old)))}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <RowCard>
        {fields.map(renderField)}
        {fields.length === 0 && (
          <ListRow
            leading={<IconTile name="list" tone="neutral" />}
            title={t('builder.noFields.title')}
            subtitle={t('builder.noFields.message')}
          />
        )}
        <Row style={styles.footer}>
          <Button
            variant="link"
            icon="add"
            label={t('builder.addField')}
            isDisabled={fields.length >= MAX_FIELD_COUNT}
            onPress={() => setIsChoosingType(true)}
          />
        </Row>
      </RowCard>
      {isChoosingType && (
        <FieldTypeSheet onSelect={addField} onClose={() => setIsChoosingType(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  header: { paddingRight: spacing.xs },
  footer: { paddingHorizontal: spacing.md },
});
